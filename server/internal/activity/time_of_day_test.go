package activity

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFindClearStart(t *testing.T) {
	const eightOClock = 8 * 60
	for name, testCase := range map[string]struct {
		usual         dailyInterval
		busy          []dailyInterval
		expectedStart string
	}{
		"prefers the earlier of two equal shifts": {dailyInterval{eightOClock, 10}, []dailyInterval{{eightOClock, 10}}, "07:45"},
		"takes a later start that is nearer":      {dailyInterval{eightOClock, 10}, []dailyInterval{{eightOClock - 30, 40}}, "08:15"},
		"moves back across midnight":              {dailyInterval{5, 10}, []dailyInterval{{0, 30}}, "23:45"},
		"avoids an interval from the day before":  {dailyInterval{0, 10}, []dailyInterval{{23 * 60, 70}}, "00:15"},
	} {
		t.Run(name, func(t *testing.T) {
			startMinute, isFound := findClearStart(testCase.usual, testCase.busy)

			require.True(t, isFound)
			assert.Equal(t, testCase.expectedStart, formatMinute(startMinute))
		})
	}
}

func TestFindClearStartShiftsByAtMost2Hours(t *testing.T) {
	_, isFound := findClearStart(dailyInterval{8 * 60, 10}, []dailyInterval{{6 * 60, 4 * 60}})

	assert.False(t, isFound)
}
