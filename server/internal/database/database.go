// Package database opens SQLite with one writer connection and a pool of readers.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"runtime"

	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"yardlight/server/migrations"
)

const (
	commonOptions = "_foreign_keys=on&_busy_timeout=10000&_stmt_cache_size=256"
	writerOptions = commonOptions + "&_journal_mode=WAL&_synchronous=FULL&_txlock=immediate&_secure_delete=on"
	readerOptions = commonOptions + "&mode=ro"
)

// DB runs transactions on one SQLite file.
type DB struct {
	writer connectionPool
	reader connectionPool
	clock  clockwork.Clock
}

type connectionPool struct {
	sqlDB  *sql.DB
	gormDB *gorm.DB
}

// Open opens or creates the database at path and applies pending migrations.
func Open(ctx context.Context, path string, clock clockwork.Clock) (*DB, error) {
	writer, err := openPool(path, writerOptions, 1)
	if err != nil {
		return nil, fmt.Errorf("open writer on %s: %w", path, err)
	}
	if err := applyMigrations(ctx, writer.sqlDB); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate %s: %w", path, err), writer.sqlDB.Close())
	}
	reader, err := openPool(path, readerOptions, 2*runtime.GOMAXPROCS(0))
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open readers on %s: %w", path, err), writer.sqlDB.Close())
	}
	return &DB{writer: writer, reader: reader, clock: clock}, nil
}

// Close closes the writer last, so that it checkpoints the write-ahead log.
func (db *DB) Close() error {
	return errors.Join(db.reader.sqlDB.Close(), db.writer.sqlDB.Close())
}

func openPool(path, options string, connectionCount int) (connectionPool, error) {
	// GORM's logger prints query parameters, which include coordinates and message text.
	config := &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true, TranslateError: true}
	gormDB, err := gorm.Open(sqlite.Open("file:"+url.PathEscape(path)+"?"+options), config)
	if err != nil {
		return connectionPool{}, err
	}
	sqlDB, err := gormDB.DB()
	if err != nil {
		return connectionPool{}, err
	}
	sqlDB.SetMaxOpenConns(connectionCount)
	sqlDB.SetMaxIdleConns(connectionCount)
	return connectionPool{sqlDB: sqlDB, gormDB: gormDB}, nil
}

func applyMigrations(ctx context.Context, writer *sql.DB) error {
	provider, err := goose.NewProvider(goose.DialectSQLite3, writer, migrations.Files)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
