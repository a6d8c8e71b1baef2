package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

func TestAccountDeletionErasesMessage(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	request := dto.CreateMessageRequest{Text: "Thanks!", Template: new(dto.TemplateThanks)}
	posted := testserver.Decode[dto.Message](f.sender.Admin.PostMessage(f.circle, request))

	f.sender.Admin.Delete("/me").RequireSuccess()

	expected := dto.Message{ID: posted.ID, CircleID: posted.CircleID, CreatedAt: posted.CreatedAt, Cursor: posted.Cursor}
	assert.Equal(t, []dto.Message{expected}, f.recipient.Admin.ListMessages(f.circle))
}

func TestAccountDeletionErasesUndeliveredPayloads(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	f.recipient.Admin.RegisterDevice()
	f.postToCircle()
	require.Equal(t, 1, f.server.CountRows("notifications"))

	f.sender.Admin.Delete("/me").RequireSuccess()

	assert.Zero(t, f.server.CountRows("notifications"))
}

func TestDirectMessageStaysPrivateWhenItsHouseholdIsDeleted(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	f.postToRecipient()
	f.recipient.Admin.CreateDirectMessage(f.circle, f.sender, "Of course")

	f.recipient.Admin.Delete(f.recipient.Path).RequireSuccess()

	assert.Empty(t, f.organizer.Admin.ListMessages(f.circle))
}
