package waitqueue

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

// autoReturnMargin covers a request that was created after a dog's deadline, but before the job or
// the waiting phone had applied the auto-return.
const autoReturnMargin = time.Minute

// storedQueue is a queue with the dogs that decide it.
type storedQueue struct {
	queue
	checker          conflict.Checker
	dogsByID         map[string]conflict.Dog
	outDogs          []conflict.Dog
	autoReturnedDogs []conflict.Dog
}

// loadConnectedQueue loads every request that a change in householdID can affect: those in its
// neighborhood, then those in the neighborhood of each waiting household, which may span other circles.
func loadConnectedQueue(tx *database.Tx, householdID string) (storedQueue, error) {
	requests, err := findRequests(tx.Where(`expires_at > ? AND household_id IN (
		WITH RECURSIVE connected (id) AS (
			SELECT ?
			UNION
			SELECT neighbor_id FROM connected JOIN neighbors ON neighbors.household_id = connected.id
			WHERE EXISTS (SELECT 1 FROM wait_requests WHERE wait_requests.household_id = neighbor_id)
		)
		SELECT id FROM connected)`, tx.Now, householdID))
	if err != nil {
		return storedQueue{}, err
	}
	householdIDs := make([]string, len(requests))
	for index, request := range requests {
		householdIDs[index] = request.HouseholdID
	}
	return loadQueue(tx, requests, householdIDs)
}

// loadNeighborhoodQueue loads the requests of householdID and its neighbors. That is enough to
// describe them to householdID, but not to advance them.
func loadNeighborhoodQueue(tx *database.Tx, householdID string) (storedQueue, error) {
	requests, err := findRequests(tx.Where("household_id = ? OR "+conflict.NeighborCondition, householdID, householdID))
	if err != nil {
		return storedQueue{}, err
	}
	return loadQueue(tx, requests, []string{householdID})
}

func findRequests(query *gorm.DB) ([]model.WaitRequest, error) {
	var requests []model.WaitRequest
	if err := query.Order("created_at, rowid").Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("list wait requests: %w", err)
	}
	return requests, nil
}

// loadQueue loads the waiting dogs, the dogs of householdIDs, and their neighbors' dogs that have
// been out since the oldest request.
func loadQueue(tx *database.Tx, requests []model.WaitRequest, householdIDs []string) (storedQueue, error) {
	if len(requests) == 0 {
		return storedQueue{}, nil
	}
	waitingDogIDs := make([]string, len(requests))
	for index, request := range requests {
		waitingDogIDs[index] = request.DogID
	}
	dogs, err := conflict.LoadDogs(tx, `dogs.id IN ? OR household_id IN ?
		OR (household_id IN (SELECT neighbor_id FROM neighbors WHERE neighbors.household_id IN ?)
			AND (state = ? OR state_changed_at > ?))`,
		waitingDogIDs, householdIDs, householdIDs, dto.StateOut, requests[0].CreatedAt.Add(-autoReturnMargin))
	if err != nil {
		return storedQueue{}, err
	}
	checker, err := conflict.LoadChecker(tx, waitingDogIDs...)
	if err != nil {
		return storedQueue{}, err
	}

	stored := storedQueue{checker: checker, dogsByID: map[string]conflict.Dog{}, outDogs: conflict.FilterDogs(dogs, conflict.Dog.IsOut)}
	if stored.autoReturnedDogs, err = findAutoReturnedDogs(tx, dogs); err != nil {
		return storedQueue{}, err
	}
	for _, dog := range dogs {
		stored.dogsByID[dog.ID] = dog
	}
	stored.queue = queue{
		requests:  requests,
		isBlocked: func(dogID string) bool { return len(stored.listBlockingDogs(dogID)) > 0 },
		canOverlap: func(dogID, otherDogID string) bool {
			return checker.CanOverlap(stored.dogsByID[dogID], stored.dogsByID[otherDogID])
		},
	}
	return stored, nil
}

// findAutoReturnedDogs returns the dogs whose latest outing ended in an auto-return.
func findAutoReturnedDogs(tx *database.Tx, dogs []conflict.Dog) ([]conflict.Dog, error) {
	var dogIDs []string
	err := tx.Table("dogs").Joins("JOIN outings ON outings.id = latest_outing_id").
		Where("dogs.id IN ? AND end_reason = ?", conflict.ListIDs(dogs), dto.EndReasonAuto).Pluck("dog_id", &dogIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list auto-returned dogs: %w", err)
	}
	return conflict.FilterDogs(dogs, func(dog conflict.Dog) bool { return slices.Contains(dogIDs, dog.ID) }), nil
}

func (q storedQueue) listBlockingDogs(dogID string) []conflict.Dog {
	return q.checker.FindConflicts(q.dogsByID[dogID], q.outDogs)
}

// getClearedBy returns EndReasonAuto if nobody confirmed the return of a dog that request waited for.
func (q storedQueue) getClearedBy(request model.WaitRequest) dto.EndReason {
	for _, other := range q.checker.FindConflicts(q.dogsByID[request.DogID], q.autoReturnedDogs) {
		if other.StateChangedAt.After(request.CreatedAt.Add(-autoReturnMargin)) {
			return dto.EndReasonAuto
		}
	}
	return dto.EndReasonManual
}
