package app

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/go-co-op/gocron/v2"
	"github.com/google/uuid"

	"yardlight/server/internal/notification"
	"yardlight/server/internal/ratelimit"
)

// job processes the stored deadlines that have passed on the injected clock, so it is safe to
// run at any time and misses nothing across a restart.
type job struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

func (a *App) listJobs() []job {
	return []job{
		{name: "auto-return", interval: time.Second, run: a.Outings.AutoReturnOverdue},
		{name: "send-still-out-prompts", interval: time.Second, run: a.Outings.SendStillOutPrompts},
		{name: "advance-wait-queue", interval: time.Second, run: a.WaitQueue.ProcessDeadlines},
		{name: "send-plan-reminders", interval: 5 * time.Second, run: a.Plans.SendReminders},
		{name: "delete-expired", interval: 10 * time.Minute, run: a.deleteExpired},
		// Last, so that RunJobs sends what the other jobs have stored.
		{name: "dispatch-notifications", interval: time.Second, run: a.Notifications.Dispatch},
	}
}

// RunJobs runs every job once, in order. Tests and the dev server call it after moving the clock.
func (a *App) RunJobs(ctx context.Context) error {
	for _, job := range a.listJobs() {
		if err := job.run(ctx); err != nil {
			return fmt.Errorf("run job %s: %w", job.name, err)
		}
	}
	return nil
}

// scheduleJobs runs each job at once and then at its interval of system time, until ctx is canceled.
func (a *App) scheduleJobs(ctx context.Context) (err error) {
	scheduler, err := gocron.NewScheduler(gocron.WithGlobalJobOptions(
		gocron.WithStartAt(gocron.WithStartImmediately()),
		gocron.WithSingletonMode(gocron.LimitModeReschedule),
		gocron.WithEventListeners(
			gocron.AfterJobRunsWithError(func(_ uuid.UUID, name string, err error) {
				a.Logger.Error("job failed", "job", name, "error", err)
			}),
			// Without this listener, a panic in a job ends the process.
			gocron.AfterJobRunsWithPanic(func(_ uuid.UUID, name string, value any) {
				a.Logger.Error("panic", "job", name, "value", value, "stack", string(debug.Stack()))
			}),
		),
	))
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	defer func() { err = errors.Join(err, scheduler.Shutdown()) }()
	for _, job := range a.listJobs() {
		// A run in progress at shutdown finishes rather than rolling back.
		task := gocron.NewTask(func() error { return job.run(context.WithoutCancel(ctx)) })
		if _, err := scheduler.NewJob(gocron.DurationJob(job.interval), task, gocron.WithName(job.name)); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	return nil
}

func (a *App) deleteExpired(ctx context.Context) error {
	a.WriteLimiter.DeleteExpired()
	a.Snapshots.ClearCaches()
	return errors.Join(
		a.DB.Write(ctx, ratelimit.DeleteExpired),
		a.DB.Write(ctx, a.Auth.DeleteExpired),
		a.DB.Write(ctx, a.Plans.DeleteExpired),
		a.DB.Write(ctx, notification.DeleteExpired),
	)
}
