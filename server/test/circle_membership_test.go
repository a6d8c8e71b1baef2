package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestJoinCircleOmitsCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	organizer, neighbor := server.CreateHousehold(0), server.CreateHousehold(50)
	circle := organizer.CreateCircle()

	joined := testserver.Decode[dto.Circle](neighbor.Admin.JoinCircle(circle.InviteCode))

	assert.Equal(t, dto.Circle{
		ID: circle.ID, Name: circle.Name, OrganizerHouseholdID: organizer.ID, RadiusM: 500,
		CreatedAt: circle.CreatedAt, HouseholdIDs: []string{organizer.ID, neighbor.ID},
	}, joined)
}

func TestCircleCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	code := strings.ToLower(fixture.circle.InviteCode)

	fixture.server.CreateHousehold(100).Admin.JoinCircle(code[:4] + " - " + code[4:]).RequireSuccess()
}

func TestRepeatedCircleJoinChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	expectedRows := testserver.Query[[]model.CircleMember](fixture.server, "SELECT * FROM circle_members")
	fixture.server.AdvanceClock(time.Minute)

	fixture.neighbor.Admin.JoinCircle(fixture.circle.InviteCode).RequireSuccess()

	assert.Equal(t, expectedRows, testserver.Query[[]model.CircleMember](fixture.server, "SELECT * FROM circle_members"))
}

func TestConcurrentCreatesNeverExceed5Circles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateHousehold(0).Admin

	counts := testserver.SendConcurrently(7, func(int) *testserver.Response {
		return admin.Post("/circles", dto.CreateCircleRequest{Name: "Oak Lane"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 2}, counts)
	assert.Equal(t, 5, server.CountRows("circles"))
}

func TestConcurrentJoinsNeverExceed5Circles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateHousehold(0).Admin
	codes := make([]string, 8)
	for index := range codes {
		codes[index] = server.CreateHousehold(50).CreateCircle().InviteCode
	}

	counts := testserver.SendConcurrently(7, func(index int) *testserver.Response { return admin.JoinCircle(codes[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 5, http.StatusConflict: 2}, counts)
	admin.JoinCircle(codes[7]).RequireProblem(problem.CircleLimit)
}

func TestConcurrentJoinsNeverExceed50Households(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.CreateHousehold(0).CreateCircle().InviteCode
	admins := make([]*testserver.Client, 52)
	for index := range admins {
		admins[index] = server.CreateHousehold(50).Admin
	}

	counts := testserver.SendConcurrently(51, func(index int) *testserver.Response { return admins[index].JoinCircle(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 49, http.StatusConflict: 2}, counts)
	admins[51].JoinCircle(code).RequireProblem(problem.CircleFull)
}

func TestRemovedHouseholdLosesCircle(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)

	fixture.removeNeighbor()

	assert.Empty(t, readCircles(fixture.server, fixture.neighbor))
}

func TestRemovedHouseholdCannotRejoinWithOldCode(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)

	fixture.removeNeighbor()

	fixture.neighbor.Admin.JoinCircle(fixture.circle.InviteCode).RequireProblem(problem.InviteCodeNotFound)
}

func TestRepeatedHouseholdRemovalChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	fixture.removeNeighbor()
	expectedCircles := readCircles(fixture.server, fixture.organizer)

	fixture.removeNeighbor()

	assert.Equal(t, expectedCircles, readCircles(fixture.server, fixture.organizer))
}

func TestLeavingCircleKeepsCode(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)

	fixture.neighbor.AddMember().RemoveHousehold(fixture.circle, fixture.neighbor).RequireSuccess()

	circle := readCircles(fixture.server, fixture.organizer)[0]
	assert.Equal(t, []string{fixture.organizer.ID}, circle.HouseholdIDs)
	assert.Equal(t, fixture.circle.InviteCode, circle.InviteCode)
}

func TestDepartingOrganizerIsSucceededByLongestStandingHousehold(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	organizer, second, first := server.CreateHousehold(0), server.CreateHousehold(50), server.CreateHousehold(100)
	circle := organizer.CreateCircle(first, second)

	organizer.Admin.RemoveHousehold(circle, organizer).RequireSuccess()

	assert.Equal(t, first.ID, readCircles(server, second)[0].OrganizerHouseholdID)
}

func TestCircleListsLongestStandingHouseholdFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	third, second, first := server.CreateHousehold(0), server.CreateHousehold(50), server.CreateHousehold(100)

	first.CreateCircle(second, third)

	assert.Equal(t, []string{first.ID, second.ID, third.ID}, readCircles(server, third)[0].HouseholdIDs)
}

func TestEmptyCircleIsDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	home.Admin.RemoveHousehold(home.CreateCircle(), home).RequireSuccess()

	assert.Zero(t, server.CountRows("circles"))
}

func insertMutualTriggerLinks(server *testserver.Server, first, second *testserver.Household) (linkIDs []string) {
	firstDogID, secondDogID := insertDogRow(server, first, first.Admin), insertDogRow(server, second, second.Admin)
	links := []model.TriggerLink{
		{ID: uuid.NewString(), FromDogID: firstDogID, ToDogID: secondDogID},
		{ID: uuid.NewString(), FromDogID: secondDogID, ToDogID: firstDogID},
	}
	server.Write(func(tx *database.Tx) error { return tx.Create(&links).Error })
	return []string{links[0].ID, links[1].ID}
}

func TestRemovalDeletesOnlyTriggerLinksWithoutSharedCircle(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	third := fixture.server.CreateHousehold(100)
	third.Admin.JoinCircle(fixture.circle.InviteCode).RequireSuccess()
	third.CreateCircle(fixture.neighbor)
	insertMutualTriggerLinks(fixture.server, fixture.neighbor, fixture.organizer)
	expectedIDs := slices.Concat(
		insertMutualTriggerLinks(fixture.server, third, fixture.neighbor),
		insertMutualTriggerLinks(fixture.server, third, fixture.organizer),
	)

	fixture.removeNeighbor()

	assert.ElementsMatch(t, expectedIDs, testserver.Query[[]string](fixture.server, "SELECT id FROM trigger_links"))
}
