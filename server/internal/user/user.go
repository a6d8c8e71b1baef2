// Package user implements a user's settings and account deletion.
package user

import (
	"context"
	"fmt"

	"yardlight/server/internal/auth"
	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/household"
	"yardlight/server/internal/message"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/timezone"
)

// Service implements the operations on the caller's own account.
type Service struct {
	DB         *database.DB
	Versions   *syncversion.Replacer
	Auth       *auth.Service
	Households *household.Service
	Messages   *message.Service
}

// Update changes the settings that request holds.
func (s *Service) Update(ctx context.Context, caller authorization.Caller, request dto.UpdateUserRequest) (dto.User, error) {
	if request.TimeZone != nil {
		if _, err := timezone.Load(*request.TimeZone); err != nil {
			return dto.User{}, err
		}
	}
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.User, error) {
		user, err := authorization.RequireUser(tx, caller)
		if err != nil {
			return dto.User{}, err
		}
		if err := applyQuietHours(&user, request.QuietStart, request.QuietEnd); err != nil {
			return dto.User{}, err
		}
		dto.AssignIfPresent(&user.DisplayName, request.DisplayName)
		dto.AssignIfPresent(&user.TimeZone, request.TimeZone)
		dto.AssignIfPresent(&user.AutoReturnMin, request.AutoReturnMin)
		dto.AssignIfPresent(&user.NotifyNearby, request.NotifyNearby)
		dto.AssignIfPresent(&user.NotifyMessages, request.NotifyMessages)
		dto.AssignIfPresent(&user.NotifyPlans, request.NotifyPlans)
		// Without Select, GORM skips false and nil. Assigning id would recheck every foreign key.
		if err := tx.Select("*").Omit("id").Updates(&user).Error; err != nil {
			return dto.User{}, fmt.Errorf("update user %s: %w", user.ID, err)
		}
		if request.DisplayName != nil {
			if err := s.replaceDisplayNameVersions(tx, caller); err != nil {
				return dto.User{}, err
			}
		}
		return ToDTO(user), s.Versions.ReplaceForUser(tx, user.ID, syncversion.Profiles)
	})
}

// ToDTO converts user for that same user.
func ToDTO(user model.User) dto.User {
	return dto.User{
		ID:                  user.ID,
		DisplayName:         user.DisplayName,
		Email:               user.Email,
		CreatedAt:           user.CreatedAt,
		HasPassword:         user.PasswordHash != nil,
		PushEnabled:         user.PushEnabled,
		TimeZone:            user.TimeZone,
		QuietStart:          user.QuietStart,
		QuietEnd:            user.QuietEnd,
		AutoReturnMin:       user.AutoReturnMin,
		NotifyNearby:        user.NotifyNearby,
		NotifyMessages:      user.NotifyMessages,
		NotifyPlans:         user.NotifyPlans,
		MembershipEndReason: user.MembershipEndReason,
	}
}

// replaceDisplayNameVersions covers the sections that show the caller's display name: the
// household's member list and the caller's messages.
func (s *Service) replaceDisplayNameVersions(tx *database.Tx, caller authorization.Caller) error {
	if err := s.Messages.ReplaceVersionsForUser(tx, caller.UserID); err != nil {
		return err
	}
	current, err := authorization.FindHousehold(tx, caller)
	if err != nil || current == nil {
		return err
	}
	return s.Versions.ReplaceForHousehold(tx, current.ID, syncversion.Profiles)
}

func applyQuietHours(user *model.User, start, end *string) error {
	switch {
	case start == nil && end == nil:
	case start == nil:
		return problem.NewInvalidField("quietStart", "expected together with quietEnd")
	case end == nil:
		return problem.NewInvalidField("quietEnd", "expected together with quietStart")
	case *start == "" && *end == "":
		user.QuietStart, user.QuietEnd = nil, nil
	case *start == "":
		return problem.NewInvalidField("quietStart", "expected HH:mm unless quietEnd is empty")
	case *end == "" || *end == *start:
		return problem.NewInvalidField("quietEnd", "expected HH:mm other than quietStart")
	default:
		user.QuietStart, user.QuietEnd = start, end
	}
	return nil
}
