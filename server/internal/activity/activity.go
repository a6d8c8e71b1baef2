// Package activity summarizes a household's own outings. It reads no neighbor's outings.
package activity

import (
	"context"
	"slices"
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/outing"
	"yardlight/server/internal/timezone"
)

const daysPerWeek = 7

// Service implements the activity summary.
type Service struct {
	DB *database.DB
}

// Get summarizes the last 7 days of the caller's household, in its time zone.
func (s *Service) Get(ctx context.Context, caller authorization.Caller) (dto.Activity, error) {
	return database.ReadResult(ctx, s.DB, func(tx *database.Tx) (dto.Activity, error) {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return dto.Activity{}, err
		}
		location, err := timezone.Load(household.TimeZone)
		if err != nil {
			return dto.Activity{}, err
		}
		now := tx.Now.In(location)
		outings, err := outing.ListSince(tx, household.ID, now.AddDate(0, 0, -2*daysPerWeek))
		if err != nil {
			return dto.Activity{}, err
		}
		activity := countOutings(outings, now)
		weekOutings := slices.DeleteFunc(outings, func(item dto.Outing) bool { return countDaysBefore(now, item.StartedAt) >= daysPerWeek })
		activity.Suggestion, err = findSuggestion(tx, household, weekOutings, now)
		return activity, err
	})
}

// countOutings assigns each outing to the day on which it started in the zone of now.
func countOutings(outings []dto.Outing, now time.Time) dto.Activity {
	activity := dto.Activity{Days: make([]dto.ActivityDay, daysPerWeek)}
	const todayIndex = daysPerWeek - 1
	for index := range activity.Days {
		activity.Days[index].Date = toCalendarDate(now).AddDate(0, 0, index-todayIndex).Format(time.DateOnly)
	}
	for _, item := range outings {
		// An outing is in the future after the server's clock was set back.
		switch dayCount := max(countDaysBefore(now, item.StartedAt), 0); {
		case dayCount < daysPerWeek:
			addOuting(&activity.Week, item)
			addOuting(&activity.Days[todayIndex-dayCount].OutingCounts, item)
		case dayCount < 2*daysPerWeek:
			addOuting(&activity.PreviousWeek, item)
		}
	}
	return activity
}

func addOuting(counts *dto.OutingCounts, item dto.Outing) {
	if item.Overlapped {
		counts.OverlappedCount++
	} else {
		counts.CalmCount++
	}
}

// countDaysBefore returns the number of calendar days from instant to now, in the zone of now.
func countDaysBefore(now, instant time.Time) int {
	return int(toCalendarDate(now).Sub(toCalendarDate(instant.In(now.Location()))) / (24 * time.Hour))
}

// toCalendarDate returns the local date as midnight in UTC, where every day has 24 hours.
func toCalendarDate(local time.Time) time.Time {
	return time.Date(local.Year(), local.Month(), local.Day(), 0, 0, 0, 0, time.UTC)
}
