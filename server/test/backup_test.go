package test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/database"
	"yardlight/server/test/testserver"
)

func TestBackupOfLiveDatabaseRestoresItsState(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	expectedAccount := readAccount(user)
	backupPath := filepath.Join(t.TempDir(), "maya's backup.db")
	require.NoError(t, database.Backup(t.Context(), server.Options.DatabasePath, backupPath))
	user.Delete("/me").RequireSuccess()

	server.Options.DatabasePath = backupPath
	server.Restart()

	assert.Equal(t, expectedAccount, readAccount(user))
}

func TestBackupRefusesMissingSource(t *testing.T) {
	t.Parallel()
	sourcePath, backupPath := filepath.Join(t.TempDir(), "missing.db"), filepath.Join(t.TempDir(), "backup.db")

	err := database.Backup(t.Context(), sourcePath, backupPath)

	assert.ErrorContains(t, err, sourcePath)
	assert.NoFileExists(t, sourcePath)
	assert.NoFileExists(t, backupPath)
}

func TestBackupRefusesExistingDestination(t *testing.T) {
	t.Parallel()
	path := testserver.New(t).Options.DatabasePath

	assert.ErrorIs(t, database.Backup(t.Context(), path, path), os.ErrExist)
	assert.FileExists(t, path)
}

func TestOnlyOwnerCanReadDatabaseFiles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, suffix := range []string{"", "-wal", "-shm"} {
		info, err := os.Stat(server.Options.DatabasePath + suffix)
		require.NoError(t, err)
		assert.Equal(t, os.FileMode(0o600), info.Mode().Perm(), suffix)
	}
}
