// Package snapshot assembles a user's view of the data, and finds the sections that changed since a cursor.
package snapshot

import (
	"context"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/circle"
	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/household"
	"yardlight/server/internal/message"
	"yardlight/server/internal/model"
	"yardlight/server/internal/plan"
	"yardlight/server/internal/waitqueue"
)

// Service implements GET /sync.
type Service struct {
	DB         *database.DB
	Households *household.Service
	Circles    *circle.Service
	Cursors    *CursorCache
}

// Get returns the sections that changed since the cursor since, or nil when none did.
func (s *Service) Get(ctx context.Context, caller authorization.Caller, since string) (*dto.Snapshot, error) {
	previous := parseCursor(since)
	// Most polls find no change, so they are answered without a query.
	cached, err := s.Cursors.Get(caller.UserID, func() (cursor, error) {
		return scanCursor(s.DB.QueryRow(ctx, versionsQuery, caller.UserID))
	})
	if err != nil || cached == previous {
		return nil, err
	}
	return database.ReadResult(ctx, s.DB, func(tx *database.Tx) (*dto.Snapshot, error) {
		// Read the cursor again, so that it describes the same state as the sections.
		current, err := scanCursor(tx.QueryRow(versionsQuery, caller.UserID))
		if err != nil || current == previous {
			return nil, err
		}
		return s.loadChangedSections(tx, caller, previous, current)
	})
}

func (s *Service) loadChangedSections(tx *database.Tx, caller authorization.Caller, previous, current cursor) (*dto.Snapshot, error) {
	ownHousehold, err := authorization.FindHousehold(tx, caller)
	if err != nil {
		return nil, err
	}
	snapshot := &dto.Snapshot{Cursor: current.String()}
	if current[profilesIndex] != previous[profilesIndex] {
		if snapshot.Profiles, err = s.loadProfiles(tx, caller, ownHousehold); err != nil {
			return nil, err
		}
	}
	if current[dogStatusIndex] != previous[dogStatusIndex] {
		if snapshot.DogStatus, err = loadDogStatus(tx, ownHousehold); err != nil {
			return nil, err
		}
	}
	if current[plansIndex] != previous[plansIndex] {
		if snapshot.Plans, err = loadPlans(tx, ownHousehold); err != nil {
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

func loadDogStatus(tx *database.Tx, ownHousehold *model.Household) (*dto.DogStatus, error) {
	if ownHousehold == nil {
		return &dto.DogStatus{DogStates: map[string]dto.DogState{}, WaitRequests: []dto.WaitRequest{}}, nil
	}
	states, err := dogstate.List(tx, ownHousehold.ID)
	if err != nil {
		return nil, err
	}
	requests, err := waitqueue.List(tx, ownHousehold.ID)
	return &dto.DogStatus{DogStates: states, WaitRequests: requests}, err
}

func loadPlans(tx *database.Tx, ownHousehold *model.Household) ([]dto.Plan, error) {
	if ownHousehold == nil {
		return []dto.Plan{}, nil
	}
	nearbyIDs, err := conflict.ListNearbyHouseholdIDs(tx, *ownHousehold)
	if err != nil {
		return nil, err
	}
	return plan.List(tx, ownHousehold.ID, append(nearbyIDs, ownHousehold.ID))
}
