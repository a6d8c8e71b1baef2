package household

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/invite"
	"yardlight/server/internal/model"
	"yardlight/server/internal/plan"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/timezone"
)

// Moving a pin across the edges of distance bands can narrow down a neighbor's pin.
var homePinsPerUser = ratelimit.Rule{Name: "home-pins-per-user", Limit: 5, Window: 30 * 24 * time.Hour, Code: problem.HomePinRateLimit}

// Update changes the fields that request holds. Any member can change the name; the home pin
// and its time zone need the admin.
func (s *Service) Update(
	ctx context.Context, caller authorization.Caller, householdID string, request dto.UpdateHouseholdRequest,
) (dto.Household, error) {
	if err := validateUpdate(request); err != nil {
		return dto.Household{}, err
	}
	role := dto.RoleMember
	if request.HomeLat != nil || request.TimeZone != nil {
		role = dto.RoleAdmin
	}
	return s.updateHousehold(ctx, caller, householdID, role, func(tx *database.Tx, household *model.Household) error {
		previous := *household
		dto.AssignIfPresent(&household.Name, request.Name)
		dto.AssignIfPresent(&household.TimeZone, request.TimeZone)
		if request.HomeLat != nil {
			if err := moveHomePin(tx, household, *request.HomeLat, *request.HomeLng); err != nil {
				return err
			}
		}
		if err := tx.Select("name", "time_zone", "home_lat", "home_lng").Updates(household).Error; err != nil {
			return err
		}
		if err := s.WaitQueue.Advance(tx, householdID); err != nil {
			return err
		}
		return s.propagateUpdate(tx, previous, *household)
	})
}

// RegenerateCode replaces the invite code of the admin's household.
func (s *Service) RegenerateCode(ctx context.Context, caller authorization.Caller, householdID string) (dto.Household, error) {
	return s.updateHousehold(ctx, caller, householdID, dto.RoleAdmin, s.rotateCode)
}

// TransferAdmin passes the caller's admin role to the member userID.
func (s *Service) TransferAdmin(ctx context.Context, caller authorization.Caller, householdID, userID string) (dto.Household, error) {
	return s.updateHousehold(ctx, caller, householdID, dto.RoleAdmin, func(tx *database.Tx, household *model.Household) error {
		otherIDs, err := listOtherMemberIDs(tx, householdID, caller.UserID)
		if err != nil {
			return err
		}
		if !slices.Contains(otherIDs, userID) {
			return problem.NewInvalidField("userId", "expected another member of the household")
		}
		return s.setAdmin(tx, household, userID)
	})
}

// updateHousehold runs update for a caller who has role, and returns the caller's view afterward.
func (s *Service) updateHousehold(
	ctx context.Context, caller authorization.Caller, householdID string, role dto.Role,
	update func(*database.Tx, *model.Household) error,
) (dto.Household, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Household, error) {
		household, err := requireRole(tx, caller, householdID, role)
		if err != nil {
			return dto.Household{}, err
		}
		if err := update(tx, &household); err != nil {
			return dto.Household{}, fmt.Errorf("update household %s: %w", householdID, err)
		}
		return s.ToDTO(household, caller.UserID), nil
	})
}

// propagateUpdate brings the plan reminders and the sync versions in line with household.
func (s *Service) propagateUpdate(tx *database.Tx, previous, household model.Household) error {
	if household.TimeZone != previous.TimeZone {
		if err := plan.RescheduleReminders(tx, household); err != nil {
			return err
		}
	}
	if household.Name != previous.Name {
		if err := s.Messages.ReplaceVersionsForHousehold(tx, household.ID); err != nil {
			return err
		}
	}
	return s.Versions.ReplaceForNeighborhood(tx, household.ID, syncversion.AllSections...)
}

func (s *Service) rotateCode(tx *database.Tx, household *model.Household) error {
	code, err := invite.Household.GenerateCode(tx)
	if err != nil {
		return err
	}
	if err := tx.Model(household).Update("invite_code", code).Error; err != nil {
		return err
	}
	return s.Versions.ReplaceForHousehold(tx, household.ID, syncversion.Profiles)
}

func (s *Service) setAdmin(tx *database.Tx, household *model.Household, userID string) error {
	if err := tx.Model(household).Update("admin_user_id", userID).Error; err != nil {
		return err
	}
	return s.Versions.ReplaceForHousehold(tx, household.ID, syncversion.Profiles)
}

func validateUpdate(request dto.UpdateHouseholdRequest) error {
	switch {
	case request.HomeLat != nil && request.HomeLng == nil:
		return problem.NewInvalidField("homeLng", "expected together with homeLat")
	case request.HomeLat == nil && request.HomeLng != nil:
		return problem.NewInvalidField("homeLat", "expected together with homeLng")
	case request.TimeZone != nil:
		_, err := timezone.Load(*request.TimeZone)
		return err
	default:
		return nil
	}
}

// moveHomePin counts against the admin's limit only when the stored coordinates change.
func moveHomePin(tx *database.Tx, household *model.Household, latitude, longitude float64) error {
	latitude, longitude = roundCoordinate(latitude), roundCoordinate(longitude)
	if latitude == household.HomeLat && longitude == household.HomeLng {
		return nil
	}
	household.HomeLat, household.HomeLng = latitude, longitude
	return ratelimit.Consume(tx, homePinsPerUser.NewCounter(household.AdminUserID))
}

// roundCoordinate keeps 4 decimals, about 11 m of latitude.
func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*1e4) / 1e4
}
