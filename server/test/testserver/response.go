package testserver

import (
	"encoding/json"
	"net/http"
	"sync"

	"github.com/stretchr/testify/require"

	"yardlight/server/internal/problem"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   string

	server *Server
}

// Decode returns the body of a 2xx response, and fails the test on any other status.
func Decode[T any](response *Response) T {
	response.server.t.Helper()
	return decodeBody[T](response.RequireSuccess())
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.server.t.Helper()
	if r.Status >= http.StatusMultipleChoices {
		r.failTest("2xx")
	}
	return r
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.server.t.Helper()
	if r.Status != expectedStatus {
		r.failTest(expectedStatus)
	}
	return r
}

// RequireProblem fails the test unless the response is the Problem for expectedCode.
func (r *Response) RequireProblem(expectedCode problem.Code) problem.Problem {
	r.server.t.Helper()
	r.RequireStatus(problem.New(expectedCode).Status)
	require.Equal(r.server.t, "application/problem+json", r.Header.Get("Content-Type"))
	actual := decodeBody[problem.Problem](r)
	require.Equal(r.server.t, expectedCode, actual.Code)
	return actual
}

// RequireInvalidField fails the test unless the response is a 422 that names only expectedField.
func (r *Response) RequireInvalidField(expectedField string) {
	r.server.t.Helper()
	fieldErrors := r.RequireProblem(problem.InvalidInput).Errors
	require.NotEmpty(r.server.t, fieldErrors)
	for _, fieldError := range fieldErrors {
		require.Equal(r.server.t, expectedField, fieldError.Field, r.Body)
	}
}

// SendConcurrently calls send with each index below requestCount, all at once, and counts the
// responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

func (r *Response) failTest(expectedStatus any) {
	r.server.t.Helper()
	require.FailNowf(r.server.t, "unexpected status", "expected %v, got %d: %s\nserver log:\n%s",
		expectedStatus, r.Status, r.Body, r.server.ReadLog())
}

func decodeBody[T any](response *Response) T {
	response.server.t.Helper()
	var body T
	require.NoError(response.server.t, json.Unmarshal([]byte(response.Body), &body), response.Body)
	return body
}
