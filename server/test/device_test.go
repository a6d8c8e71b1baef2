package test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/app"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/syncversion"
	"yardlight/server/test/testserver"
)

var errSendFailed = errors.New("push service unavailable")

// deviceFixture is a household whose admin has a registered device.
type deviceFixture struct {
	server *testserver.Server
	home   *testserver.Household
	device *testserver.Client
	dogID  string
}

func newDeviceFixture(t *testing.T, overrides ...func(*app.Options)) deviceFixture {
	server := testserver.New(t, overrides...)
	home := server.CreateHousehold(0)
	return deviceFixture{server, home, home.Admin.RegisterDevice(), insertDogRow(server, home, home.Admin)}
}

func (f deviceFixture) newNotification(notificationType dto.NotificationType) notification.Notification {
	return notification.Notification{ID: uuid.NewString(), Type: notificationType, DogID: f.dogID, HouseholdIDs: []string{f.home.ID}}
}

func (f deviceFixture) storeNotifications(notifications ...notification.Notification) {
	f.server.Write(func(tx *database.Tx) error { return f.server.App.Notifications.Store(tx, notifications...) })
}

func (f deviceFixture) notifyHousehold(notificationType dto.NotificationType) {
	f.storeNotifications(f.newNotification(notificationType))
}

// setClock moves the clock without running a job, and keeps the sessions from expiring.
func (f deviceFixture) setClock(t *testing.T, instant string) {
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(t, err)
	f.server.Clock.Advance(f.server.Clock.Until(parsed))
	f.server.Write(func(tx *database.Tx) error { return tx.Exec("UPDATE sessions SET last_used_at = ?", tx.Now).Error })
}

func (f deviceFixture) registerTokenForAnotherUser() {
	otherUser := f.server.CreateUser()
	otherUser.DeviceToken = f.device.DeviceToken
	otherUser.RegisterDevice()
}

func TestLosingLastDeviceClearsPushEnabled(t *testing.T) {
	t.Parallel()
	for name, deleteDevice := range map[string]func(f deviceFixture, otherSession *testserver.Client){
		"unregistration": func(f deviceFixture, _ *testserver.Client) { f.device.Delete("/devices") },
		"sign-out":       func(f deviceFixture, _ *testserver.Client) { f.device.Post("/auth/logout", nil) },
		"token moved":    func(f deviceFixture, _ *testserver.Client) { f.registerTokenForAnotherUser() },
		"session expiry": func(f deviceFixture, otherSession *testserver.Client) {
			f.server.AdvanceClock(89 * day)
			sendEmptyUpdate(otherSession)
			f.server.AdvanceClock(day)
		},
		"token dropped": func(f deviceFixture, _ *testserver.Client) { f.sendWithFailures(3) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDeviceFixture(t)
			otherSession := f.device.CreateSession()
			require.True(t, readAccount(otherSession).PushEnabled)
			previousVersions := readVersions(f.server, otherSession, syncversion.Profiles)

			deleteDevice(f, otherSession)

			assert.NotEqual(t, previousVersions, readVersions(f.server, otherSession, syncversion.Profiles))
			assert.False(t, readAccount(otherSession).PushEnabled)
		})
	}
}

func TestPushEnabledRemainsWhileAnotherDeviceIsRegistered(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.device.CreateSession().RegisterDevice()

	f.device.Delete("/devices").RequireSuccess()

	assert.True(t, readAccount(f.device).PushEnabled)
}

func TestSignedOutDeviceReceivesNothingAfterAnotherUserSignsIn(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	otherDevice := f.device.CreateSession().RegisterDevice()
	f.device.Post("/auth/logout", nil).RequireSuccess()
	f.registerTokenForAnotherUser()

	f.notifyHousehold(dto.NotificationOwnDogOut)

	assert.Empty(t, f.device.ListPushes())
	assert.Len(t, otherDevice.ListPushes(), 1)
}

func TestStoredNotificationDoesNotFollowTokenToAnotherUser(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.notifyHousehold(dto.NotificationOwnDogOut)

	f.registerTokenForAnotherUser()

	assert.Empty(t, f.device.ListPushes())
}

func TestStoredNotificationGoesToNewTokenOfSession(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	previousToken := f.device.DeviceToken
	f.notifyHousehold(dto.NotificationOwnDogOut)

	f.device.DeviceToken = "rotated-token"
	f.device.RegisterDevice()

	assert.Len(t, f.device.ListPushes(), 1)
	assert.Empty(t, f.server.Push.ListPayloads(previousToken))
}
