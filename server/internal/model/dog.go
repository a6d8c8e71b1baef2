package model

import (
	"time"

	"yardlight/server/internal/dto"
)

// Dog is a dog's profile and current state.
type Dog struct {
	ID             string
	HouseholdID    string
	Name           string
	Notes          string
	Reactivity     dto.Reactivity
	EarShape       string
	Coat           string
	Archived       bool
	State          dto.State
	StateChangedAt time.Time
	StateChangedBy *string
	CreatedAt      time.Time
}

// TriggerLink records that FromDogID reacts to ToDogID.
type TriggerLink struct {
	ID        string
	FromDogID string
	ToDogID   string
	CreatedBy *string
}

// Outing is one period outside. EndedAt is nil while it is open.
type Outing struct {
	ID                string
	DogID             string
	HouseholdID       string
	StartedAt         time.Time
	StartedBy         *string
	AutoReturnAt      time.Time
	EndedAt           *time.Time
	EndReason         *dto.EndReason
	OverlapOverridden bool
}
