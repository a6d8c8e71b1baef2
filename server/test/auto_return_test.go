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

func TestAutoReturnUsesStartingMembersPeriodAtLetOut(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	member := f.home.AddMember()
	member.UpdateUser(dto.UpdateUserRequest{AutoReturnMin: new(10)})
	member.ChangeState(f.biscuit, f.server.NewLetOutRequest(0)).RequireSuccess()
	member.UpdateUser(dto.UpdateUserRequest{AutoReturnMin: new(60)})
	f.server.AdvanceClock(10*time.Minute - time.Millisecond)
	require.Equal(t, dto.StateOut, f.biscuit.ReadState().State)

	f.server.AdvanceClock(time.Millisecond)

	assert.Equal(t, dto.DogState{DogID: f.biscuit.ID, State: dto.StateInside, StateChangedAt: addMinutes(10)}, f.biscuit.ReadState())
}

func TestDeadlineDuringDowntimeEndsOutingsWithoutLatePrompt(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.olive.LetOut()
	f.letOutAndAdvance(f.biscuit, 20*time.Minute)

	f.server.Restart()
	f.server.AdvanceClock(25 * time.Minute)

	outings := f.home.Admin.ListOutings()
	assertOutingEnd(t, outings[0], addMinutes(30), dto.EndReasonAuto)
	assertOutingEnd(t, outings[1], addMinutes(30), dto.EndReasonAuto)
	assert.Empty(t, f.home.Admin.ListPushes(dto.NotificationStillOut))
}

func TestLetOutAppliesOverdueAutoReturnBeforeJobRuns(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()
	f.server.Clock.Advance(45 * time.Minute)

	f.rex.LetOut()

	assertOutingEnd(t, f.rex.Owner.ListOutings()[1], addMinutes(30), dto.EndReasonAuto)
}

func TestStillOutPromptIsSentOnce5MinutesBeforeDeadline(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, 25*time.Minute-time.Second)

	for range 3 {
		f.server.AdvanceClock(time.Second)
	}

	prompt := requireOnePush(t, f.rex.Owner, dto.NotificationStillOut)
	assert.Equal(t, dto.PushPayload{
		DeliveryID: prompt.DeliveryID, ID: "still-out:" + outingID, Type: dto.NotificationStillOut,
		Title: "Still out?", Body: "Rex will be marked as inside in 5 minutes.",
		CreatedAt: addMinutes(25), ExpiresAt: addMinutes(30), DogID: f.rex.ID, OutingID: outingID,
	}, prompt)
}

func TestStillOutPromptIsSentAgainAfterExtension(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.Owner.ExtendOuting(f.letOutAndAdvance(f.rex, 26*time.Minute), 0).RequireSuccess()

	f.server.AdvanceClock(25 * time.Minute)

	assert.Len(t, f.rex.Owner.ListPushes(dto.NotificationStillOut), 2)
}

func TestExtensionRestartsFrozenPeriodAtPress(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, 28*time.Minute)
	f.rex.Owner.UpdateUser(dto.UpdateUserRequest{AutoReturnMin: new(10)})

	state := testserver.Decode[dto.DogState](f.rex.Owner.ExtendOuting(outingID, 2*time.Minute))

	assert.Equal(t, new(addMinutes(56)), state.AutoReturnAt)
}

func TestEarlierExtensionNeverShortensDeadline(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, 20*time.Minute)
	f.rex.Owner.ExtendOuting(outingID, 0).RequireSuccess()

	f.rex.Owner.ExtendOuting(outingID, 5*time.Minute).RequireSuccess()

	assert.Equal(t, new(addMinutes(50)), f.rex.ReadState().AutoReturnAt)
}

func TestReplayedExtensionReopensAutoReturnedOuting(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	expected := f.rex.LetOut()
	f.server.AdvanceClock(40 * time.Minute)

	f.rex.Owner.ExtendOuting(expected.OutingID, 13*time.Minute).RequireSuccess()

	expected.AutoReturnAt = new(addMinutes(57))
	assert.Equal(t, expected, f.rex.ReadState())
}

func TestExtensionReplayedAfterNewDeadlineMovesAutoReturn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, 100*time.Minute)

	state := testserver.Decode[dto.DogState](f.rex.Owner.ExtendOuting(outingID, 73*time.Minute))

	assert.Equal(t, dto.StateInside, state.State)
	assertOutingEnd(t, readLatestOuting(f.rex), addMinutes(57), dto.EndReasonAuto)
}

func TestExtensionIsStale(t *testing.T) {
	t.Parallel()
	const queueDuration = 10 * time.Minute
	for name, endOuting := range map[string]func(dogFixture) (outingID string){
		"after a bring-in":                   func(f dogFixture) string { return f.completeOuting(f.rex, 15*time.Minute) },
		"when pressed after the auto-return": func(f dogFixture) string { return f.letOutAndAdvance(f.rex, 41*time.Minute) },
		"after a later outing": func(f dogFixture) string {
			outingID := f.letOutAndAdvance(f.rex, 31*time.Minute)
			f.completeOuting(f.rex, time.Minute)
			return outingID
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)

			f.rex.Owner.ExtendOuting(endOuting(f), queueDuration).RequireProblem(problem.StateConflict)
		})
	}
}
