package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func hideMessage(user *testserver.Client, message dto.Message) *testserver.Response {
	return user.Post("/messages/"+message.ID+"/hide", nil)
}

func reportMessage(user *testserver.Client, message dto.Message) *testserver.Response {
	return user.Post("/messages/"+message.ID+"/report", nil)
}

func dismissReports(user *testserver.Client, message dto.Message) *testserver.Response {
	return user.Delete("/messages/" + message.ID + "/report")
}

func deleteMessage(user *testserver.Client, message dto.Message) *testserver.Response {
	return user.Delete("/messages/" + message.ID)
}

func (f threadFixture) postReportedDirectMessage() dto.Message {
	message := f.postToRecipient()
	reportMessage(f.recipient.Admin, message).RequireSuccess()
	return message
}

func (f threadFixture) listReports() []dto.Report {
	return testserver.Decode[dto.ReportPage](f.organizer.Admin.Get(f.circle.Path + "/reports")).Items
}

func TestHidingMessageAffectsOnlyThatUser(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	message := f.postToCircle()

	for range 2 {
		hideMessage(f.recipient.Admin, message).RequireSuccess()
	}

	assert.Empty(t, f.recipient.Admin.CreateSession().ListMessages(f.circle))
	assert.Len(t, f.recipient.AddMember().ListMessages(f.circle), 1)
}

func TestReportShowsOnlyThatMessageToOrganizer(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	f.postToRecipient()

	message := f.postReportedDirectMessage()

	reports := f.listReports()
	require.Len(t, reports, 1)
	assert.Equal(t, message.ID, reports[0].Message.ID)
	assert.Empty(t, f.organizer.Admin.ListMessages(f.circle))
}

func TestReportOfDirectMessageOmitsRecipient(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	expected := f.postReportedDirectMessage()

	expected.ToHouseholdID, expected.ToHouseholdName = nil, ""
	assert.Equal(t, []dto.Report{{Message: expected, IsDirect: true, ReportCount: 1}}, f.listReports())
}

func TestReportOfCircleMessageIsNotDirect(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	reportMessage(f.recipient.Admin, f.postToCircle()).RequireSuccess()

	assert.False(t, f.listReports()[0].IsDirect)
}

func TestOnlyReporterSeesMessageAsReported(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	f.postReportedDirectMessage()

	assert.True(t, f.recipient.Admin.ListMessages(f.circle)[0].Reported)
	assert.False(t, f.sender.Admin.ListMessages(f.circle)[0].Reported)
}

func TestReportCountsEachUserOnce(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	message := f.postReportedDirectMessage()

	reportMessage(f.recipient.Admin, message).RequireSuccess()
	reportMessage(f.recipient.AddMember(), message).RequireSuccess()

	assert.Equal(t, 2, f.listReports()[0].ReportCount)
}

func TestOrganizerIsNotifiedOncePerReportedMessage(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	device := f.organizer.Admin.RegisterDevice()
	message := f.postReportedDirectMessage()
	require.Len(t, device.ListPushes(dto.NotificationReport), 1)

	reportMessage(f.recipient.AddMember(), message).RequireSuccess()

	assert.Len(t, device.ListPushes(), 1)
}

func TestOrganizerHouseholdIsNotNotifiedOfItsOwnReport(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	device := f.organizer.AddMember().RegisterDevice()

	reportMessage(f.organizer.Admin, f.postToCircle()).RequireSuccess()

	assert.Empty(t, device.ListPushes(dto.NotificationReport))
}

func TestReporterCannotReopenDismissedReport(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	message := f.postReportedDirectMessage()
	dismissReports(f.organizer.Admin, message).RequireSuccess()

	reportMessage(f.recipient.Admin, message).RequireSuccess()

	assert.Empty(t, f.listReports())
}

func TestOnlyOrganizerReviewsReports(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	dismissReports(f.sender.Admin, f.postReportedDirectMessage()).RequireProblem(problem.Forbidden)
	f.sender.Admin.Get(f.circle.Path + "/reports").RequireProblem(problem.Forbidden)
}

func TestAuthorCannotReportOwnMessage(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	reportMessage(f.sender.Admin, f.postToCircle()).RequireProblem(problem.Forbidden)
}

func TestInvisibleMessageIsRefusedLikeUnknownOne(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	for _, message := range []dto.Message{f.postToRecipient(), {ID: uuid.NewString()}} {
		hideMessage(f.organizer.Admin, message).RequireProblem(problem.Forbidden)
		reportMessage(f.organizer.Admin, message).RequireProblem(problem.Forbidden)
		deleteMessage(f.organizer.Admin, message).RequireProblem(problem.Forbidden)
	}
}

func TestAuthorOrOrganizerDeletesMessage(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	deleteMessage(f.sender.Admin, f.postToCircle()).RequireSuccess()
	deleteMessage(f.organizer.Admin, f.postToCircle()).RequireSuccess()
	deleteMessage(f.organizer.Admin, f.postReportedDirectMessage()).RequireSuccess()

	assert.Empty(t, f.recipient.Admin.ListMessages(f.circle))
	assert.Empty(t, f.listReports())
}

func TestOtherUsersCannotDeleteMessage(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	for _, user := range []*testserver.Client{f.recipient.Admin, f.sender.AddMember(), f.server.CreateHousehold(20).Admin} {
		deleteMessage(user, f.postToCircle()).RequireProblem(problem.Forbidden)
	}
}

func TestDeletingMessageWithdrawsItsNotifications(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	recipientDevice, organizerDevice := f.recipient.Admin.RegisterDevice(), f.organizer.Admin.RegisterDevice()

	deleteMessage(f.sender.Admin, f.postReportedDirectMessage()).RequireSuccess()

	assert.Empty(t, recipientDevice.ListPushes())
	assert.Empty(t, organizerDevice.ListPushes())
}
