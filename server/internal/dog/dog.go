// Package dog implements dog profiles and trigger links.
package dog

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/outing"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/waitqueue"
)

const maxActiveDogs = 10

// Service implements the dog and trigger link operations.
type Service struct {
	DB        *database.DB
	Versions  *syncversion.Replacer
	Outings   *outing.Service
	WaitQueue *waitqueue.Service
}

// Create adds a dog, which starts inside, to the caller's household.
func (s *Service) Create(ctx context.Context, caller authorization.Caller, request dto.CreateDogRequest) (dto.Dog, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Dog, error) {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return dto.Dog{}, err
		}
		existing, err := database.FindRow[model.Dog](tx.Where("id = ?", request.ID))
		switch {
		case err != nil:
			return dto.Dog{}, err
		case existing == nil:
			return s.insertDog(tx, caller, household.ID, request)
		case existing.HouseholdID != household.ID:
			return dto.Dog{}, problem.New(problem.IDTaken)
		default:
			return toDTO(*existing), nil
		}
	})
}

// Update changes the fields that request holds. Archiving ends the dog's outing and wait
// request, and hides its plans and trigger links until it is restored.
func (s *Service) Update(ctx context.Context, caller authorization.Caller, dogID string, request dto.UpdateDogRequest) (dto.Dog, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Dog, error) {
		dog, err := authorization.RequireCallerDog(tx, caller, dogID)
		if err != nil {
			return dto.Dog{}, err
		}
		if request.Archived != nil && *request.Archived != dog.Archived {
			if dog.Archived {
				err = requireCapacity(tx, dog.HouseholdID)
			} else {
				err = s.prepareArchive(tx, caller, dog)
			}
			if err != nil {
				return dto.Dog{}, err
			}
		}
		dto.AssignIfPresent(&dog.Name, request.Name)
		dto.AssignIfPresent(&dog.Notes, request.Notes)
		dto.AssignIfPresent(&dog.Reactivity, request.Reactivity)
		dto.AssignIfPresent(&dog.EarShape, request.EarShape)
		dto.AssignIfPresent(&dog.Coat, request.Coat)
		dto.AssignIfPresent(&dog.Archived, request.Archived)
		if err := tx.Select("name", "notes", "reactivity", "ear_shape", "coat", "archived").Updates(&dog).Error; err != nil {
			return dto.Dog{}, fmt.Errorf("update dog %s: %w", dog.ID, err)
		}
		if request.Archived != nil {
			if err := s.Versions.ReplaceForNeighborhood(tx, dog.HouseholdID, syncversion.Plans); err != nil {
				return dto.Dog{}, err
			}
		}
		return toDTO(dog), s.publishChange(tx, dog)
	})
}

// List returns the dogs of householdID, archived ones included, oldest first.
func List(tx *database.Tx, householdID string) ([]dto.Dog, error) {
	dogs := []dto.Dog{}
	if err := tx.Model(&model.Dog{}).Where("household_id = ?", householdID).Order("created_at, rowid").Find(&dogs).Error; err != nil {
		return nil, fmt.Errorf("list dogs of household %s: %w", householdID, err)
	}
	return dogs, nil
}

func (s *Service) insertDog(tx *database.Tx, caller authorization.Caller, householdID string, request dto.CreateDogRequest) (dto.Dog, error) {
	if err := requireCapacity(tx, householdID); err != nil {
		return dto.Dog{}, err
	}
	dog := model.Dog{
		ID:             cmp.Or(request.ID, uuid.NewString()),
		HouseholdID:    householdID,
		Name:           request.Name,
		Notes:          request.Notes,
		Reactivity:     request.Reactivity,
		EarShape:       request.EarShape,
		Coat:           request.Coat,
		State:          dto.StateInside,
		StateChangedAt: tx.Now,
		StateChangedBy: &caller.UserID,
		CreatedAt:      tx.Now,
	}
	if err := tx.Create(&dog).Error; err != nil {
		return dto.Dog{}, fmt.Errorf("create dog %s: %w", dog.ID, err)
	}
	return toDTO(dog), s.publishChange(tx, dog)
}

func (s *Service) prepareArchive(tx *database.Tx, caller authorization.Caller, dog model.Dog) error {
	if err := waitqueue.DeleteRequest(tx, dog.ID); err != nil {
		return err
	}
	return s.Outings.EndOpenOuting(tx, caller, dog)
}

// publishChange updates what depends on the profile and the conflicts of dog.
func (s *Service) publishChange(tx *database.Tx, dog model.Dog) error {
	if err := s.Versions.ReplaceForNeighborhood(tx, dog.HouseholdID, syncversion.Profiles, syncversion.DogStatus); err != nil {
		return err
	}
	if err := outing.RecordOverlaps(tx, dog); err != nil {
		return err
	}
	return s.WaitQueue.Advance(tx, dog.HouseholdID)
}

// requireCapacity refuses one more active dog in a household that is at the limit.
func requireCapacity(tx *database.Tx, householdID string) error {
	var activeCount int64
	if err := tx.Model(&model.Dog{}).Where("household_id = ? AND NOT archived", householdID).Count(&activeCount).Error; err != nil {
		return fmt.Errorf("count dogs of household %s: %w", householdID, err)
	}
	if activeCount >= maxActiveDogs {
		return problem.New(problem.DogLimit)
	}
	return nil
}

func toDTO(dog model.Dog) dto.Dog {
	return dto.Dog{
		ID:          dog.ID,
		HouseholdID: dog.HouseholdID,
		Name:        dog.Name,
		Notes:       dog.Notes,
		Reactivity:  dog.Reactivity,
		EarShape:    dog.EarShape,
		Coat:        dog.Coat,
		Archived:    dog.Archived,
	}
}
