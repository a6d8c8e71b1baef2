package plan

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/timezone"
)

func TestResolveWallTimeAtClockChange(t *testing.T) {
	for name, testCase := range map[string]struct{ zone, wallTime, expectedUTC string }{
		"skipped, east of UTC":    {"Europe/Berlin", "2027-03-28 02:30:00", "2027-03-28 01:30:00"},
		"skipped, west of UTC":    {"America/New_York", "2027-03-14 02:30:00", "2027-03-14 07:30:00"},
		"skipped by half an hour": {"Australia/Lord_Howe", "2027-10-03 02:15:00", "2027-10-02 15:45:00"},
		"repeated, east of UTC":   {"Europe/Berlin", "2027-10-31 02:30:00", "2027-10-31 00:30:00"},
		"repeated, west of UTC":   {"America/New_York", "2027-11-07 01:30:00", "2027-11-07 05:30:00"},
		"after the repeated hour": {"Europe/Berlin", "2027-10-31 03:00:00", "2027-10-31 02:00:00"},
	} {
		t.Run(name, func(t *testing.T) {
			location, err := timezone.Load(testCase.zone)
			require.NoError(t, err)
			wallTime, err := time.Parse(time.DateTime, testCase.wallTime)
			require.NoError(t, err)

			assert.Equal(t, testCase.expectedUTC, resolveWallTime(wallTime, location).Format(time.DateTime))
		})
	}
}
