package model

import (
	"time"

	"yardlight/server/internal/dto"
)

// Plan is a planned outing, at a wall-clock time in its household's time zone.
type Plan struct {
	ID          string
	DogID       string
	HouseholdID string
	StartTime   string
	DurationMin int
	Repeat      dto.Repeat
	// Date is nil unless Repeat is none.
	Date      *string
	CreatedBy *string
	// NextReminderAt is nil once no occurrence is left.
	NextReminderAt *time.Time
}
