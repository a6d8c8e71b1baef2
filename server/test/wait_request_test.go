package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// newWaitingFixture has Rex out and Biscuit waiting for him.
func newWaitingFixture(t *testing.T) dogFixture {
	t.Helper()
	f := newDogFixture(t)
	f.rex.LetOut()
	f.biscuit.StartWaiting()
	return f
}

func countAllClears(dog testserver.Dog) int {
	return len(dog.Owner.ListPushes(dto.NotificationAllClear))
}

func TestBothHouseholdsSeeWaitRequest(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)

	expected := &dto.WaitRequest{
		DogID: f.biscuit.ID, HouseholdID: f.home.ID, CreatedAt: testserver.StartTime, ExpiresAt: addMinutes(10),
		BlockingDogIDs: []string{f.rex.ID}, PrecedingDogIDs: []string{},
	}
	assert.Equal(t, expected, findWaitRequest(f.home.Admin, f.biscuit))
	assert.Equal(t, expected, findWaitRequest(f.neighbor.Admin, f.biscuit))
}

func TestHouseholdWithoutConflictDoesNotSeeWaitRequest(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)

	koda := f.addNeighborDog("Koda", dto.ReactivityLow, 100)

	assert.Nil(t, findWaitRequest(koda.Owner, f.biscuit))
}

func TestNeighborsWaitRequestNamesOnlyViewersDogs(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	koda := f.addNeighborDog("Koda", dto.ReactivityHigh, 100)

	koda.LetOut()

	assert.Equal(t, []string{koda.ID}, findWaitRequest(koda.Owner, f.biscuit).BlockingDogIDs)
	assert.Equal(t, []string{f.rex.ID, koda.ID}, findWaitRequest(f.home.Admin, f.biscuit).BlockingDogIDs)
}

func TestWaitingNotifiesBlockingHouseholdOncePerOuting(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	payload := requireOnePush(t, f.rex.Owner, dto.NotificationDogWaiting)

	f.biscuit.StopWaiting()
	f.biscuit.StartWaiting()

	assert.Len(t, f.rex.Owner.ListPushes(dto.NotificationDogWaiting), 1)
	assert.Equal(t, []string{"Biscuit is waiting", f.rex.ID, f.rex.ReadState().OutingID}, []string{payload.Title, payload.DogID, payload.OutingID})
}

func TestUndeliveredWaitingNotificationDoesNotOutliveOuting(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)

	f.rex.BringIn()

	assert.Empty(t, f.rex.Owner.ListPushes(dto.NotificationDogWaiting))
}

func TestBringInGivesWaitingDogTurnOf2Minutes(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	f.server.AdvanceClock(3 * time.Minute)

	f.rex.BringIn()

	request := findWaitRequest(f.home.Admin, f.biscuit)
	assert.Equal(t, new(addMinutes(5)), request.TurnEndsAt)
	assert.Equal(t, new(dto.EndReasonManual), request.ClearedBy)
	payload := requireOnePush(t, f.home.Admin, dto.NotificationAllClear)
	assert.Equal(t, []string{"wait:" + f.biscuit.ID, "All clear", f.biscuit.ID}, []string{payload.ID, payload.Title, payload.DogID})
}

func TestAllClearWaitsForLastConflictingDog(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	koda := f.neighbor.CreateDog("Koda", dto.ReactivityHigh)
	koda.LetOut()
	f.rex.BringIn()
	require.Zero(t, countAllClears(f.biscuit))

	koda.BringIn()

	assert.Equal(t, 1, countAllClears(f.biscuit))
}

func TestWaitRequestWithoutBlockingDogHasTurnAtOnce(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	assert.Equal(t, new(addMinutes(2)), f.biscuit.StartWaiting().TurnEndsAt)
}

