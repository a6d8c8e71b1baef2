package plan

import (
	"fmt"
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/timezone"
)

const maxCurrentPlansPerDog = 20

// preparePlan validates plan and sets its Date and NextReminderAt for storing. previous is the
// stored plan, or the zero Plan for a new one.
func preparePlan(tx *database.Tx, household model.Household, plan *model.Plan, previous model.Plan) error {
	if _, err := authorization.RequireActiveDog(tx, household.ID, plan.DogID); err != nil {
		return err
	}
	location, err := timezone.Load(household.TimeZone)
	if err != nil {
		return err
	}
	localNow := tx.Now.In(location)
	if plan.Repeat != dto.RepeatNone {
		plan.Date = nil
	} else if err := validateDate(plan.Date, previous.Date, localNow); err != nil {
		return err
	}

	today := localNow.Format(time.DateOnly)
	wasCounted := previous.DogID == plan.DogID && isCurrent(previous, today)
	if isCurrent(*plan, today) && !wasCounted {
		if err := checkPlanLimit(tx, plan.DogID, today); err != nil {
			return err
		}
	}
	// Scheduling again would skip a reminder that is due and that the job has not stored yet.
	if plan.DogID == previous.DogID && getRecurrence(*plan) == getRecurrence(previous) {
		return nil
	}
	return resetReminder(tx, plan, location)
}

func validateDate(date, previousDate *string, localNow time.Time) error {
	switch {
	case date == nil:
		return problem.NewInvalidField("date", "expected when repeat is none")
	case previousDate != nil && *date == *previousDate:
		return nil
	case *date < localNow.Format(time.DateOnly) || *date > localNow.AddDate(1, 0, 0).Format(time.DateOnly):
		return problem.NewInvalidField("date", "expected a date from today to one year ahead, in the household's time zone")
	default:
		return nil
	}
}

func isCurrent(plan model.Plan, today string) bool {
	return plan.Date == nil || *plan.Date >= today
}

func checkPlanLimit(tx *database.Tx, dogID, today string) error {
	var planCount int64
	err := tx.Model(&model.Plan{}).Where("dog_id = ? AND (date IS NULL OR date >= ?)", dogID, today).Count(&planCount).Error
	if err != nil {
		return fmt.Errorf("count plans of dog %s: %w", dogID, err)
	}
	if planCount >= maxCurrentPlansPerDog {
		return problem.New(problem.PlanLimit)
	}
	return nil
}
