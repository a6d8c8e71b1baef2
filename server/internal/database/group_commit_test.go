package database

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"path/filepath"
	"runtime"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var errRefused = errors.New("refused")

func openTestDB(t *testing.T) *DB {
	db, err := Open(t.Context(), filepath.Join(t.TempDir(), "test.db"), clockwork.NewFakeClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	require.NoError(t, db.Write(t.Context(), newStatementBody(
		"CREATE TABLE items (id INTEGER PRIMARY KEY, parent_id REFERENCES items DEFERRABLE INITIALLY DEFERRED)")))
	return db
}

func newStatementBody(statement string) func(*Tx) error {
	return func(tx *Tx) error { return tx.Exec(statement).Error }
}

func newInsertBody(id int) func(*Tx) error {
	return newStatementBody(fmt.Sprintf("INSERT INTO items (id) VALUES (%d)", id))
}

func listCommittedIDs(t *testing.T, db *DB) (ids []int) {
	assert.NoError(t, db.Read(t.Context(), func(tx *Tx) error { return tx.Table("items").Pluck("id", &ids).Error }))
	return ids
}

// writeBackToBack runs bodies in order, each while the next is already waiting. It returns their
// results, with a panic as its error value.
func writeBackToBack(db *DB, bodies ...func(*Tx) error) []error {
	errs := make([]error, len(bodies))
	var writers sync.WaitGroup
	var startWrite func(index int)
	startWrite = func(index int) {
		writers.Go(func() {
			defer func() {
				if value := recover(); value != nil {
					errs[index] = value.(error)
				}
			}()
			errs[index] = db.Write(context.Background(), func(tx *Tx) error {
				if index+1 < len(bodies) {
					startWrite(index + 1)
					for db.committer.waitingCount.Load() == 0 {
						runtime.Gosched()
					}
				}
				return bodies[index](tx)
			})
		})
	}
	startWrite(0)
	writers.Wait()
	return errs
}

func TestWaitingWritesShareACommitUpToMaxBatchSize(t *testing.T) {
	db := openTestDB(t)
	var committedCounts []int
	bodies := make([]func(*Tx) error, maxBatchSize+1)
	for index := range bodies {
		bodies[index] = func(tx *Tx) error {
			committedCounts = append(committedCounts, len(listCommittedIDs(t, db)))
			return newInsertBody(index)(tx)
		}
	}

	writeBackToBack(db, bodies...)

	assert.Equal(t, append(make([]int, maxBatchSize), maxBatchSize), committedCounts)
}

func TestFailedWriteRollsBackOnlyItsOwnChanges(t *testing.T) {
	db := openTestDB(t)
	insertAndFail := func(tx *Tx) error { return cmp.Or(newInsertBody(2)(tx), errRefused) }

	errs := writeBackToBack(db, newInsertBody(1), insertAndFail, newInsertBody(3))

	assert.Equal(t, []error{nil, errRefused, nil}, errs)
	assert.Equal(t, []int{1, 3}, listCommittedIDs(t, db))
}

func TestPanicInLastWriteStillCommitsTheOthers(t *testing.T) {
	db := openTestDB(t)
	insertAndPanic := func(tx *Tx) error { panic(cmp.Or(newInsertBody(2)(tx), errRefused)) }

	errs := writeBackToBack(db, newInsertBody(1), insertAndPanic)

	assert.Equal(t, []error{nil, errRefused}, errs)
	assert.Equal(t, []int{1}, listCommittedIDs(t, db))
}

func TestFailedTransactionFailsEveryWriteOfItsBatch(t *testing.T) {
	for name, statement := range map[string]string{
		"failed commit":      "INSERT INTO items VALUES (2, 999)",
		"automatic rollback": "INSERT OR ROLLBACK INTO items (id) VALUES (1)",
	} {
		t.Run(name, func(t *testing.T) {
			db := openTestDB(t)
			insertWithCallback := func(tx *Tx) error {
				tx.AfterCommit(func() { t.Error("AfterCommit callback ran without a commit") })
				return newInsertBody(1)(tx)
			}

			errs := writeBackToBack(db, insertWithCallback, newStatementBody(statement))

			assert.NotContains(t, errs, nil)
			require.NoError(t, db.Write(t.Context(), newInsertBody(3)))
			assert.Equal(t, []int{3}, listCommittedIDs(t, db))
		})
	}
}
