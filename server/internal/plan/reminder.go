package plan

import (
	"context"
	"fmt"
	"time"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/timezone"
)

const (
	reminderLeadTime = 5 * time.Minute
	// reminderBatchSize bounds how long a popular start time holds the write lock.
	reminderBatchSize = 200
)

type duePlan struct {
	model.Plan
	DogName  string
	Archived bool
	TimeZone string
}

// SendReminders stores a reminder for each occurrence that starts within reminderLeadTime and has
// had none. An occurrence that started during downtime gets none.
func (s *Service) SendReminders(ctx context.Context) error {
	for {
		planCount, err := database.WriteResult(ctx, s.DB, s.storeReminderBatch)
		if err != nil || planCount < reminderBatchSize {
			return err
		}
	}
}

// RescheduleReminders moves the reminders of household's plans to its new time zone.
func RescheduleReminders(tx *database.Tx, household model.Household) error {
	location, err := timezone.Load(household.TimeZone)
	if err != nil {
		return err
	}
	var plans []model.Plan
	if err := tx.Find(&plans, "household_id = ?", household.ID).Error; err != nil {
		return fmt.Errorf("list plans of household %s: %w", household.ID, err)
	}
	for _, plan := range plans {
		if err := resetReminder(tx, &plan, location); err != nil {
			return err
		}
		if err := saveReminderTime(tx, plan); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) storeReminderBatch(tx *database.Tx) (planCount int, err error) {
	var plans []duePlan
	err = tx.Raw(`
		SELECT plans.*, dogs.name AS dog_name, archived, time_zone
		FROM plans JOIN dogs ON dogs.id = dog_id JOIN households ON households.id = plans.household_id
		WHERE next_reminder_at <= ? LIMIT ?`, tx.Now, reminderBatchSize).Find(&plans).Error
	if err != nil {
		return 0, fmt.Errorf("list plans with a due reminder: %w", err)
	}
	var reminders []notification.Notification
	for _, plan := range plans {
		next, err := advanceReminder(tx, plan)
		if err != nil {
			return 0, fmt.Errorf("advance reminder of plan %s: %w", plan.ID, err)
		}
		// An archived dog's reminder time advances too, so that restoring the dog needs no further step.
		if next != nil && next.startsAt.Sub(tx.Now) <= reminderLeadTime && !plan.Archived {
			reminders = append(reminders, newReminder(plan, *next, tx.Now))
		}
	}
	return len(plans), s.Notifications.Store(tx, reminders...)
}

// advanceReminder stores plan's following reminder time, and returns its next occurrence or nil.
func advanceReminder(tx *database.Tx, plan duePlan) (*occurrence, error) {
	location, err := timezone.Load(plan.TimeZone)
	if err != nil {
		return nil, err
	}
	if plan.NextReminderAt, err = findNextReminderTime(plan.Plan, tx.Now, location); err != nil {
		return nil, err
	}
	if err := saveReminderTime(tx, plan.Plan); err != nil {
		return nil, err
	}
	return getRecurrence(plan.Plan).findNextOccurrence(tx.Now, location)
}

// resetReminder sets plan.NextReminderAt and withdraws an undelivered reminder of its previous time.
func resetReminder(tx *database.Tx, plan *model.Plan, location *time.Location) (err error) {
	if plan.NextReminderAt, err = findNextReminderTime(*plan, tx.Now, location); err != nil {
		return err
	}
	return notification.Withdraw(tx, formatReminderIDPrefix(plan.ID))
}

func findNextReminderTime(plan model.Plan, now time.Time, location *time.Location) (*time.Time, error) {
	next, err := getRecurrence(plan).findNextOccurrence(now.Add(reminderLeadTime), location)
	if next == nil {
		return nil, err
	}
	return new(next.startsAt.Add(-reminderLeadTime)), nil
}

func saveReminderTime(tx *database.Tx, plan model.Plan) error {
	return tx.Select("next_reminder_at").Updates(&plan).Error
}

func newReminder(plan duePlan, next occurrence, now time.Time) notification.Notification {
	remainingText := "a minute"
	if minuteCount := next.startsAt.Sub(now).Round(time.Minute).Minutes(); minuteCount > 1 {
		remainingText = fmt.Sprintf("%.0f minutes", minuteCount)
	}
	return notification.Notification{
		ID:           formatReminderIDPrefix(plan.ID) + next.date,
		Type:         dto.NotificationPlanReminder,
		Title:        plan.DogName + " goes out in " + remainingText,
		Body:         fmt.Sprintf("You planned %d minutes outside.", plan.DurationMin),
		DogID:        plan.DogID,
		ExpiresAt:    next.startsAt,
		HouseholdIDs: []string{plan.HouseholdID},
	}
}

func formatReminderIDPrefix(planID string) string {
	return "plan:" + planID + ":"
}
