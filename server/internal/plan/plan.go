// Package plan implements planned outings and their reminders.
package plan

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
	"yardlight/server/internal/syncversion"
)

// retentionDays keeps a one-time plan while the schedule can still show the week before.
const retentionDays = 14

// Service implements the plan operations.
type Service struct {
	DB            *database.DB
	Versions      *syncversion.Replacer
	Notifications *notification.Service
}

// Create creates a plan for one of the caller's dogs. A repeated id returns the existing plan.
func (s *Service) Create(ctx context.Context, caller authorization.Caller, request dto.CreatePlanRequest) (dto.Plan, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Plan, error) {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return dto.Plan{}, err
		}
		plan, err := database.FindRow[model.Plan](tx.Where("id = ?", request.ID))
		if err == nil && plan == nil {
			plan, err = s.insertPlan(tx, caller, household, request)
		}
		if err != nil {
			return dto.Plan{}, err
		}
		if plan.HouseholdID != household.ID {
			return dto.Plan{}, problem.New(problem.IDTaken)
		}
		return toDTO(*plan, household.ID), nil
	})
}

// Update changes the fields that request holds.
func (s *Service) Update(ctx context.Context, caller authorization.Caller, planID string, request dto.UpdatePlanRequest) (dto.Plan, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Plan, error) {
		previous, household, err := requireOwnPlan(tx, caller, planID)
		if err != nil {
			return dto.Plan{}, err
		}
		plan := previous
		dto.AssignIfPresent(&plan.DogID, request.DogID)
		dto.AssignIfPresent(&plan.StartTime, request.StartTime)
		dto.AssignIfPresent(&plan.DurationMin, request.DurationMin)
		dto.AssignIfPresent(&plan.Repeat, request.Repeat)
		plan.Date = cmp.Or(request.Date, plan.Date)
		if err := preparePlan(tx, household, &plan, previous); err != nil {
			return dto.Plan{}, err
		}
		if err := tx.Select("*").Omit("id").Updates(&plan).Error; err != nil {
			return dto.Plan{}, fmt.Errorf("update plan %s: %w", planID, err)
		}
		return toDTO(plan, household.ID), s.Versions.ReplaceForNeighborhood(tx, household.ID, syncversion.Plans)
	})
}

// Delete deletes a plan of the caller's household.
func (s *Service) Delete(ctx context.Context, caller authorization.Caller, planID string) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		plan, household, err := requireOwnPlan(tx, caller, planID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&plan).Error; err != nil {
			return fmt.Errorf("delete plan %s: %w", planID, err)
		}
		if err := notification.Withdraw(tx, formatReminderIDPrefix(planID)); err != nil {
			return err
		}
		return s.Versions.ReplaceForNeighborhood(tx, household.ID, syncversion.Plans)
	})
}

// List returns the plans of the active dogs of householdIDs, as viewerHouseholdID sees them.
func List(tx *database.Tx, viewerHouseholdID string, householdIDs []string) ([]dto.Plan, error) {
	var rows []model.Plan
	err := tx.Joins("JOIN dogs ON dogs.id = dog_id").
		Where("plans.household_id IN ? AND NOT archived", householdIDs).
		Order("start_time, plans.rowid").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list plans for household %s: %w", viewerHouseholdID, err)
	}
	plans := make([]dto.Plan, len(rows))
	for index, row := range rows {
		plans[index] = toDTO(row, viewerHouseholdID)
	}
	return plans, nil
}

// DeleteExpired deletes the one-time plans whose date is over retentionDays past.
func (s *Service) DeleteExpired(tx *database.Tx) error {
	var householdIDs []string
	oldestDate := tx.Now.AddDate(0, 0, -retentionDays).Format(time.DateOnly)
	if err := tx.Raw("DELETE FROM plans WHERE date < ? RETURNING household_id", oldestDate).Find(&householdIDs).Error; err != nil {
		return fmt.Errorf("delete plans before %s: %w", oldestDate, err)
	}
	slices.Sort(householdIDs)
	for _, householdID := range slices.Compact(householdIDs) {
		if err := s.Versions.ReplaceForNeighborhood(tx, householdID, syncversion.Plans); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) insertPlan(
	tx *database.Tx, caller authorization.Caller, household model.Household, request dto.CreatePlanRequest,
) (*model.Plan, error) {
	plan := &model.Plan{
		ID:          cmp.Or(request.ID, uuid.NewString()),
		DogID:       request.DogID,
		HouseholdID: household.ID,
		StartTime:   request.StartTime,
		DurationMin: request.DurationMin,
		Repeat:      request.Repeat,
		Date:        request.Date,
		CreatedBy:   &caller.UserID,
	}
	if err := preparePlan(tx, household, plan, model.Plan{}); err != nil {
		return nil, err
	}
	if err := tx.Create(plan).Error; err != nil {
		return nil, fmt.Errorf("create plan %s: %w", plan.ID, err)
	}
	return plan, s.Versions.ReplaceForNeighborhood(tx, household.ID, syncversion.Plans)
}

func requireOwnPlan(tx *database.Tx, caller authorization.Caller, planID string) (model.Plan, model.Household, error) {
	household, err := authorization.RequireHousehold(tx, caller)
	if err != nil {
		return model.Plan{}, household, err
	}
	plan, err := authorization.RequireRow[model.Plan](tx.Where("id = ? AND household_id = ?", planID, household.ID), problem.Forbidden)
	return plan, household, err
}

func toDTO(plan model.Plan, viewerHouseholdID string) dto.Plan {
	result := dto.Plan{
		ID:          plan.ID,
		DogID:       plan.DogID,
		HouseholdID: plan.HouseholdID,
		StartTime:   plan.StartTime,
		DurationMin: plan.DurationMin,
		Repeat:      plan.Repeat,
		Date:        plan.Date,
	}
	if plan.HouseholdID == viewerHouseholdID {
		result.CreatedBy = plan.CreatedBy
	}
	return result
}
