package testserver

import (
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
)

// frameTimeout only bounds how long a failing test hangs.
const frameTimeout = 30 * time.Second

// Socket is a client's WebSocket. It closes when the test ends.
type Socket struct {
	Conn *websocket.Conn

	t TB
}

// DialSocket opens a WebSocket that has not authenticated.
func (s *Server) DialSocket() *Socket {
	s.t.Helper()
	conn, response, err := new(websocket.Dialer).Dial("ws://"+s.Listen()+"/ws", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = conn.Close() })
	return &Socket{Conn: conn, t: s.t}
}

// OpenSocket opens a WebSocket, authenticates it and reads the ready frame.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := c.server.DialSocket()
	socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAuthenticate, Token: c.Token})
	require.Equal(c.server.t, dto.FrameReady, socket.ReadFrame().Type)
	return socket
}

// WriteFrame sends frame.
func (s *Socket) WriteFrame(frame dto.ClientFrame) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.WriteJSON(frame))
}

// ReadFrame waits for the next frame.
func (s *Socket) ReadFrame() dto.ServerFrame {
	s.t.Helper()
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(frameTimeout)))
	var frame dto.ServerFrame
	require.NoError(s.t, s.Conn.ReadJSON(&frame))
	return frame
}

// ReadCloseCode discards frames until the server closes the socket, and returns the close code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	// The default handler replies, which fails once the server has closed the connection.
	s.Conn.SetCloseHandler(func(int, string) error { return nil })
	err := s.Conn.SetReadDeadline(time.Now().Add(frameTimeout))
	for err == nil {
		_, _, err = s.Conn.ReadMessage()
	}
	var closeErr *websocket.CloseError
	require.ErrorAs(s.t, err, &closeErr)
	return closeErr.Code
}
