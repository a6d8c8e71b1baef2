// Package notification stores notifications in the transaction that causes them, and delivers
// them to devices after its commit.
package notification

import (
	"log/slog"
	"sync"

	"yardlight/server/internal/database"
	"yardlight/server/internal/syncversion"
)

// Service implements device registration, and the storage and delivery of notifications.
type Service struct {
	db       *database.DB
	versions *syncversion.Replacer
	sender   PushSender
	logger   *slog.Logger

	// dispatchMutex keeps two calls of Dispatch from sending the same delivery.
	dispatchMutex    sync.Mutex
	dispatchRequests chan struct{}
	acknowledgements concurrentSet[deliveryKey]
	replaySessionIDs concurrentSet[string]
}

// NewService returns a Service that sends through sender whenever Dispatch runs.
func NewService(db *database.DB, versions *syncversion.Replacer, sender PushSender, logger *slog.Logger) *Service {
	return &Service{db: db, versions: versions, sender: sender, logger: logger, dispatchRequests: make(chan struct{}, 1)}
}
