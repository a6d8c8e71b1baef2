package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// circleFixture is a circle of two households that are 50 m apart.
type circleFixture struct {
	server              *testserver.Server
	organizer, neighbor *testserver.Household
	circle              testserver.Circle
}

func newCircleFixture(t *testing.T) circleFixture {
	server := testserver.New(t)
	organizer, neighbor := server.CreateHousehold(0), server.CreateHousehold(50)
	return circleFixture{server, organizer, neighbor, organizer.CreateCircle(neighbor)}
}

func (f circleFixture) removeNeighbor() {
	f.organizer.Admin.RemoveHousehold(f.circle, f.neighbor).RequireStatus(http.StatusNoContent)
}

func TestCreateCircleMakesHouseholdOrganizer(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	circle := home.CreateCircle()

	assert.Equal(t, home.ID, circle.OrganizerHouseholdID)
	assert.Equal(t, []string{home.ID}, circle.HouseholdIDs)
}

func TestCircleInvitationHas8UnambiguousCharacters(t *testing.T) {
	t.Parallel()
	circle := testserver.New(t).CreateHousehold(0).CreateCircle()

	assert.Regexp(t, `^[A-HJKMNP-Z2-9]{8}$`, circle.InviteCode)
	assert.Equal(t, testserver.PublicURL+"/join/circle/"+circle.InviteCode, circle.InviteURL)
}

func TestCircleOperationsRequireHousehold(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	user := fixture.server.CreateUser()

	user.Post("/circles", dto.CreateCircleRequest{Name: "Oak Lane"}).RequireProblem(problem.HouseholdRequired)
	user.JoinCircle(fixture.circle.InviteCode).RequireProblem(problem.HouseholdRequired)
}

func TestRepeatedCreateCircleCreatesNothingInAnyUUIDSpelling(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin, id := server.CreateHousehold(0).Admin, uuid.NewString()

	for _, spelling := range []string{strings.ToUpper(id), id, "{" + id + "}", "urn:uuid:" + id, strings.ReplaceAll(id, "-", "")} {
		admin.Post("/circles", dto.CreateCircleRequest{ID: spelling, Name: "Oak Lane"}).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []string{id}, testserver.Query[[]string](server, "SELECT id FROM circles"))
}

func TestCreateCircleRejectsIDOfAnotherOrganizer(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	request := dto.CreateCircleRequest{ID: fixture.circle.ID, Name: "Oak Lane"}

	fixture.neighbor.Admin.Post("/circles", request).RequireProblem(problem.IDTaken)
}

func TestAnyMemberOfOrganizerHouseholdCanRenameCircle(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)

	response := fixture.organizer.AddMember().Patch(fixture.circle.Path, dto.UpdateCircleRequest{Name: "Oak Lane"})

	assert.Equal(t, "Oak Lane", testserver.Decode[dto.Circle](response).Name)
	assert.Equal(t, "Oak Lane", readCircles(fixture.server, fixture.neighbor)[0].Name)
}

func TestRegenerateCircleCodeReplacesCode(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)
	user := fixture.server.CreateHousehold(100).Admin

	updated := testserver.Decode[dto.Circle](fixture.organizer.Admin.Post(fixture.circle.Path+"/invite-code", nil))

	user.JoinCircle(fixture.circle.InviteCode).RequireProblem(problem.InviteCodeNotFound)
	user.JoinCircle(updated.InviteCode).RequireSuccess()
}

func TestOrganizerOperationsAreForbiddenToOthers(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)

	for _, client := range []*testserver.Client{fixture.neighbor.Admin, fixture.server.CreateHousehold(100).Admin} {
		client.Patch(fixture.circle.Path, dto.UpdateCircleRequest{Name: "Oak Lane"}).RequireProblem(problem.Forbidden)
		client.Post(fixture.circle.Path+"/invite-code", nil).RequireProblem(problem.Forbidden)
		client.RemoveHousehold(fixture.circle, fixture.organizer).RequireProblem(problem.Forbidden)
	}
}
