package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
	"time"
)

const codeText = `Here is your code to sign in to Yardlight:

%s

Enter it in the app within %d minutes. It works once, and it's just for you, so please don't share it.

Didn't ask for a code? You can ignore this e-mail.
`

//go:embed code_message.html
var codeHTML string

var codeTemplate = template.Must(template.New("code").Parse(codeHTML))

// NewCodeMessage returns the e-mail that carries a one-time sign-in code.
func NewCodeMessage(recipient, code string, lifetime time.Duration) (Message, error) {
	lifetimeMin := int(lifetime.Minutes())
	var html strings.Builder
	if err := codeTemplate.Execute(&html, map[string]any{"Code": code, "LifetimeMin": lifetimeMin}); err != nil {
		return Message{}, fmt.Errorf("render code e-mail: %w", err)
	}
	return Message{
		To:      recipient,
		Subject: code + " is your Yardlight code",
		Text:    fmt.Sprintf(codeText, code, lifetimeMin),
		HTML:    html.String(),
	}, nil
}
