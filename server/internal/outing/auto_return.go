package outing

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

// promptLeadTime is how long before the auto-return the household is asked "Still out?".
const promptLeadTime = 5 * time.Minute

// AutoReturnOverdue ends every open outing whose deadline has passed, at that deadline.
func (s *Service) AutoReturnOverdue(ctx context.Context) error {
	selectOverdue := func(tx *database.Tx) *gorm.DB {
		return tx.Where("ended_at IS NULL AND auto_return_at <= ?", tx.Now).Order("auto_return_at")
	}
	return database.ProcessRows(ctx, s.DB, selectOverdue, func(tx *database.Tx, outing *model.Outing) error {
		dog, err := authorization.RequireOwnDog(tx, outing.HouseholdID, outing.DogID)
		if err != nil {
			return err
		}
		return s.autoReturn(tx, dog, outing)
	})
}

// SendStillOutPrompts asks once per deadline whether a dog is still out, and never after the deadline.
func (s *Service) SendStillOutPrompts(ctx context.Context) error {
	selectDue := func(tx *database.Tx) *gorm.DB {
		return tx.Where("ended_at IS NULL AND NOT still_out_notified AND auto_return_at > ? AND auto_return_at <= ?",
			tx.Now, tx.Now.Add(promptLeadTime))
	}
	return database.ProcessRows(ctx, s.DB, selectDue, func(tx *database.Tx, outing *model.Outing) error {
		if err := tx.Model(outing).Update("still_out_notified", true).Error; err != nil {
			return fmt.Errorf("set still_out_notified of outing %s: %w", outing.ID, err)
		}
		dog, err := authorization.RequireOwnDog(tx, outing.HouseholdID, outing.DogID)
		if err != nil {
			return err
		}
		return s.notifyStillOut(tx, dog, *outing)
	})
}

func (s *Service) autoReturn(tx *database.Tx, dog model.Dog, outing *model.Outing) error {
	setEnd(outing, outing.AutoReturnAt, dto.EndReasonAuto)
	if err := saveOuting(tx, *outing); err != nil {
		return err
	}
	if err := s.notifyAutoReturn(tx, dog, *outing); err != nil {
		return err
	}
	return s.updateDog(tx, *outing, nil)
}
