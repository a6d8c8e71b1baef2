package test

import (
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/app"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/notification"
	"yardlight/server/test/testserver"
)

// sendWithFailures stores one notification whose first failureCount sends fail, and runs its retries.
func (f deviceFixture) sendWithFailures(failureCount int) {
	for range failureCount {
		f.server.Push.QueueErrors(errSendFailed)
	}
	f.notifyHousehold(dto.NotificationOwnDogOut)
	for range failureCount + 1 {
		f.server.AdvanceClock(time.Minute)
	}
}

func useSocketSender(options *app.Options) {
	options.NewPushSender = notification.NewSocketSender
}

// readPushFrame skips the frames of other types.
func readPushFrame(socket *testserver.Socket) dto.PushPayload {
	for {
		if frame := socket.ReadFrame(); frame.Type == dto.FramePush {
			return *frame.Payload
		}
	}
}

// readReplayedPayloads opens a socket and returns what it receives before a newly stored sentinel.
func (f deviceFixture) readReplayedPayloads() []dto.PushPayload {
	socket := f.device.OpenSocket()
	// The ready frame can precede the socket's own request for a replay.
	f.device.RegisterDevice()
	sentinel := f.newNotification(dto.NotificationAllClear)
	f.storeNotifications(sentinel)
	var payloads []dto.PushPayload
	for payload := readPushFrame(socket); payload.ID != sentinel.ID; payload = readPushFrame(socket) {
		payloads = append(payloads, payload)
	}
	return payloads
}

func TestFailedSendIsRetriedTwice(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	f.sendWithFailures(2)

	assert.Len(t, f.device.ListPushes(), 1)
}

func TestUnsentNotificationSurvivesRestart(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.notifyHousehold(dto.NotificationOwnDogOut)

	f.server.Restart()

	assert.Len(t, f.device.ListPushes(), 1)
}

func TestExpiredNotificationIsNotSent(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.notifyHousehold(dto.NotificationNearbyDogOut)

	f.server.Clock.Advance(5 * time.Minute)

	assert.Empty(t, f.device.ListPushes())
}

func TestMemberRemovedBeforeDeliveryIsNotNotified(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	member := f.home.AddMember().RegisterDevice()
	f.notifyHousehold(dto.NotificationOwnDogOut)

	f.device.RemoveMember(f.home, member).RequireSuccess()

	assert.Empty(t, member.ListPushes())
}

func TestSocketReceivesPayloadWithoutScheduledJob(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	socket := f.device.OpenSocket()

	f.home.AddMember()

	assert.Equal(t, dto.NotificationMemberJoined, readPushFrame(socket).Type)
}

func TestOfflineDeviceReceivesPayloadOnConnectAfterRestart(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	f.notifyHousehold(dto.NotificationOwnDogOut)
	for range 5 {
		f.server.AdvanceClock(time.Minute)
	}

	f.server.Restart()

	assert.Equal(t, dto.NotificationOwnDogOut, readPushFrame(f.device.OpenSocket()).Type)
}

func TestUnacknowledgedPayloadIsReplayedOnRegistration(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	f.notifyHousehold(dto.NotificationOwnDogOut)
	f.server.AdvanceClock(time.Second)
	socket := f.device.OpenSocket()
	expected := readPushFrame(socket)

	f.device.RegisterDevice()

	assert.Equal(t, expected, readPushFrame(socket))
}

func TestAcknowledgementEndsDeliveryToThatDeviceOnly(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	otherDevice := f.device.CreateSession().RegisterDevice()
	socket := f.device.OpenSocket()
	f.notifyHousehold(dto.NotificationOwnDogOut)
	payload := readPushFrame(socket)

	socket.WriteFrame(dto.ClientFrame{Type: dto.FrameAcknowledge, DeliveryID: payload.DeliveryID})
	// The server answers the close frame only after it has read the acknowledgement.
	require.NoError(t, socket.Conn.WriteMessage(websocket.CloseMessage, nil))
	socket.ReadCloseCode()
	f.server.Restart()

	assert.Empty(t, f.readReplayedPayloads())
	assert.Equal(t, payload, readPushFrame(otherDevice.OpenSocket()))
}

func TestNewerPayloadSupersedesOlderOneWithSameID(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	dogOut, dogIn := f.newNotification(dto.NotificationOwnDogOut), f.newNotification(dto.NotificationOwnDogIn)
	dogIn.ID = dogOut.ID
	f.storeNotifications(dogOut)
	f.server.AdvanceClock(time.Minute)

	f.storeNotifications(dogIn)

	assert.Equal(t, dto.NotificationOwnDogIn, readPushFrame(f.device.OpenSocket()).Type)
}

func TestActorsOwnChangeSupersedesUndeliveredPayload(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	stateChange := f.newNotification(dto.NotificationOwnDogOut)
	f.storeNotifications(stateChange)

	stateChange.Type, stateChange.ExcludedUserID = dto.NotificationOwnDogIn, f.device.UserID
	f.storeNotifications(stateChange)

	assert.Empty(t, f.device.ListPushes())
}

func TestReplayRechecksCircleMembership(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	neighbor := f.server.CreateHousehold(50)
	circle := neighbor.CreateCircle(f.home)
	neighbor.Admin.CreateMessage(circle, "Hello")
	f.notifyOfNeighbor(neighbor)
	f.server.AdvanceClock(time.Second)

	neighbor.Admin.RemoveHousehold(circle, f.home).RequireSuccess()

	assert.Empty(t, f.readReplayedPayloads())
}

func TestNearbyAlertIsSentWhileAnotherCircleIsShared(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	neighbor := f.server.CreateHousehold(50)
	circle := neighbor.CreateCircle(f.home)
	neighbor.CreateCircle(f.home)
	f.notifyOfNeighbor(neighbor)

	f.device.RemoveHousehold(circle, f.home).RequireSuccess()

	assert.Len(t, f.device.ListPushes(), 1)
}

func TestCleanUpJobDeletesExpiredPayloads(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t, useSocketSender)
	f.notifyHousehold(dto.NotificationOwnDogOut)
	f.server.AdvanceClock(time.Minute)
	require.Equal(t, 1, f.server.CountRows("deliveries"))

	f.server.AdvanceClock(time.Hour)

	assert.Zero(t, f.server.CountRows("deliveries")+f.server.CountRows("notifications"))
}

func (f deviceFixture) notifyOfNeighbor(neighbor *testserver.Household) {
	alert := f.newNotification(dto.NotificationNearbyDogOut)
	alert.NeighborHouseholdID = neighbor.ID
	f.storeNotifications(alert)
}
