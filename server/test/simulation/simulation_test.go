package simulation

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

const seed = 1

// turnOrder counts the clear, conflicting requests that had not been notified when another was.
type turnOrder struct {
	olderCount   int
	youngerCount int
}

func computeTurnOrder(fixture Fixture, events []Event) turnOrder {
	var order turnOrder
	var outDogIndexes, waitingDogIndexes []int
	isNotified := map[int]bool{}
	for _, event := range events {
		dogIndex := event.outing.dogIndex
		isSameDog := func(otherIndex int) bool { return otherIndex == dogIndex }
		switch event.eventType {
		case letOut:
			outDogIndexes = append(outDogIndexes, dogIndex)
			waitingDogIndexes = slices.DeleteFunc(waitingDogIndexes, isSameDog)
			// A request that is blocked again needs a new notification.
			for _, otherIndex := range waitingDogIndexes {
				isNotified[otherIndex] = isNotified[otherIndex] && !fixture.hasConflict(otherIndex, dogIndex)
			}
		case broughtIn:
			outDogIndexes = slices.DeleteFunc(outDogIndexes, isSameDog)
		case waitStarted:
			waitingDogIndexes, isNotified[dogIndex] = append(waitingDogIndexes, dogIndex), false
		case waitExpired:
			waitingDogIndexes = slices.DeleteFunc(waitingDogIndexes, isSameDog)
		case allClearReceived:
			isNotified[dogIndex] = true
			for position, otherIndex := range waitingDogIndexes {
				switch {
				case isNotified[otherIndex] || !fixture.canOverlap(dogIndex, otherIndex) || fixture.isBlocked(otherIndex, outDogIndexes):
				case position < slices.Index(waitingDogIndexes, dogIndex):
					order.olderCount++
				default:
					order.youngerCount++
				}
			}
		}
	}
	return order
}

func TestWeekOfFollowingTheApp(t *testing.T) {
	t.Parallel()
	fixture := NewFixture(seed)
	events := fixture.Run(t, FollowApp)
	summary, order := fixture.Summarize(events), computeTurnOrder(fixture, events)

	t.Run("every outing takes place", func(t *testing.T) {
		assert.Len(t, fixture.outings, summary.OutingCount)
	})
	t.Run("no let-out starts against a conflict", func(t *testing.T) {
		assert.Zero(t, summary.ConflictingLetOutCount)
	})
	t.Run("no request is notified before an older, clear and conflicting one", func(t *testing.T) {
		assert.Zero(t, order.olderCount)
	})
	t.Run("clear requests contend for turns", func(t *testing.T) {
		assert.Greater(t, order.youngerCount, 10)
	})
}

func TestIgnoringConflictsStartsLetOutsAgainstThem(t *testing.T) {
	t.Parallel()
	fixture := NewFixture(seed)

	summary := fixture.Summarize(fixture.Run(t, IgnoreConflicts))

	assert.Greater(t, summary.ConflictingLetOutCount, 50)
}
