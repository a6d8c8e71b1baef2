package plan

import (
	"fmt"
	"time"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

// recurrence is the part of a plan that determines when it starts. date is "" for a repeating plan.
type recurrence struct {
	startTime string
	repeat    dto.Repeat
	date      string
}

func getRecurrence(plan model.Plan) recurrence {
	result := recurrence{startTime: plan.StartTime, repeat: plan.Repeat}
	dto.AssignIfPresent(&result.date, plan.Date)
	return result
}

// occurrence is one start of a plan, on a date in its household's time zone.
type occurrence struct {
	date     string
	startsAt time.Time
}

// findNextOccurrence returns the first occurrence that starts later than after, or nil.
func (r recurrence) findNextOccurrence(after time.Time, location *time.Location) (*occurrence, error) {
	for _, date := range r.listCandidateDates(after.In(location)) {
		wallTime, err := time.Parse(time.DateOnly+" 15:04", date+" "+r.startTime)
		if err != nil {
			return nil, fmt.Errorf("parse date and startTime: %w", err)
		}
		if startsAt := resolveWallTime(wallTime, location); startsAt.After(after) {
			return &occurrence{date: date, startsAt: startsAt}, nil
		}
	}
	return nil, nil
}

// listCandidateDates returns a one-time plan's date, or a repeating plan's in the week from localTime.
func (r recurrence) listCandidateDates(localTime time.Time) []string {
	if r.repeat == dto.RepeatNone {
		return []string{r.date}
	}
	var dates []string
	for dayOffset := range 7 {
		day := time.Date(localTime.Year(), localTime.Month(), localTime.Day()+dayOffset, 0, 0, 0, 0, time.UTC)
		isWeekend := day.Weekday() == time.Saturday || day.Weekday() == time.Sunday
		if r.repeat == dto.RepeatDaily || !isWeekend {
			dates = append(dates, day.Format(time.DateOnly))
		}
	}
	return dates
}

// resolveWallTime returns the instant at which the clocks in location show the UTC fields of
// wallTime. A skipped time moves forward by the gap, and a repeated time is its first occurrence;
// time.Date guarantees neither.
func resolveWallTime(wallTime time.Time, location *time.Location) time.Time {
	getOffset := func(instant time.Time) time.Duration {
		_, seconds := instant.In(location).Zone()
		return time.Duration(seconds) * time.Second
	}
	oldOffset, newOffset := getOffset(wallTime.AddDate(0, 0, -1)), getOffset(wallTime.AddDate(0, 0, 1))
	withOldOffset, withNewOffset := wallTime.Add(-oldOffset), wallTime.Add(-newOffset)
	if getOffset(withOldOffset) != oldOffset && getOffset(withNewOffset) == newOffset {
		return withNewOffset
	}
	return withOldOffset
}
