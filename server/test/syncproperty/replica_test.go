package syncproperty

import (
	"cmp"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/realtime"
	"yardlight/server/test/testserver"
)

// replica is a user's copy of the snapshot, kept as the app keeps it.
type replica struct {
	*testserver.Client
	snapshot     dto.Snapshot
	subscription *realtime.Subscription
}

func newReplica(t *rapid.T, server *testserver.Server, client *testserver.Client) *replica {
	// A session id of its own keeps the subscription open when an operation revokes the client's session.
	subscription, err := server.App.Hub.Subscribe(authorization.Caller{UserID: client.UserID, SessionID: uuid.NewString()})
	require.NoError(t, err)
	return &replica{Client: client, snapshot: client.ReadSnapshot(), subscription: subscription}
}

// syncChanges applies an incremental sync, and requires that any change was signaled.
func (r *replica) syncChanges(t *rapid.T) {
	previous := r.snapshot
	if response := r.Sync(previous.Cursor); response.Status != http.StatusNoContent {
		r.replaceSections(testserver.Decode[dto.Snapshot](response))
	}

	frames, err := r.subscription.TakeFrames()
	require.NoError(t, err)
	previous.Cursor = r.snapshot.Cursor
	if !slices.Contains(frames, dto.ServerFrame{Type: dto.FrameSync}) {
		require.Equal(t, previous, r.snapshot, "snapshot of %s changed without a signal", r.Email)
	}
}

func (r *replica) replaceSections(changed dto.Snapshot) {
	r.snapshot.Cursor = changed.Cursor
	r.snapshot.Profiles = cmp.Or(changed.Profiles, r.snapshot.Profiles)
	r.snapshot.DogStatus = cmp.Or(changed.DogStatus, r.snapshot.DogStatus)
	if changed.Plans != nil {
		r.snapshot.Plans = changed.Plans
	}
	if changed.Messages != nil {
		r.snapshot.Messages = changed.Messages
	}
}
