package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

func (f deviceFixture) setQuietHours(start, end string) {
	f.device.UpdateUser(dto.UpdateUserRequest{TimeZone: new("America/New_York"), QuietStart: &start, QuietEnd: &end})
}

func TestToggleAndQuietHoursOfEachNotificationType(t *testing.T) {
	t.Parallel()
	const suppressed, silent, audible = "suppressed", "silent", "audible"
	for notificationType, expected := range map[dto.NotificationType]struct{ toggle, inQuietHours string }{
		dto.NotificationOwnDogOut:         {"", silent},
		dto.NotificationOwnDogIn:          {"", silent},
		dto.NotificationMemberJoined:      {"", suppressed},
		dto.NotificationStillOut:          {"", audible},
		dto.NotificationNearbyDogOut:      {"notifyNearby", suppressed},
		dto.NotificationConflictingDogOut: {"notifyNearby", audible},
		dto.NotificationDogWaiting:        {"notifyNearby", audible},
		dto.NotificationAllClear:          {"", audible},
		dto.NotificationMessage:           {"notifyMessages", suppressed},
		dto.NotificationReport:            {"notifyMessages", suppressed},
		dto.NotificationPlanReminder:      {"notifyPlans", audible},
	} {
		getOutcome := func(f deviceFixture) string {
			f.server.Clock.Advance(5 * time.Minute)
			previousCount := len(f.device.ListPushes())
			f.notifyHousehold(notificationType)
			switch pushes := f.device.ListPushes()[previousCount:]; {
			case len(pushes) == 0:
				return suppressed
			case pushes[0].Silent:
				return silent
			default:
				return audible
			}
		}
		t.Run(string(notificationType)+" toggle", func(t *testing.T) {
			t.Parallel()
			f := newDeviceFixture(t)

			for _, toggle := range []string{"notifyNearby", "notifyMessages", "notifyPlans"} {
				settings := testserver.Fields{"notifyNearby": true, "notifyMessages": true, "notifyPlans": true}
				settings[toggle] = false
				f.device.Patch("/me", settings).RequireSuccess()

				assert.Equal(t, toggle == expected.toggle, getOutcome(f) == suppressed, toggle)
			}
		})
		t.Run(string(notificationType)+" quiet hours", func(t *testing.T) {
			t.Parallel()
			f := newDeviceFixture(t)

			f.setQuietHours("09:00", "11:00")

			assert.Equal(t, expected.inQuietHours, getOutcome(f))
		})
	}
}

func TestQuietHoursFollowUserTimeZoneInWinterAndSummer(t *testing.T) {
	t.Parallel()
	for instant, expectedCount := range map[string]int{
		"2027-01-12T21:59:00-05:00": 1, "2027-07-12T21:59:00-04:00": 1,
		"2027-01-12T22:00:00-05:00": 0, "2027-07-12T22:00:00-04:00": 0,
		"2027-01-13T06:59:00-05:00": 0, "2027-07-13T06:59:00-04:00": 0,
		"2027-01-13T07:00:00-05:00": 1, "2027-07-13T07:00:00-04:00": 1,
	} {
		t.Run(instant, func(t *testing.T) {
			t.Parallel()
			f := newDeviceFixture(t)
			f.setQuietHours("22:00", "07:00")
			f.setClock(t, instant)

			f.notifyHousehold(dto.NotificationNearbyDogOut)

			assert.Len(t, f.device.ListPushes(), expectedCount)
		})
	}
}

func TestNotificationDelayedIntoQuietHoursIsSilent(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.setQuietHours("10:30", "12:00")
	f.notifyHousehold(dto.NotificationMessage)

	f.server.Clock.Advance(time.Hour)

	assert.True(t, f.device.ListPushes()[0].Silent)
}

func TestNearbyAlertWindowLasts5Minutes(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	var pushCounts []int
	for _, delay := range []time.Duration{0, 5*time.Minute - time.Second, time.Second, time.Second} {
		f.server.Clock.Advance(delay)
		f.notifyHousehold(dto.NotificationNearbyDogOut)
		pushCounts = append(pushCounts, len(f.device.ListPushes()))
	}

	assert.Equal(t, []int{1, 1, 2, 2}, pushCounts)
}

func TestSuppressedNearbyAlertDoesNotStartWindow(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.setQuietHours("09:00", "10:01")
	f.notifyHousehold(dto.NotificationNearbyDogOut)
	require.Empty(t, f.device.ListPushes())
	f.server.Clock.Advance(time.Minute)

	f.notifyHousehold(dto.NotificationNearbyDogOut)

	assert.Len(t, f.device.ListPushes(), 1)
}

func TestMemberJoinedNotifiesOnlyOtherMembers(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	newMember := f.server.CreateUser().RegisterDevice()

	newMember.JoinHousehold(f.home.InviteCode).RequireSuccess()

	assert.Equal(t, "Maya joined your household", f.device.ListPushes(dto.NotificationMemberJoined)[0].Title)
	assert.Empty(t, newMember.ListPushes())
}

func TestMessageNotifiesItsAudienceExceptSenderHousehold(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	senderMember := f.sender.AddMember().RegisterDevice()
	recipient, organizer := f.recipient.Admin.RegisterDevice(), f.organizer.Admin.RegisterDevice()

	f.postToCircle()
	f.postToRecipient()

	assert.Empty(t, senderMember.ListPushes())
	assert.Len(t, organizer.ListPushes(), 1)
	assert.Len(t, recipient.ListPushes(), 2)
}

func TestMessagePayloadNamesSenderTextAndCircle(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)
	device := f.recipient.Admin.RegisterDevice()

	message := f.postToRecipient()

	payload := device.ListPushes()[0]
	assert.Equal(t, dto.PushPayload{
		DeliveryID: payload.DeliveryID, ID: "message:" + f.sender.Admin.UserID + ":" + message.ID,
		Type: dto.NotificationMessage, Title: "Maya (Household at 50 m) to you", Body: message.Text, CircleID: f.circle.ID,
		CreatedAt: testserver.StartTime, ExpiresAt: testserver.StartTime.Add(12 * time.Hour),
	}, payload)
}
