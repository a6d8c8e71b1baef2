package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestOnlyChangeQueuedOver10SecondsSkipsOverlapCheck(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()

	f.sendLetOut(f.biscuit, 10*time.Second).RequireProblem(problem.Overlap)
	f.sendLetOut(f.biscuit, 11*time.Second).RequireSuccess()

	assert.False(t, readLatestOuting(f.biscuit).OverlapOverridden)
}

func TestReplayAppliesWithItsOwnTimeAfterRejectedEntry(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.server.AdvanceClock(10 * time.Minute)
	f.olive.SetArchived(true)

	f.sendLetOut(f.olive, 9*time.Minute).RequireProblem(problem.DogArchived)
	f.sendLetOut(f.biscuit, 8*time.Minute).RequireSuccess()

	assert.Equal(t, addMinutes(2), f.biscuit.ReadState().StateChangedAt)
}

func TestReplayedLetOutBeforeAnotherSessionsChangeIsStale(t *testing.T) {
	t.Parallel()
	for name, changeState := range map[string]func(dogFixture){
		"bring-in":                       func(f dogFixture) { f.completeOuting(f.rex, 20*time.Minute) },
		"let-out that was auto-returned": func(f dogFixture) { f.letOutAndAdvance(f.rex, 30*time.Minute) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)
			changeState(f)

			response := f.rex.Owner.CreateSession().ChangeState(f.rex, f.server.NewLetOutRequest(31*time.Minute))

			assert.Equal(t, dto.StateInside, response.RequireProblem(problem.StateConflict).DogState.State)
		})
	}
}

func TestLetOutNeverStartsBeforeSameSessionsBringIn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.completeOuting(f.rex, 5*time.Minute)

	f.sendLetOut(f.rex, 2*time.Minute).RequireSuccess()

	assert.Equal(t, addMinutes(5), readLatestOuting(f.rex).StartedAt)
}

func TestReplayedLetOutShortensOutingThatWasAutoReturnedAfterPress(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.letOutAndAdvance(f.rex, 35*time.Minute)

	f.neighbor.AddMember().ChangeState(f.rex, f.server.NewLetOutRequest(10*time.Minute)).RequireSuccess()

	outings := f.rex.Owner.ListOutings()
	assert.Equal(t, addMinutes(25), outings[0].StartedAt)
	assertOutingEnd(t, outings[1], addMinutes(25), dto.EndReasonAuto)
}

func TestLetOutReplayedAfterItsDeadlineIsAutoReturnedAtOnce(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	state := testserver.Decode[dto.DogState](f.sendLetOut(f.rex, 50*time.Minute))

	assert.Equal(t, dto.StateInside, state.State)
	assertOutingEnd(t, readLatestOuting(f.rex), addMinutes(-20), dto.EndReasonAuto)
}

func TestReplayedBringInRewritesLaterAutoReturn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, time.Hour)

	state := testserver.Decode[dto.DogState](f.sendBringIn(f.rex, outingID, 52*time.Minute))

	assert.Equal(t, dto.DogState{DogID: f.rex.ID, State: dto.StateInside, StateChangedAt: addMinutes(8), StateChangedBy: &f.rex.Owner.UserID}, state)
	assertOutingEnd(t, readLatestOuting(f.rex), addMinutes(8), dto.EndReasonManual)
}

func TestRewriteOfEarlierOutingKeepsDogOut(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.letOutAndAdvance(f.rex, time.Hour)
	current := f.rex.LetOut()

	state := testserver.Decode[dto.DogState](f.sendBringIn(f.rex, uuid.NewString(), 52*time.Minute))

	assert.Equal(t, current, state)
	assertOutingEnd(t, f.rex.Owner.ListOutings()[1], addMinutes(8), dto.EndReasonManual)
}

func TestBringInPressedAfterAutoReturnIsStale(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, time.Hour)

	f.sendBringIn(f.rex, outingID, 29*time.Minute).RequireProblem(problem.StateConflict)

	assertOutingEnd(t, readLatestOuting(f.rex), addMinutes(30), dto.EndReasonAuto)
}

func TestBringInNeverEndsBeforeStart(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.sendBringIn(f.rex, f.rex.LetOut().OutingID, time.Hour).RequireSuccess()

	assertOutingEnd(t, readLatestOuting(f.rex), testserver.StartTime, dto.EndReasonManual)
}

func TestDeviceTimeIsConvertedToServerTime(t *testing.T) {
	t.Parallel()
	now := testserver.StartTime
	firstYear, lastYear := time.Date(1, 1, 2, 0, 0, 0, 0, time.UTC), time.Date(9999, 12, 31, 0, 0, 0, 0, time.UTC)
	for name, testCase := range map[string]struct{ at, sentAt, expected time.Time }{
		"skew of 30 s is kept":       {addMinutes(-2), now.Add(-30 * time.Second), addMinutes(-2)},
		"skew of 31 s is corrected":  {addMinutes(-2), now.Add(-31 * time.Second), addMinutes(-2).Add(31 * time.Second)},
		"clock is an hour ahead":     {addMinutes(55), addMinutes(60), addMinutes(-5)},
		"clock is 20 s ahead":        {now.Add(20 * time.Second), now.Add(20 * time.Second), now},
		"clock is in the year 1":     {firstYear, firstYear.Add(time.Minute), addMinutes(-1)},
		"at is in the year 9999":     {lastYear, now, now},
		"difference overflows int64": {lastYear, firstYear, now},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)
			request := f.server.NewLetOutRequest(0)
			request.At, request.SentAt = testCase.at, &testCase.sentAt

			state := testserver.Decode[dto.DogState](f.rex.Owner.ChangeState(f.rex, request))

			assert.Equal(t, testCase.expected, state.StateChangedAt)
		})
	}
}

func TestPressOlderThan90DaysIsRefused(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	request := f.server.NewLetOutRequest(0)

	for _, request.At = range []time.Time{testserver.StartTime.Add(-91 * day), time.Unix(0, 0), {}} {
		f.rex.Owner.ChangeState(f.rex, request).RequireInvalidField("at")
	}

	assert.Empty(t, f.rex.Owner.ListOutings())
}
