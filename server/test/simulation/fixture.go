// Package simulation drives the real server through a seeded week of outings on a fake clock.
// It evaluates the result with a conflict rule of its own, which shares no code with the server's.
package simulation

import (
	"math"
	"math/rand/v2"
	"time"
)

const (
	householdCount = 12
	dayCount       = 7
	// householdSpacingM keeps every distance well away from conflictRadiusM, since the server rounds coordinates.
	householdSpacingM = 60
	conflictRadiusM   = 500
	minOutingDuration = 4 * time.Minute
	maxOutingDuration = 15 * time.Minute
)

// outingWindows are the periods of a day in each of which every dog is due out once.
var outingWindows = []struct{ start, end time.Duration }{
	{7 * time.Hour, 8 * time.Hour},
	{11 * time.Hour, 14 * time.Hour},
	{17 * time.Hour, 19 * time.Hour},
	{21 * time.Hour, 22 * time.Hour},
}

// Fixture is one circle of households along a line, and the outings that they intend.
type Fixture struct {
	seed    uint64
	dogs    []dogProfile
	links   []triggerLink
	outings []intendedOuting
}

type dogProfile struct {
	householdIndex   int
	isHighlyReactive bool
}

type triggerLink struct{ fromDogIndex, toDogIndex int }

type intendedOuting struct {
	dogIndex int
	// dueAt is relative to the start of the simulation, like every time in this package.
	dueAt    time.Duration
	duration time.Duration
}

// NewFixture returns 16 dogs, 3 of them highly reactive, with trigger links between most adjacent homes.
func NewFixture(seed uint64) Fixture {
	random := rand.New(rand.NewPCG(seed, 0))
	fixture := Fixture{seed: seed}
	for householdIndex := range householdCount {
		if dogIndex := len(fixture.dogs); dogIndex > 0 && random.IntN(4) > 0 {
			fixture.links = append(fixture.links, triggerLink{dogIndex, dogIndex - 1})
		}
		fixture.dogs = append(fixture.dogs, dogProfile{householdIndex: householdIndex})
		if householdIndex%3 == 0 {
			fixture.dogs = append(fixture.dogs, dogProfile{householdIndex: householdIndex})
		}
	}
	for _, dogIndex := range random.Perm(len(fixture.dogs))[:3] {
		fixture.dogs[dogIndex].isHighlyReactive = true
	}
	for dayIndex := range dayCount {
		for _, window := range outingWindows {
			for dogIndex := range fixture.dogs {
				fixture.outings = append(fixture.outings, intendedOuting{
					dogIndex: dogIndex,
					dueAt:    time.Duration(dayIndex)*24*time.Hour + generateDuration(random, window.start, window.end),
					duration: generateDuration(random, minOutingDuration, maxOutingDuration),
				})
			}
		}
	}
	return fixture
}

// hasConflict reports whether the household of dogIndex is warned while otherIndex is out.
func (f Fixture) hasConflict(dogIndex, otherIndex int) bool {
	dog, other := f.dogs[dogIndex], f.dogs[otherIndex]
	distanceM := math.Abs(float64(dog.householdIndex-other.householdIndex)) * householdSpacingM
	if distanceM == 0 || distanceM > conflictRadiusM {
		return false
	}
	for _, link := range f.links {
		if link == (triggerLink{dogIndex, otherIndex}) || link == (triggerLink{otherIndex, dogIndex}) {
			return true
		}
	}
	return other.isHighlyReactive
}

func (f Fixture) canOverlap(dogIndex, otherIndex int) bool {
	return f.hasConflict(dogIndex, otherIndex) || f.hasConflict(otherIndex, dogIndex)
}

// generateDuration returns whole seconds in [minimum, maximum).
func generateDuration(random *rand.Rand, minimum, maximum time.Duration) time.Duration {
	return minimum + time.Duration(random.Int64N(int64(maximum-minimum))).Truncate(time.Second)
}
