package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func moveHomePin(client *testserver.Client, home *testserver.Household, distanceM float64) *testserver.Response {
	location := testserver.NewHouseholdRequest(distanceM)
	return client.Patch(home.Path, dto.UpdateHouseholdRequest{HomeLat: &location.HomeLat, HomeLng: &location.HomeLng})
}

func TestCreateHouseholdMakesCallerAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	home := server.CreateHousehold(0)

	assert.Equal(t, map[string]dto.Role{home.Admin.UserID: dto.RoleAdmin}, readRolesByUser(server, home))
}

func TestHouseholdInvitationHas6UnambiguousCharacters(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	assert.Regexp(t, `^[A-HJKMNP-Z2-9]{6}$`, home.InviteCode)
	assert.Equal(t, testserver.PublicURL+"/join/household/"+home.InviteCode, home.InviteURL)
}

func TestCoordinatesAreStoredRoundedTo4Decimals(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := dto.CreateHouseholdRequest{Name: "Home", HomeLat: 52.520068, HomeLng: -13.404944, TimeZone: "UTC"}

	server.CreateUser().Post("/households", request).RequireStatus(http.StatusCreated)

	row := testserver.Query[model.Household](server, "SELECT * FROM households")
	assert.Equal(t, []float64{52.5201, -13.4049}, []float64{row.HomeLat, row.HomeLng})
}

func TestCreateHouseholdNamesInvalidField(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for field, value := range map[string]any{"id": "1", "name": "  ", "homeLat": 90.1, "homeLng": nil, "timeZone": "Mars/Olympus"} {
		body := testserver.Fields{"name": "Home", "homeLat": 0, "homeLng": 0, "timeZone": "UTC"}
		body[field] = value
		user.Post("/households", body).RequireInvalidField(field)
	}
}

func TestRepeatedCreateHouseholdReturnsSameHousehold(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	request := testserver.NewHouseholdRequest(0)
	request.ID = uuid.NewString()
	first := user.Post("/households", request)

	for range 6 {
		assert.JSONEq(t, first.Body, user.Post("/households", request).RequireStatus(http.StatusCreated).Body)
	}
}

func TestCreateHouseholdRejectsIDOfAnotherHousehold(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := testserver.NewHouseholdRequest(0)
	request.ID = server.CreateHousehold(0).ID

	server.CreateUser().Post("/households", request).RequireProblem(problem.IDTaken)
}

func TestUserBelongsToOneHousehold(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateHousehold(0).Admin

	user.Post("/households", testserver.NewHouseholdRequest(0)).RequireProblem(problem.AlreadyInHousehold)
	user.JoinHousehold(server.CreateHousehold(50).InviteCode).RequireProblem(problem.AlreadyInHousehold)
}

func TestAnyMemberCanRenameHousehold(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	home.AddMember().Patch(home.Path, dto.UpdateHouseholdRequest{Name: new("Corner House")}).RequireSuccess()

	assert.Equal(t, "Corner House", readHouseholdRow(server, home).Name)
}

func TestAdminCanMoveHomePinToZeroCoordinates(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	home.Admin.Patch(home.Path, testserver.Fields{"homeLat": 0.00004, "homeLng": 0}).RequireSuccess()

	row := readHouseholdRow(server, home)
	assert.Equal(t, []float64{0, 0}, []float64{row.HomeLat, row.HomeLng})
}

func TestUpdateHouseholdNamesInvalidField(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	home.Admin.Patch(home.Path, testserver.Fields{"homeLat": 1}).RequireInvalidField("homeLng")
	home.Admin.Patch(home.Path, testserver.Fields{"homeLng": 1}).RequireInvalidField("homeLat")
	home.Admin.Patch(home.Path, testserver.Fields{"timeZone": "Local"}).RequireInvalidField("timeZone")
}

func TestHomePinChangesAreLimitedTo5Per30DaysAcrossRestart(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	for _, distanceM := range []float64{100, 200, 300, 400} {
		moveHomePin(home.Admin, home, distanceM).RequireSuccess()
	}
	server.Restart()

	server.AdvanceClock(29 * day)
	moveHomePin(home.Admin, home, 500).RequireProblem(problem.HomePinRateLimit)
	server.AdvanceClock(day)
	moveHomePin(home.Admin, home, 500).RequireSuccess()
}

func TestHouseholdCreationsCountAsHomePinChanges(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	for range 5 {
		created := testserver.Decode[dto.Household](user.Post("/households", testserver.NewHouseholdRequest(0)))
		user.Delete("/households/" + created.ID).RequireSuccess()
	}

	user.Post("/households", testserver.NewHouseholdRequest(0)).RequireProblem(problem.HomePinRateLimit)
}

func TestUnchangedHomePinIsNotLimited(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(50)

	for range 6 {
		moveHomePin(home.Admin, home, 50).RequireSuccess()
	}
}

func TestAdminOperationsAreForbiddenToOthers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	member := home.AddMember()

	for _, client := range []*testserver.Client{member, server.CreateHousehold(50).Admin} {
		for _, response := range []*testserver.Response{
			moveHomePin(client, home, 100),
			client.Patch(home.Path, dto.UpdateHouseholdRequest{TimeZone: new("UTC")}),
			client.Post(home.Path+"/invite-code", nil),
			client.Put(home.Path+"/admin", dto.TransferAdminRequest{UserID: member.UserID}),
			client.RemoveMember(home, home.Admin),
			client.Delete(home.Path),
		} {
			response.RequireProblem(problem.Forbidden)
		}
	}
}

func TestDeleteHouseholdGivesOnlyOtherMembersAnEndReason(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)
	member := home.AddMember()

	home.Admin.Delete(home.Path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(dto.MembershipHouseholdDeleted), readAccount(member).MembershipEndReason)
	assert.Nil(t, readAccount(home.Admin).MembershipEndReason)
}

func TestDeleteHouseholdPassesOrganizerRoleOn(t *testing.T) {
	t.Parallel()
	fixture := newCircleFixture(t)

	fixture.organizer.Admin.Delete(fixture.organizer.Path).RequireSuccess()

	assert.Equal(t, fixture.neighbor.ID, readCircles(fixture.server, fixture.neighbor)[0].OrganizerHouseholdID)
}
