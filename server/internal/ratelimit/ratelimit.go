// Package ratelimit enforces sliding-window limits. Events are stored in the write transaction
// that causes them, so they survive a restart, roll back with it, and never exceed a limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"yardlight/server/internal/database"
	"yardlight/server/internal/problem"
)

// Rule allows Limit events in any Window, and refuses further ones with Code.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	Code   problem.Code
}

// Counter is a Rule applied to one subject.
type Counter struct {
	rule Rule
	key  string
}

type rateLimitEvent struct {
	CounterKey string
	ExpiresAt  time.Time
}

// NewCounter applies the rule to subject: a user id, an e-mail address or an IP address.
// The key is a hash, because events outlive a deleted account.
func (r Rule) NewCounter(subject string) Counter {
	hash := sha256.Sum256([]byte(r.Name + ":" + subject))
	return Counter{rule: r, key: hex.EncodeToString(hash[:16])}
}

// Check returns a Problem when a counter is at its limit, for the one with the longest wait.
func Check(tx *database.Tx, counters ...Counter) error {
	var limitErr error
	var longestWait time.Duration
	for _, counter := range counters {
		// The counter is below its limit once the Limit-th newest event has expired.
		event, err := database.FindRow[rateLimitEvent](
			tx.Where("counter_key = ?", counter.key).Order("expires_at DESC").Offset(counter.rule.Limit - 1))
		if err != nil {
			return fmt.Errorf("check rate limit %s: %w", counter.rule.Name, err)
		}
		if event != nil && event.ExpiresAt.Sub(tx.Now) > longestWait {
			longestWait = event.ExpiresAt.Sub(tx.Now)
			limitErr = problem.NewRateLimited(counter.rule.Code, longestWait)
		}
	}
	return limitErr
}

// Consume records one event on every counter, or on none when Check refuses.
func Consume(tx *database.Tx, counters ...Counter) error {
	if err := Check(tx, counters...); err != nil {
		return err
	}
	return recordEvents(tx, counters)
}

// Refund deletes the newest event of every counter.
func Refund(tx *database.Tx, counters ...Counter) error {
	for _, counter := range counters {
		err := tx.Exec(`
			DELETE FROM rate_limit_events
			WHERE rowid = (SELECT max(rowid) FROM rate_limit_events WHERE counter_key = ?)`, counter.key).Error
		if err != nil {
			return fmt.Errorf("refund rate limit %s: %w", counter.rule.Name, err)
		}
	}
	return nil
}

// Reset deletes every event of counter.
func Reset(tx *database.Tx, counter Counter) error {
	return tx.Delete(&rateLimitEvent{}, "counter_key = ?", counter.key).Error
}

// RunAttempt runs body in a write transaction unless a counter is at its limit. Only failures
// count: when body returns the Problem for failureCode, the transaction still commits, with one
// event on every counter.
func RunAttempt[T any](
	ctx context.Context, db *database.DB, counters []Counter, failureCode problem.Code,
	body func(tx *database.Tx) (T, error),
) (result T, bodyErr error) {
	err := db.Write(ctx, func(tx *database.Tx) error {
		if err := Check(tx, counters...); err != nil {
			return err
		}
		result, bodyErr = body(tx)
		if problem.HasCode(bodyErr, failureCode) {
			return recordEvents(tx, counters)
		}
		return bodyErr
	})
	if err != nil {
		return result, err
	}
	return result, bodyErr
}

// DeleteExpired deletes the events that no longer count.
func DeleteExpired(tx *database.Tx) error {
	return tx.Delete(&rateLimitEvent{}, "expires_at <= ?", tx.Now).Error
}

func recordEvents(tx *database.Tx, counters []Counter) error {
	events := make([]rateLimitEvent, len(counters))
	for index, counter := range counters {
		events[index] = rateLimitEvent{CounterKey: counter.key, ExpiresAt: tx.Now.Add(counter.rule.Window)}
	}
	return tx.Create(&events).Error
}
