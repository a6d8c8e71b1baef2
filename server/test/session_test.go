package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestRequestWithoutValidTokenIsUnauthenticated(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	for _, token := range []string{"", "not-a-jwt"} {
		client.Token = token
		sendEmptyUpdate(client).RequireProblem(problem.Unauthenticated)
	}
}

func TestTokenSignedWithAnotherSecretIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()

	server.Options.JWTSecret = "another-secret-with-at-least-32-bytes"
	server.Restart()

	sendEmptyUpdate(user).RequireProblem(problem.Unauthenticated)
}

func TestLogOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	otherDevice := user.CreateSession()

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	sendEmptyUpdate(user).RequireProblem(problem.Unauthenticated)
	sendEmptyUpdate(otherDevice).RequireSuccess()
}

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()

	server.Clock.Advance(90 * day)

	sendEmptyUpdate(user).RequireProblem(problem.Unauthenticated)
}

func TestUseExtendsSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()

	for range 2 {
		server.AdvanceClock(89 * day)
		sendEmptyUpdate(user).RequireSuccess()
	}
}

func TestAuthenticationDoesNotWriteRecentlyUsedSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	server.AdvanceClock(59 * time.Minute)

	sendEmptyUpdate(user).RequireSuccess()

	assert.Equal(t, testserver.StartTime, testserver.Query[time.Time](server, "SELECT last_used_at FROM sessions").UTC())
}

func TestCleanUpJobDeletesExpiredRows(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser().ReceiveCode()

	server.AdvanceClock(90 * day)

	for _, table := range []string{"sessions", "email_codes", "rate_limit_events"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}
