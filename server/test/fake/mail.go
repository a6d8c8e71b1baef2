// Package fake holds the in-memory adapters that the tests and the dev server pass to the app.
package fake

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"yardlight/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// MailSender records messages instead of sending them. The zero value is ready to use.
type MailSender struct {
	mutex    sync.Mutex
	messages []mail.Message
	hook     func(mail.Message) error
}

// Send implements mail.Sender.
func (s *MailSender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	hook := s.hook
	s.mutex.Unlock()
	if hook != nil {
		if err := hook(message); err != nil {
			return err
		}
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	return nil
}

// SetHook makes each Send call hook first, and fail with its error. nil removes the hook.
func (s *MailSender) SetHook(hook func(mail.Message) error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.hook = hook
}

// ListMessages returns the recorded messages, oldest first.
func (s *MailSender) ListMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// FindLatestCode returns the last one-time code sent to email, or "".
func (s *MailSender) FindLatestCode(email string) string {
	for _, message := range slices.Backward(s.ListMessages()) {
		if message.To == email {
			return ExtractCode(message)
		}
	}
	return ""
}

// ExtractCode returns the one-time code in message.
func ExtractCode(message mail.Message) string {
	return codePattern.FindString(message.Text)
}
