package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func postDog(client *testserver.Client, id string) *testserver.Response {
	return client.Post("/dogs", dto.CreateDogRequest{ID: id, Name: "Pepper", Reactivity: dto.ReactivityLow})
}

func TestNewDogIsInsideWithDefaultAvatar(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	dog := home.CreateDog(" Biscuit ", dto.ReactivityHigh)

	expected := dto.Dog{ID: dog.ID, HouseholdID: home.ID, Name: "Biscuit", Reactivity: dto.ReactivityHigh, EarShape: "floppy", Coat: "golden"}
	assert.Equal(t, []dto.Dog{expected}, home.Admin.ReadSnapshot().Profiles.Dogs)
	assert.Equal(t, dto.StateInside, dog.ReadState().State)
}

func TestRepeatedDogCreationCreatesNothing(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	repeated := testserver.Decode[dto.Dog](postDog(f.home.Admin, f.biscuit.ID))

	assert.Equal(t, f.biscuit.Dog, repeated)
	assert.Len(t, f.home.Admin.ReadSnapshot().Profiles.Dogs, 2)
}

func TestDogCannotTakeIDOfAnotherHouseholdsDog(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	postDog(f.home.Admin, f.rex.ID).RequireProblem(problem.IDTaken)
}

func TestDogUpdateChangesOnlyPresentFields(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	expected := f.biscuit.Update(dto.UpdateDogRequest{Notes: new("Barks at the fence"), Coat: new("black")})

	f.biscuit.Update(dto.UpdateDogRequest{Notes: new("")})

	expected.Notes = ""
	assert.Equal(t, expected, f.home.Admin.ReadSnapshot().Profiles.Dogs[0])
}

func TestConcurrentCreationsStopAt10ActiveDogs(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	counts := testserver.SendConcurrently(13, func(int) *testserver.Response { return postDog(home.Admin, "") })

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 3}, counts)
}

func TestArchivedDogCountsAgainstLimitOnlyWhenRestored(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.SetArchived(true)
	for range 10 {
		postDog(f.neighbor.Admin, "").RequireSuccess()
	}

	f.neighbor.Admin.Patch(f.rex.Path, dto.UpdateDogRequest{Archived: new(false)}).RequireProblem(problem.DogLimit)
}

func TestArchivingEndsOpenOuting(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()
	f.server.AdvanceClock(3 * time.Minute)

	f.rex.SetArchived(true)

	assert.Equal(t, new(addMinutes(3)), readLatestOuting(f.rex).EndedAt)
	assert.NotContains(t, f.home.Admin.ReadSnapshot().DogStatus.DogStates, f.rex.ID)
}

func TestArchivingHidesDogWithItsPlansAndLinksFromNeighbor(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	createDailyPlan(f.rex, "08:00", 15)

	f.rex.SetArchived(true)

	assert.NotContains(t, f.home.Admin.Sync("").RequireSuccess().Body, f.rex.ID)
}

func TestRestoringDogRestoresItsPlansAndLinks(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	createDailyPlan(f.biscuit, "08:00", 15)
	f.biscuit.SetArchived(true)
	require.Empty(t, f.home.Admin.ReadSnapshot().Profiles.TriggerLinks)

	f.biscuit.SetArchived(false)

	snapshot := f.home.Admin.ReadSnapshot()
	assert.Equal(t, []dto.TriggerLink{f.link}, snapshot.Profiles.TriggerLinks)
	assert.Len(t, snapshot.Plans, 1)
}

func TestArchivedDogRefusesEveryQueuedOperation(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.rex.LetOut().OutingID

	f.rex.SetArchived(true)

	f.sendLetOut(f.rex, 0).RequireProblem(problem.DogArchived)
	f.sendBringIn(f.rex, outingID, 0).RequireProblem(problem.DogArchived)
	f.rex.Owner.ExtendOuting(outingID, 0).RequireProblem(problem.DogArchived)
	f.rex.Owner.Put(f.rex.Path+"/wait-request", nil).RequireProblem(problem.DogArchived)
}

func TestNeighborCannotChangeDog(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID, neighbor := f.biscuit.LetOut().OutingID, f.neighbor.Admin

	neighbor.Patch(f.biscuit.Path, dto.UpdateDogRequest{Archived: new(true)}).RequireProblem(problem.Forbidden)
	neighbor.ChangeState(f.biscuit, f.server.NewBringInRequest(outingID, 0)).RequireProblem(problem.Forbidden)
	neighbor.ExtendOuting(outingID, 0).RequireProblem(problem.Forbidden)
	neighbor.Put(f.olive.Path+"/wait-request", nil).RequireProblem(problem.Forbidden)
	neighbor.Delete(f.olive.Path + "/wait-request").RequireProblem(problem.Forbidden)
}
