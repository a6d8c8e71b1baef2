package testserver

import (
	"context"

	"github.com/stretchr/testify/require"

	"yardlight/server/internal/database"
)

// CreateBackup does what `server backup` does, and returns the path of the copy.
func (s *Server) CreateBackup() string {
	s.t.Helper()
	backupPath := s.Options.DatabasePath + ".backup"
	require.NoError(s.t, database.Backup(context.Background(), s.Options.DatabasePath, backupPath))
	return backupPath
}

// RestoreBackup restarts the app on the database at backupPath.
func (s *Server) RestoreBackup(backupPath string) {
	s.t.Helper()
	s.Options.DatabasePath = backupPath
	s.Restart()
}
