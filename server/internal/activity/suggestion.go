package activity

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/outing"
	"yardlight/server/internal/timezone"
)

const (
	// A cluster is at least minClusterSize overlapped outings of one dog whose times of day start
	// within clusterWindowMin.
	minClusterSize   = 3
	clusterWindowMin = 45

	// The limits of a plan's durationMin.
	minDurationMin = 5
	maxDurationMin = 60
)

// findSuggestion proposes a time for the dog with the largest cluster in outings, or returns nil.
// The time avoids that dog's overlapped outings, and the repeating plans of its conflicting dogs.
func findSuggestion(tx *database.Tx, household model.Household, outings []dto.Outing, now time.Time) (*dto.TimeSuggestion, error) {
	dogs, err := conflict.LoadDogs(tx, "household_id = ?", household.ID)
	if err != nil {
		return nil, err
	}
	overlappedByDogID := map[string][]dto.Outing{}
	for _, item := range outings {
		if item.Overlapped && item.EndedAt != nil {
			overlappedByDogID[item.DogID] = append(overlappedByDogID[item.DogID], item)
		}
	}
	var dog conflict.Dog
	var cluster []dto.Outing
	for _, candidate := range dogs {
		if found := findLargestCluster(overlappedByDogID[candidate.ID], now.Location()); len(found) > len(cluster) {
			dog, cluster = candidate, found
		}
	}
	if len(cluster) < minClusterSize {
		return nil, nil
	}

	busy, err := listPlannedIntervals(tx, dog, now)
	if err != nil {
		return nil, fmt.Errorf("list plans that conflict with dog %s: %w", dog.ID, err)
	}
	for _, item := range overlappedByDogID[dog.ID] {
		durationMin := int(item.EndedAt.Sub(item.StartedAt).Round(time.Minute).Minutes())
		busy = append(busy, dailyInterval{getMinuteOfDay(item.StartedAt, now.Location()), durationMin})
	}
	return suggestTime(cluster, busy, now.Location()), nil
}

// findLargestCluster returns the most outings whose starts fit in one window, in order of time of day.
func findLargestCluster(outings []dto.Outing, location *time.Location) []dto.Outing {
	outingsByMinute := map[int][]dto.Outing{}
	for _, item := range outings {
		minute := getMinuteOfDay(item.StartedAt, location)
		outingsByMinute[minute] = append(outingsByMinute[minute], item)
	}
	var largest []dto.Outing
	for _, firstMinute := range slices.Sorted(maps.Keys(outingsByMinute)) {
		var cluster []dto.Outing
		for offsetMin := range clusterWindowMin + 1 {
			cluster = append(cluster, outingsByMinute[wrapMinute(firstMinute+offsetMin)]...)
		}
		if len(cluster) > len(largest) {
			largest = cluster
		}
	}
	return largest
}

func suggestTime(cluster []dto.Outing, busy []dailyInterval, location *time.Location) *dto.TimeSuggestion {
	median := cluster[len(cluster)/2]
	durationMin := roundToStep(int(outing.ComputeMedianDuration(cluster).Minutes()))
	usual := dailyInterval{
		startMinute: wrapMinute(roundToStep(getMinuteOfDay(median.StartedAt, location))),
		durationMin: min(max(durationMin, minDurationMin), maxDurationMin),
	}
	startMinute, isFound := findClearStart(usual, busy)
	if !isFound {
		return nil
	}
	return &dto.TimeSuggestion{
		DogID:        median.DogID,
		OverlapTime:  formatMinute(usual.startMinute),
		OverlapCount: len(cluster),
		StartTime:    formatMinute(startMinute),
		DurationMin:  usual.durationMin,
	}
}

// listPlannedIntervals returns the repeating plans of the dogs that can overlap dog, in the zone of now.
func listPlannedIntervals(tx *database.Tx, dog conflict.Dog, now time.Time) ([]dailyInterval, error) {
	neighborDogs, err := conflict.LoadDogs(tx, conflict.NeighborCondition, dog.HouseholdID)
	if err != nil {
		return nil, err
	}
	checker, err := conflict.LoadChecker(tx, dog.ID)
	if err != nil {
		return nil, err
	}
	var plans []struct {
		StartTime   string
		DurationMin int
		TimeZone    string
	}
	err = tx.Raw(`
		SELECT start_time, duration_min, time_zone
		FROM plans JOIN households ON households.id = household_id
		WHERE dog_id IN ? AND repeat <> ?`,
		conflict.ListIDs(checker.FindOverlaps(dog, neighborDogs)), dto.RepeatNone).Find(&plans).Error
	if err != nil {
		return nil, err
	}

	intervals := make([]dailyInterval, len(plans))
	for index, plan := range plans {
		location, err := timezone.Load(plan.TimeZone)
		if err != nil {
			return nil, err
		}
		start, err := time.ParseInLocation("2006-01-02 15:04", now.Format(time.DateOnly)+" "+plan.StartTime, location)
		if err != nil {
			return nil, err
		}
		intervals[index] = dailyInterval{getMinuteOfDay(start, now.Location()), plan.DurationMin}
	}
	return intervals, nil
}
