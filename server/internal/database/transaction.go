package database

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// Tx is one transaction.
type Tx struct {
	*gorm.DB
	// Now is the transaction's start in UTC. SQLite compares times as text, so store only UTC.
	Now time.Time

	afterCommit []func()
}

// AfterCommit runs callback once the write transaction has committed, and never after a rollback.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// Write runs body in a write transaction. Write transactions run one at a time.
func (db *DB) Write(ctx context.Context, body func(tx *Tx) error) error {
	return db.runTransaction(ctx, db.writer, body)
}

// Read runs body in a read-only transaction, which sees one consistent state and never waits for a write.
func (db *DB) Read(ctx context.Context, body func(tx *Tx) error) error {
	return db.runTransaction(ctx, db.reader, body)
}

// WriteResult is DB.Write for a body that returns a value.
func WriteResult[T any](ctx context.Context, db *DB, body func(tx *Tx) (T, error)) (result T, err error) {
	err = db.Write(ctx, func(tx *Tx) error {
		result, err = body(tx)
		return err
	})
	return result, err
}

// ReadResult is DB.Read for a body that returns a value.
func ReadResult[T any](ctx context.Context, db *DB, body func(tx *Tx) (T, error)) (result T, err error) {
	err = db.Read(ctx, func(tx *Tx) error {
		result, err = body(tx)
		return err
	})
	return result, err
}

func (db *DB) runTransaction(ctx context.Context, pool connectionPool, body func(tx *Tx) error) error {
	var tx *Tx
	err := pool.gormDB.WithContext(ctx).Transaction(func(gormTx *gorm.DB) error {
		// JavaScript dates have millisecond precision.
		tx = &Tx{DB: gormTx, Now: db.clock.Now().UTC().Truncate(time.Millisecond)}
		return body(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}
