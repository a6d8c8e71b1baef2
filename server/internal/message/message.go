// Package message implements a circle's thread: messages, hiding, reports and erasure.
package message

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/syncversion"
)

var messagesPerUser = ratelimit.Rule{Name: "messages-per-user", Limit: 20, Window: time.Minute, Code: problem.MessageRateLimit}

// Service implements the message operations.
type Service struct {
	DB            *database.DB
	Versions      *syncversion.Replacer
	Notifications *notification.Service
}

// Create posts a message to circleID. A repeated id returns the existing message.
func (s *Service) Create(ctx context.Context, caller authorization.Caller, circleID string, request dto.CreateMessageRequest) (dto.Message, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Message, error) {
		author, err := requireViewer(tx, caller, circleID)
		if err != nil {
			return dto.Message{}, err
		}
		existing, err := database.FindRow[model.Message](tx.Where("id = ?", request.ID))
		switch {
		case err != nil:
			return dto.Message{}, err
		case existing == nil:
			return s.postMessage(tx, author, request)
		case existing.CircleID != circleID || !author.isAuthor(*existing):
			return dto.Message{}, problem.New(problem.IDTaken)
		default:
			return loadMessage(tx, author, existing.ID)
		}
	})
}

func (s *Service) postMessage(tx *database.Tx, author viewer, request dto.CreateMessageRequest) (dto.Message, error) {
	householdIDs, err := listAudience(tx, author, request.ToHouseholdID)
	if err != nil {
		return dto.Message{}, err
	}
	if err := ratelimit.Consume(tx, messagesPerUser.NewCounter(author.UserID)); err != nil {
		return dto.Message{}, err
	}
	message, err := insertMessage(tx, author, request)
	if err != nil {
		return dto.Message{}, fmt.Errorf("create message in circle %s: %w", author.CircleID, err)
	}
	err = s.Notifications.Store(tx, notification.Notification{
		ID:           formatNotificationIDPrefix(author.UserID) + message.ID,
		Type:         dto.NotificationMessage,
		Title:        formatNotificationTitle(message),
		Body:         message.Text,
		HouseholdIDs: householdIDs,
		CircleID:     author.CircleID,
	})
	if err != nil {
		return dto.Message{}, err
	}
	return message, s.replaceAudienceVersions(tx, message.CircleID, message.FromHouseholdID, message.ToHouseholdID)
}

// listAudience returns the households that receive a message, which excludes the author's.
func listAudience(tx *database.Tx, author viewer, toHouseholdID *string) ([]string, error) {
	var householdIDs []string
	err := tx.Model(&model.CircleMember{}).Where("circle_id = ? AND household_id <> ?", author.CircleID, author.HouseholdID).
		Pluck("household_id", &householdIDs).Error
	switch {
	case err != nil || toHouseholdID == nil:
		return householdIDs, err
	case !slices.Contains(householdIDs, *toHouseholdID):
		return nil, problem.NewInvalidField("toHouseholdId", "expected another household of the circle")
	default:
		return []string{*toHouseholdID}, nil
	}
}

func insertMessage(tx *database.Tx, author viewer, request dto.CreateMessageRequest) (dto.Message, error) {
	latest, err := database.FindRow[model.Message](tx.Where("circle_id = ?", author.CircleID).Order("created_at DESC"))
	if err != nil {
		return dto.Message{}, err
	}
	message := model.Message{
		ID:              cmp.Or(request.ID, uuid.NewString()),
		CircleID:        author.CircleID,
		FromHouseholdID: &author.HouseholdID,
		FromUserID:      &author.UserID,
		ToHouseholdID:   request.ToHouseholdID,
		Template:        request.Template,
		Text:            request.Text,
		CreatedAt:       tx.Now,
	}
	// CreatedAt strictly increases within a circle, so that sorting by it gives the order of posting.
	if latest != nil && !latest.CreatedAt.Before(tx.Now) {
		message.CreatedAt = latest.CreatedAt.UTC().Add(time.Millisecond)
	}
	if err := tx.Create(&message).Error; err != nil {
		return dto.Message{}, err
	}
	return loadMessage(tx, author, message.ID)
}

// replaceAudienceVersions does not signal the rest of the circle that a direct message exists.
func (s *Service) replaceAudienceVersions(tx *database.Tx, circleID string, fromHouseholdID, toHouseholdID *string) error {
	if toHouseholdID == nil {
		return s.Versions.ReplaceForCircle(tx, circleID, syncversion.Messages)
	}
	if fromHouseholdID != nil {
		if err := s.Versions.ReplaceForHousehold(tx, *fromHouseholdID, syncversion.Messages); err != nil {
			return err
		}
	}
	return s.Versions.ReplaceForHousehold(tx, *toHouseholdID, syncversion.Messages)
}

// formatNotificationIDPrefix starts with the author, so that one withdrawal covers all their messages.
func formatNotificationIDPrefix(authorUserID string) string {
	return "message:" + authorUserID + ":"
}

func formatNotificationTitle(message dto.Message) string {
	sender := message.FromHouseholdName
	if message.FromDisplayName != "" {
		sender = message.FromDisplayName + " (" + sender + ")"
	}
	if message.ToHouseholdID != nil {
		return sender + " to you"
	}
	return sender
}
