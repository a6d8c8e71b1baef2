package dto

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// State is where a dog is.
type State string

// Values of State.
const (
	StateInside State = "inside"
	StateOut    State = "out"
)

// Schema implements huma.SchemaProvider.
func (State) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(StateInside, StateOut)
}

// EndReason says whether a member or the auto-return ended an outing.
type EndReason string

// Values of EndReason.
const (
	EndReasonManual EndReason = "manual"
	EndReasonAuto   EndReason = "auto"
)

// Schema implements huma.SchemaProvider.
func (EndReason) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(EndReasonManual, EndReasonAuto)
}

// DogState is a dog's current state.
type DogState struct {
	DogID            string     `json:"dogId"`
	State            State      `json:"state"`
	StateChangedAt   time.Time  `json:"stateChangedAt"`
	ExpectedReturnAt *time.Time `json:"expectedReturnAt,omitempty" doc:"Start plus the median of the last 10 manually ended outings; absent with fewer than 3."`
	StateChangedBy   *string    `json:"stateChangedBy,omitempty" doc:"Own dogs only; absent after an auto-return."`
	OutingID         string     `json:"outingId,omitempty" doc:"Own dogs that are out only."`
	AutoReturnAt     *time.Time `json:"autoReturnAt,omitempty" doc:"Own dogs that are out only."`
	AutoReturnMin    int        `json:"autoReturnMin,omitempty" doc:"Own dogs that are out only: the period frozen at the let-out."`
}

// StateChangeRequest moves a dog between inside and out.
type StateChangeRequest struct {
	Expected           State      `json:"expected"`
	Target             State      `json:"target"`
	At                 time.Time  `json:"at" doc:"Device time of the press."`
	OutingID           string     `json:"outingId,omitempty" format:"uuid" doc:"The outing to create or to end."`
	SentAt             *time.Time `json:"sentAt,omitempty" doc:"Device time of this attempt."`
	AcknowledgedDogIDs []string   `json:"acknowledgedDogIds,omitempty" maxItems:"400" doc:"Conflicting dogs that the user was shown."`
}

// ExtendOutingRequest moves an outing's auto-return deadline.
type ExtendOutingRequest struct {
	At     time.Time  `json:"at" doc:"Device time of the press."`
	SentAt *time.Time `json:"sentAt,omitempty" doc:"Device time of this attempt."`
}

// Conflict is a neighbor's dog that is out and conflicts with the dog being let out.
type Conflict struct {
	DogID            string       `json:"dogId"`
	DogName          string       `json:"dogName"`
	EarShape         string       `json:"earShape" enum:"floppy,pointed,folded"`
	Coat             string       `json:"coat" enum:"golden,brown,black,white,gray,patched"`
	HouseholdID      string       `json:"householdId"`
	HouseholdName    string       `json:"householdName"`
	DistanceBand     DistanceBand `json:"distanceBand"`
	StateChangedAt   time.Time    `json:"stateChangedAt"`
	ExpectedReturnAt *time.Time   `json:"expectedReturnAt,omitempty"`
}

// WaitRequest is a dog in the wait queue: the caller's own, or a neighbor's with a conflict in
// either direction. For a neighbor's request, the id lists hold only the caller's dogs.
type WaitRequest struct {
	DogID           string     `json:"dogId"`
	HouseholdID     string     `json:"householdId"`
	CreatedAt       time.Time  `json:"createdAt"`
	ExpiresAt       time.Time  `json:"expiresAt"`
	BlockingDogIDs  []string   `json:"blockingDogIds" doc:"Conflicting dogs that are out."`
	PrecedingDogIDs []string   `json:"precedingDogIds" doc:"Conflicting dogs ahead in the queue, the next one first."`
	TurnEndsAt      *time.Time `json:"turnEndsAt,omitempty" doc:"Present during the 2 minutes after the household was told that it is clear."`
	ClearedBy       *EndReason `json:"clearedBy,omitempty" doc:"Own requests that were told only: auto if any conflicting dog was auto-returned during the wait, otherwise manual."`
}

// Outing is one period outside of a dog in the caller's household.
type Outing struct {
	ID                string     `json:"id"`
	DogID             string     `json:"dogId"`
	HouseholdID       string     `json:"householdId"`
	StartedAt         time.Time  `json:"startedAt"`
	StartedBy         *string    `json:"startedBy,omitempty"`
	AutoReturnAt      time.Time  `json:"autoReturnAt"`
	EndedAt           *time.Time `json:"endedAt,omitempty"`
	EndReason         *EndReason `json:"endReason,omitempty"`
	MisPress          bool       `json:"misPress" doc:"It ended in under 15 seconds, and counts in no statistic."`
	OverlapOverridden bool       `json:"overlapOverridden"`
	Overlapped        bool       `json:"overlapped" doc:"A dog with a conflict in either direction was out at the same time."`
}

// OutingPage is a page of outings, newest first.
type OutingPage struct {
	Items      []Outing `json:"items"`
	NextCursor string   `json:"nextCursor,omitempty"`
}
