package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
)

// waitUntilAutoReturn has Biscuit wait for the last 5 minutes before Rex's auto-return.
func (f dogFixture) waitUntilAutoReturn() {
	f.server.AdvanceClock(f.server.Clock.Until(*f.rex.ReadState().AutoReturnAt) - 5*time.Minute)
	f.biscuit.StartWaiting()
	f.server.AdvanceClock(5 * time.Minute)
}

func (f dogFixture) readClearedBy() *dto.EndReason {
	return findWaitRequest(f.home.Admin, f.biscuit).ClearedBy
}

func TestAllClearAfterAutoReturnSaysProbablyInside(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()

	f.waitUntilAutoReturn()

	assert.Contains(t, requireOnePush(t, f.home.Admin, dto.NotificationAllClear).Body, "probably inside")
	assert.Equal(t, new(dto.EndReasonAuto), f.readClearedBy())
}

func TestBringInOfAnotherDogDoesNotConfirmAutoReturn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	koda := f.neighbor.CreateDog("Koda", dto.ReactivityHigh)
	f.letOutAndAdvance(f.rex, 10*time.Minute)
	koda.LetOut()
	f.waitUntilAutoReturn()

	koda.BringIn()

	assert.Contains(t, requireOnePush(t, f.home.Admin, dto.NotificationAllClear).Body, "probably inside")
	assert.Equal(t, new(dto.EndReasonAuto), f.readClearedBy())
}

func TestReplayedBringInConfirmsAutoReturn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.rex.LetOut().OutingID
	f.waitUntilAutoReturn()

	f.sendBringIn(f.rex, outingID, time.Minute).RequireSuccess()

	assert.Equal(t, new(dto.EndReasonManual), f.readClearedBy())
}

func TestRequestCreatedBetweenDeadlineAndJobIsClearedByAutoReturn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()
	f.server.Clock.Advance(30*time.Minute + time.Second)
	f.biscuit.StartWaiting()

	f.server.AdvanceClock(0)

	assert.Equal(t, new(dto.EndReasonAuto), f.readClearedBy())
}

func TestAutoReturnBeforeRequestDoesNotAffectClearedBy(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.letOutAndAdvance(f.neighbor.CreateDog("Koda", dto.ReactivityHigh), 35*time.Minute)
	f.rex.LetOut()
	f.biscuit.StartWaiting()

	f.rex.BringIn()

	assert.Equal(t, new(dto.EndReasonManual), f.readClearedBy())
}
