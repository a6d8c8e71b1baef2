// Package circle implements circles and their membership.
package circle

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/invite"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/waitqueue"
)

// Service implements the circle operations.
type Service struct {
	DB        *database.DB
	Versions  *syncversion.Replacer
	WaitQueue *waitqueue.Service
	PublicURL string
}

// Create creates a circle that the caller's household organizes.
func (s *Service) Create(ctx context.Context, caller authorization.Caller, request dto.CreateCircleRequest) (dto.Circle, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Circle, error) {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return dto.Circle{}, err
		}
		circle, err := database.FindRow[model.Circle](tx.Where("id = ?", request.ID))
		if err == nil && circle == nil {
			circle, err = s.insertCircle(tx, household.ID, request)
		}
		if err != nil {
			return dto.Circle{}, err
		}
		if circle.OrganizerHouseholdID != household.ID {
			return dto.Circle{}, problem.New(problem.IDTaken)
		}
		return s.toDTO(tx, *circle, household.ID)
	})
}

// Rename changes the name of a circle that the caller's household organizes.
func (s *Service) Rename(ctx context.Context, caller authorization.Caller, circleID, name string) (dto.Circle, error) {
	return s.updateAsOrganizer(ctx, caller, circleID, func(tx *database.Tx, circle *model.Circle) error {
		return tx.Model(circle).Update("name", name).Error
	})
}

// RegenerateCode replaces the invite code of a circle that the caller's household organizes.
func (s *Service) RegenerateCode(ctx context.Context, caller authorization.Caller, circleID string) (dto.Circle, error) {
	return s.updateAsOrganizer(ctx, caller, circleID, rotateCode)
}

// List returns the circles of householdID as its members see them, in the order of joining.
func (s *Service) List(tx *database.Tx, householdID string) ([]dto.Circle, error) {
	rows, err := findCircles(tx, householdID)
	if err != nil {
		return nil, err
	}
	circles := make([]dto.Circle, len(rows))
	for index, row := range rows {
		if circles[index], err = s.toDTO(tx, row, householdID); err != nil {
			return nil, err
		}
	}
	return circles, nil
}

func (s *Service) insertCircle(tx *database.Tx, householdID string, request dto.CreateCircleRequest) (*model.Circle, error) {
	code, err := invite.Circle.GenerateCode(tx)
	if err != nil {
		return nil, err
	}
	circle := &model.Circle{
		ID:                   cmp.Or(request.ID, uuid.NewString()),
		Name:                 request.Name,
		OrganizerHouseholdID: householdID,
		InviteCode:           code,
		CreatedAt:            tx.Now,
	}
	if err := tx.Create(circle).Error; err != nil {
		return nil, fmt.Errorf("create circle %s: %w", circle.ID, err)
	}
	return circle, s.addMember(tx, circle.ID, householdID)
}

func (s *Service) updateAsOrganizer(
	ctx context.Context, caller authorization.Caller, circleID string, update func(*database.Tx, *model.Circle) error,
) (dto.Circle, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Circle, error) {
		circle, householdID, err := requireMembership(tx, caller, circleID)
		if err != nil {
			return dto.Circle{}, err
		}
		if circle.OrganizerHouseholdID != householdID {
			return dto.Circle{}, problem.New(problem.Forbidden)
		}
		if err := update(tx, &circle); err != nil {
			return dto.Circle{}, fmt.Errorf("update circle %s: %w", circleID, err)
		}
		if err := s.Versions.ReplaceForCircle(tx, circleID, syncversion.Profiles); err != nil {
			return dto.Circle{}, err
		}
		return s.toDTO(tx, circle, householdID)
	})
}

func (s *Service) toDTO(tx *database.Tx, circle model.Circle, viewerHouseholdID string) (dto.Circle, error) {
	householdIDs, err := listHouseholdIDs(tx, circle.ID)
	if err != nil {
		return dto.Circle{}, err
	}
	result := dto.Circle{
		ID:                   circle.ID,
		Name:                 circle.Name,
		OrganizerHouseholdID: circle.OrganizerHouseholdID,
		RadiusM:              dto.CircleRadiusM,
		CreatedAt:            circle.CreatedAt,
		HouseholdIDs:         householdIDs,
	}
	if viewerHouseholdID == circle.OrganizerHouseholdID {
		result.InviteCode = circle.InviteCode
		result.InviteURL = invite.Circle.FormatURL(s.PublicURL, circle.InviteCode)
	}
	return result, nil
}

func findCircles(tx *database.Tx, householdID string) ([]model.Circle, error) {
	var circles []model.Circle
	err := tx.Joins("JOIN circle_members ON circle_id = circles.id").
		Where("household_id = ?", householdID).
		Order("joined_at, circle_members.rowid").
		Find(&circles).Error
	if err != nil {
		return nil, fmt.Errorf("list circles of household %s: %w", householdID, err)
	}
	return circles, nil
}

func rotateCode(tx *database.Tx, circle *model.Circle) error {
	code, err := invite.Circle.GenerateCode(tx)
	if err != nil {
		return err
	}
	return tx.Model(circle).Update("invite_code", code).Error
}
