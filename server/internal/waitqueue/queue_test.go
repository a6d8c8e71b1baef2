package waitqueue

import (
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"yardlight/server/internal/model"
)

var startTime = time.Date(2027, time.January, 11, 15, 0, 0, 0, time.UTC)

// TestMain makes the random histories repeatable. -rapid.seed=0 draws new ones.
func TestMain(m *testing.M) {
	os.Args = slices.Insert(os.Args, 1, "-rapid.seed=1")
	m.Run()
}

// checkRandomHistories advances a queue through random changes of time, blocking dogs and
// conflicts. After each advance, it calls checkRequest with the requests that conflict with
// each request, split into the older and the newer ones.
func checkRandomHistories(t *testing.T, checkRequest func(t *rapid.T, request model.WaitRequest, older, newer []model.WaitStatus)) {
	dogIDs := []string{"a", "b", "c", "d", "e"}
	rapid.Check(t, func(t *rapid.T) {
		now, isBlocked, isLinked := startTime, map[string]bool{}, map[string]bool{}
		q := queue{
			isBlocked:  func(dogID string) bool { return isBlocked[dogID] },
			canOverlap: func(a, b string) bool { return isLinked[a+b] || isLinked[b+a] },
		}
		for _, dogID := range dogIDs {
			q.requests = append(q.requests, model.WaitRequest{DogID: dogID, Status: model.WaitQueued, ExpiresAt: now.AddDate(1, 0, 0)})
		}
		drawDogID := func(t *rapid.T) string { return rapid.SampledFrom(dogIDs).Draw(t, "dogID") }
		listConflictingStatuses := func(request model.WaitRequest, others []model.WaitRequest) (statuses []model.WaitStatus) {
			for _, other := range others {
				if q.canOverlap(request.DogID, other.DogID) {
					statuses = append(statuses, other.Status)
				}
			}
			return statuses
		}

		t.Repeat(map[string]func(*rapid.T){
			"advance clock": func(*rapid.T) { now = now.Add(time.Minute) },
			"block":         func(t *rapid.T) { isBlocked[drawDogID(t)] = true },
			"unblock all":   func(*rapid.T) { clear(isBlocked) },
			"link":          func(t *rapid.T) { isLinked[drawDogID(t)+drawDogID(t)] = true },
			"": func(t *rapid.T) {
				q.advance(now)
				require.Empty(t, q.advance(now), "expected a second advance to change nothing")
				for index, request := range q.requests {
					require.Equal(t, isBlocked[request.DogID], request.Status == model.WaitBlocked)
					checkRequest(t, request, listConflictingStatuses(request, q.requests[:index]), listConflictingStatuses(request, q.requests[index+1:]))
				}
			},
		})
	})
}

func TestConflictingRequestsNeverShareTurn(t *testing.T) {
	checkRandomHistories(t, func(t *rapid.T, request model.WaitRequest, older, _ []model.WaitStatus) {
		if request.Status == model.WaitTurn {
			require.NotContains(t, older, model.WaitTurn)
		}
	})
}

func TestRequestIsQueuedOnlyBehindTurnOrOlderClearRequest(t *testing.T) {
	checkRandomHistories(t, func(t *rapid.T, request model.WaitRequest, older, newer []model.WaitStatus) {
		if request.Status == model.WaitQueued {
			require.True(t, slices.Contains(slices.Concat(older, newer), model.WaitTurn) || slices.Contains(older, model.WaitQueued))
		}
	})
}

func TestRequestWaitsForOlderConflictingRequestThatIsItselfQueued(t *testing.T) {
	q := queue{
		requests: []model.WaitRequest{
			{DogID: "first", Status: model.WaitBlocked},
			{DogID: "second", Status: model.WaitBlocked},
			{DogID: "third", Status: model.WaitBlocked},
		},
		isBlocked:  func(string) bool { return false },
		canOverlap: func(a, b string) bool { return a == "second" || b == "second" },
	}

	q.advance(startTime)

	assert.Equal(t, model.WaitTurn, q.requests[0].Status)
	assert.Equal(t, model.WaitQueued, q.requests[2].Status)
}
