package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// adjustableClock is the system clock plus an offset. Its timers and tickers run in real time.
type adjustableClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newAdjustableClock() *adjustableClock {
	return &adjustableClock{Clock: clockwork.NewRealClock()}
}

func (c *adjustableClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *adjustableClock) setTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

func (c *adjustableClock) advanceTime(duration time.Duration) {
	c.offset.Add(int64(duration))
}
