package test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/crypto/bcrypt"

	"yardlight/server/internal/mail"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// incorrectCode has 7 digits, so it never equals a generated code.
const incorrectCode = "0000000"

func rejectMail(mail.Message) error { return errors.New("connection refused") }

func TestCodeSignInCreatesAccountForUnknownAddress(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	session := client.SignInWithCode()

	account := readAccount(client)
	assert.Equal(t, client.Email, account.Email)
	assert.False(t, account.HasPassword)
	assert.False(t, session.PasswordRevoked)
}

func TestCodeRequestDoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	known := user.RequestCode(user.Email).RequireStatus(http.StatusNoContent)
	unknown := user.RequestCode("unknown@example.com").RequireStatus(http.StatusNoContent)

	assert.Equal(t, known.Header, unknown.Header)
}

func TestEmailCodeIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.NewClient().ReceiveCode()

	hash := testserver.Query[string](server, "SELECT code_hash FROM email_codes")

	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(code)))
}

func TestEmailCodeIgnoresSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()
	code := client.ReceiveCode()

	client.VerifyCode(" " + code[:2] + "-" + code[2:4] + "\u00a0" + code[4:]).RequireSuccess()
}

func TestEmailCodeWorksOnce(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()
	code := client.ReceiveCode()

	counts := testserver.SendConcurrently(4, func(int) *testserver.Response { return client.VerifyCode(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, counts)
}

func TestEmailCodeOfAnotherAddressIsIncorrect(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.NewClient().ReceiveCode()

	server.NewClient().VerifyCode(code).RequireProblem(problem.IncorrectCode)
}

func TestEmailCodeExpiresAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for age, expectedStatus := range map[time.Duration]int{599 * time.Second: http.StatusOK, 600 * time.Second: http.StatusUnauthorized} {
		client := server.NewClient()
		code := client.ReceiveCode()
		server.Clock.Advance(age)

		client.VerifyCode(code).RequireStatus(expectedStatus)
	}
}

func TestEmailCodeAllows5Attempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		client := server.NewClient()
		code := client.ReceiveCode()
		testserver.SendConcurrently(failureCount, func(int) *testserver.Response { return client.VerifyCode(incorrectCode) })

		client.VerifyCode(code).RequireStatus(expectedStatus)
	}
}

func TestNewEmailCodeReplacesExhaustedOne(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewClient()
	client.ReceiveCode()
	for range 5 {
		client.VerifyCode(incorrectCode).RequireProblem(problem.IncorrectCode)
	}
	server.AdvanceClock(time.Minute)

	client.VerifyCode(client.ReceiveCode()).RequireSuccess()
}

func TestFirstCodeSignInRevokesUnverifiedPasswordAndOtherSessions(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	otherDevice := user.CreateSession()

	session := user.SignInWithCode()

	assert.True(t, session.PasswordRevoked)
	assert.Equal(t, otherDevice.UserID, session.UserID)
	sendEmptyUpdate(otherDevice).RequireProblem(problem.Unauthenticated)
	user.LogIn(user.Email, testserver.Password).RequireProblem(problem.IncorrectCredentials)
}

func TestLaterCodeSignInKeepsPasswordAndOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createVerifiedUser(server)
	otherDevice := user.CreateSession()

	session := user.SignInWithCode()

	assert.False(t, session.PasswordRevoked)
	assert.True(t, readAccount(otherDevice).HasPassword)
}

func TestCodeRequestCanBeRetriedAtOnceAfterFailedSend(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewClient()
	server.Mail.SetHook(rejectMail)
	client.RequestCode(client.Email).RequireProblem(problem.MailUnavailable)
	server.Mail.SetHook(nil)

	client.RequestCode(client.Email).RequireSuccess()
}

func TestFailedSendKeepsPreviousCodeValid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewClient()
	code := client.ReceiveCode()
	server.AdvanceClock(time.Minute)
	server.Mail.SetHook(rejectMail)

	client.RequestCode(client.Email).RequireProblem(problem.MailUnavailable)

	client.VerifyCode(code).RequireSuccess()
}

func TestSendInProgressDoesNotBlockWrites(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	var writeDuringSend *testserver.Response
	server.Mail.SetHook(func(mail.Message) error {
		writeDuringSend = sendEmptyUpdate(user)
		return nil
	})

	server.NewClient().ReceiveCode()

	writeDuringSend.RequireSuccess()
}
