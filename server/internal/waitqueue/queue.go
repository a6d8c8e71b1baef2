package waitqueue

import (
	"slices"
	"time"

	"yardlight/server/internal/model"
)

const turnDuration = 2 * time.Minute

// queue decides whose turn it is. It reads no storage and no clock.
type queue struct {
	// requests is sorted oldest first.
	requests []model.WaitRequest
	// isBlocked reports whether a dog that dogID is warned about is out.
	isBlocked func(dogID string) bool
	// canOverlap reports whether two dogs have a conflict in either direction.
	canOverlap func(dogID, otherDogID string) bool
}

// advance updates every request's status and returns the requests that changed.
func (q queue) advance(now time.Time) []model.WaitRequest {
	previousStatuses := make([]model.WaitStatus, len(q.requests))
	for index := range q.requests {
		request := &q.requests[index]
		previousStatuses[index] = request.Status
		switch {
		case q.isBlocked(request.DogID):
			request.Status, request.TurnEndsAt = model.WaitBlocked, nil
		case request.Status == model.WaitBlocked:
			request.Status = model.WaitQueued
		case request.Status == model.WaitTurn && !request.TurnEndsAt.After(now):
			request.Status, request.TurnEndsAt = model.WaitLapsed, nil
		case request.Status == model.WaitTurn && q.conflictsWithOlderTurn(index):
			request.Status, request.TurnEndsAt = model.WaitQueued, nil
		}
	}

	var changed []model.WaitRequest
	for index := range q.requests {
		request := &q.requests[index]
		if request.Status == model.WaitQueued && len(q.listPreceding(index)) == 0 {
			request.Status = model.WaitTurn
			request.TurnEndsAt = new(now.Add(min(turnDuration, request.ExpiresAt.Sub(now))))
		}
		if request.Status != previousStatuses[index] {
			changed = append(changed, *request)
		}
	}
	return changed
}

// conflictsWithOlderTurn detects a conflict that arose after both requests got their turns.
func (q queue) conflictsWithOlderTurn(index int) bool {
	return slices.ContainsFunc(q.requests[:index], func(older model.WaitRequest) bool {
		return older.Status == model.WaitTurn && q.canOverlap(q.requests[index].DogID, older.DogID)
	})
}

// listPreceding returns the conflicting requests that go before the one at index, the next one
// first. A blocked request never delays a clear one, and a lapsed request delays none.
func (q queue) listPreceding(index int) []model.WaitRequest {
	request := q.requests[index]
	var withTurn, older []model.WaitRequest
	for otherIndex, other := range q.requests {
		if otherIndex == index || !q.canOverlap(request.DogID, other.DogID) {
			continue
		}
		areBothBlocked := request.Status == model.WaitBlocked && other.Status == model.WaitBlocked
		switch {
		case other.Status == model.WaitTurn:
			withTurn = append(withTurn, other)
		case otherIndex < index && (other.Status == model.WaitQueued || areBothBlocked):
			older = append(older, other)
		}
	}
	return append(withTurn, older...)
}