func TestEndOfConflictClearsWaitRequest(t *testing.T) {
	t.Parallel()
	for name, endConflict := range map[string]func(dogFixture){
		"link deleted":             dogFixture.deleteLink,
		"blocking dog archived":    func(f dogFixture) { f.rex.SetArchived(true) },
		"neighbor's pin moved":     func(f dogFixture) { moveHomePin(f.neighbor.Admin, f.neighbor, 800).RequireSuccess() },
		"neighbor removed":         func(f dogFixture) { f.home.Admin.RemoveHousehold(f.circle, f.neighbor).RequireSuccess() },
		"circle left":              func(f dogFixture) { f.home.Admin.RemoveHousehold(f.circle, f.home).RequireSuccess() },
		"neighbor account deleted": func(f dogFixture) { f.neighbor.Admin.Delete("/me").RequireSuccess() },
		"reactivity lowered": func(f dogFixture) {
			f.rex.Update(dto.UpdateDogRequest{Reactivity: new(dto.ReactivityHigh)})
			f.deleteLink()
			f.rex.Update(dto.UpdateDogRequest{Reactivity: new(dto.ReactivityLow)})
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newWaitingFixture(t)

			endConflict(f)

			assert.Equal(t, 1, countAllClears(f.biscuit))
		})
	}
}

func TestJoiningHouseholdsDogWithdrawsTurnAndUndeliveredAllClear(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.biscuit.StartWaiting()
	newcomer := f.server.CreateHousehold(100)
	newcomer.CreateDog("Koda", dto.ReactivityHigh).LetOut()

	newcomer.Admin.JoinCircle(f.circle.InviteCode).RequireSuccess()

	assert.Nil(t, findWaitRequest(f.home.Admin, f.biscuit).TurnEndsAt)
	assert.Zero(t, countAllClears(f.biscuit))
}

func TestRequestThatIsBlockedAgainIsNotifiedAgain(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	f.rex.BringIn()
	require.Equal(t, 1, countAllClears(f.biscuit))

	f.completeOuting(f.rex, time.Minute)

	assert.Equal(t, 2, countAllClears(f.biscuit))
}

var requestEndings = map[string]func(dogFixture){
	"let-out":    func(f dogFixture) { f.biscuit.LetOut(f.rex) },
	"stop":       func(f dogFixture) { f.biscuit.StopWaiting() },
	"archiving":  func(f dogFixture) { f.biscuit.SetArchived(true) },
	"10 minutes": func(f dogFixture) { f.server.AdvanceClock(10 * time.Minute) },
}

func TestEndedWaitRequestGetsNoAllClear(t *testing.T) {
	t.Parallel()
	for name, endRequest := range requestEndings {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newWaitingFixture(t)

			endRequest(f)
			f.rex.BringIn()

			assert.Nil(t, findWaitRequest(f.home.Admin, f.biscuit))
			assert.Zero(t, countAllClears(f.biscuit))
		})
	}
}

func TestUndeliveredWaitingNotificationDoesNotOutliveRequest(t *testing.T) {
	t.Parallel()
	for name, endRequest := range requestEndings {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newWaitingFixture(t)

			endRequest(f)

			assert.Empty(t, f.rex.Owner.ListPushes(dto.NotificationDogWaiting))
		})
	}
}

func TestAllClearExpiresWithItsRequest(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	f.server.AdvanceClock(9 * time.Minute)

	f.rex.BringIn()

	assert.Equal(t, addMinutes(10), requireOnePush(t, f.home.Admin, dto.NotificationAllClear).ExpiresAt)
}

func TestWaitingAgainAfterExpiryStartsNewRequestBeforeJobRuns(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)
	f.server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, addMinutes(20), f.biscuit.StartWaiting().ExpiresAt)
}

func TestDogThatIsOutCannotWait(t *testing.T) {
	t.Parallel()
	f := newWaitingFixture(t)

	response := f.rex.Owner.Put(f.rex.Path+"/wait-request", nil)

	assert.Equal(t, dto.StateOut, response.RequireProblem(problem.StateConflict).DogState.State)
}
