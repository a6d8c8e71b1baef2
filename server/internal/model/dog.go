package model

import (
	"time"

	"yardlight/server/internal/dto"
)

// Dog is a dog's profile, and the state that follows from its latest outing.
type Dog struct {
	ID               string
	HouseholdID      string
	Name             string
	Notes            string
	Reactivity       dto.Reactivity
	EarShape         string
	Coat             string
	Archived         bool
	State            dto.State
	StateChangedAt   time.Time
	StateChangedBy   *string
	ExpectedReturnAt *time.Time
	// LatestOutingID is empty before the first outing.
	LatestOutingID string
	CreatedAt      time.Time
}

// TriggerLink records that FromDogID reacts to ToDogID.
type TriggerLink struct {
	ID        string
	FromDogID string
	ToDogID   string
	CreatedBy *string
}

// Outing is one period outside. EndedAt and EndReason are nil while it is open.
type Outing struct {
	ID          string
	DogID       string
	HouseholdID string
	StartedAt   time.Time
	StartedBy   *string
	// LastSessionID is the session that ended the outing manually, or else the one that started it.
	LastSessionID string
	AutoReturnMin int
	AutoReturnAt  time.Time
	EndedAt       *time.Time
	EndReason     *dto.EndReason
	// MisPress marks an outing that was too short to count in statistics and overlaps.
	MisPress          bool
	OverlapOverridden bool

	// Each of these notifications is sent once.
	StillOutNotified bool
	ConflictNotified bool
	WaitingNotified  bool
}

// HasEndReason reports whether the outing has ended, and for reason.
func (o Outing) HasEndReason(reason dto.EndReason) bool {
	return o.EndReason != nil && *o.EndReason == reason
}

// Overlap records that OutingID coincided with the outing of a conflicting dog from StartedAt.
type Overlap struct {
	OutingID      string `gorm:"primaryKey"`
	OtherOutingID string `gorm:"primaryKey"`
	StartedAt     time.Time
}

// WaitStatus is the stage that a WaitRequest has reached.
type WaitStatus string

// Values of WaitStatus.
const (
	// WaitBlocked means that a conflicting dog is out.
	WaitBlocked WaitStatus = "blocked"
	// WaitQueued means that only other requests are ahead.
	WaitQueued WaitStatus = "queued"
	// WaitTurn means that the household was notified, and conflicting requests stay queued.
	WaitTurn WaitStatus = "turn"
	// WaitLapsed means that the turn ended without a let-out.
	WaitLapsed WaitStatus = "lapsed"
)

// WaitRequest is a dog's entry in the wait queue.
type WaitRequest struct {
	DogID       string `gorm:"primaryKey"`
	HouseholdID string
	CreatedAt   time.Time
	ExpiresAt   time.Time
	Status      WaitStatus
	// TurnEndsAt is set only with WaitTurn, and is never after ExpiresAt.
	TurnEndsAt *time.Time
}
