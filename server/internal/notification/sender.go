package notification

import (
	"context"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/realtime"
)

// DeviceToken is a registered token, with its platform and the session to which it belongs.
type DeviceToken struct {
	Value     string
	Platform  string
	SessionID string
}

// SendResult says whether the server must keep a payload that was sent without an error.
type SendResult int

const (
	// Accepted means that the sender completes the delivery, as a push service does.
	Accepted SendResult = iota
	// AwaitingAcknowledgement keeps the payload stored until the device acknowledges it or it
	// expires. It is sent again each time that the device connects or registers.
	AwaitingAcknowledgement
)

// PushSender sends one payload to one device. Calls are sequential, so a sender that uses the
// network needs a timeout. After an error the payload is retried twice, and then the token is
// dropped: a device that is only offline is not an error.
type PushSender interface {
	Send(ctx context.Context, token DeviceToken, payload dto.PushPayload) (SendResult, error)
}

type socketSender struct {
	hub *realtime.Hub
}

// NewSocketSender returns the PushSender that delivers over the WebSockets of hub.
func NewSocketSender(hub *realtime.Hub) PushSender {
	return socketSender{hub: hub}
}

func (s socketSender) Send(_ context.Context, token DeviceToken, payload dto.PushPayload) (SendResult, error) {
	s.hub.SendToSession(token.SessionID, dto.ServerFrame{Type: dto.FramePush, Payload: &payload})
	return AwaitingAcknowledgement, nil
}
