// Package outing implements state changes: let-out, bring-in, "Still out" and the auto-return.
package outing

import (
	"context"
	"fmt"
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/waitqueue"
)

// An outing shorter than minOutingDuration is a mis-press.
const minOutingDuration = 15 * time.Second

// Service implements the outing operations.
type Service struct {
	DB            *database.DB
	Versions      *syncversion.Replacer
	Notifications *notification.Service
	WaitQueue     *waitqueue.Service
}

// ChangeState lets dogID out or brings it in, and returns its state afterward.
func (s *Service) ChangeState(ctx context.Context, caller authorization.Caller, dogID string, request dto.StateChangeRequest) (dto.DogState, error) {
	if request.Target == request.Expected {
		return dto.DogState{}, problem.NewInvalidField("target", "expected a state that differs from the field expected")
	}
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.DogState, error) {
		press, err := loadPress(tx, caller, request.At, request.SentAt)
		if err != nil {
			return dto.DogState{}, err
		}
		dog, err := authorization.RequireOwnDog(tx, press.household.ID, dogID)
		if err != nil {
			return dto.DogState{}, err
		}
		if request.Target == dto.StateOut {
			err = s.letOut(tx, press, dog, request)
		} else {
			err = s.bringIn(tx, press, dog, request.OutingID)
		}
		if err != nil {
			return dto.DogState{}, err
		}
		return dogstate.Load(tx, dogID)
	})
}

// updateDog derives the state of a dog from latest, its latest outing, and publishes it.
// changedBy is nil for an auto-return.
func (s *Service) updateDog(tx *database.Tx, latest model.Outing, changedBy *string) error {
	dog := model.Dog{ID: latest.DogID, LatestOutingID: latest.ID, StateChangedBy: changedBy}
	if latest.EndedAt != nil {
		dog.State, dog.StateChangedAt = dto.StateInside, *latest.EndedAt
	} else {
		expectedReturnAt, err := estimateReturn(tx, latest)
		if err != nil {
			return err
		}
		dog.State, dog.StateChangedAt, dog.ExpectedReturnAt = dto.StateOut, latest.StartedAt, expectedReturnAt
		if err := waitqueue.DeleteRequest(tx, dog.ID); err != nil {
			return err
		}
	}
	err := tx.Select("state", "state_changed_at", "state_changed_by", "expected_return_at", "latest_outing_id").Updates(&dog).Error
	if err != nil {
		return fmt.Errorf("update state of dog %s: %w", dog.ID, err)
	}
	if err := s.Versions.ReplaceForNeighborhood(tx, latest.HouseholdID, syncversion.DogStatus); err != nil {
		return err
	}
	return s.WaitQueue.AdvanceAfterOuting(tx, latest)
}

// findOuting returns nil when no outing has outingID.
func findOuting(tx *database.Tx, outingID string) (*model.Outing, error) {
	return database.FindRow[model.Outing](tx.Where("id = ?", outingID))
}

// saveOuting stores the deadline and the end of outing, and the overlaps that the end leaves.
func saveOuting(tx *database.Tx, outing model.Outing) error {
	err := tx.Select("auto_return_at", "still_out_notified", "ended_at", "end_reason", "mis_press", "last_session_id").
		Updates(&outing).Error
	if err != nil {
		return fmt.Errorf("update outing %s: %w", outing.ID, err)
	}
	if outing.EndedAt == nil {
		return nil
	}
	return pruneOverlaps(tx, outing)
}

func setEnd(outing *model.Outing, endedAt time.Time, reason dto.EndReason) {
	// Clamp endedAt to StartedAt: the device clock can run backward.
	endedAt = getLaterTime(endedAt, outing.StartedAt)
	outing.EndedAt, outing.EndReason = &endedAt, &reason
	outing.MisPress = endedAt.Sub(outing.StartedAt) < minOutingDuration
}

// computeDeadline returns the auto-return time of outing when its period starts at periodStart.
func computeDeadline(outing model.Outing, periodStart time.Time) time.Time {
	return periodStart.Add(time.Duration(outing.AutoReturnMin) * time.Minute)
}

// setDeadline leaves outing open until deadline. A replay can arrive after that time, which
// auto-returns the outing at once.
func setDeadline(outing *model.Outing, deadline, now time.Time) {
	outing.AutoReturnAt, outing.StillOutNotified = deadline, false
	outing.EndedAt, outing.EndReason = nil, nil
	if !deadline.After(now) {
		setEnd(outing, deadline, dto.EndReasonAuto)
	}
}
