package database

import (
	"cmp"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"

	"github.com/mattn/go-sqlite3"
	"gorm.io/gorm"
)

// maxBatchSize bounds how many writes the first of a batch waits for.
const maxBatchSize = 32

// groupCommitter runs writes one at a time. Writes that are already waiting share one SQLite
// transaction, and therefore one fsync; a savepoint keeps each of them atomic. A write with
// none behind it commits at once.
type groupCommitter struct {
	gormDB       *gorm.DB
	waitingCount atomic.Int32

	mutex     sync.Mutex
	openBatch *batch
}

type batch struct {
	gormTx *gorm.DB
	size   int
	// err fails every write of the batch. It is final once ended is closed.
	err   error
	ended chan struct{}
}

// write returns after the commit. An error of body waits too, since it can describe an earlier
// write of the batch.
func (c *groupCommitter) write(body func(*gorm.DB) error) error {
	joined, bodyErr := c.runInBatch(body)
	<-joined.ended
	return cmp.Or(joined.err, bodyErr)
}

func (c *groupCommitter) runInBatch(body func(*gorm.DB) error) (*batch, error) {
	c.waitingCount.Add(1)
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.waitingCount.Add(-1)

	if c.openBatch == nil {
		c.openBatch = &batch{gormTx: c.gormDB.Begin(), ended: make(chan struct{})}
	}
	joined := c.openBatch
	joined.size++
	// Deferred, so that a panic in body leaves no batch open.
	defer func() {
		if joined.err != nil || joined.size == maxBatchSize || c.waitingCount.Load() == 0 {
			c.openBatch = nil
			joined.endTransaction()
		}
	}()
	return joined, joined.runInSavepoint(body)
}

func (b *batch) runInSavepoint(body func(*gorm.DB) error) (bodyErr error) {
	if b.err = b.gormTx.Exec("SAVEPOINT body").Error; b.err != nil {
		return b.err
	}
	// bodyErr keeps this value only if body panics.
	bodyErr = errors.New("panic in transaction")
	defer func() {
		if bodyErr == nil {
			b.err = b.gormTx.Exec("RELEASE body").Error
		} else if err := b.gormTx.Exec("ROLLBACK TO body; RELEASE body").Error; err != nil {
			// After a full disk or an I/O error, SQLite may have rolled back the whole transaction.
			b.err = fmt.Errorf("roll back to savepoint: %w", errors.Join(getSQLiteError(bodyErr), err))
		}
	}()
	return body(b.gormTx)
}

func (b *batch) endTransaction() {
	defer close(b.ended)
	if b.err != nil {
		b.gormTx.Rollback()
		return
	}
	b.err = b.gormTx.Commit().Error
}

// getSQLiteError returns only the driver's part of err, or nil, so that one caller's Problem
// never becomes another's response.
func getSQLiteError(err error) error {
	if sqliteErr, ok := errors.AsType[sqlite3.Error](err); ok {
		return sqliteErr
	}
	return nil
}
