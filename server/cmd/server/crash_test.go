package main

import (
	"bytes"
	"database/sql"
	"encoding/json"
	"net/http"
	"os"
	"os/exec"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/app"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

const (
	killCount   = 20
	writerCount = 4
)

// TestMain makes `<test binary> serve` run the server, so that a test can kill a real process.
func TestMain(m *testing.M) {
	if len(os.Args) == 2 && os.Args[1] == "serve" {
		main()
		return
	}
	m.Run()
}

func TestKilledServerLosesNoAcknowledgedStateChange(t *testing.T) {
	t.Parallel()
	environment := newEnvironment(t)
	writers := seedWriters(t, environment)
	process, address := startServerProcess(t, environment)

	for killIndex := range killCount {
		// Each kill comes after a different number of writes, so that some follow a checkpoint.
		killDuringWrites(t, process, address, writers, int32(5+2*killIndex))

		process, address = startServerProcess(t, environment)
		verifyDatabase(t, environment["DATABASE_PATH"], writers)
	}
}

// A killed process leaves its writes in the kernel's cache, so only this setting covers a power failure.
func TestEveryCommitIsSyncedToDisk(t *testing.T) {
	t.Parallel()
	const synchronousFull = 2
	var synchronous int

	testserver.New(t).Write(func(tx *database.Tx) error { return tx.Raw("PRAGMA synchronous").Scan(&synchronous).Error })

	assert.Equal(t, synchronousFull, synchronous)
}

// stateWriter lets one dog out and brings it in, in turn. Like the app, it repeats a request
// that got no response.
type stateWriter struct {
	dog          testserver.Dog
	pending      dto.StateChangeRequest
	acknowledged []dto.StateChangeRequest
}

// sendPending reports whether the server acknowledged the pending request.
func (w *stateWriter) sendPending(t *testing.T, address string) bool {
	body, err := json.Marshal(w.pending)
	assert.NoError(t, err)
	request, err := http.NewRequest(http.MethodPost, "http://"+address+w.dog.Path+"/state", bytes.NewReader(body))
	assert.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+w.dog.Owner.Token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	_ = response.Body.Close()
	// A bring-in that was committed just before a kill is stale when it is repeated.
	isRepeatedBringIn := w.pending.Target == dto.StateInside && response.StatusCode == http.StatusConflict
	if !isRepeatedBringIn && !assert.Equal(t, http.StatusOK, response.StatusCode) {
		return false
	}
	w.acknowledged = append(w.acknowledged, w.pending)
	w.pending = newStateChangeAfter(w.pending)
	return true
}

func newStateChangeAfter(previous dto.StateChangeRequest) dto.StateChangeRequest {
	if previous.Target == dto.StateOut {
		return dto.StateChangeRequest{Expected: dto.StateOut, Target: dto.StateInside, OutingID: previous.OutingID, At: time.Now()}
	}
	return dto.StateChangeRequest{Expected: dto.StateInside, Target: dto.StateOut, OutingID: uuid.NewString(), At: time.Now()}
}

// seedWriters points environment at a database in which writerCount households share a circle.
func seedWriters(t *testing.T, environment map[string]string) []*stateWriter {
	server := testserver.New(t, func(options *app.Options) {
		options.Clock, options.JWTSecret = clockwork.NewRealClock(), environment["JWT_SECRET"]
	})
	circle := server.CreateHousehold(0).CreateCircle()
	var writers []*stateWriter
	for range writerCount {
		household := server.CreateHousehold(50)
		household.Admin.JoinCircle(circle.InviteCode).RequireSuccess()
		dog := household.CreateDog("Biscuit", dto.ReactivityLow)
		writers = append(writers, &stateWriter{dog: dog, pending: newStateChangeAfter(dto.StateChangeRequest{})})
	}
	environment["DATABASE_PATH"] = server.CreateBackup()
	return writers
}

func startServerProcess(t *testing.T, environment map[string]string) (process *exec.Cmd, address string) {
	process = exec.CommandContext(t.Context(), os.Args[0], "serve")
	for name, value := range environment {
		process.Env = append(process.Env, name+"="+value)
	}
	process.Stderr = os.Stderr
	output, err := process.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() })
	return process, readLoggedAddress(t, output)
}

// killDuringWrites runs the writers concurrently and sends SIGKILL at acknowledgement number writeCount.
func killDuringWrites(t *testing.T, process *exec.Cmd, address string, writers []*stateWriter, writeCount int32) {
	var acknowledgedCount atomic.Int32
	var group sync.WaitGroup
	for _, writer := range writers {
		group.Go(func() {
			for writer.sendPending(t, address) {
				if acknowledgedCount.Add(1) == writeCount {
					assert.NoError(t, process.Process.Kill())
				}
			}
		})
	}
	group.Wait()
	require.GreaterOrEqual(t, acknowledgedCount.Load(), writeCount)
	require.EqualError(t, process.Wait(), "signal: killed")
}

func verifyDatabase(t *testing.T, databasePath string, writers []*stateWriter) {
	db, err := sql.Open("sqlite3", "file:"+databasePath+"?mode=ro")
	require.NoError(t, err)
	defer func() { require.NoError(t, db.Close()) }()

	var integrity string
	require.NoError(t, db.QueryRow("PRAGMA integrity_check").Scan(&integrity))
	require.Equal(t, "ok", integrity)
	require.ErrorIs(t, db.QueryRow("PRAGMA foreign_key_check").Scan(), sql.ErrNoRows)

	for _, writer := range writers {
		for _, request := range writer.acknowledged {
			var isEnded bool
			err := db.QueryRow("SELECT ended_at IS NOT NULL FROM outings WHERE id = ?", request.OutingID).Scan(&isEnded)
			require.NoError(t, err, "load acknowledged outing %s", request.OutingID)
			require.True(t, isEnded || request.Target == dto.StateOut, "outing %s is open after its bring-in", request.OutingID)
		}
	}
}
