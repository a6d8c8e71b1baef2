// Package snapshot assembles a user's view of the data, and finds the sections that changed since a cursor.
package snapshot

import (
	"context"
	"sync"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/cache"
	"yardlight/server/internal/circle"
	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/household"
	"yardlight/server/internal/message"
	"yardlight/server/internal/plan"
)

// Service implements GET /sync.
type Service struct {
	DB         *database.DB
	Households *household.Service
	Circles    *circle.Service
	// Cursors holds the current cursor by user id. Delete a user's entry before signaling them.
	Cursors *cache.Cache[string, string]

	householdStatuses cache.Versioned[string, scopeStatus]
	circleStatuses    cache.Versioned[string, scopeStatus]
}

// Get returns the sections that changed since the cursor since, or nil when none did.
func (s *Service) Get(ctx context.Context, caller authorization.Caller, since string) (*dto.Snapshot, error) {
	readChanges := sync.OnceValues(func() (*dto.Snapshot, error) {
		return database.ReadResult(ctx, s.DB, func(tx *database.Tx) (*dto.Snapshot, error) {
			return s.loadChangedSections(tx, caller, parseCursor(since))
		})
	})
	// Most polls find no change, so they are answered without a query.
	cached, err := s.Cursors.Get(caller.UserID, func() (string, error) {
		snapshot, err := readChanges()
		if err != nil {
			return "", err
		}
		return snapshot.Cursor, nil
	})
	if err != nil || cached == since {
		return nil, err
	}
	snapshot, err := readChanges()
	if err != nil || snapshot.Cursor == since {
		return nil, err
	}
	return snapshot, nil
}

// ClearCaches frees the memory of the users who have stopped polling.
func (s *Service) ClearCaches() {
	s.Cursors.Clear()
	s.householdStatuses.Clear()
	s.circleStatuses.Clear()
}

func (s *Service) loadChangedSections(tx *database.Tx, caller authorization.Caller, previous cursor) (*dto.Snapshot, error) {
	scopes, err := listScopes(tx, caller.UserID)
	if err != nil {
		return nil, err
	}
	current := computeCursor(scopes)
	snapshot := &dto.Snapshot{Cursor: current.String()}
	if current[profilesIndex] != previous[profilesIndex] {
		if snapshot.Profiles, err = s.loadProfiles(tx, caller); err != nil {
			return nil, err
		}
	}
	if current[dogStatusIndex] != previous[dogStatusIndex] {
		if snapshot.DogStatus, err = s.loadDogStatus(tx, scopes); err != nil {
			return nil, err
		}
	}
	if current[plansIndex] != previous[plansIndex] {
		if snapshot.Plans, err = loadPlans(tx, caller); err != nil {
			return nil, err
		}
	}
	if current[messagesIndex] != previous[messagesIndex] {
		if snapshot.Messages, err = message.ListLatest(tx, caller.UserID); err != nil {
			return nil, err
		}
	}
	return snapshot, nil
}

func loadPlans(tx *database.Tx, caller authorization.Caller) ([]dto.Plan, error) {
	ownHousehold, err := authorization.FindHousehold(tx, caller)
	if ownHousehold == nil {
		return []dto.Plan{}, err
	}
	nearbyIDs, err := conflict.ListNearbyHouseholdIDs(conflict.SelectNeighbors(tx, ownHousehold.ID), *ownHousehold)
	if err != nil {
		return nil, err
	}
	return plan.List(tx, ownHousehold.ID, append(nearbyIDs, ownHousehold.ID))
}
