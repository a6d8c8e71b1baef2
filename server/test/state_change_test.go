package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestLetOutReturnsStateThatMembersSee(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	member, request := f.home.AddMember(), f.server.NewLetOutRequest(0)

	state := testserver.Decode[dto.DogState](member.ChangeState(f.biscuit, request))

	assert.Equal(t, dto.DogState{
		DogID: f.biscuit.ID, State: dto.StateOut, StateChangedAt: testserver.StartTime, StateChangedBy: &member.UserID,
		OutingID: request.OutingID, AutoReturnAt: new(addMinutes(30)), AutoReturnMin: 30,
	}, state)
	assert.Equal(t, state, f.biscuit.ReadState())
}

func TestStateChangeNeedsOnlyExpectedTargetAndAt(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.server.AdvanceClock(10 * time.Minute)

	f.rex.Owner.Post(f.rex.Path+"/state", testserver.Fields{"expected": "inside", "target": "out", "at": "2027-01-11T10:02:00-05:00"}).RequireSuccess()
	f.rex.Owner.Post(f.rex.Path+"/state", testserver.Fields{"expected": "out", "target": "inside", "at": "2027-01-11T16:07:00+01:00"}).RequireSuccess()

	outing := readLatestOuting(f.rex)
	assert.Equal(t, addMinutes(2), outing.StartedAt)
	assertOutingEnd(t, outing, addMinutes(7), dto.EndReasonManual)
}

func TestTargetMustDifferFromExpected(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	request := f.server.NewLetOutRequest(0)
	request.Expected = dto.StateOut

	f.rex.Owner.ChangeState(f.rex, request).RequireInvalidField("target")
}

func TestRepeatedLetOutChangesNothing(t *testing.T) {
	t.Parallel()
	for name, changeInBetween := range map[string]func(dogFixture){
		"while out":                   func(dogFixture) {},
		"after the bring-in":          func(f dogFixture) { f.biscuit.BringIn() },
		"after archiving":             func(f dogFixture) { f.biscuit.SetArchived(true) },
		"after a conflicting let-out": func(f dogFixture) { f.rex.LetOut(f.biscuit) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)
			request := f.server.NewLetOutRequest(0)
			f.home.Admin.ChangeState(f.biscuit, request).RequireSuccess()
			changeInBetween(f)
			before := f.home.Admin.ReadSnapshot()

			state := testserver.Decode[dto.DogState](f.home.Admin.ChangeState(f.biscuit, request))

			assert.Equal(t, before.DogStatus.DogStates[f.biscuit.ID], state)
			f.home.Admin.Sync(before.Cursor).RequireStatus(http.StatusNoContent)
		})
	}
}

func TestLetOutCannotTakeIDOfAnotherDogsOuting(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	request := f.server.NewLetOutRequest(0)
	request.OutingID = f.rex.LetOut().OutingID

	f.home.Admin.ChangeState(f.olive, request).RequireProblem(problem.IDTaken)
}

func TestStaleLetOutReturnsCurrentStateBeforeOverlapCheck(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	current := f.biscuit.LetOut()
	f.rex.LetOut(f.biscuit)

	stateConflict := f.sendLetOut(f.biscuit, 0).RequireProblem(problem.StateConflict)

	assert.Equal(t, &current, stateConflict.DogState)
}

func TestSimultaneousLetOutsCreateOneOuting(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	counts := testserver.SendConcurrently(5, func(int) *testserver.Response { return f.sendLetOut(f.rex, 0) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, counts)
	assert.Len(t, f.rex.Owner.ListOutings(), 1)
}

func TestSimultaneousBringInsEndOutingOnce(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	members := []*testserver.Client{f.home.Admin, f.home.AddMember()}
	request := f.server.NewBringInRequest(f.biscuit.LetOut().OutingID, 0)

	counts := testserver.SendConcurrently(len(members), func(index int) *testserver.Response {
		return members[index].ChangeState(f.biscuit, request)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, counts)
	assert.Equal(t, dto.StateInside, f.biscuit.ReadState().State)
}

func TestBringInEndsOnlyOutingThatItNames(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	earlierOutingID := f.completeOuting(f.rex, time.Minute)
	f.rex.LetOut()

	f.sendBringIn(f.rex, earlierOutingID, 0).RequireProblem(problem.StateConflict)

	assert.Equal(t, dto.StateOut, f.rex.ReadState().State)
}

func TestBringInCannotEndAnotherDogsOuting(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.sendBringIn(f.olive, f.rex.LetOut().OutingID, 0).RequireProblem(problem.StateConflict)

	assert.Equal(t, dto.StateOut, f.rex.ReadState().State)
}

func TestBringInWithUnknownIDEndsOutingOpenAtPress(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.letOutAndAdvance(f.rex, 10*time.Minute)

	f.sendBringIn(f.rex, uuid.NewString(), 4*time.Minute).RequireSuccess()

	assertOutingEnd(t, readLatestOuting(f.rex), addMinutes(6), dto.EndReasonManual)
}

func TestBringInWithUnknownIDKeepsOutingThatStartedAfterPress(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()

	f.sendBringIn(f.rex, uuid.NewString(), time.Minute).RequireProblem(problem.StateConflict)
}

func TestExpectedReturnIsMedianOfLast10ManualOutings(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		durationsMin []int
		expectedMin  int
	}{
		"odd count":      {[]int{4, 20, 5}, 5},
		"even count":     {[]int{4, 20, 8, 6}, 7},
		"more than 10":   {[]int{25, 25, 25, 9, 9, 9, 9, 9, 3, 3, 3, 3, 3}, 6},
		"with mis-press": {[]int{4, 0, 6, 0, 8, 0}, 6},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)
			for _, durationMin := range testCase.durationsMin {
				f.completeOuting(f.rex, time.Duration(durationMin)*time.Minute)
			}

			f.rex.LetOut()

			expected := f.server.Clock.Now().Add(time.Duration(testCase.expectedMin) * time.Minute)
			assert.Equal(t, &expected, f.home.Admin.ReadSnapshot().DogStatus.DogStates[f.rex.ID].ExpectedReturnAt)
		})
	}
}

func TestExpectedReturnNeeds3ManualOutings(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.completeOuting(f.rex, 5*time.Minute)
	f.completeOuting(f.rex, 5*time.Minute)
	f.letOutAndAdvance(f.rex, time.Hour)

	assert.Nil(t, f.rex.LetOut().ExpectedReturnAt)
}

func TestOutingPagesHoldOwnHouseholdsOutingsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.completeOuting(f.rex, time.Minute)
	var expectedIDs []string
	for range 52 {
		expectedIDs = slices.Insert(expectedIDs, 0, f.completeOuting(f.olive, time.Minute))
	}

	firstPage := testserver.Decode[dto.OutingPage](f.home.Admin.Get("/outings"))
	lastPage := testserver.Decode[dto.OutingPage](f.home.Admin.Get("/outings?cursor=" + firstPage.NextCursor))

	var actualIDs []string
	for _, outing := range slices.Concat(firstPage.Items, lastPage.Items) {
		actualIDs = append(actualIDs, outing.ID)
	}
	assert.Equal(t, expectedIDs, actualIDs)
	assert.Empty(t, lastPage.NextCursor)
}
