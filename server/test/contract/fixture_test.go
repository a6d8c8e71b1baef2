package contract

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// role is a caller's relation to the fixture's home household.
type role int

const (
	anonymous role = iota
	stranger
	removedNeighbor
	neighbor
	removedMember
	member
	admin
	roleCount
)

// outsiderRoles share neither a household nor a circle with the home household.
var outsiderRoles = []role{anonymous, stranger, removedNeighbor, removedMember}

func (r role) String() string {
	return [roleCount]string{"anonymous", "stranger", "removedNeighbor", "neighbor", "removedMember", "member", "admin"}[r]
}

// fixture is a home household that organizes a circle and has one record of each kind.
type fixture struct {
	server  *testserver.Server
	clients [roleCount]*testserver.Client

	home, neighborHome *testserver.Household
	circle             testserver.Circle
	// outsideDog and insideDog belong to home, and each has a trigger link to neighborDog.
	outsideDog, insideDog, neighborDog testserver.Dog

	linkID, outingID, planID string
	// messageID is a message of the admin to the circle, which the member has reported.
	messageID string
	// emailCode is a pending one-time code of the stranger.
	emailCode string

	t              *testing.T
	initialContent []byte
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{server: testserver.New(t), t: t}
	f.createCallers()
	f.createRecords()
	var err error
	f.initialContent, err = os.ReadFile(f.server.CreateBackup())
	require.NoError(t, err)
	f.openInitialDatabase()
	return f
}

func (f *fixture) createCallers() {
	f.home, f.neighborHome = f.server.CreateHousehold(1234), f.server.CreateHousehold(1284)
	strangerHome, removedHome := f.server.CreateHousehold(1184), f.server.CreateHousehold(1334)
	strangerHome.CreateCircle(f.neighborHome)
	// The first household to join succeeds a departing organizer, so the neighbor never does.
	f.circle = f.home.CreateCircle(f.server.CreateHousehold(0), f.neighborHome, removedHome)
	f.clients = [roleCount]*testserver.Client{
		anonymous:       f.server.NewClient(),
		stranger:        strangerHome.Admin,
		removedNeighbor: removedHome.Admin,
		neighbor:        f.neighborHome.Admin.RegisterDevice(),
		removedMember:   f.home.AddMember(),
		member:          f.home.AddMember(),
		admin:           f.home.Admin.RegisterDevice(),
	}
	f.home.Admin.RemoveMember(f.home, f.clients[removedMember]).RequireSuccess()
	f.home.Admin.RemoveHousehold(f.circle, removedHome).RequireSuccess()

	// Each removal has replaced an invite code.
	profiles := f.home.Admin.ReadSnapshot().Profiles
	f.home.Household, f.circle.Circle = *profiles.Household, profiles.Circles[0]
}

// createRecords acts as the member wherever the actor is private, so that a neighbor has no
// reason to receive that user's id.
func (f *fixture) createRecords() {
	f.outsideDog = f.home.CreateDog("Biscuit", dto.ReactivityLow)
	f.outsideDog.Dog = f.outsideDog.Update(dto.UpdateDogRequest{Notes: new("Afraid of the mail carrier")})
	f.insideDog = f.home.CreateDog("Olive", dto.ReactivityLow)
	f.neighborDog = f.neighborHome.CreateDog("Rex", dto.ReactivityLow)
	f.linkID = f.outsideDog.CreateTriggerLink(f.neighborDog).ID
	f.insideDog.CreateTriggerLink(f.neighborDog)

	f.outingID = testserver.Decode[dto.DogState](f.clients[member].ChangeState(f.outsideDog, f.server.NewLetOutRequest(0))).OutingID
	f.neighborDog.StartWaiting()
	f.planID = testserver.Decode[dto.Plan](f.clients[member].Post("/plans", dto.CreatePlanRequest{
		DogID: f.outsideDog.ID, StartTime: "08:00", DurationMin: 15, Repeat: dto.RepeatDaily,
	})).ID
	f.messageID = f.home.Admin.CreateMessage(f.circle, "Hello").ID
	f.clients[member].Post("/messages/"+f.messageID+"/report", nil).RequireSuccess()
	f.emailCode = f.clients[stranger].ReceiveCode()
	f.server.AdvanceClock(time.Minute)
}

// openInitialDatabase restarts the server on a copy of initialContent, with an empty write-ahead log.
func (f *fixture) openInitialDatabase() {
	databasePath := filepath.Join(f.t.TempDir(), "yardlight.db")
	require.NoError(f.t, os.WriteFile(databasePath, f.initialContent, 0o600))
	f.server.RestoreBackup(databasePath)
}

// hasChanges reports whether a change has been committed since openInitialDatabase.
func (f *fixture) hasChanges() bool {
	writeAheadLog, err := os.Stat(f.server.Options.DatabasePath + "-wal")
	require.NoError(f.t, err)
	return writeAheadLog.Size() > 0
}

func (f *fixture) revertChanges() {
	if f.hasChanges() {
		f.openInitialDatabase()
	}
}

// forEachOperation calls check with each HTTP operation and its row, on the initial database.
func (f *fixture) forEachOperation(check func(operation, operationRow)) {
	rows := f.listOperationRows()
	for _, operation := range loadOperations(f.t) {
		if operation.ID == webSocketOperationID {
			continue
		}
		row, hasRow := rows[operation.ID]
		require.True(f.t, hasRow, "operation %s has no row in listOperationRows", operation.ID)
		f.revertChanges()
		check(operation, row)
	}
}
