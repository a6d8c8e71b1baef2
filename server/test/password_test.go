package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

const newPassword = "new-password"

func setPassword(client *testserver.Client, currentPassword, password string) *testserver.Response {
	return client.Put("/me/password", dto.SetPasswordRequest{CurrentPassword: currentPassword, NewPassword: password})
}

// createVerifiedUser returns a user with a verified address and a password, who can request a code.
func createVerifiedUser(server *testserver.Server) *testserver.Client {
	user := server.NewClient()
	user.SignInWithCode()
	setPassword(user, "", testserver.Password).RequireSuccess()
	server.AdvanceClock(time.Minute)
	return user
}

func TestSetPasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	setPassword(user, testserver.Password, newPassword).RequireStatus(http.StatusNoContent)

	user.LogIn(user.Email, newPassword).RequireSuccess()
	user.LogIn(user.Email, testserver.Password).RequireProblem(problem.IncorrectCredentials)
}

func TestSetPasswordRevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	otherDevice := user.CreateSession()

	setPassword(user, testserver.Password, newPassword).RequireSuccess()

	sendEmptyUpdate(otherDevice).RequireProblem(problem.Unauthenticated)
	sendEmptyUpdate(user).RequireSuccess()
}

func TestSetPasswordRequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, currentPassword := range []string{"", "incorrect-password"} {
		setPassword(user, currentPassword, newPassword).RequireProblem(problem.IncorrectPassword)
	}
}

func TestSetPasswordRejectsPasswordOver72Bytes(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	setPassword(user, testserver.Password, strings.Repeat("é", 37)).RequireInvalidField("newPassword")
}

func TestAccountWithoutPasswordCanSetOneAtAnyTime(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewClient()
	user.SignInWithCode()
	server.AdvanceClock(day)

	setPassword(user, "", newPassword).RequireSuccess()
}

func TestCodeSignInAllowsOnePasswordReset(t *testing.T) {
	t.Parallel()
	user := createVerifiedUser(testserver.New(t))
	user.SignInWithCode()

	setPassword(user, "", newPassword).RequireSuccess()
	setPassword(user, "", "another-password").RequireProblem(problem.IncorrectPassword)
}

func TestPasswordResetExpires15MinutesAfterCodeSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createVerifiedUser(server)
	user.SignInWithCode()
	server.AdvanceClock(15 * time.Minute)

	setPassword(user, "", newPassword).RequireProblem(problem.IncorrectPassword)
}
