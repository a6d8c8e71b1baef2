package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// sendTimeout is under the app's 10-second request timeout, so that the user sees the cause.
const sendTimeout = 8 * time.Second

// SMTPConfig locates the SMTP server. Username is empty when it needs no authentication.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender is the production Sender.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender returns a sender that requires TLS, except to a relay on the same machine.
// Port 465 uses implicit TLS, and other ports use STARTTLS.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	tlsPolicy, authType := gomail.TLSMandatory, gomail.SMTPAuthAutoDiscover
	if config.Host == "localhost" || net.ParseIP(config.Host).IsLoopback() {
		tlsPolicy, authType = gomail.NoTLS, gomail.SMTPAuthPlain
	}
	if config.Username == "" {
		authType = gomail.SMTPAuthNoAuth
	}
	client, err := gomail.NewClient(config.Host,
		gomail.WithPort(config.Port),
		gomail.WithTimeout(sendTimeout),
		gomail.WithTLSPolicy(tlsPolicy),
		gomail.WithSMTPAuth(authType),
		gomail.WithUsername(config.Username),
		gomail.WithPassword(config.Password),
	)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %s and SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	client.SetSSL(config.Port == gomail.DefaultPortSSL)
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send implements Sender. Its error is safe to log: the recipient's address is removed.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetGenHeader("Auto-Submitted", "auto-generated")
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	mimeMessage.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	err := errors.Join(mimeMessage.From(s.from), mimeMessage.To(message.To))
	if err == nil {
		err = s.client.DialAndSendWithContext(ctx, mimeMessage)
	}
	if err != nil {
		return fmt.Errorf("send e-mail: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}
