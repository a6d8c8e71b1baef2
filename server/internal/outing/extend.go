package outing

import (
	"context"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
)

// Extend restarts the auto-return period of outingID at the time of the press, and returns the
// dog's state afterward. A repeat changes nothing.
func (s *Service) Extend(ctx context.Context, caller authorization.Caller, outingID string, request dto.ExtendOutingRequest) (dto.DogState, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.DogState, error) {
		press, err := loadPress(tx, caller, request.At, request.SentAt)
		if err != nil {
			return dto.DogState{}, err
		}
		query := tx.Where("id = ? AND household_id = ?", outingID, press.household.ID)
		outing, err := authorization.RequireRow[model.Outing](query, problem.Forbidden)
		if err != nil {
			return dto.DogState{}, err
		}
		if err := s.extendOuting(tx, press, outing); err != nil {
			return dto.DogState{}, err
		}
		return dogstate.Load(tx, outing.DogID)
	})
}

func (s *Service) extendOuting(tx *database.Tx, press press, outing model.Outing) error {
	dog, err := authorization.RequireActiveDog(tx, outing.HouseholdID, outing.DogID)
	if err != nil {
		return err
	}
	if outing.ID != dog.LatestOutingID || !isChangeableAt(outing, press.at) {
		return dogstate.NewConflictError(tx, dog.ID)
	}
	deadline := computeDeadline(outing, press.at)
	if !deadline.After(outing.AutoReturnAt) {
		return nil
	}

	if err := withdrawStillOut(tx, outing); err != nil {
		return err
	}
	wasAutoReturned := outing.EndedAt != nil
	setDeadline(&outing, deadline, tx.Now)
	if err := saveOuting(tx, outing); err != nil {
		return err
	}
	if wasAutoReturned {
		return s.revertAutoReturn(tx, press, dog, outing)
	}
	return s.Versions.ReplaceForHousehold(tx, outing.HouseholdID, syncversion.DogStatus)
}

// revertAutoReturn publishes an auto-returned outing that now has a later deadline.
func (s *Service) revertAutoReturn(tx *database.Tx, press press, dog model.Dog, outing model.Outing) error {
	if err := refreshOverlaps(tx, dog, outing); err != nil {
		return err
	}
	if outing.EndedAt != nil {
		return s.updateDog(tx, outing, nil)
	}
	if err := s.notifyReopened(tx, press, dog, outing); err != nil {
		return err
	}
	return s.updateDog(tx, outing, outing.StartedBy)
}
