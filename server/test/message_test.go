package test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/message"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// threadFixture is a circle of three households.
type threadFixture struct {
	server                       *testserver.Server
	circle                       testserver.Circle
	organizer, sender, recipient *testserver.Household
}

func newThreadFixture(t *testing.T) threadFixture {
	server := testserver.New(t)
	organizer, sender, recipient := server.CreateHousehold(0), server.CreateHousehold(50), server.CreateHousehold(150)
	return threadFixture{server, organizer.CreateCircle(sender, recipient), organizer, sender, recipient}
}

func (f threadFixture) postToCircle() dto.Message {
	return f.sender.Admin.CreateMessage(f.circle, "Letting Rex out now")
}

func (f threadFixture) postToRecipient() dto.Message {
	return f.sender.Admin.CreateDirectMessage(f.circle, f.recipient, "Could you wait 10 minutes?")
}

// postMixedMessages rotates through the three kinds that the recipient sees, and returns them newest first.
func (f threadFixture) postMixedMessages(messageCount int) []dto.Message {
	postReply := func() dto.Message { return f.recipient.Admin.CreateDirectMessage(f.circle, f.sender, "Thanks!") }
	posts := []func() dto.Message{f.postToCircle, f.postToRecipient, postReply}
	var messages []dto.Message
	for index := range messageCount {
		f.server.Clock.Advance(3 * time.Second)
		messages = append(messages, posts[index%len(posts)]())
	}
	slices.Reverse(messages)
	return messages
}

func (f threadFixture) readLatestMessages(user *testserver.Client) []dto.Message {
	return testserver.Read(f.server, func(tx *database.Tx) ([]dto.Message, error) { return message.ListLatest(tx, user.UserID) })
}

func TestMessageReachesCircleWithSenderAndTemplate(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	request := dto.CreateMessageRequest{ID: uuid.NewString(), Text: " Thanks! ", Template: new(dto.TemplateThanks)}

	created := testserver.Decode[dto.Message](f.sender.Admin.PostMessage(f.circle, request).RequireStatus(http.StatusCreated))

	assert.Equal(t, []dto.Message{{
		ID: request.ID, CircleID: f.circle.ID, FromHouseholdID: &f.sender.ID, FromHouseholdName: f.sender.Name,
		FromUserID: &f.sender.Admin.UserID, FromDisplayName: "Maya", Template: request.Template, Text: "Thanks!",
		CreatedAt: testserver.StartTime, Cursor: created.Cursor,
	}}, f.recipient.Admin.ListMessages(f.circle))
}

func TestMessageTextHas1To280CodePoints(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	f.sender.Admin.PostMessage(f.circle, dto.CreateMessageRequest{Text: strings.Repeat("🐕", 280)}).RequireSuccess()
	for _, text := range []string{" \n ", strings.Repeat("a", 281)} {
		f.sender.Admin.PostMessage(f.circle, dto.CreateMessageRequest{Text: text}).RequireInvalidField("text")
	}
}

func TestRetriedMessageIsPostedAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	device := f.recipient.Admin.RegisterDevice()
	request := dto.CreateMessageRequest{ID: uuid.NewString(), Text: "Hello"}

	for range 2 {
		f.sender.Admin.PostMessage(f.circle, request).RequireStatus(http.StatusCreated)

		assert.Len(t, device.ListMessages(f.circle), 1)
		assert.Len(t, device.ListPushes(), 1)
	}
}

func TestMessageIDOfAnotherAuthorIsTaken(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	request := dto.CreateMessageRequest{ID: f.postToRecipient().ID, Text: "Hello"}

	f.organizer.Admin.PostMessage(f.circle, request).RequireProblem(problem.IDTaken)
}

func TestUserPostsAtMost20MessagesPerMinute(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	request := dto.CreateMessageRequest{Text: "Hello"}
	for range 20 {
		f.postToCircle()
	}

	f.sender.Admin.PostMessage(f.circle, request).RequireProblem(problem.MessageRateLimit)
	f.server.Clock.Advance(time.Minute)
	f.sender.Admin.PostMessage(f.circle, request).RequireSuccess()
}

func TestMessagesWithinOneMillisecondKeepTheirOrder(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	var expected []dto.Message
	for index := range 15 {
		expected = slices.Insert(expected, 0, f.sender.Admin.CreateMessage(f.circle, strconv.Itoa(index)))
	}

	assert.Equal(t, expected, f.recipient.Admin.ListMessages(f.circle))
}

func TestMessagesAreVisibleFromJoinedAt(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	f.postToCircle()
	f.server.Clock.Advance(time.Second)
	newcomer := f.server.CreateHousehold(200).Admin

	newcomer.JoinCircle(f.circle.InviteCode).RequireSuccess()

	assert.Equal(t, []dto.Message{f.postToCircle()}, newcomer.ListMessages(f.circle))
}

func TestDirectMessageIsVisibleOnlyToItsTwoHouseholds(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	expected := []dto.Message{f.postToRecipient()}

	assert.Equal(t, expected, f.sender.AddMember().ListMessages(f.circle))
	assert.Equal(t, expected, f.recipient.Admin.ListMessages(f.circle))
	assert.Empty(t, f.organizer.Admin.ListMessages(f.circle))
}

func TestDirectMessageNeedsAnotherHouseholdOfTheCircle(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	for _, householdID := range []string{f.sender.ID, f.server.CreateHousehold(20).ID, uuid.NewString()} {
		request := dto.CreateMessageRequest{Text: "Hello", ToHouseholdID: &householdID}
		f.sender.Admin.PostMessage(f.circle, request).RequireInvalidField("toHouseholdId")
	}
}

func TestRemovedHouseholdCannotReadOrPostMessages(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	f.organizer.Admin.RemoveHousehold(f.circle, f.sender).RequireSuccess()

	f.sender.Admin.Get(f.circle.Path + "/messages").RequireProblem(problem.Forbidden)
	f.sender.Admin.PostMessage(f.circle, dto.CreateMessageRequest{Text: "Hello"}).RequireProblem(problem.Forbidden)
}

func TestMessagePagesHaveNoGapOrRepeatAfterNewMessage(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	expected := f.postMixedMessages(55)
	firstPage := testserver.Decode[dto.MessagePage](f.recipient.Admin.Get(f.circle.Path + "/messages"))
	require.Equal(t, dto.MessagePage{Items: expected[:50], NextCursor: expected[49].Cursor}, firstPage)
	f.postToCircle()

	response := f.recipient.Admin.Get(f.circle.Path + "/messages?cursor=" + firstPage.NextCursor)

	assert.Equal(t, dto.MessagePage{Items: expected[50:]}, testserver.Decode[dto.MessagePage](response))
}

func TestInvalidMessageCursorIsRejected(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	for _, path := range []string{"/messages?cursor=!", "/messages?cursor=MTIz", "/reports?cursor=abc"} {
		f.organizer.Admin.Get(f.circle.Path + path).RequireInvalidField("cursor")
	}
}

func TestLatestMessagesAre50OfEachCircle(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	otherCircleMessage := f.recipient.Admin.CreateMessage(f.recipient.CreateCircle(), "Hello")

	messages := f.postMixedMessages(51)

	assert.ElementsMatch(t, append(messages[:50], otherCircleMessage), f.readLatestMessages(f.recipient.Admin))
}
