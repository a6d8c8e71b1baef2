// Package database opens SQLite with one writer connection and a pool of readers.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"os"
	"runtime"

	"github.com/jonboulle/clockwork"
	"github.com/mattn/go-sqlite3"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"yardlight/server/migrations"
)

const (
	privateFileMode = 0o600

	driverName = "yardlight-sqlite"
	// SQLite needs no mutex per connection, because database/sql already holds one.
	commonOptions = "_foreign_keys=on&_busy_timeout=10000&_stmt_cache_size=256&_mutex=no"
	writerOptions = commonOptions + "&_journal_mode=WAL&_synchronous=FULL&_txlock=immediate&_secure_delete=on&_cache_size=-65536"
	readerOptions = commonOptions + "&mode=ro"
)

func init() {
	sql.Register(driverName, &sqlite3.SQLiteDriver{ConnectHook: func(conn *sqlite3.SQLiteConn) error {
		// Neither has a connection option. The first keeps the journal of a savepoint out of temporary
		// files. The second, in pages, makes fewer writes wait for a checkpoint.
		_, err := conn.Exec("PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 4000", nil)
		return err
	}})
}

// DB runs transactions on one SQLite file.
type DB struct {
	writer    connectionPool
	reader    connectionPool
	committer groupCommitter
	clock     clockwork.Clock
}

type connectionPool struct {
	sqlDB  *sql.DB
	gormDB *gorm.DB
}

// Open opens or creates the database at path and applies pending migrations.
func Open(ctx context.Context, path string, clock clockwork.Clock) (*DB, error) {
	if err := createPrivateFile(path); err != nil {
		return nil, fmt.Errorf("create database file: %w", err)
	}
	writer, err := openPool(path, OpenWriter)
	if err != nil {
		return nil, fmt.Errorf("open writer on %s: %w", path, err)
	}
	if err := applyMigrations(ctx, writer.sqlDB); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate %s: %w", path, err), writer.sqlDB.Close())
	}
	reader, err := openPool(path, OpenReaders)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open readers on %s: %w", path, err), writer.sqlDB.Close())
	}
	return &DB{writer: writer, reader: reader, committer: groupCommitter{gormDB: writer.gormDB}, clock: clock}, nil
}

// Close closes the writer last, so that it checkpoints the write-ahead log.
func (db *DB) Close() error {
	return errors.Join(db.reader.sqlDB.Close(), db.writer.sqlDB.Close())
}

// OpenWriter opens the one connection that writes to the database at path.
func OpenWriter(path string) (*sql.DB, error) {
	return openConnections(path, writerOptions, 1)
}

// OpenReaders opens a pool of read-only connections to the database at path.
func OpenReaders(path string) (*sql.DB, error) {
	return openConnections(path, readerOptions, 2*runtime.GOMAXPROCS(0))
}

// createPrivateFile creates path for its owner only, unless it exists. SQLite would let every
// user read it, and gives the -wal and -shm files the same mode.
func createPrivateFile(path string) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, privateFileMode)
	if errors.Is(err, os.ErrExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return file.Close()
}

func openConnections(path, options string, connectionCount int) (*sql.DB, error) {
	sqlDB, err := sql.Open(driverName, "file:"+url.PathEscape(path)+"?"+options)
	if err != nil {
		return nil, err
	}
	sqlDB.SetMaxOpenConns(connectionCount)
	sqlDB.SetMaxIdleConns(connectionCount)
	return sqlDB, nil
}

func openPool(path string, open func(path string) (*sql.DB, error)) (connectionPool, error) {
	sqlDB, err := open(path)
	if err != nil {
		return connectionPool{}, err
	}
	// GORM's logger prints query parameters, which include coordinates and message text.
	config := &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true, TranslateError: true}
	gormDB, err := gorm.Open(dialector{sqlite.Dialector{Conn: sqlDB}}, config)
	if err != nil {
		return connectionPool{}, errors.Join(err, sqlDB.Close())
	}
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
