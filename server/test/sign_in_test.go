package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/crypto/bcrypt"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestSignUpCreatesAccountWithDefaultSettings(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	client.UseSession(client.SignUp("  Maya@Example.COM ", testserver.Password).RequireStatus(http.StatusCreated))

	assert.Equal(t, dto.User{
		ID: client.UserID, Email: "maya@example.com", CreatedAt: testserver.StartTime, HasPassword: true,
		TimeZone: "UTC", AutoReturnMin: 30, NotifyNearby: true, NotifyMessages: true, NotifyPlans: true,
	}, readAccount(client))
}

func TestSignUpRejectsTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	user.SignUp(strings.ToUpper(user.Email), "another-password").RequireProblem(problem.EmailTaken)
}

func TestConcurrentSignUpsCreateOneAccount(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	counts := testserver.SendConcurrently(5, func(int) *testserver.Response {
		return client.SignUp(client.Email, testserver.Password)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, counts)
}

func TestSignUpRejectsPasswordUnder8CharactersOrOver72Bytes(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	for _, password := range []string{"1234567", strings.Repeat("é", 7), strings.Repeat("a", 73), strings.Repeat("é", 37)} {
		client.SignUp(client.Email, password).RequireInvalidField("password")
	}
}

func TestSignUpRejectsInvalidEmail(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	for _, email := range []string{"", "maya", "Maya <maya@example.com>", "maya@example.com\r\nBcc: sam@example.com"} {
		client.SignUp(email, testserver.Password).RequireInvalidField("email")
	}
}

func TestPasswordIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser()

	hash := testserver.Query[string](server, "SELECT password_hash FROM users")

	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(testserver.Password)))
}

func TestLogInIgnoresEmailCaseAndSurroundingSpace(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	session := testserver.Decode[dto.Session](user.LogIn(" "+strings.ToUpper(user.Email)+"\n", testserver.Password))

	assert.Equal(t, user.UserID, session.UserID)
}

func TestLogInDoesNotDistinguishUnknownEmailFromIncorrectPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	incorrectPassword := user.LogIn(user.Email, "incorrect-password")
	unknownEmail := user.LogIn("unknown@example.com", testserver.Password)

	incorrectPassword.RequireProblem(problem.IncorrectCredentials)
	assert.Equal(t, incorrectPassword.Body, unknownEmail.Body)
}

func TestLogInRejectsBytesAppendedTo72BytePassword(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()
	password := strings.Repeat("a", 72)
	client.SignUp(client.Email, password).RequireSuccess()

	client.LogIn(client.Email, password+"b").RequireProblem(problem.IncorrectCredentials)
}

func TestPasswordIsNotTrimmed(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()
	client.SignUp(client.Email, " padded password ").RequireSuccess()

	client.LogIn(client.Email, "padded password").RequireProblem(problem.IncorrectCredentials)
	client.LogIn(client.Email, " padded password ").RequireSuccess()
}

func TestLogInRejectsAccountWithoutPassword(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()
	client.SignInWithCode()

	client.LogIn(client.Email, testserver.Password).RequireProblem(problem.IncorrectCredentials)
}
