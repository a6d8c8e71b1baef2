package test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/app"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

const unknownInviteCode = "000000"

func failLogIns(client *testserver.Client, attemptCount int) map[int]int {
	return testserver.SendConcurrently(attemptCount, func(int) *testserver.Response {
		return client.LogIn(client.Email, "incorrect-password")
	})
}

func exhaustSignInsOfIP(server *testserver.Server, forwardedFor string) {
	for range 5 {
		client := server.NewClient()
		client.IP = forwardedFor
		failLogIns(client, 10)
	}
}

func TestFailedSignInsAreLimitedTo10PerAccount(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, failLogIns(user, 15))
}

func TestSignInLimitRefusesCorrectPasswordUntilRetryAfter(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	failLogIns(user, 10)
	server.AdvanceClock(59 * time.Minute)

	response := server.NewClient().LogIn(user.Email, testserver.Password)
	response.RequireProblem(problem.SignInRateLimit)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))

	server.Clock.Advance(time.Minute)
	user.LogIn(user.Email, testserver.Password).RequireSuccess()
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	counts := testserver.SendConcurrently(12, func(int) *testserver.Response { return user.LogIn(user.Email, testserver.Password) })

	assert.Equal(t, map[int]int{http.StatusOK: 12}, counts)
}

func TestIncorrectCurrentPasswordCountsAsFailedSignIn(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	for range 10 {
		setPassword(user, "incorrect-password", newPassword).RequireProblem(problem.IncorrectPassword)
	}

	user.LogIn(user.Email, testserver.Password).RequireProblem(problem.SignInRateLimit)
}

func TestIncorrectCodesAreLimitedTo10PerAccount(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	for range 10 {
		user.VerifyCode(incorrectCode).RequireProblem(problem.IncorrectCode)
	}

	user.VerifyCode(user.ReceiveCode()).RequireProblem(problem.SignInRateLimit)
}

func TestPasswordCanBeResetAtLimitOfIncorrectPasswords(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	failLogIns(user, 10)

	user.SignInWithCode()

	setPassword(user, "", newPassword).RequireSuccess()
}

func TestFailedSignInsAreLimitedTo50PerIP(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		exhaustedIP, nextIP string
		expectedCode        problem.Code
	}{
		"same address":                {"192.0.2.1", "192.0.2.1", problem.SignInRateLimit},
		"another address":             {"192.0.2.1", "192.0.2.2", problem.IncorrectCredentials},
		"entry before the proxy's":    {"192.0.2.1", "192.0.2.2, 192.0.2.1", problem.SignInRateLimit},
		"address in same IPv6 subnet": {"2001:db8::1", "2001:db8::2", problem.SignInRateLimit},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			exhaustSignInsOfIP(server, testCase.exhaustedIP)
			client := server.NewClient()
			client.IP = testCase.nextIP

			client.LogIn(client.Email, testserver.Password).RequireProblem(testCase.expectedCode)
		})
	}
}

func TestForwardedForIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(options *app.Options) { options.TrustedProxies = nil })
	exhaustSignInsOfIP(server, "192.0.2.1")

	server.NewClient().LogIn("maya@example.com", testserver.Password).RequireProblem(problem.SignInRateLimit)
}

func TestCodeRequestsAreLimitedTo1PerMinute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	counts := testserver.SendConcurrently(5, func(int) *testserver.Response { return server.NewClient().RequestCode("maya@example.com") })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusTooManyRequests: 4}, counts)
	assert.Len(t, server.Mail.ListMessages(), 1)
}

func TestCodeRequestsAreLimitedTo10PerDayAcrossRestart(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewClient()
	for range 10 {
		server.AdvanceClock(time.Hour)
		client.ReceiveCode()
	}
	server.Restart()

	response := client.RequestCode(strings.ToUpper(client.Email))

	response.RequireProblem(problem.CodeRateLimit)
	assert.Equal(t, strconv.Itoa(15*3600), response.Header.Get("Retry-After"))
}

func TestSignUpsAndCodeRequestsAreLimitedTo100PerIP(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	for index := range 99 {
		user.RequestCode(fmt.Sprintf("recipient%d@example.com", index)).RequireSuccess()
	}

	user.SignUp("maya@example.com", testserver.Password).RequireProblem(problem.SignUpRateLimit)
	user.RequestCode("maya@example.com").RequireProblem(problem.SignUpRateLimit)
}

func TestFailedJoinsAreLimitedTo10PerAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	circle := server.CreateHousehold(0).CreateCircle()
	user := server.CreateHousehold(50).Admin

	counts := testserver.SendConcurrently(12, func(int) *testserver.Response { return user.JoinCircle(unknownInviteCode) })

	assert.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 2}, counts)
	user.JoinCircle(circle.InviteCode).RequireProblem(problem.JoinRateLimit)
}

func TestFailedJoinsAreLimitedTo50PerIP(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	users := make([]*testserver.Client, 6)
	for index := range users {
		users[index] = server.CreateUser()
		users[index].IP = "192.0.2.1"
	}

	counts := testserver.SendConcurrently(54, func(index int) *testserver.Response {
		return users[index%len(users)].JoinHousehold(unknownInviteCode)
	})

	assert.Equal(t, map[int]int{http.StatusNotFound: 50, http.StatusTooManyRequests: 4}, counts)
}

func TestWritesAreLimitedTo300PerUserPerMinute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	server.Clock.Advance(time.Minute)

	counts := testserver.SendConcurrently(305, func(int) *testserver.Response { return sendEmptyUpdate(user) })

	assert.Equal(t, map[int]int{http.StatusOK: 300, http.StatusTooManyRequests: 5}, counts)
	sendEmptyUpdate(server.CreateUser()).RequireSuccess()
}

func TestWriteLimitEndsAtRetryAfter(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	testserver.SendConcurrently(300, func(int) *testserver.Response { return sendEmptyUpdate(user) })
	server.AdvanceClock(45 * time.Second)

	response := sendEmptyUpdate(user)
	response.RequireProblem(problem.WriteRateLimit)
	assert.Equal(t, "15", response.Header.Get("Retry-After"))

	server.Clock.Advance(15 * time.Second)
	sendEmptyUpdate(user).RequireSuccess()
}
