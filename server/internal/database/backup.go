package database

import (
	"context"
	"errors"
	"fmt"
	"os"
)

// Backup writes a consistent copy of the database at sourcePath, which may be in use, to a new
// file at destinationPath that only its owner can read.
func Backup(ctx context.Context, sourcePath, destinationPath string) (err error) {
	source, err := openPool(sourcePath, OpenReaders)
	if err != nil {
		return fmt.Errorf("open source %s: %w", sourcePath, err)
	}
	defer func() { err = errors.Join(err, source.sqlDB.Close()) }()

	destination, err := os.OpenFile(destinationPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, privateFileMode)
	if err != nil {
		return fmt.Errorf("create destination: %w", err)
	}
	_, err = source.sqlDB.ExecContext(ctx, "VACUUM INTO ?", destinationPath)
	if err := errors.Join(err, destination.Sync(), destination.Close()); err != nil {
		return errors.Join(fmt.Errorf("write %s: %w", destinationPath, err), os.Remove(destinationPath))
	}
	return nil
}
