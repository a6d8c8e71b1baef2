package ratelimit

import (
	"maps"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"yardlight/server/internal/problem"
)

const (
	writeLimit  = 300
	writeWindow = time.Minute
)

// WriteLimiter limits each user's write requests. It counts in memory, because its purpose is
// to keep excess requests away from the database's only writer.
type WriteLimiter struct {
	clock          clockwork.Clock
	mutex          sync.Mutex
	expiriesByUser map[string][]time.Time
}

// NewWriteLimiter returns a WriteLimiter with no recorded requests.
func NewWriteLimiter(clock clockwork.Clock) *WriteLimiter {
	return &WriteLimiter{clock: clock, expiriesByUser: map[string][]time.Time{}}
}

// Consume records one request of userID, or returns a Problem at the limit.
func (l *WriteLimiter) Consume(userID string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	expiries := l.expiriesByUser[userID]
	if len(expiries) == writeLimit {
		if expiries[0].After(now) {
			return problem.NewRateLimited(problem.WriteRateLimit, expiries[0].Sub(now))
		}
		expiries = expiries[1:]
	}
	l.expiriesByUser[userID] = append(expiries, now.Add(writeWindow))
	return nil
}

// DeleteExpired frees the entries of users with no request in the current window.
func (l *WriteLimiter) DeleteExpired() {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	maps.DeleteFunc(l.expiriesByUser, func(_ string, expiries []time.Time) bool {
		return !expiries[len(expiries)-1].After(now)
	})
}
