package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// findNeighborDog returns dog as viewer's snapshot describes it.
func findNeighborDog(t *testing.T, viewer *testserver.Client, dog testserver.Dog) dto.NeighborDog {
	t.Helper()
	for _, neighbor := range viewer.ReadSnapshot().Profiles.Neighbors {
		if index := slices.IndexFunc(neighbor.Dogs, func(other dto.NeighborDog) bool { return other.ID == dog.ID }); index >= 0 {
			return neighbor.Dogs[index]
		}
	}
	require.FailNow(t, "expected dog in neighbors", dog.Name)
	return dto.NeighborDog{}
}

func TestTriggerLinkWarnsBothHouseholds(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	assert.Equal(t, []string{f.biscuit.ID}, findNeighborDog(t, f.home.Admin, f.rex).ConflictingDogIDs)
	assert.Equal(t, []string{f.rex.ID}, findNeighborDog(t, f.neighbor.Admin, f.biscuit).ConflictingDogIDs)
}

func TestHighReactivityWarnsOnlyOtherHousehold(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	koda := f.addNeighborDog("Koda", dto.ReactivityHigh, 150)

	assert.Equal(t, []string{f.biscuit.ID, f.olive.ID}, findNeighborDog(t, f.home.Admin, koda).ConflictingDogIDs)
	oliveForKoda := findNeighborDog(t, koda.Owner, f.olive)
	assert.Empty(t, oliveForKoda.ConflictingDogIDs)
	assert.Equal(t, []string{koda.ID}, oliveForKoda.OverlapDogIDs)
}

func TestLetOutSucceedsWithoutConflict(t *testing.T) {
	t.Parallel()
	for name, createOtherDog := range map[string]func(dogFixture) testserver.Dog{
		"no link and medium reactivity": func(f dogFixture) testserver.Dog { return f.rex },
		"same household":                func(f dogFixture) testserver.Dog { return f.home.CreateDog("Koda", dto.ReactivityHigh) },
		"only own dog is highly reactive": func(f dogFixture) testserver.Dog {
			f.olive.Update(dto.UpdateDogRequest{Reactivity: new(dto.ReactivityHigh)})
			return f.rex
		},
		"linked but 800 m apart": func(f dogFixture) testserver.Dog {
			koda := f.addNeighborDog("Koda", dto.ReactivityHigh, 800)
			f.olive.CreateTriggerLink(koda)
			return koda
		},
		"no shared circle": func(f dogFixture) testserver.Dog {
			stranger := f.server.CreateHousehold(20)
			stranger.CreateCircle(f.neighbor)
			return stranger.CreateDog("Koda", dto.ReactivityHigh)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)
			createOtherDog(f).LetOut()

			assert.Equal(t, dto.StateOut, f.olive.LetOut().State)
		})
	}
}

func TestLetOutAgainstConflictDescribesOtherDogAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()

	conflicts := f.sendLetOut(f.biscuit, 0).RequireProblem(problem.Overlap).Conflicts

	assert.Equal(t, []dto.Conflict{{
		DogID: f.rex.ID, DogName: "Rex", EarShape: "floppy", Coat: "golden", HouseholdID: f.neighbor.ID,
		HouseholdName: f.neighbor.Name, DistanceBand: dto.BandUnder100, StateChangedAt: testserver.StartTime,
	}}, conflicts)
	assert.Empty(t, f.home.Admin.ListOutings())
}

func TestUnacknowledgedConflictListsAllByBandThenName(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	alfie, zorro := f.addNeighborDog("Alfie", dto.ReactivityHigh, 150), f.addNeighborDog("Zorro", dto.ReactivityHigh, 10)
	f.rex.LetOut()
	alfie.LetOut()
	zorro.LetOut(alfie)
	request := f.server.NewLetOutRequest(0)
	request.AcknowledgedDogIDs = []string{f.rex.ID, alfie.ID}

	conflicts := f.home.Admin.ChangeState(f.biscuit, request).RequireProblem(problem.Overlap).Conflicts

	require.Len(t, conflicts, 3)
	assert.Equal(t, []string{"Rex", "Zorro", "Alfie"}, []string{conflicts[0].DogName, conflicts[1].DogName, conflicts[2].DogName})
}

func TestAcknowledgedConflictSetsOverlapOverridden(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()

	f.biscuit.LetOut(f.rex)

	assert.True(t, readLatestOuting(f.biscuit).OverlapOverridden)
	assert.False(t, readLatestOuting(f.rex).OverlapOverridden)
}

func TestSecondOfTwoSimultaneousNeighborsIsWarned(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	dogs := []testserver.Dog{f.biscuit, f.rex}

	counts := testserver.SendConcurrently(len(dogs), func(index int) *testserver.Response { return f.sendLetOut(dogs[index], 0) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, counts)
}

func TestRepeatedTriggerLinkReturnsExistingLink(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	assert.Equal(t, f.link, f.biscuit.CreateTriggerLink(f.rex))
	assert.Equal(t, 1, f.server.CountRows("trigger_links"))
}

func TestTriggerLinkCannotTakeIDOfAnotherLink(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.home.Admin.Post("/trigger-links", dto.CreateTriggerLinkRequest{ID: f.link.ID, FromDogID: f.olive.ID, ToDogID: f.rex.ID}).
		RequireProblem(problem.IDTaken)
}

func TestTriggerLinkMustLeadFromOwnDogToNeighborsActiveDog(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	strangersDog := f.server.CreateHousehold(20).CreateDog("Koda", dto.ReactivityLow)
	archivedDog := f.neighbor.CreateDog("Luna", dto.ReactivityLow)
	archivedDog.SetArchived(true)

	for _, request := range []dto.CreateTriggerLinkRequest{
		{FromDogID: f.rex.ID, ToDogID: f.olive.ID},
		{FromDogID: f.biscuit.ID, ToDogID: f.olive.ID},
		{FromDogID: f.biscuit.ID, ToDogID: strangersDog.ID},
		{FromDogID: f.biscuit.ID, ToDogID: archivedDog.ID},
	} {
		f.home.Admin.Post("/trigger-links", request).RequireProblem(problem.Forbidden)
	}
}

func TestDeletingTriggerLinkEndsConflictAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	for range 2 {
		f.home.Admin.Delete("/trigger-links/" + f.link.ID).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, findNeighborDog(t, f.home.Admin, f.rex).ConflictingDogIDs)
}

func TestNeighborCannotDeleteTriggerLink(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.neighbor.Admin.Delete("/trigger-links/" + f.link.ID)

	assert.Equal(t, []dto.TriggerLink{f.link}, f.home.Admin.ReadSnapshot().Profiles.TriggerLinks)
}
