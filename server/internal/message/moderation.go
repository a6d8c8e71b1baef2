package message

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/pagination"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
)

// moderatedMessage is a message with whether the organizer has a report of it to review.
type moderatedMessage struct {
	model.Message
	HasOpenReport bool
}

// Hide hides messageID from the caller. A repeat changes nothing.
func (s *Service) Hide(ctx context.Context, caller authorization.Caller, messageID string) error {
	return s.updateMessage(ctx, caller, messageID, func(tx *database.Tx, viewer viewer, message moderatedMessage) error {
		if !viewer.isInAudience(message.Message) {
			return problem.New(problem.Forbidden)
		}
		hidden := model.HiddenMessage{MessageID: messageID, UserID: caller.UserID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&hidden).Error; err != nil {
			return err
		}
		return s.Versions.ReplaceForUser(tx, caller.UserID, syncversion.Messages)
	})
}

// Report shows another user's messageID to the circle's organizer. A repeat changes nothing.
func (s *Service) Report(ctx context.Context, caller authorization.Caller, messageID string) error {
	return s.updateMessage(ctx, caller, messageID, func(tx *database.Tx, viewer viewer, message moderatedMessage) error {
		if !viewer.isInAudience(message.Message) || viewer.isAuthor(message.Message) {
			return problem.New(problem.Forbidden)
		}
		report := model.MessageReport{MessageID: messageID, UserID: caller.UserID, CircleID: message.CircleID}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if !message.HasOpenReport && !viewer.isOrganizer() {
			if err := s.Notifications.Store(tx, newReportNotification(viewer, messageID)); err != nil {
				return err
			}
		}
		return s.Versions.ReplaceForUser(tx, caller.UserID, syncversion.Messages)
	})
}

// DismissReports closes the open reports of messageID for the organizer. A repeat changes nothing.
func (s *Service) DismissReports(ctx context.Context, caller authorization.Caller, messageID string) error {
	return s.updateMessage(ctx, caller, messageID, func(tx *database.Tx, viewer viewer, _ moderatedMessage) error {
		if !viewer.isOrganizer() {
			return problem.New(problem.Forbidden)
		}
		if err := tx.Model(&model.MessageReport{}).Where("message_id = ?", messageID).Update("dismissed", true).Error; err != nil {
			return err
		}
		return notification.Withdraw(tx, formatReportNotificationID(messageID))
	})
}

// Delete deletes messageID for its author, or for the organizer if they see it in the thread or in a report.
func (s *Service) Delete(ctx context.Context, caller authorization.Caller, messageID string) error {
	return s.updateMessage(ctx, caller, messageID, func(tx *database.Tx, viewer viewer, message moderatedMessage) error {
		canModerate := viewer.isOrganizer() && (message.HasOpenReport || viewer.isInAudience(message.Message))
		if !canModerate && !viewer.isAuthor(message.Message) {
			return problem.New(problem.Forbidden)
		}
		if err := tx.Delete(&message.Message).Error; err != nil {
			return err
		}
		if err := withdrawNotifications(tx, message.Message); err != nil {
			return err
		}
		return s.replaceAudienceVersions(tx, message.CircleID, message.FromHouseholdID, message.ToHouseholdID)
	})
}

// ListReports returns to the organizer the page of circleID's open reports that follows encodedCursor.
func (s *Service) ListReports(ctx context.Context, caller authorization.Caller, circleID, encodedCursor string) (dto.ReportPage, error) {
	rows, nextCursor, err := s.readPage(ctx, caller, circleID, encodedCursor, findReportedRows)
	reports := make([]dto.Report, len(rows))
	for index, row := range rows {
		message := row.toDTO()
		// The recipient of a direct message would identify the reporter.
		message.ToHouseholdID, message.ToHouseholdName = nil, ""
		reports[index] = dto.Report{Message: message, IsDirect: row.ToHouseholdID != nil, ReportCount: row.ReportCount}
	}
	return dto.ReportPage{Items: reports, NextCursor: nextCursor}, err
}

// updateMessage runs update for a caller who is in the circle of messageID.
func (s *Service) updateMessage(
	ctx context.Context, caller authorization.Caller, messageID string,
	update func(*database.Tx, viewer, moderatedMessage) error,
) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		var message moderatedMessage
		err := tx.Raw(`
			SELECT *, EXISTS (SELECT 1 FROM message_reports WHERE message_id = id AND NOT dismissed) AS has_open_report
			FROM messages WHERE id = ?`, messageID).Find(&message).Error
		if err != nil {
			return fmt.Errorf("load message %s: %w", messageID, err)
		}
		// An unknown messageID leaves CircleID empty, and is refused like a message of another circle.
		viewer, err := requireViewer(tx, caller, message.CircleID)
		if err != nil {
			return err
		}
		if err := update(tx, viewer, message); err != nil {
			return fmt.Errorf("update message %s: %w", messageID, err)
		}
		return nil
	})
}

func findReportedRows(tx *database.Tx, viewer viewer, cursor pagination.Cursor) ([]messageRow, error) {
	if !viewer.isOrganizer() {
		return nil, problem.New(problem.Forbidden)
	}
	return findPageRows(selectRows(tx, viewer).Where(
		"messages.id IN (SELECT message_id FROM message_reports WHERE circle_id = ? AND NOT dismissed)", viewer.CircleID,
	), cursor)
}

func withdrawNotifications(tx *database.Tx, message model.Message) error {
	if err := notification.Withdraw(tx, formatReportNotificationID(message.ID)); err != nil || message.FromUserID == nil {
		return err
	}
	return notification.Withdraw(tx, formatNotificationIDPrefix(*message.FromUserID)+message.ID)
}

// newReportNotification holds neither the reporter nor the reported text.
func newReportNotification(reporter viewer, messageID string) notification.Notification {
	return notification.Notification{
		ID:           formatReportNotificationID(messageID),
		Type:         dto.NotificationReport,
		Title:        "A message was reported",
		Body:         "A neighbor asked you to review a message in your circle.",
		HouseholdIDs: []string{reporter.OrganizerHouseholdID},
		CircleID:     reporter.CircleID,
	}
}

func formatReportNotificationID(messageID string) string {
	return "report:" + messageID
}
