package database

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Without such an index, deleting one parent row scans the whole child table while holding the writer.
func TestEveryForeignKeyHasAnIndex(t *testing.T) {
	db := openTestDB(t)

	require.NoError(t, db.Read(t.Context(), func(tx *Tx) error {
		var foreignKeys []struct{ ChildTable, Condition string }
		require.NoError(t, tx.Raw(`
			SELECT name AS child_table, group_concat("from" || ' = 1', ' AND ') AS condition
			FROM sqlite_schema, pragma_foreign_key_list(name) WHERE name <> 'items' GROUP BY name, id`).Scan(&foreignKeys).Error)
		require.NotEmpty(t, foreignKeys)
		for _, key := range foreignKeys {
			var plan struct{ Detail string }
			query := fmt.Sprintf("SELECT 1 FROM %s WHERE %s", key.ChildTable, key.Condition)
			require.NoError(t, tx.Raw("EXPLAIN QUERY PLAN "+query).Scan(&plan).Error)
			assert.Contains(t, plan.Detail, "SEARCH", query)
		}
		return nil
	}))
}
