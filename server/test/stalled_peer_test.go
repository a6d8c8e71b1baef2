package test

import (
	"io"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// The tests in this file finish a state change while a peer is stalled, and then show that the
// server was still waiting for that peer. A state change that had waited too would have returned
// only after the server's timeout had closed the connection.

func TestStalledSocketDoesNotBlockStateChangeOrOtherSockets(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	stalledSocket, unreadFrame := openStalledSocket(t, f.server, f.neighbor.Admin)
	otherSocket := f.neighbor.Admin.CreateSession().OpenSocket()

	f.biscuit.LetOut()

	assert.Equal(t, dto.FrameSync, otherSocket.ReadFrame().Type)
	_, err := io.Copy(io.Discard, unreadFrame)
	require.NoError(t, err)
	assert.Equal(t, dto.FrameSync, stalledSocket.ReadFrame().Type)
}

func TestUnresponsiveSMTPServerDoesNotBlockStateChange(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	listener := listenAsSMTPServer(t, f.server)
	codeResponse := make(chan *testserver.Response, 1)
	go func() { codeResponse <- f.server.NewClient().RequestCode("maya@example.com") }()
	conn, err := listener.Accept()
	require.NoError(t, err)

	f.biscuit.LetOut()

	_, err = io.WriteString(conn, "220 localhost\r\n")
	require.NoError(t, err)
	command, err := io.ReadAll(io.LimitReader(conn, 4))
	require.NoError(t, err)
	assert.Equal(t, "EHLO", string(command))
	require.NoError(t, conn.Close())
	(<-codeResponse).RequireProblem(problem.MailUnavailable)
}

// openStalledSocket returns a socket whose server side is blocked in writing unreadFrame, which
// exceeds the TCP buffers of both sides.
func openStalledSocket(t *testing.T, server *testserver.Server, client *testserver.Client) (socket *testserver.Socket, unreadFrame io.Reader) {
	const bufferBytes = 64 << 10
	server.App.HTTP.Server().ConnState = func(conn net.Conn, state fasthttp.ConnState) {
		if state == fasthttp.StateNew {
			assert.NoError(t, conn.(*net.TCPConn).SetWriteBuffer(bufferBytes))
		}
	}
	socket = client.OpenSocket()
	require.NoError(t, socket.Conn.NetConn().(*net.TCPConn).SetReadBuffer(bufferBytes))

	sessionID := testserver.Query[string](server, "SELECT id FROM sessions WHERE user_id = ?", client.UserID)
	payload := dto.PushPayload{Body: strings.Repeat("x", 16*bufferBytes)}
	server.App.Hub.SendToSession(sessionID, dto.ServerFrame{Type: dto.FramePush, Payload: &payload})
	_, unreadFrame, err := socket.Conn.NextReader()
	require.NoError(t, err)
	return socket, unreadFrame
}

// listenAsSMTPServer restarts server with the production mail sender, pointed at the returned listener.
func listenAsSMTPServer(t *testing.T, server *testserver.Server) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	server.Options.MailSender, err = mail.NewSMTPSender(mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "hello@yardlight.example",
	})
	require.NoError(t, err)
	server.Restart()
	return listener
}
