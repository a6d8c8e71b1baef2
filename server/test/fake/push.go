package fake

import (
	"context"
	"slices"
	"sync"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/notification"
)

// PushSender records payloads instead of sending them. The zero value is ready to use.
type PushSender struct {
	mutex           sync.Mutex
	payloadsByToken map[string][]dto.PushPayload
	queuedErrors    []error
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
	if s.payloadsByToken == nil {
		s.payloadsByToken = map[string][]dto.PushPayload{}
	}
	s.payloadsByToken[token.Value] = append(s.payloadsByToken[token.Value], payload)
	return notification.Accepted, nil
}

// QueueErrors makes the next calls of Send fail, each with one of errs.
func (s *PushSender) QueueErrors(errs ...error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.queuedErrors = append(s.queuedErrors, errs...)
}

// ListPayloads returns the payloads sent to deviceToken, oldest first.
func (s *PushSender) ListPayloads(deviceToken string) []dto.PushPayload {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.payloadsByToken[deviceToken])
}
