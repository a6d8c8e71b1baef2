package outing

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

// letOut checks for a repeated id, then for a stale state, then for an overlap.
func (s *Service) letOut(tx *database.Tx, press press, dog model.Dog, request dto.StateChangeRequest) error {
	existing, err := findOuting(tx, request.OutingID)
	switch {
	case err != nil:
		return err
	case existing != nil && existing.DogID == dog.ID:
		return nil
	case existing != nil:
		return problem.New(problem.IDTaken)
	case dog.Archived:
		return problem.New(problem.DogArchived)
	}

	startedAt, err := s.resolveStart(tx, press, dog)
	if err != nil {
		return err
	}
	conflicts, err := loadConflicts(tx, dog, startedAt)
	if err != nil {
		return err
	}
	if !press.isReplay {
		if err := conflicts.requireAcknowledged(request.AcknowledgedDogIDs); err != nil {
			return err
		}
	}

	outing := model.Outing{
		ID:                cmp.Or(request.OutingID, uuid.NewString()),
		DogID:             dog.ID,
		HouseholdID:       dog.HouseholdID,
		StartedAt:         startedAt,
		StartedBy:         &press.user.ID,
		LastSessionID:     press.sessionID,
		AutoReturnMin:     press.user.AutoReturnMin,
		OverlapOverridden: len(request.AcknowledgedDogIDs) > 0,
	}
	setDeadline(&outing, computeDeadline(outing, startedAt), tx.Now)
	return s.insertOuting(tx, press, outing, conflicts)
}

// resolveStart returns the start of a new outing such that it follows the dog's previous one, or
// the StateConflict Problem.
func (s *Service) resolveStart(tx *database.Tx, press press, dog model.Dog) (time.Time, error) {
	previous, err := findOuting(tx, dog.LatestOutingID)
	if err != nil || previous == nil {
		return press.at, err
	}
	lastManualChangeAt := previous.StartedAt
	if previous.HasEndReason(dto.EndReasonManual) {
		lastManualChangeAt = *previous.EndedAt
	}
	isOut := previous.EndedAt == nil && previous.AutoReturnAt.After(tx.Now)
	isSuperseded := press.isReplay && press.at.Before(lastManualChangeAt) && previous.LastSessionID != press.sessionID
	if isOut || isSuperseded {
		return time.Time{}, dogstate.NewConflictError(tx, dog.ID)
	}

	// The deadline has passed, but the job has not run since.
	if previous.EndedAt == nil {
		if err := s.autoReturn(tx, dog, previous); err != nil {
			return time.Time{}, err
		}
	}
	startedAt := getLaterTime(press.at, lastManualChangeAt)
	if !previous.EndedAt.After(startedAt) {
		return startedAt, nil
	}
	// The press shows that the dog was inside before its auto-return.
	setEnd(previous, startedAt, dto.EndReasonAuto)
	return startedAt, saveOuting(tx, *previous)
}

func (s *Service) insertOuting(tx *database.Tx, press press, outing model.Outing, conflicts dogConflicts) error {
	if err := tx.Create(&outing).Error; err != nil {
		return fmt.Errorf("create outing %s: %w", outing.ID, err)
	}
	if err := conflicts.recordOverlaps(tx, outing); err != nil {
		return err
	}
	if outing.EndedAt != nil {
		return s.updateDog(tx, outing, nil)
	}
	if err := s.notifyLetOut(tx, press, outing, conflicts); err != nil {
		return err
	}
	return s.updateDog(tx, outing, &press.user.ID)
}
