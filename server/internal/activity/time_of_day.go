package activity

import (
	"fmt"
	"slices"
	"time"
)

const (
	minutesPerDay = 24 * 60
	// stepMin is the precision of a suggested time, and its gap to every busy interval.
	stepMin     = 5
	maxShiftMin = 120
)

// dailyInterval is a period that recurs every day. It may cross midnight.
type dailyInterval struct {
	startMinute int
	durationMin int
}

func (a dailyInterval) isWithinGapOf(b dailyInterval) bool {
	return wrapMinute(b.startMinute-a.startMinute) < a.durationMin+stepMin ||
		wrapMinute(a.startMinute-b.startMinute) < b.durationMin+stepMin
}

// findClearStart returns the start nearest to that of usual at which an interval of the same
// duration keeps a gap to all of busy. Of two equally near starts it returns the earlier one.
func findClearStart(usual dailyInterval, busy []dailyInterval) (startMinute int, isFound bool) {
	for shiftMin := stepMin; shiftMin <= maxShiftMin; shiftMin += stepMin {
		for _, direction := range []int{-1, 1} {
			candidate := dailyInterval{wrapMinute(usual.startMinute + direction*shiftMin), usual.durationMin}
			if !slices.ContainsFunc(busy, candidate.isWithinGapOf) {
				return candidate.startMinute, true
			}
		}
	}
	return 0, false
}

func getMinuteOfDay(instant time.Time, location *time.Location) int {
	hour, minute, _ := instant.In(location).Clock()
	return 60*hour + minute
}

func wrapMinute(minute int) int {
	return (minute%minutesPerDay + minutesPerDay) % minutesPerDay
}

func roundToStep(minutes int) int {
	return (minutes + stepMin/2) / stepMin * stepMin
}

func formatMinute(minuteOfDay int) string {
	return fmt.Sprintf("%02d:%02d", minuteOfDay/60, minuteOfDay%60)
}
