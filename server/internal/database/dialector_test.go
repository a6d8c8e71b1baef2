package database

import (
	"testing"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRepeatedJoinIsCompiledOnce(t *testing.T) {
	db := openTestDB(t)
	compilationCount := 0
	conn, err := db.writer.sqlDB.Conn(t.Context())
	require.NoError(t, err)
	require.NoError(t, conn.Raw(func(driverConn any) error {
		// SQLite calls the authorizer only while compiling.
		driverConn.(*sqlite3.SQLiteConn).RegisterAuthorizer(func(action int, _, _, _ string) int {
			if action == sqlite3.SQLITE_SELECT {
				compilationCount++
			}
			return sqlite3.SQLITE_OK
		})
		return nil
	}))
	require.NoError(t, conn.Close())

	for range 3 {
		require.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
			const query = "SELECT user_id FROM circle_members JOIN memberships USING (household_id) WHERE circle_id = ?"
			return tx.Raw(query, "circle").Scan(new([]string)).Error
		}))
	}

	assert.Equal(t, 1, compilationCount)
}
