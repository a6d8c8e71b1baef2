package mail

import (
	"io"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const unknownRecipient = "unknown@example.com"

// smtpSession records one delivery, and sends a copy of itself to deliveries.
type smtpSession struct {
	credentials, from, to, data string
	deliveries                  chan<- smtpSession
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.credentials = username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	s.from = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + to}
	}
	s.to = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.data = string(data)
	s.deliveries <- *s
	return err
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }

func listenOnLoopback(t *testing.T) (net.Listener, SMTPConfig) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Yardlight <hello@yardlight.example>"}
}

func startSMTPServer(t *testing.T) (SMTPConfig, <-chan smtpSession) {
	listener, config := listenOnLoopback(t)
	deliveries := make(chan smtpSession, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{deliveries: deliveries}, nil
	}))
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	return config, deliveries
}

func sendCode(t *testing.T, config SMTPConfig, recipient string) error {
	sender, err := NewSMTPSender(config)
	require.NoError(t, err)
	message, err := NewCodeMessage(recipient, "042917", 10*time.Minute)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversCodeInSubjectTextAndHTML(t *testing.T) {
	t.Parallel()
	config, deliveries := startSMTPServer(t)

	require.NoError(t, sendCode(t, config, "maya+dogs@example.com"))

	delivery := <-deliveries
	assert.Equal(t, "hello@yardlight.example", delivery.from)
	assert.Equal(t, "maya+dogs@example.com", delivery.to)
	assert.Contains(t, delivery.data, "Subject: 042917 is your Yardlight code")
	assert.Regexp(t, `(?s)text/plain.*042917.*10 minutes.*text/html.*042917.*10 minutes`, strings.ReplaceAll(delivery.data, "=\r\n", ""))
}

func TestSendAuthenticatesWithConfiguredCredentials(t *testing.T) {
	t.Parallel()
	config, deliveries := startSMTPServer(t)
	config.Username, config.Password = "yardlight", "smtp-password"

	require.NoError(t, sendCode(t, config, "maya@example.com"))

	assert.Equal(t, "yardlight:smtp-password", (<-deliveries).credentials)
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	config, _ := startSMTPServer(t)

	err := sendCode(t, config, unknownRecipient)

	require.ErrorContains(t, err, "no mailbox")
	assert.NotContains(t, err.Error(), unknownRecipient)
}

func TestSendFailsWhenServerDropsConnection(t *testing.T) {
	t.Parallel()
	listener, config := listenOnLoopback(t)
	go func() {
		if conn, err := listener.Accept(); err == nil {
			_ = conn.Close()
		}
	}()

	assert.Error(t, sendCode(t, config, "maya@example.com"))
}

func TestRemoteHostRequiresTLS(t *testing.T) {
	t.Parallel()
	sender, err := NewSMTPSender(SMTPConfig{Host: "smtp.yardlight.example", Port: 587})

	require.NoError(t, err)
	assert.Equal(t, "TLSMandatory", sender.client.TLSPolicy())
}
