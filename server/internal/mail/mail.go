// Package mail composes and sends the server's e-mail.
package mail

import "context"

// Message is an e-mail with a plain-text body and an HTML alternative.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers a Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
