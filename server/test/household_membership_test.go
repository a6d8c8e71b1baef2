package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestJoinHouseholdOmitsCoordinatesAndCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	joined := testserver.Decode[dto.Household](server.CreateUser().JoinHousehold(home.InviteCode))

	assert.Equal(t, dto.Household{
		ID: home.ID, Name: home.Name, AdminUserID: home.Admin.UserID, TimeZone: home.TimeZone, CreatedAt: home.CreatedAt,
	}, joined)
}

func TestHouseholdCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := strings.ToLower(server.CreateHousehold(0).InviteCode)

	server.CreateUser().JoinHousehold("\u200e" + code[:2] + "-" + code[2:4] + " – " + code[4:] + "\n").RequireSuccess()
}

func TestRepeatedHouseholdJoinChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	home.AddMember().JoinHousehold(home.InviteCode).RequireSuccess()

	assert.Len(t, readRolesByUser(server, home), 2)
}

func TestConcurrentJoinsNeverExceed10Members(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	counts := testserver.SendConcurrently(12, func(int) *testserver.Response { return server.CreateUser().JoinHousehold(home.InviteCode) })

	assert.Equal(t, map[int]int{http.StatusOK: 9, http.StatusConflict: 3}, counts)
	server.CreateUser().JoinHousehold(home.InviteCode).RequireProblem(problem.MemberLimit)
}

func TestRegenerateHouseholdCodeReplacesCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home, user := server.CreateHousehold(0), server.CreateUser()

	updated := testserver.Decode[dto.Household](home.Admin.Post(home.Path+"/invite-code", nil))

	user.JoinHousehold(home.InviteCode).RequireProblem(problem.InviteCodeNotFound)
	user.JoinHousehold(updated.InviteCode).RequireSuccess()
}

func createRemovedMember(home *testserver.Household) *testserver.Client {
	member := home.AddMember()
	home.Admin.RemoveMember(home, member).RequireStatus(http.StatusNoContent)
	return member
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	createRemovedMember(home).Patch(home.Path, dto.UpdateHouseholdRequest{}).RequireProblem(problem.HouseholdRequired)
}

func TestRemovedMemberCannotRejoinWithOldCode(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	createRemovedMember(home).JoinHousehold(home.InviteCode).RequireProblem(problem.InviteCodeNotFound)
}

func TestRemovedMemberHasEndReasonUntilNextHousehold(t *testing.T) {
	t.Parallel()
	member := createRemovedMember(testserver.New(t).CreateHousehold(0))
	assert.Equal(t, new(dto.MembershipRemoved), readAccount(member).MembershipEndReason)

	member.Post("/households", testserver.NewHouseholdRequest(50)).RequireSuccess()

	assert.Nil(t, readAccount(member).MembershipEndReason)
}

func TestRemovingMemberOfAnotherHouseholdChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home, otherHome := server.CreateHousehold(0), server.CreateHousehold(50)

	home.Admin.RemoveMember(home, otherHome.AddMember()).RequireSuccess()

	assert.Len(t, readRolesByUser(server, otherHome), 2)
	assert.Equal(t, home.InviteCode, readHouseholdRow(server, home).InviteCode)
}

func TestMemberLeavesWithoutEndReason(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	member := home.AddMember()

	member.RemoveMember(home, member).RequireSuccess()

	assert.NotContains(t, readRolesByUser(server, home), member.UserID)
	assert.Nil(t, readAccount(member).MembershipEndReason)
}

func TestAdminMustTransferRoleBeforeLeaving(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)
	member := home.AddMember()
	home.Admin.RemoveMember(home, home.Admin).RequireProblem(problem.AdminTransferRequired)

	home.Admin.Put(home.Path+"/admin", dto.TransferAdminRequest{UserID: member.UserID}).RequireSuccess()

	home.Admin.RemoveMember(home, home.Admin).RequireSuccess()
}

func TestTransferAdminReturnsMemberView(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)
	request := dto.TransferAdminRequest{UserID: home.AddMember().UserID}

	updated := testserver.Decode[dto.Household](home.Admin.Put(home.Path+"/admin", request))

	assert.Equal(t, request.UserID, updated.AdminUserID)
	assert.Nil(t, updated.HomeLat)
	assert.Empty(t, updated.InviteCode)
}

func TestTransferAdminRejectsNonMember(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	home.Admin.Put(home.Path+"/admin", dto.TransferAdminRequest{UserID: server.CreateUser().UserID}).RequireInvalidField("userId")
}

func TestLastMemberLeavingDeletesHouseholdAndDogs(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	insertDogRow(server, home, home.Admin)

	home.Admin.RemoveMember(home, home.Admin).RequireSuccess()

	assert.Zero(t, server.CountRows("households"))
	assert.Zero(t, server.CountRows("dogs"))
}
