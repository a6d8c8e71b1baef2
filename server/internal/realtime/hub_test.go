package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
)

// subscribeSession returns a subscription whose ready frame has been taken.
func subscribeSession(t *testing.T, hub *Hub, userID, sessionID string) *Subscription {
	subscription, err := hub.Subscribe(authorization.Caller{UserID: userID, SessionID: sessionID})
	require.NoError(t, err)
	require.Equal(t, []dto.ServerFrame{{Type: dto.FrameReady}}, takeFrames(t, subscription))
	return subscription
}

func takeFrames(t *testing.T, subscription *Subscription) []dto.ServerFrame {
	frames, err := subscription.TakeFrames()
	require.NoError(t, err)
	return frames
}

func TestSignalsToStalledSocketCoalesceWithoutBlocking(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	subscription := subscribeSession(t, hub, "user", "session")

	for range 2 * maxQueuedFrames {
		hub.SignalUsers([]string{"user"})
	}

	assert.Equal(t, []dto.ServerFrame{{Type: dto.FrameSync}}, takeFrames(t, subscription))
}

func TestSignalReachesEverySessionOfOnlyThatUser(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	first, second := subscribeSession(t, hub, "user", "first"), subscribeSession(t, hub, "user", "second")
	otherUser := subscribeSession(t, hub, "other-user", "third")

	hub.SignalUsers([]string{"user"})

	assert.Len(t, takeFrames(t, first), 1)
	assert.Len(t, takeFrames(t, second), 1)
	assert.Empty(t, takeFrames(t, otherUser))
}

func TestSendToSessionSkipsOtherSessionsOfUser(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	target, other := subscribeSession(t, hub, "user", "target"), subscribeSession(t, hub, "user", "other")

	hub.SendToSession("target", dto.ServerFrame{Type: dto.FramePush})

	assert.Len(t, takeFrames(t, target), 1)
	assert.Empty(t, takeFrames(t, other))
}

func TestFullQueueClosesSubscription(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	subscription := subscribeSession(t, hub, "user", "session")

	for range maxQueuedFrames + 1 {
		hub.SendToSession("session", dto.ServerFrame{Type: dto.FramePush, Payload: &dto.PushPayload{}})
	}

	_, err := subscription.TakeFrames()
	assert.ErrorIs(t, err, ErrQueueFull)
}

func TestSubscribeFailsAfterShutdown(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	hub.Shutdown()

	_, err := hub.Subscribe(authorization.Caller{})

	assert.ErrorIs(t, err, ErrShutdown)
}
