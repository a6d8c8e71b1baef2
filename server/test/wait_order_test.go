package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// newWaitOrderFixture has Biscuit and then Koda waiting for Rex. Koda is highly reactive, so
// Biscuit has a conflict with Koda, but Koda has none with Biscuit.
func newWaitOrderFixture(t *testing.T) (f dogFixture, koda testserver.Dog) {
	t.Helper()
	f = newWaitingFixture(t)
	koda = f.addNeighborDog("Koda", dto.ReactivityHigh, 100)
	koda.CreateTriggerLink(f.rex)
	f.server.AdvanceClock(time.Minute)
	koda.StartWaiting()
	return f, koda
}

func TestNewerRequestSeesWhoIsNextWhileBothAreBlocked(t *testing.T) {
	t.Parallel()
	f, koda := newWaitOrderFixture(t)

	assert.Equal(t, []string{f.biscuit.ID}, findWaitRequest(koda.Owner, koda).PrecedingDogIDs)
	assert.Empty(t, findWaitRequest(f.home.Admin, f.biscuit).PrecedingDogIDs)
}

func TestOldestOfConflictingRequestsIsNotifiedFirst(t *testing.T) {
	t.Parallel()
	f, koda := newWaitOrderFixture(t)

	f.rex.BringIn()
	f.server.AdvanceClock(2*time.Minute - time.Second)

	assert.Equal(t, 1, countAllClears(f.biscuit))
	assert.Zero(t, countAllClears(koda))
}

func TestTurnPassesToNextRequest(t *testing.T) {
	t.Parallel()
	for name, endTurn := range map[string]func(dogFixture){
		"after 2 minutes": func(f dogFixture) { f.server.AdvanceClock(2 * time.Minute) },
		"on stop":         func(f dogFixture) { f.biscuit.StopWaiting() },
		"after an outing": func(f dogFixture) { f.completeOuting(f.biscuit, time.Minute) },
		"on archiving":    func(f dogFixture) { f.biscuit.SetArchived(true) },
		"across a restart": func(f dogFixture) {
			f.server.Restart()
			f.server.AdvanceClock(4 * time.Minute)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f, koda := newWaitOrderFixture(t)
			f.rex.BringIn()

			endTurn(f)

			assert.Equal(t, 1, countAllClears(koda))
		})
	}
}

func TestLapsedRequestRemainsWithoutAnotherTurn(t *testing.T) {
	t.Parallel()
	f, _ := newWaitOrderFixture(t)
	f.rex.BringIn()

	for range 6 {
		f.server.AdvanceClock(time.Minute)
	}

	assert.Nil(t, findWaitRequest(f.home.Admin, f.biscuit).TurnEndsAt)
	assert.Equal(t, 1, countAllClears(f.biscuit))
}

func TestTurnEndsWhenRequestExpires(t *testing.T) {
	t.Parallel()
	f, koda := newWaitOrderFixture(t)
	f.server.AdvanceClock(8 * time.Minute)
	f.rex.BringIn()

	f.server.AdvanceClock(time.Minute)

	assert.Equal(t, new(addMinutes(11)), findWaitRequest(koda.Owner, koda).TurnEndsAt)
}

func TestRepeatedWaitRequestKeepsPositionAndExpiry(t *testing.T) {
	t.Parallel()
	f, _ := newWaitOrderFixture(t)
	f.server.AdvanceClock(time.Minute)

	repeated := f.biscuit.StartWaiting()

	assert.Empty(t, repeated.PrecedingDogIDs)
	assert.Equal(t, addMinutes(10), repeated.ExpiresAt)
}

func TestRequestsWithoutMutualConflictAreNotifiedTogether(t *testing.T) {
	t.Parallel()
	f, koda := newWaitOrderFixture(t)
	koda.Update(dto.UpdateDogRequest{Reactivity: new(dto.ReactivityLow)})

	f.rex.BringIn()

	assert.Equal(t, []int{1, 1}, []int{countAllClears(f.biscuit), countAllClears(koda)})
}

func TestOlderRequestThatIsStillBlockedDelaysNobody(t *testing.T) {
	t.Parallel()
	f, koda := newWaitOrderFixture(t)
	luna := f.neighbor.CreateDog("Luna", dto.ReactivityLow)
	f.biscuit.CreateTriggerLink(luna)
	luna.LetOut()

	f.rex.BringIn()

	assert.Equal(t, []int{0, 1}, []int{countAllClears(f.biscuit), countAllClears(koda)})
}

func TestLetOutDuringAnotherDogsTurnSucceeds(t *testing.T) {
	t.Parallel()
	f, koda := newWaitOrderFixture(t)
	f.rex.BringIn()

	assert.Equal(t, dto.StateOut, koda.LetOut().State)
}

func TestLetOutPassesTurnToRequestInAnotherCircle(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outsider := f.server.CreateHousehold(100)
	outsider.CreateCircle(f.home)
	koda := outsider.CreateDog("Koda", dto.ReactivityHigh)
	f.biscuit.StartWaiting()
	require.Nil(t, koda.StartWaiting().TurnEndsAt)

	f.rex.LetOut()

	assert.NotNil(t, findWaitRequest(koda.Owner, koda).TurnEndsAt)
}
