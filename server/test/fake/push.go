package fake

import (
	"context"
	"sync"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/notification"
)

// Push is one recorded send.
type Push struct {
	Token   string          `json:"token"`
	Payload dto.PushPayload `json:"payload"`
}

// PushSender records payloads instead of sending them. The zero value is ready to use.
type PushSender struct {
	mutex        sync.Mutex
	pushes       []Push
	queuedErrors []error
}

// Send implements notification.PushSender.
func (s *PushSender) Send(_ context.Context, token notification.DeviceToken, payload dto.PushPayload) (notification.SendResult, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queuedErrors) > 0 {
		err := s.queuedErrors[0]
		s.queuedErrors = s.queuedErrors[1:]
		return 0, err
	}
	s.pushes = append(s.pushes, Push{Token: token.Value, Payload: payload})
	return notification.Accepted, nil
}

// QueueErrors makes the next calls of Send fail, each with one of errs.
func (s *PushSender) QueueErrors(errs ...error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.queuedErrors = append(s.queuedErrors, errs...)
}

// ListPushes returns every recorded send, oldest first.
func (s *PushSender) ListPushes() []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Push{}, s.pushes...)
}

// ListPayloads returns the payloads sent to deviceToken, oldest first.
func (s *PushSender) ListPayloads(deviceToken string) []dto.PushPayload {
	var payloads []dto.PushPayload
	for _, push := range s.ListPushes() {
		if push.Token == deviceToken {
			payloads = append(payloads, push.Payload)
		}
	}
	return payloads
}
