package simulation

import (
	"maps"
	"slices"
	"time"
)

// Summary describes one run. A wait lasts from when a dog was due out until its let-out.
type Summary struct {
	OutingCount            int `json:"outingCount"`
	ConflictingLetOutCount int `json:"conflictingLetOutCount"`
	// OverlapMin is summed over the pairs of dogs with a conflict in either direction.
	OverlapMin float64 `json:"overlapMin"`
	// WaitsMin omits the outings that started when due.
	WaitsMin []float64 `json:"waitsMin"`
}

// Summarize evaluates the events of a Run.
func (f Fixture) Summarize(events []Event) Summary {
	summary := Summary{WaitsMin: []float64{}}
	startsByDogIndex := map[int]time.Duration{}
	for _, event := range events {
		dogIndex := event.outing.dogIndex
		switch event.eventType {
		case letOut:
			summary.OutingCount++
			if f.isBlocked(dogIndex, slices.Collect(maps.Keys(startsByDogIndex))) {
				summary.ConflictingLetOutCount++
			}
			if wait := event.at - event.outing.dueAt; wait > 0 {
				summary.WaitsMin = append(summary.WaitsMin, wait.Minutes())
			}
			startsByDogIndex[dogIndex] = event.at
		case broughtIn:
			for otherIndex, otherStart := range startsByDogIndex {
				if f.canOverlap(dogIndex, otherIndex) {
					summary.OverlapMin += (event.at - max(startsByDogIndex[dogIndex], otherStart)).Minutes()
				}
			}
			delete(startsByDogIndex, dogIndex)
		default:
		}
	}
	return summary
}

func (f Fixture) isBlocked(dogIndex int, outDogIndexes []int) bool {
	return slices.ContainsFunc(outDogIndexes, func(otherIndex int) bool { return f.hasConflict(dogIndex, otherIndex) })
}
