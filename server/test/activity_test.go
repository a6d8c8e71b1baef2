package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

func readActivity(client *testserver.Client) dto.Activity {
	return testserver.Decode[dto.Activity](client.Get("/activity"))
}

// createOverlapsAt has Biscuit and Rex overlap for 10 minutes on consecutive days, once at each local time.
func (f dogFixture) createOverlapsAt(t *testing.T, localTimes ...string) {
	t.Helper()
	for index, localTime := range localTimes {
		f.advanceToLocalTime(t, fmt.Sprintf("2027-01-%d %s", 12+index, localTime))
		f.completeOverlap(10 * time.Minute)
	}
}

func TestActivityCountsOwnCalmAndOverlappedOutingsWithoutMisPresses(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.completeOverlap(time.Minute)
	f.completeOuting(f.biscuit, time.Minute)
	f.completeOuting(f.olive, 15*time.Second)
	f.completeOuting(f.olive, 14*time.Second)

	activity := readActivity(f.home.Admin)

	expected := dto.OutingCounts{CalmCount: 2, OverlappedCount: 1}
	assert.Equal(t, expected, activity.Week)
	assert.Equal(t, dto.ActivityDay{Date: "2027-01-11", OutingCounts: expected}, activity.Days[6])
}

func TestActivityCountsOpenOutingFrom15Seconds(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.letOutAndAdvance(f.olive, 14*time.Second)
	require.Zero(t, readActivity(f.home.Admin).Week)

	f.server.Clock.Advance(time.Second)

	assert.Equal(t, 1, readActivity(f.home.Admin).Week.CalmCount)
}

func TestOutingUnder15SecondsIsListedAsMisPress(t *testing.T) {
	t.Parallel()
	for duration, expected := range map[time.Duration]bool{14 * time.Second: true, 15 * time.Second: false} {
		f := newDogFixture(t)

		f.completeOuting(f.olive, duration)

		assert.Equal(t, expected, readLatestOuting(f.olive).MisPress, duration)
	}
}

func TestActivityWeeksStartAtLocalMidnightAcrossClockChange(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	for _, localTime := range []string{"2027-03-02 23:59", "2027-03-03 00:00", "2027-03-09 23:59", "2027-03-10 00:00"} {
		f.advanceToLocalTime(t, localTime)
		f.completeOuting(f.olive, time.Minute)
	}
	// Daylight saving time began on 14 March, and the date in UTC is already 17 March.
	f.advanceToLocalTime(t, "2027-03-16 23:30")

	activity := readActivity(f.home.Admin)

	assert.Equal(t, dto.OutingCounts{CalmCount: 2}, activity.PreviousWeek)
	assert.Equal(t, dto.ActivityDay{Date: "2027-03-10", OutingCounts: dto.OutingCounts{CalmCount: 1}}, activity.Days[0])
}

func TestClusteredOverlapsSuggestNearestClearTime(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.createOverlapsAt(t, "08:00", "17:00", "08:20", "08:11")

	assert.Equal(t,
		&dto.TimeSuggestion{DogID: f.biscuit.ID, OverlapTime: "08:10", OverlapCount: 3, StartTime: "07:45", DurationMin: 10},
		readActivity(f.home.Admin).Suggestion)
}

func TestOverlapsClusterAcrossMidnight(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.createOverlapsAt(t, "00:10", "23:50", "23:59")

	assert.Equal(t, "00:00", readActivity(f.home.Admin).Suggestion.OverlapTime)
}

func TestSuggestionAvoidsConflictingDogsPlans(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.createOverlapsAt(t, "08:00", "08:00", "08:00")

	createDailyPlan(f.rex, "07:30", 50)

	assert.Equal(t, "08:25", readActivity(f.home.Admin).Suggestion.StartTime)
}

func TestActivityDoesNotDependOnNeighborsOtherOutings(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.createOverlapsAt(t, "08:00", "08:05", "08:10")
	f.advanceToLocalTime(t, "2027-01-15 06:00")
	before := readActivity(f.home.Admin)

	f.advanceToLocalTime(t, "2027-01-15 "+before.Suggestion.StartTime)
	f.completeOuting(f.rex, 10*time.Minute)

	assert.Equal(t, before, readActivity(f.home.Admin))
}

func TestActivityHasNoSuggestion(t *testing.T) {
	t.Parallel()
	clustered := []string{"08:00", "08:05", "08:10"}
	for name, testCase := range map[string]struct {
		localTimes []string
		change     func(dogFixture)
	}{
		"with 2 overlaps":          {clustered[:2], func(dogFixture) {}},
		"with scattered overlaps":  {[]string{"08:00", "08:30", "09:00"}, func(dogFixture) {}},
		"for an archived dog":      {clustered, func(f dogFixture) { f.biscuit.SetArchived(true) }},
		"for last week's overlaps": {clustered, func(f dogFixture) { f.server.AdvanceClock(5 * day) }},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)
			f.createOverlapsAt(t, testCase.localTimes...)

			testCase.change(f)

			assert.Nil(t, readActivity(f.home.Admin).Suggestion)
		})
	}
}
