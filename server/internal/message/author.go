package message

import (
	"fmt"

	"yardlight/server/internal/database"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/syncversion"
)

// EraseByAuthor erases the text of userID's messages, with their reports and undelivered
// notifications. The caller replaces the versions, with ReplaceVersionsForUser.
func EraseByAuthor(tx *database.Tx, userID string) error {
	err := tx.Delete(&model.MessageReport{}, "message_id IN (SELECT id FROM messages WHERE from_user_id = ?)", userID).Error
	if err != nil {
		return fmt.Errorf("delete reports of messages of user %s: %w", userID, err)
	}
	if err := tx.Exec("UPDATE messages SET text = '', template = NULL WHERE from_user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase messages of user %s: %w", userID, err)
	}
	return notification.Withdraw(tx, formatNotificationIDPrefix(userID))
}

// ReplaceVersionsForUser records that userID is renamed or about to be deleted, in every circle
// whose messages name that user, former circles included.
func (s *Service) ReplaceVersionsForUser(tx *database.Tx, userID string) error {
	return s.replaceCircleVersions(tx, "from_user_id = ?", userID)
}

// ReplaceVersionsForHousehold is ReplaceVersionsForUser for a household.
func (s *Service) ReplaceVersionsForHousehold(tx *database.Tx, householdID string) error {
	return s.replaceCircleVersions(tx, "from_household_id = ? OR to_household_id = ?", householdID, householdID)
}

// replaceCircleVersions covers the circles with a message that matches the SQL condition.
func (s *Service) replaceCircleVersions(tx *database.Tx, condition string, args ...any) error {
	var circleIDs []string
	err := tx.Raw("SELECT id FROM circles WHERE id IN (SELECT circle_id FROM messages WHERE "+condition+")", args...).
		Find(&circleIDs).Error
	if err != nil {
		return fmt.Errorf("list circles with messages where %s: %w", condition, err)
	}
	for _, circleID := range circleIDs {
		if err := s.Versions.ReplaceForCircle(tx, circleID, syncversion.Messages); err != nil {
			return err
		}
	}
	return nil
}
