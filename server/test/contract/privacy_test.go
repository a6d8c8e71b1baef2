package contract

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/test/testserver"
)

// publicFields is every field that a neighbor receives in an object about another household.
var publicFields = []string{
	// Household and circle.
	"id", "name", "timeZone", "distanceBand", "dogs", "organizerHouseholdId", "radiusM", "createdAt", "householdIds",
	// Dog, state and conflict.
	"earShape", "coat", "conflictingDogIds", "overlapDogIds", "dogId", "state", "stateChangedAt", "expectedReturnAt",
	"dogName", "householdId", "householdName",
	// Wait request.
	"expiresAt", "blockingDogIds", "precedingDogIds", "turnEndsAt",
	// Plan.
	"startTime", "durationMin", "repeat", "date",
	// Message.
	"circleId", "fromHouseholdId", "fromHouseholdName", "fromUserId", "fromDisplayName", "text", "reported", "cursor",
	// Push.
	"deliveryId", "type", "title", "body", "silent",
}

func TestNeighborReceivesNoPrivateValue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.forEachNeighborBody(func(source, body string) {
		for _, value := range f.listPrivateValues() {
			assert.NotContains(t, body, value, source)
		}
	})
}

func TestNeighborReceivesOnlyPublicFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	homeIDs := []any{f.home.ID, f.home.Admin.UserID, f.circle.ID, f.outsideDog.ID, f.insideDog.ID}
	objectCount := 0

	f.forEachNeighborBody(func(source, body string) {
		var decoded any
		require.NoError(t, json.Unmarshal([]byte(body), &decoded), source)
		for _, object := range findObjectsWithValue(decoded, homeIDs) {
			objectCount++
			assert.Subset(t, publicFields, slices.Collect(maps.Keys(object)), source)
		}
	})

	assert.Positive(t, objectCount)
}

func TestOutsiderReceivesNothingAboutHousehold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	values := append(f.listPrivateValues(), f.home.ID, f.circle.ID, f.outsideDog.ID, f.insideDog.ID, f.planID, f.messageID)

	f.forEachOperation(func(operation operation, row operationRow) {
		if hasInviteCode(operation) {
			return
		}
		for _, role := range outsiderRoles {
			body := operation.sendRequest(f.clients[role], row.request).Body

			for _, value := range values {
				assert.NotContains(t, body, value, "%s as %s", operation.ID, role)
			}
		}
	})
}

// forEachNeighborBody calls check with the response of each operation to the neighbor, and with
// everything that the neighbor can read after the admin has called that operation.
func (f *fixture) forEachNeighborBody(check func(source, body string)) {
	client := f.clients[neighbor]
	f.forEachOperation(func(operation operation, row operationRow) {
		if body := operation.sendRequest(client, row.request).Body; body != "" {
			check("response of "+operation.ID, body)
		}
		f.revertChanges()

		operation.sendRequest(f.home.Admin, row.request)
		check("snapshot after "+operation.ID, client.Sync("").RequireSuccess().Body)
		check("messages after "+operation.ID, client.Get(f.circle.Path+"/messages").Body)
		check("let-out after "+operation.ID, client.ChangeState(f.neighborDog, f.server.NewLetOutRequest(0)).Body)
		pushes, err := json.Marshal(client.ListPushes())
		require.NoError(f.t, err)
		check("pushes after "+operation.ID, string(pushes))
	})
}

func (f *fixture) listPrivateValues() []string {
	// An operation can replace or add these values.
	storedValues := testserver.Query[[]string](f.server, `
		SELECT invite_code FROM circles WHERE id = @circle
		UNION SELECT invite_code FROM households WHERE id = @home
		UNION SELECT CAST(home_lat AS TEXT) FROM households WHERE id = @home
		UNION SELECT id FROM outings WHERE household_id = @home
		UNION SELECT id FROM trigger_links`,
		map[string]any{"home": f.home.ID, "circle": f.circle.ID})
	return append(storedValues,
		f.outsideDog.Notes, f.home.Admin.Email, f.home.Admin.DeviceToken, f.clients[member].Email, f.clients[member].UserID)
}

// findObjectsWithValue returns the objects at any depth of decoded JSON that have a field equal to one of values.
func findObjectsWithValue(decoded any, values []any) []map[string]any {
	var objects []map[string]any
	children, _ := decoded.([]any)
	if object, isObject := decoded.(map[string]any); isObject {
		children = slices.Collect(maps.Values(object))
		if slices.ContainsFunc(children, func(child any) bool { return slices.Contains(values, child) }) {
			objects = append(objects, object)
		}
	}
	for _, child := range children {
		objects = append(objects, findObjectsWithValue(child, values)...)
	}
	return objects
}
