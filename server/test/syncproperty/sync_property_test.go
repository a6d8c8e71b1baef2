// Package syncproperty checks the sync invariant over random sequences of every write operation.
package syncproperty

import (
	"maps"
	"os"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"yardlight/server/internal/api"
	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// TestMain makes the run repeatable and short. -rapid.seed=0 and -rapid.checks search further.
func TestMain(m *testing.M) {
	os.Args = slices.Insert(os.Args, 1, "-rapid.seed=1", "-rapid.checks=25")
	m.Run()
}

func TestEverySnapshotChangeIsSignaledAndReturnedForOldCursor(t *testing.T) {
	operations := maps.Clone(apiOperations)
	maps.Copy(operations, clockOperations)
	rapid.Check(t, func(t *rapid.T) {
		server := testserver.New(t)
		replicas := createReplicas(t, server)
		actions := map[string]func(*rapid.T){
			"": func(t *rapid.T) {
				for _, replica := range replicas {
					replica.syncChanges(t)
				}
				// Otherwise a stale cache entry would be in both snapshots.
				server.App.Snapshots.ClearCaches()
				for _, replica := range replicas {
					require.Equal(t, replica.ReadSnapshot(), replica.snapshot, "snapshot of %s", replica.Email)
				}
			},
		}
		for name, operation := range operations {
			actions[name] = func(t *rapid.T) {
				operation(step{t: t, server: server, replicas: replicas, replica: drawItem(t, replicas)})
				require.NotContains(t, server.ReadLog(), `"level":"ERROR"`)
			}
		}
		t.Repeat(actions)
	})
}

func TestEveryWriteOperationIsGenerated(t *testing.T) {
	document, err := api.GenerateOpenAPI()
	require.NoError(t, err)

	var operationIDs []string
	for _, match := range regexp.MustCompile(`(?:post|put|patch|delete):\s+operationId: (\w+)`).FindAllSubmatch(document, -1) {
		operationIDs = append(operationIDs, string(match[1]))
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(apiOperations)))
}

// createReplicas creates three households in two circles, and a user without a household. Every
// section has records, so that even a short sequence of operations changes some.
func createReplicas(t *rapid.T, server *testserver.Server) []*replica {
	home, neighbor, outsider := server.CreateHousehold(0), server.CreateHousehold(50), server.CreateHousehold(200)
	member := home.AddMember()
	circle := home.CreateCircle(neighbor)
	outsider.CreateCircle(home)
	biscuit, rex := home.CreateDog("Biscuit", dto.ReactivityLow), neighbor.CreateDog("Rex", dto.ReactivityLow)
	koda := outsider.CreateDog("Koda", dto.ReactivityHigh)
	biscuit.Owner = member
	biscuit.CreateTriggerLink(rex)
	rex.LetOut()
	biscuit.StartWaiting()
	koda.StartWaiting()
	member.Post("/plans", dto.CreatePlanRequest{DogID: biscuit.ID, StartTime: "10:10", DurationMin: 10, Repeat: dto.RepeatDaily}).RequireSuccess()
	member.CreateMessage(circle, "Good morning")
	neighbor.Admin.CreateDirectMessage(circle, home, "Five minutes only")

	var replicas []*replica
	for _, client := range []*testserver.Client{home.Admin, neighbor.Admin, member, outsider.Admin, server.CreateUser()} {
		replicas = append(replicas, newReplica(t, server, client))
	}
	return replicas
}
