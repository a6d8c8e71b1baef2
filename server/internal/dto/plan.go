package dto

import "github.com/danielgtaylor/huma/v2"

// Repeat is a plan's repeat rule.
type Repeat string

// Values of Repeat.
const (
	RepeatNone     Repeat = "none"
	RepeatDaily    Repeat = "daily"
	RepeatWeekdays Repeat = "weekdays"
)

// Schema implements huma.SchemaProvider.
func (Repeat) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(RepeatNone, RepeatDaily, RepeatWeekdays)
}

// Plan is a planned outing, at a wall-clock time in its household's time zone.
type Plan struct {
	ID          string  `json:"id"`
	DogID       string  `json:"dogId"`
	HouseholdID string  `json:"householdId"`
	StartTime   string  `json:"startTime"`
	DurationMin int     `json:"durationMin"`
	Repeat      Repeat  `json:"repeat"`
	Date        *string `json:"date,omitempty" format:"date" doc:"Present only when repeat is none."`
	CreatedBy   *string `json:"createdBy,omitempty" doc:"Own plans only."`
}

// CreatePlanRequest creates a plan for one of the caller's dogs.
type CreatePlanRequest struct {
	ID          string  `json:"id,omitempty" format:"uuid" doc:"Client-generated; a repeat creates nothing."`
	DogID       string  `json:"dogId" format:"uuid"`
	StartTime   string  `json:"startTime" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$" patternDescription:"HH:mm"`
	DurationMin int     `json:"durationMin" minimum:"5" maximum:"60"`
	Repeat      Repeat  `json:"repeat"`
	Date        *string `json:"date,omitempty" format:"date" doc:"Required when repeat is none, otherwise ignored."`
}

// UpdatePlanRequest changes the fields that are present.
type UpdatePlanRequest struct {
	DogID       *string `json:"dogId,omitempty" format:"uuid"`
	StartTime   *string `json:"startTime,omitempty" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$" patternDescription:"HH:mm"`
	DurationMin *int    `json:"durationMin,omitempty" minimum:"5" maximum:"60"`
	Repeat      *Repeat `json:"repeat,omitempty"`
	Date        *string `json:"date,omitempty" format:"date"`
}
