package outing

import (
	"cmp"
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

const (
	maxClockSkew = 30 * time.Second
	// A change that spent longer than replayThreshold in the app's queue is a replay.
	replayThreshold  = 10 * time.Second
	maxQueueDuration = 90 * 24 * time.Hour
)

// press is a member's action on one of their household's dogs.
type press struct {
	user      model.User
	sessionID string
	household model.Household
	// at is in server time, and never in the future.
	at       time.Time
	isReplay bool
}

// loadPress converts the device times at and sentAt to server time, and loads the caller.
func loadPress(tx *database.Tx, caller authorization.Caller, at time.Time, sentAt *time.Time) (press, error) {
	if sentAt == nil {
		sentAt = &tx.Now
	}
	queueDuration := sentAt.Sub(at)
	if queueDuration > maxQueueDuration {
		return press{}, problem.NewInvalidField("at", "expected a time within the last 90 days")
	}
	if tx.Now.Sub(*sentAt).Abs() > maxClockSkew {
		at = tx.Now.Add(-max(queueDuration, 0))
	}
	if at.After(tx.Now) {
		at = tx.Now
	}

	user, err := authorization.RequireUser(tx, caller)
	if err != nil {
		return press{}, err
	}
	household, err := authorization.RequireHousehold(tx, caller)
	return press{
		user:      user,
		sessionID: caller.SessionID,
		household: household,
		at:        at.UTC().Truncate(time.Millisecond),
		isReplay:  queueDuration > replayThreshold,
	}, err
}

// getUserName has a default because the display name is empty until onboarding sets it.
func (p press) getUserName() string {
	return cmp.Or(p.user.DisplayName, "Someone at home")
}

func getLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}
