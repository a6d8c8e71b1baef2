package waitqueue

import (
	"fmt"

	"yardlight/server/internal/database"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/syncversion"
)

// Advance updates the queue around householdID. Call it after a change of that household's
// requests, trigger links, reactivity, home pin or circles.
func (s *Service) Advance(tx *database.Tx, householdID string) error {
	stored, err := loadConnectedQueue(tx, householdID)
	if err != nil {
		return err
	}
	return s.advanceQueue(tx, stored)
}

// AdvanceAfterOuting updates the queue after outing has started or ended.
func (s *Service) AdvanceAfterOuting(tx *database.Tx, outing model.Outing) error {
	stored, err := loadConnectedQueue(tx, outing.HouseholdID)
	if err != nil {
		return err
	}
	if outing.EndedAt != nil && outing.WaitingNotified {
		for _, request := range stored.requests {
			if err := notification.Withdraw(tx, formatWaitingIDPrefix(request.DogID)+outing.ID); err != nil {
				return err
			}
		}
	}
	return s.advanceQueue(tx, stored)
}

func (s *Service) advanceQueue(tx *database.Tx, stored storedQueue) error {
	notifications, err := claimWaitingNotifications(tx, stored)
	if err != nil {
		return err
	}
	for _, request := range stored.advance(tx.Now) {
		if err := s.saveStatus(tx, request); err != nil {
			return fmt.Errorf("save status %s of the wait request of dog %s: %w", request.Status, request.DogID, err)
		}
		if request.Status == model.WaitTurn {
			notifications = append(notifications, newAllClearNotification(stored, request))
		}
	}
	return s.Notifications.Store(tx, notifications...)
}

func (s *Service) saveStatus(tx *database.Tx, request model.WaitRequest) error {
	if err := tx.Select("status", "turn_ends_at").Updates(&request).Error; err != nil {
		return err
	}
	if err := withdrawAllClear(tx, request.DogID); err != nil {
		return err
	}
	return s.Versions.ReplaceForNeighborhood(tx, request.HouseholdID, syncversion.DogStatus)
}
