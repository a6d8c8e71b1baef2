package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/database"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestDateHeaderFollowsInjectedClock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.AdvanceClock(90 * time.Minute)

	for _, path := range []string{"/healthz", "/sync", "/unknown"} {
		assert.Equal(t, []string{"Mon, 11 Jan 2027 16:30:00 GMT"}, server.NewClient().Get(path).Header.Values("Date"), path)
	}
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	response := sendEmptyUpdate(testserver.New(t).CreateUser())

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestRoutingErrorsAreProblems(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	client.Get("/unknown").RequireProblem(problem.NotFound)
	client.Get("/auth/login").RequireProblem(problem.MethodNotAllowed)
	client.Get("/ws").RequireProblem(problem.MalformedRequest)
}

func TestHealthCheckFollowsDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.NewClient().Get("/healthz").RequireStatus(http.StatusNoContent)

	require.NoError(t, server.App.DB.Close())

	server.NewClient().Get("/healthz").RequireProblem(problem.Internal)
}

func TestInternalErrorIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	require.NoError(t, server.App.DB.Close())

	response := server.NewClient().SignUp("maya@example.com", testserver.Password)

	assert.Equal(t, *problem.New(problem.Internal), response.RequireProblem(problem.Internal))
	assert.Contains(t, server.ReadLog(), `"route":"/auth/signup","status":500,"error":"sql: database is closed"`)
}

func TestPanicIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mail.SetHook(func(mail.Message) error { panic("sender defect") })

	response := server.NewClient().RequestCode("maya@example.com")

	assert.Equal(t, *problem.New(problem.Internal), response.RequireProblem(problem.Internal))
	assert.Contains(t, server.ReadLog(), `"value":"sender defect","stack":"goroutine`)
}

func TestFullDatabaseReturnsStorageFull(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	// SQLite raises a limit below the current size to that size.
	server.Write(func(tx *database.Tx) error { return tx.Exec("PRAGMA max_page_count = 1").Error })

	var response *testserver.Response
	for index := 0; index < 100 && (response == nil || response.Status == http.StatusCreated); index++ {
		response = server.NewClient().SignUp(fmt.Sprintf("%0200d@example.com", index), testserver.Password)
	}

	response.RequireProblem(problem.StorageFull)
}

func TestLogHoldsNoRequestValues(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	home := server.CreateHousehold(0)

	home.Admin.SignUp(home.Admin.Email, testserver.Password)
	home.Admin.Patch(home.Path, testserver.Fields{"homeLat": 72.5201})
	home.Admin.Get("/join/circle/" + home.InviteCode)
	home.Admin.Get("/join/unknown/" + home.InviteCode)

	log := server.ReadLog()
	assert.Equal(t, 4, strings.Count(log, "request rejected"))
	for _, value := range []string{home.Admin.Email, home.Admin.Token, testserver.Password, "72.5201", home.InviteCode} {
		assert.NotContains(t, log, value)
	}
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	requestStarted := make(chan struct{})
	server.App.HTTP.Get("/slow", func(c *fiber.Ctx) error {
		shutdownStarted := c.Context().Done()
		close(requestStarted)
		<-shutdownStarted
		return c.SendStatus(http.StatusNoContent)
	})
	address, requestResult := server.Listen(), make(chan error, 1)
	go func() {
		response, err := http.Get("http://" + address + "/slow")
		if err == nil {
			err = response.Body.Close()
		}
		requestResult <- err
	}()
	<-requestStarted

	server.Shutdown()

	assert.NoError(t, <-requestResult)
}
