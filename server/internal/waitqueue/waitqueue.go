// Package waitqueue lets conflicting dogs take turns. It only advises: no let-out consults it.
package waitqueue

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
)

const requestDuration = 10 * time.Minute

// Service implements the wait queue.
type Service struct {
	DB            *database.DB
	Versions      *syncversion.Replacer
	Notifications *notification.Service
}

// Create adds one of the caller's dogs to the queue. A repeat keeps its position and its expiry.
func (s *Service) Create(ctx context.Context, caller authorization.Caller, dogID string) (dto.WaitRequest, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.WaitRequest, error) {
		dog, err := authorization.RequireCallerDog(tx, caller, dogID)
		switch {
		case err != nil:
			return dto.WaitRequest{}, err
		case dog.Archived:
			return dto.WaitRequest{}, problem.New(problem.DogArchived)
		case dog.State == dto.StateOut:
			return dto.WaitRequest{}, dogstate.NewConflictError(tx, dogID)
		}
		if err := s.insertRequest(tx, dog); err != nil {
			return dto.WaitRequest{}, fmt.Errorf("create wait request of dog %s: %w", dogID, err)
		}
		requests, err := List(tx, dog.HouseholdID)
		if err != nil {
			return dto.WaitRequest{}, err
		}
		return requests[slices.IndexFunc(requests, func(request dto.WaitRequest) bool { return request.DogID == dogID })], nil
	})
}

// Delete takes one of the caller's dogs out of the queue. A repeat changes nothing.
func (s *Service) Delete(ctx context.Context, caller authorization.Caller, dogID string) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		dog, err := authorization.RequireCallerDog(tx, caller, dogID)
		if err != nil {
			return err
		}
		if err := DeleteRequest(tx, dogID); err != nil {
			return err
		}
		return s.publishChange(tx, dog.HouseholdID)
	})
}

// ProcessDeadlines deletes the expired requests and passes lapsed turns on.
func (s *Service) ProcessDeadlines(ctx context.Context) error {
	selectDue := func(tx *database.Tx) *gorm.DB { return tx.Where("coalesce(turn_ends_at, expires_at) <= ?", tx.Now) }
	return database.ProcessRows(ctx, s.DB, selectDue, func(tx *database.Tx, request *model.WaitRequest) error {
		if err := deleteIfExpired(tx, request.DogID); err != nil {
			return fmt.Errorf("delete expired wait request of dog %s: %w", request.DogID, err)
		}
		return s.publishChange(tx, request.HouseholdID)
	})
}

// DeleteRequest deletes any request of dogID with its undelivered notifications. The caller must
// then replace the DogStatus version of the dog's neighborhood and advance the queue.
func DeleteRequest(tx *database.Tx, dogID string) error {
	result := tx.Delete(&model.WaitRequest{DogID: dogID})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := notification.Withdraw(tx, formatWaitingIDPrefix(dogID)); err != nil {
		return err
	}
	return withdrawAllClear(tx, dogID)
}

func (s *Service) insertRequest(tx *database.Tx, dog model.Dog) error {
	if err := deleteIfExpired(tx, dog.ID); err != nil {
		return err
	}
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.WaitRequest{
		DogID:       dog.ID,
		HouseholdID: dog.HouseholdID,
		CreatedAt:   tx.Now,
		ExpiresAt:   tx.Now.Add(requestDuration),
		Status:      model.WaitQueued,
	}).Error
	if err != nil {
		return err
	}
	return s.publishChange(tx, dog.HouseholdID)
}

func (s *Service) publishChange(tx *database.Tx, householdID string) error {
	if err := s.Versions.ReplaceForNeighborhood(tx, householdID, syncversion.DogStatus); err != nil {
		return err
	}
	return s.Advance(tx, householdID)
}

func deleteIfExpired(tx *database.Tx, dogID string) error {
	return tx.Delete(&model.WaitRequest{}, "dog_id = ? AND expires_at <= ?", dogID, tx.Now).Error
}
