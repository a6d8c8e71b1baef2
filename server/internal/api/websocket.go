package api

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/fasthttp/websocket"
	fiberwebsocket "github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/realtime"
)

const (
	authenticationTimeout = 10 * time.Second
	heartbeatInterval     = 30 * time.Second
	pongTimeout           = 75 * time.Second
	frameWriteTimeout     = 10 * time.Second
	maxClientFrameBytes   = 1024
	closeUnauthenticated  = 4401
)

var errReadEnded = errors.New("no valid client frame")

func (h *handlers) registerWebSocketRoute(server *fiber.App) {
	// Without KeepHijackedConns, Close does nothing and a socket ends when its handler returns.
	server.Server().KeepHijackedConns = true
	server.Get("/ws", fiberwebsocket.New(
		func(pooled *fiberwebsocket.Conn) { h.startSocket(pooled.Conn) },
		fiberwebsocket.Config{WriteBufferPool: new(sync.Pool)},
	))
}

// startSocket hands conn to a reader and a writer goroutine and returns, so that an idle socket
// holds neither the HTTP request nor the stack that authentication grew. Each goroutine ends the
// other: the reader by closing the subscription, the writer by closing conn.
func (h *handlers) startSocket(conn *websocket.Conn) {
	defer h.recoverSocketPanic(conn)
	conn.SetReadLimit(maxClientFrameBytes)
	caller, subscription, err := h.subscribeSocket(conn)
	if err != nil {
		closeSocket(conn, err)
		return
	}
	var writer sync.WaitGroup
	writer.Go(func() { closeSocket(conn, h.runWriteLoop(conn, subscription)) })
	started := make(chan struct{})
	defer close(started)
	go func() {
		<-started
		h.runReadLoop(conn, caller)
		subscription.Close(errReadEnded)
		writer.Wait()
		h.Hub.Unsubscribe(subscription)
	}()
	h.Hub.OnConnect(caller)
}

func (h *handlers) recoverSocketPanic(conn *websocket.Conn) {
	if value := recover(); value != nil {
		h.logPanic(value)
		closeSocket(conn, problem.New(problem.Internal))
	}
}

// subscribeSocket authenticates the first frame and registers the socket with the hub.
func (h *handlers) subscribeSocket(conn *websocket.Conn) (authorization.Caller, *realtime.Subscription, error) {
	timer := h.Clock.AfterFunc(authenticationTimeout, func() { closeSocket(conn, errReadEnded) })
	var frame dto.ClientFrame
	err := conn.ReadJSON(&frame)
	timer.Stop()
	if err != nil || frame.Type != dto.FrameAuthenticate {
		return authorization.Caller{}, nil, errReadEnded
	}
	caller, err := h.Auth.Authenticate(context.Background(), frame.Token)
	if err != nil {
		return caller, nil, err
	}
	subscription, err := h.Hub.Subscribe(caller)
	if err != nil {
		return caller, nil, err
	}
	// A revocation between Authenticate and Subscribe found no socket to close.
	if _, err := h.Auth.Authenticate(context.Background(), frame.Token); err != nil {
		h.Hub.Unsubscribe(subscription)
		return caller, nil, err
	}
	return caller, subscription, nil
}

func (h *handlers) runReadLoop(conn *websocket.Conn, caller authorization.Caller) {
	defer h.recoverSocketPanic(conn)
	// Connection deadlines are in system time, not in the injected clock's.
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	for {
		var frame dto.ClientFrame
		if extendDeadline("") != nil || conn.ReadJSON(&frame) != nil {
			return
		}
		if frame.Type == dto.FrameAcknowledge {
			h.Hub.OnAcknowledge(caller, frame.DeliveryID)
		}
	}
}

// runWriteLoop returns the cause for closing the socket.
func (h *handlers) runWriteLoop(conn *websocket.Conn, subscription *realtime.Subscription) error {
	ticker := h.Clock.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	var err error
	for err == nil {
		select {
		case <-subscription.Changed():
			err = writeQueuedFrames(conn, subscription)
		case <-ticker.Chan():
			err = writeHeartbeat(conn)
		}
	}
	return err
}

func writeQueuedFrames(conn *websocket.Conn, subscription *realtime.Subscription) error {
	frames, err := subscription.TakeFrames()
	if err != nil {
		return err
	}
	for _, frame := range frames {
		if err := writeFrame(conn, frame); err != nil {
			return err
		}
	}
	return nil
}

// writeHeartbeat sends a ping, by which the server detects a dead peer, and a heartbeat frame,
// by which the app does: JavaScript cannot observe pings.
func writeHeartbeat(conn *websocket.Conn) error {
	if err := conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	return writeFrame(conn, dto.ServerFrame{Type: dto.FrameHeartbeat})
}

func writeFrame(conn *websocket.Conn, frame dto.ServerFrame) error {
	if err := conn.SetWriteDeadline(time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(frame)
}

// closeSocket ignores errors, because the peer is often already gone.
func closeSocket(conn *websocket.Conn, cause error) {
	message := websocket.FormatCloseMessage(getCloseCode(cause), "")
	_ = conn.WriteControl(websocket.CloseMessage, message, time.Now().Add(frameWriteTimeout))
	_ = conn.Close()
}

func getCloseCode(cause error) int {
	switch {
	case errors.Is(cause, realtime.ErrSessionRevoked), problem.HasCode(cause, problem.Unauthenticated):
		return closeUnauthenticated
	case errors.Is(cause, realtime.ErrShutdown):
		return websocket.CloseGoingAway
	case errors.Is(cause, errReadEnded), errors.Is(cause, realtime.ErrSocketLimit):
		return websocket.ClosePolicyViolation
	default:
		return websocket.CloseTryAgainLater
	}
}
