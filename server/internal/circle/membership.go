package circle

import (
	"context"
	"database/sql"
	"fmt"
	"slices"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/invite"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/randomcode"
	"yardlight/server/internal/syncversion"
)

const (
	maxCirclesPerHousehold = 5
	maxHouseholdsPerCircle = 50
)

// Join adds the caller's household to the circle that has code. A repeat changes nothing.
func (s *Service) Join(ctx context.Context, caller authorization.Caller, clientIP, code string) (dto.Circle, error) {
	return invite.RunJoinAttempt(ctx, s.DB, caller.UserID, clientIP, func(tx *database.Tx) (dto.Circle, error) {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return dto.Circle{}, err
		}
		query := tx.Where("invite_code = ?", randomcode.Normalize(code))
		circle, err := authorization.RequireRow[model.Circle](query, problem.InviteCodeNotFound)
		if err != nil {
			return dto.Circle{}, err
		}
		if err := s.addMember(tx, circle.ID, household.ID); err != nil {
			return dto.Circle{}, err
		}
		return s.toDTO(tx, circle, household.ID)
	})
}

// RemoveHousehold takes householdID out of a circle. Any household can remove itself. The
// organizer can remove another, which rotates the invite code; a repeat changes nothing.
func (s *Service) RemoveHousehold(ctx context.Context, caller authorization.Caller, circleID, householdID string) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		circle, callerHouseholdID, err := requireMembership(tx, caller, circleID)
		if err != nil {
			return err
		}
		if householdID == callerHouseholdID {
			return s.deleteMember(tx, circle, householdID)
		}
		if circle.OrganizerHouseholdID != callerHouseholdID {
			return problem.New(problem.Forbidden)
		}
		householdIDs, err := listHouseholdIDs(tx, circleID)
		if err != nil || !slices.Contains(householdIDs, householdID) {
			return err
		}
		if err := rotateCode(tx, &circle); err != nil {
			return err
		}
		return s.deleteMember(tx, circle, householdID)
	})
}

// LeaveAll takes householdID out of every circle, before the household is deleted.
func (s *Service) LeaveAll(tx *database.Tx, householdID string) error {
	circles, err := findCircles(tx, householdID)
	if err != nil {
		return err
	}
	for _, circle := range circles {
		if err := s.deleteMember(tx, circle, householdID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) addMember(tx *database.Tx, circleID, householdID string) error {
	householdIDs, err := listHouseholdIDs(tx, circleID)
	if err != nil || slices.Contains(householdIDs, householdID) {
		return err
	}
	if len(householdIDs) >= maxHouseholdsPerCircle {
		return problem.New(problem.CircleFull)
	}
	circles, err := findCircles(tx, householdID)
	if err != nil {
		return err
	}
	if len(circles) >= maxCirclesPerHousehold {
		return problem.New(problem.CircleLimit)
	}
	if err := tx.Create(&model.CircleMember{CircleID: circleID, HouseholdID: householdID, JoinedAt: tx.Now}).Error; err != nil {
		return fmt.Errorf("add household %s to circle %s: %w", householdID, circleID, err)
	}
	if err := s.WaitQueue.Advance(tx, householdID); err != nil {
		return err
	}
	return s.Versions.ReplaceForNeighborhood(tx, householdID, syncversion.AllSections...)
}

// deleteMember also deletes a circle that becomes empty, and passes a departing organizer's role
// to the longest-standing household.
func (s *Service) deleteMember(tx *database.Tx, circle model.Circle, householdID string) error {
	if err := s.Versions.ReplaceForNeighborhood(tx, householdID, syncversion.AllSections...); err != nil {
		return err
	}
	if err := tx.Delete(&model.CircleMember{}, "circle_id = ? AND household_id = ?", circle.ID, householdID).Error; err != nil {
		return fmt.Errorf("remove household %s from circle %s: %w", householdID, circle.ID, err)
	}
	if err := pruneTriggerLinks(tx, householdID); err != nil {
		return fmt.Errorf("prune trigger links of household %s: %w", householdID, err)
	}
	remainingIDs, err := listHouseholdIDs(tx, circle.ID)
	if err != nil {
		return err
	}
	if len(remainingIDs) == 0 {
		return tx.Delete(&circle).Error
	}
	// The departure can split the queue in two. Any remaining household is a neighbor of all the others.
	for _, affectedID := range []string{householdID, remainingIDs[0]} {
		if err := s.WaitQueue.Advance(tx, affectedID); err != nil {
			return err
		}
	}
	if circle.OrganizerHouseholdID != householdID {
		return nil
	}
	return tx.Model(&circle).Update("organizer_household_id", remainingIDs[0]).Error
}

// pruneTriggerLinks deletes the links, in both directions, between the dogs of householdID and
// dogs with which it shares no circle.
func pruneTriggerLinks(tx *database.Tx, householdID string) error {
	return tx.Exec(`
		WITH own_dogs AS (SELECT id FROM dogs WHERE household_id = @householdID),
		circle_dogs AS (
			SELECT dogs.id
			FROM circle_members own
			JOIN circle_members neighbor USING (circle_id)
			JOIN dogs ON dogs.household_id = neighbor.household_id
			WHERE own.household_id = @householdID
		)
		DELETE FROM trigger_links
		WHERE (from_dog_id IN own_dogs AND to_dog_id NOT IN circle_dogs)
			OR (to_dog_id IN own_dogs AND from_dog_id NOT IN circle_dogs)`,
		sql.Named("householdID", householdID)).Error
}

// listHouseholdIDs returns the households of circleID, longest-standing first.
func listHouseholdIDs(tx *database.Tx, circleID string) ([]string, error) {
	var householdIDs []string
	err := tx.Model(&model.CircleMember{}).Where("circle_id = ?", circleID).
		Order("joined_at, rowid").Pluck("household_id", &householdIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list households of circle %s: %w", circleID, err)
	}
	return householdIDs, nil
}

func requireMembership(tx *database.Tx, caller authorization.Caller, circleID string) (circle model.Circle, householdID string, err error) {
	household, err := authorization.RequireHousehold(tx, caller)
	if err != nil {
		return model.Circle{}, "", err
	}
	circle, err = authorization.RequireCircle(tx, household.ID, circleID)
	return circle, household.ID, err
}
