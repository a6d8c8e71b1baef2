package database

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// Tx is one transaction. End a raw query with Find: GORM's Scan also formats the statement for a log.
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

// Write runs body atomically, and returns once its changes are on disk. Bodies run one at a time.
func (db *DB) Write(ctx context.Context, body func(tx *Tx) error) error {
	// Cancellation must not interrupt a body, since that rolls back the other writes of its batch.
	if err := ctx.Err(); err != nil {
		return err
	}
	var tx *Tx
	err := db.committer.write(func(gormTx *gorm.DB) error {
		tx = db.newTx(gormTx)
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

// Read runs body in a read-only transaction, which sees one consistent state and never waits for a write.
func (db *DB) Read(ctx context.Context, body func(tx *Tx) error) error {
	return db.reader.gormDB.WithContext(ctx).Transaction(func(gormTx *gorm.DB) error { return body(db.newTx(gormTx)) })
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

func (db *DB) newTx(gormTx *gorm.DB) *Tx {
	// JavaScript dates have millisecond precision.
	return &Tx{DB: gormTx, Now: db.clock.Now().UTC().Truncate(time.Millisecond)}
}
