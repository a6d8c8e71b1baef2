package contract

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
)

func TestEveryOperationReturnsExpectedStatusToEachRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.forEachOperation(func(operation operation, row operationRow) {
		for role := range roleCount {
			f.revertChanges()

			response := operation.sendRequest(f.clients[role], row.request)

			assert.Equal(t, row.expectedStatuses[role], response.Status, "%s as %s: %s", operation.ID, role, response.Body)
			if response.Status >= http.StatusBadRequest {
				assert.False(t, f.hasChanges(), "%s as %s was refused but changed the database", operation.ID, role)
			}
		}
	})
}

func TestNoOperationOfOutsiderChangesHouseholdSnapshot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedSnapshot := f.home.Admin.ReadSnapshot()

	f.forEachOperation(func(operation operation, row operationRow) {
		if hasInviteCode(operation) {
			return
		}
		for _, role := range outsiderRoles {
			operation.sendRequest(f.clients[role], row.request)
		}

		assert.Equal(t, expectedSnapshot, f.home.Admin.ReadSnapshot(), operation.ID)
	})
}

func TestWebSocketRefusesOnlyAnonymousRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for role := range roleCount {
		socket := f.server.DialSocket()

		socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAuthenticate, Token: f.clients[role].Token})

		if role == anonymous {
			assert.Equal(t, 4401, socket.ReadCloseCode())
		} else {
			assert.Equal(t, dto.FrameReady, socket.ReadFrame().Type, role)
		}
	}
}
