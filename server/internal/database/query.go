package database

import (
	"context"
	"database/sql"
	"errors"
	"syscall"

	"github.com/mattn/go-sqlite3"
	"gorm.io/gorm"
)

// QueryRow runs one read without GORM or a transaction, for queries that every request makes.
// In a join, write each parameter as "+?", like dialector.BindVarTo.
func (db *DB) QueryRow(ctx context.Context, query string, args ...any) *sql.Row {
	return db.reader.sqlDB.QueryRowContext(ctx, query, args...)
}

// QueryRow is DB.QueryRow within the transaction.
func (tx *Tx) QueryRow(query string, args ...any) *sql.Row {
	return tx.Statement.ConnPool.QueryRowContext(tx.Statement.Context, query, args...)
}

// QueryRows is Tx.QueryRow for any number of rows.
func (tx *Tx) QueryRows(query string, args ...any) (*sql.Rows, error) {
	return tx.Statement.ConnPool.QueryContext(tx.Statement.Context, query, args...)
}

// CheckHealth returns an error unless a table can be read.
func (db *DB) CheckHealth(ctx context.Context) error {
	return db.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM users)").Scan(new(bool))
}

// FindRow returns one row of query, or nil when query matches none.
func FindRow[T any](query *gorm.DB) (*T, error) {
	var row T
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}

// IsStorageFull reports whether err was caused by a full disk.
func IsStorageFull(err error) bool {
	sqliteErr, ok := errors.AsType[sqlite3.Error](err)
	return ok && (sqliteErr.Code == sqlite3.ErrFull || sqliteErr.SystemErrno == syscall.ENOSPC)
}
