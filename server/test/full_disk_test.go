package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestStateChangeOnFullDiskChangesNothing(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	refusedRequest := fillDatabase(t, f)
	expectedSnapshot := f.home.Admin.ReadSnapshot()

	f.home.Admin.ChangeState(f.olive, refusedRequest).RequireProblem(problem.StorageFull)

	assert.Equal(t, expectedSnapshot, f.home.Admin.ReadSnapshot())
}

func TestRetriedStateChangeSucceedsOnceDiskHasSpace(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	refusedRequest := fillDatabase(t, f)
	f.server.Clock.Advance(time.Minute)
	refusedRequest.SentAt = new(f.server.Clock.Now())
	setMaxPageCount(f.server, 1_000_000)

	state := testserver.Decode[dto.DogState](f.home.Admin.ChangeState(f.olive, refusedRequest))

	assert.Equal(t, refusedRequest.Target, state.State)
	assert.Equal(t, refusedRequest.At, state.StateChangedAt)
}

// fillDatabase changes Olive's state until SQLite reports a full disk, and returns the refused request.
func fillDatabase(t *testing.T, f dogFixture) dto.StateChangeRequest {
	// SQLite raises a limit below the current size to that size.
	setMaxPageCount(f.server, 1)
	for range 100 {
		letOut := f.server.NewLetOutRequest(0)
		for _, request := range []dto.StateChangeRequest{letOut, f.server.NewBringInRequest(letOut.OutingID, 0)} {
			if f.home.Admin.ChangeState(f.olive, request).Status == http.StatusInsufficientStorage {
				return request
			}
		}
	}
	require.FailNow(t, "100 outings did not fill the database")
	return dto.StateChangeRequest{}
}

func setMaxPageCount(server *testserver.Server, pageCount int) {
	server.Write(func(tx *database.Tx) error {
		return tx.Exec(fmt.Sprintf("PRAGMA max_page_count = %d", pageCount)).Error
	})
}
