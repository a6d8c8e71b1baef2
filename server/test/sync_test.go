package test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// listReturnedSections returns the sorted names of the sections in a /sync response.
func listReturnedSections(response *testserver.Response) []string {
	fields := testserver.Decode[testserver.Fields](response)
	delete(fields, "cursor")
	return slices.Sorted(maps.Keys(fields))
}

func TestSyncWithCurrentCursorReturns204AcrossRestart(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	cursor := f.home.Admin.ReadSnapshot().Cursor

	f.server.Restart()
	f.server.AdvanceClock(time.Hour)

	assert.Empty(t, f.home.Admin.Sync(cursor).RequireStatus(http.StatusNoContent).Body)
}

func TestSyncWithUnreadableCursorReturnsEverySection(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()

	for _, since := range []string{"", "yesterday", "...", "a.b.c.d", "\x00é", server.CreateUser().ReadSnapshot().Cursor} {
		assert.Equal(t, []string{"dogStatus", "messages", "plans", "profiles"}, listReturnedSections(user.Sync(since)), since)
	}
}

func TestSnapshotHasEmptyListsInsteadOfNull(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	inCircle := server.CreateHousehold(0)
	inCircle.CreateCircle(server.CreateHousehold(50))

	for _, user := range []*testserver.Client{server.CreateUser(), server.CreateHousehold(0).Admin, inCircle.Admin} {
		assert.NotContains(t, user.Sync("").RequireSuccess().Body, ":null")
	}
}

func TestLetOutSignalsNeighborAndChangesOnlyDogStatus(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	member := f.home.AddMember()
	socket, cursor := member.OpenSocket(), member.ReadSnapshot().Cursor

	f.rex.LetOut()

	assert.Equal(t, dto.FrameSync, socket.ReadFrame().Type)
	assert.Equal(t, []string{"dogStatus"}, listReturnedSections(member.Sync(cursor)))
}

func TestSyncAfterMissedSignalReturnsBothChanges(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	cursor := f.home.Admin.ReadSnapshot().Cursor
	f.rex.LetOut()
	f.neighbor.Admin.CreateMessage(f.circle, "Five minutes only")

	snapshot := testserver.Decode[dto.Snapshot](f.home.Admin.Sync(cursor))

	assert.Contains(t, snapshot.DogStatus.DogStates, f.rex.ID)
	assert.Len(t, snapshot.Messages, 1)
}

func TestExtensionChangesCursorOfOwnHouseholdOnly(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.biscuit, 26*time.Minute)
	ownCursor, neighborCursor := f.home.Admin.ReadSnapshot().Cursor, f.neighbor.Admin.ReadSnapshot().Cursor

	f.home.Admin.ExtendOuting(outingID, 0).RequireSuccess()

	assert.Equal(t, []string{"dogStatus"}, listReturnedSections(f.home.Admin.Sync(ownCursor)))
	f.neighbor.Admin.Sync(neighborCursor).RequireStatus(http.StatusNoContent)
}

func TestLetOutInAnotherCircleKeepsCursor(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outsider := f.server.CreateHousehold(20)
	outsider.CreateCircle(f.neighbor)
	cursor := outsider.Admin.ReadSnapshot().Cursor

	f.biscuit.LetOut()

	outsider.Admin.Sync(cursor).RequireStatus(http.StatusNoContent)
	assert.Empty(t, outsider.Admin.ReadSnapshot().DogStatus.DogStates)
}

func TestNeighborSeesOnlyPublicStateOfDogsThatAreOut(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	farNeighbor := f.server.CreateHousehold(800)
	farNeighbor.CreateCircle(f.home)

	f.biscuit.LetOut()

	assert.Equal(t,
		map[string]dto.DogState{f.biscuit.ID: {DogID: f.biscuit.ID, State: dto.StateOut, StateChangedAt: testserver.StartTime}},
		farNeighbor.Admin.ReadSnapshot().DogStatus.DogStates)
}

func TestNeighborsSnapshotHoldsNoPrivateValue(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	notes := f.biscuit.Update(dto.UpdateDogRequest{Notes: new("Afraid of the mail carrier")}).Notes
	outingID := f.biscuit.LetOut().OutingID

	body := f.neighbor.AddMember().Sync("").RequireSuccess().Body

	for _, private := range []string{notes, outingID, f.link.ID, f.home.Admin.Email, f.home.InviteCode, f.circle.InviteCode, "homeLat"} {
		assert.NotContains(t, body, private)
	}
}

func TestNeighborsAreSortedByBandThenName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	circle := home.CreateCircle()
	for name, distanceM := range map[string]float64{"Young": 20, "de Vries": 90, "Chen": 150, "Baker": 400, "Adams": 800} {
		neighbor := server.CreateHousehold(distanceM)
		neighbor.Admin.Patch(neighbor.Path, dto.UpdateHouseholdRequest{Name: &name}).RequireSuccess()
		neighbor.Admin.JoinCircle(circle.InviteCode).RequireSuccess()
	}

	var actual []string
	for _, neighbor := range home.Admin.ReadSnapshot().Profiles.Neighbors {
		actual = append(actual, neighbor.Name+" "+string(neighbor.DistanceBand))
	}

	assert.Equal(t, []string{"de Vries under100", "Young under100", "Chen 100to300", "Baker 300to500", "Adams over500"}, actual)
}
