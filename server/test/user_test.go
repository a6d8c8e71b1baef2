package test

import (
	"bytes"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestUpdateUserStoresEverySetting(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	user.UpdateUser(dto.UpdateUserRequest{
		DisplayName: new("Sam"), TimeZone: new("Europe/Berlin"), QuietStart: new("22:00"), QuietEnd: new("07:00"),
		AutoReturnMin: new(10), NotifyNearby: new(false), NotifyMessages: new(false), NotifyPlans: new(false),
	})

	assert.Equal(t, dto.User{
		ID: user.UserID, Email: user.Email, CreatedAt: testserver.StartTime, HasPassword: true, DisplayName: "Sam",
		TimeZone: "Europe/Berlin", QuietStart: new("22:00"), QuietEnd: new("07:00"), AutoReturnMin: 10,
	}, readAccount(user))
}

func TestEmptyQuietHoursTurnThemOff(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	user.UpdateUser(dto.UpdateUserRequest{QuietStart: new("22:00"), QuietEnd: new("07:00")})

	user.UpdateUser(dto.UpdateUserRequest{QuietStart: new(""), QuietEnd: new("")})

	account := readAccount(user)
	assert.Nil(t, account.QuietStart)
	assert.Nil(t, account.QuietEnd)
}

func TestInvalidSettingIsNamedAndChangesNothing(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	expectedAccount := readAccount(user)

	for expectedField, bodies := range map[string][]testserver.Fields{
		"displayName":   {{"displayName": " M "}, {"displayName": strings.Repeat("a", 31)}},
		"autoReturnMin": {{"autoReturnMin": 9}, {"autoReturnMin": 61}, {"autoReturnMin": 10.5}, {"autoReturnMin": "30"}},
		"quietStart":    {{"quietEnd": "07:00"}, {"quietStart": "", "quietEnd": "07:00"}, {"quietStart": "24:00", "quietEnd": "07:00"}},
		"quietEnd":      {{"quietStart": "22:00"}, {"quietStart": "22:00", "quietEnd": ""}, {"quietStart": "22:00", "quietEnd": "22:00"}},
		"timeZone":      {{"timeZone": "Mars/Olympus"}, {"timeZone": "Local"}, {"timeZone": "posixrules"}, {"timeZone": "Europe"}},
	} {
		for _, body := range bodies {
			body["notifyPlans"] = false
			user.Patch("/me", body).RequireInvalidField(expectedField)
		}
	}

	assert.Equal(t, expectedAccount, readAccount(user))
}

func TestUpdateUserAcceptsTimeZonesThatPhonesReport(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, name := range []string{"GMT", "Etc/GMT+5", "Asia/Calcutta", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		assert.Equal(t, name, user.UpdateUser(dto.UpdateUserRequest{TimeZone: &name}).TimeZone)
	}
}

func TestDeleteAccountDeletesCredentials(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	user.CreateSession().ReceiveCode()

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	sendEmptyUpdate(user).RequireProblem(problem.Unauthenticated)
	for _, table := range []string{"users", "sessions", "email_codes"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestDeletedAddressIsAbsentFromDatabaseFile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	deleted, retained := createVerifiedUser(server), server.CreateUser()

	deleted.Delete("/me").RequireSuccess()
	server.Restart()

	content, err := os.ReadFile(server.Options.DatabasePath)
	require.NoError(t, err)
	assert.False(t, bytes.Contains(content, []byte(deleted.Email)))
	assert.True(t, bytes.Contains(content, []byte(retained.Email)))
}

func TestDeleteAdminAccountPromotesLongestStandingMember(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	first, second := home.AddMember(), home.AddMember()

	home.Admin.Delete("/me").RequireSuccess()

	assert.Equal(t, map[string]dto.Role{first.UserID: dto.RoleAdmin, second.UserID: dto.RoleMember}, readRolesByUser(server, home))
}

func TestDeleteAccountKeepsSharedDogs(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	home.AddMember()
	insertDogRow(server, home, home.Admin)

	home.Admin.Delete("/me").RequireSuccess()

	assert.Equal(t, 1, server.CountRows("dogs"))
}

func TestDeleteLastAccountDeletesHouseholdDogsAndCircle(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)
	insertDogRow(server, home, home.Admin)
	home.CreateCircle()

	home.Admin.Delete("/me").RequireSuccess()

	for _, table := range []string{"households", "dogs", "circles"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}
