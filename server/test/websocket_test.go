package test

import (
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

const closeUnauthenticated = 4401

func TestSocketWithInvalidTokenClosesAsUnauthenticated(t *testing.T) {
	t.Parallel()
	socket := testserver.New(t).DialSocket()

	socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAuthenticate, Token: "not-a-jwt"})

	assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode())
}

func TestTokenWithLineBreakIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.DialSocket()

	socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAuthenticate, Token: server.CreateUser().Token + "\n"})

	assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode())
}

func TestSocketMustAuthenticateWithFirstFrame(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.DialSocket()

	socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAcknowledge, Token: server.CreateUser().Token})

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestSocketClosesAfter10SecondsWithoutAuthentication(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.DialSocket()
	require.NoError(t, server.Clock.BlockUntilContext(t.Context(), 1))

	server.Clock.Advance(10 * time.Second)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestSocketReceivesPingAndHeartbeatAfter30Seconds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.CreateUser().OpenSocket()
	pingCount := 0
	socket.Conn.SetPingHandler(func(string) error {
		pingCount++
		return nil
	})

	server.Clock.Advance(30 * time.Second)

	assert.Equal(t, dto.FrameHeartbeat, socket.ReadFrame().Type)
	assert.Equal(t, 1, pingCount)
}

func TestRevocationClosesSocket(t *testing.T) {
	t.Parallel()
	for name, revoke := range map[string]func(user *testserver.Client){
		"sign-out":           func(user *testserver.Client) { user.Post("/auth/logout", nil) },
		"password change":    func(user *testserver.Client) { setPassword(user.CreateSession(), testserver.Password, newPassword) },
		"first code sign-in": func(user *testserver.Client) { user.SignInWithCode() },
		"account deletion":   func(user *testserver.Client) { user.CreateSession().Delete("/me") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			user := testserver.New(t).CreateUser()
			socket := user.OpenSocket()

			revoke(user)

			assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode())
		})
	}
}

func TestFifthSocketOfSessionClosesOldest(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	oldest := user.OpenSocket()

	for range 4 {
		user.OpenSocket()
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldest.ReadCloseCode())
}

func TestFrameSentOnConnectFollowsReady(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedFrame := dto.ServerFrame{Type: dto.FramePush, Payload: &dto.PushPayload{DeliveryID: "delivery-1"}}
	server.App.Hub.OnConnect = func(caller authorization.Caller) { server.App.Hub.SendToSession(caller.SessionID, expectedFrame) }

	socket := server.CreateUser().OpenSocket()

	assert.Equal(t, expectedFrame, socket.ReadFrame())
}

func TestAcknowledgeFrameReachesCallback(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	arguments := make(chan []string, 1)
	server.App.Hub.OnAcknowledge = func(caller authorization.Caller, deliveryID string) {
		arguments <- []string{caller.UserID, deliveryID}
	}
	user := server.CreateUser()

	user.OpenSocket().WriteFrame(dto.ClientFrame{Type: dto.FrameAcknowledge, DeliveryID: "delivery-1"})

	assert.Equal(t, []string{user.UserID, "delivery-1"}, <-arguments)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.CreateUser().OpenSocket()

	server.Shutdown()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}

func TestPanicInCallbackClosesOnlyThatSocket(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.App.Hub.OnAcknowledge = func(authorization.Caller, string) { panic("callback defect") }
	socket := server.CreateUser().OpenSocket()

	socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAcknowledge})

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
	assert.Contains(t, server.ReadLog(), "callback defect")
}
