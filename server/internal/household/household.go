// Package household implements households and their membership.
package household

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/circle"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/invite"
	"yardlight/server/internal/message"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/timezone"
	"yardlight/server/internal/waitqueue"
)

// Service implements the household operations.
type Service struct {
	DB            *database.DB
	Versions      *syncversion.Replacer
	Circles       *circle.Service
	Messages      *message.Service
	Notifications *notification.Service
	WaitQueue     *waitqueue.Service
	PublicURL     string
}

// Create creates a household with the caller as its admin.
func (s *Service) Create(ctx context.Context, caller authorization.Caller, request dto.CreateHouseholdRequest) (dto.Household, error) {
	if _, err := timezone.Load(request.TimeZone); err != nil {
		return dto.Household{}, err
	}
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Household, error) {
		current, err := authorization.FindHousehold(tx, caller)
		if err != nil {
			return dto.Household{}, err
		}
		if current == nil {
			household, err := s.insertHousehold(tx, caller, request)
			return s.ToDTO(household, caller.UserID), err
		}
		if current.ID != request.ID {
			return dto.Household{}, problem.New(problem.AlreadyInHousehold)
		}
		return s.ToDTO(*current, caller.UserID), nil
	})
}

// Delete deletes the admin's household with its dogs.
func (s *Service) Delete(ctx context.Context, caller authorization.Caller, householdID string) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		if _, err := requireRole(tx, caller, householdID, dto.RoleAdmin); err != nil {
			return err
		}
		otherIDs, err := listOtherMemberIDs(tx, householdID, caller.UserID)
		if err != nil {
			return err
		}
		for _, userID := range otherIDs {
			if err := s.recordMembershipChange(tx, userID, new(dto.MembershipHouseholdDeleted)); err != nil {
				return err
			}
		}
		return s.deleteHousehold(tx, householdID, caller.UserID)
	})
}

// ToDTO converts household for one of its members. Only the admin gets the pin and the code.
func (s *Service) ToDTO(household model.Household, viewerUserID string) dto.Household {
	result := dto.Household{
		ID:          household.ID,
		Name:        household.Name,
		AdminUserID: household.AdminUserID,
		TimeZone:    household.TimeZone,
		CreatedAt:   household.CreatedAt,
	}
	if viewerUserID == household.AdminUserID {
		result.HomeLat, result.HomeLng = &household.HomeLat, &household.HomeLng
		result.InviteCode = household.InviteCode
		result.InviteURL = invite.Household.FormatURL(s.PublicURL, household.InviteCode)
	}
	return result
}

func (s *Service) insertHousehold(tx *database.Tx, caller authorization.Caller, request dto.CreateHouseholdRequest) (model.Household, error) {
	if _, err := authorization.RequireUser(tx, caller); err != nil {
		return model.Household{}, err
	}
	if err := ratelimit.Consume(tx, homePinsPerUser.NewCounter(caller.UserID)); err != nil {
		return model.Household{}, err
	}
	code, err := invite.Household.GenerateCode(tx)
	if err != nil {
		return model.Household{}, err
	}
	household := model.Household{
		ID:          cmp.Or(request.ID, uuid.NewString()),
		Name:        request.Name,
		AdminUserID: caller.UserID,
		HomeLat:     roundCoordinate(request.HomeLat),
		HomeLng:     roundCoordinate(request.HomeLng),
		TimeZone:    request.TimeZone,
		InviteCode:  code,
		CreatedAt:   tx.Now,
	}
	err = tx.Create(&household).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return model.Household{}, problem.New(problem.IDTaken)
	}
	if err != nil {
		return model.Household{}, fmt.Errorf("create household %s: %w", household.ID, err)
	}
	return household, s.addMember(tx, household.ID, caller.UserID)
}

func (s *Service) deleteHousehold(tx *database.Tx, householdID, adminUserID string) error {
	if err := s.Messages.ReplaceVersionsForHousehold(tx, householdID); err != nil {
		return err
	}
	if err := s.Circles.LeaveAll(tx, householdID); err != nil {
		return err
	}
	if err := tx.Delete(&model.Household{ID: householdID}).Error; err != nil {
		return fmt.Errorf("delete household %s: %w", householdID, err)
	}
	return s.recordMembershipChange(tx, adminUserID, nil)
}

// requireRole returns householdID if the caller belongs to it with at least role.
func requireRole(tx *database.Tx, caller authorization.Caller, householdID string, role dto.Role) (model.Household, error) {
	household, err := authorization.RequireHousehold(tx, caller)
	if err != nil {
		return model.Household{}, err
	}
	if household.ID != householdID || (role == dto.RoleAdmin && household.AdminUserID != caller.UserID) {
		return model.Household{}, problem.New(problem.Forbidden)
	}
	return household, nil
}
