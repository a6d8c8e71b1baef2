package dto

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// NotificationType selects the channel, the buttons and the target screen in the app.
type NotificationType string

// Values of NotificationType.
const (
	NotificationOwnDogOut         NotificationType = "ownDogOut"
	NotificationOwnDogIn          NotificationType = "ownDogIn"
	NotificationMemberJoined      NotificationType = "memberJoined"
	NotificationStillOut          NotificationType = "stillOut"
	NotificationNearbyDogOut      NotificationType = "nearbyDogOut"
	NotificationConflictingDogOut NotificationType = "conflictingDogOut"
	NotificationDogWaiting        NotificationType = "dogWaiting"
	NotificationAllClear          NotificationType = "allClear"
	NotificationMessage           NotificationType = "message"
	NotificationReport            NotificationType = "report"
	NotificationPlanReminder      NotificationType = "planReminder"
)

// Schema implements huma.SchemaProvider.
func (NotificationType) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(
		NotificationOwnDogOut, NotificationOwnDogIn, NotificationMemberJoined,
		NotificationStillOut, NotificationNearbyDogOut, NotificationConflictingDogOut,
		NotificationDogWaiting, NotificationAllClear, NotificationMessage,
		NotificationReport, NotificationPlanReminder,
	)
}

// RegisterDeviceRequest binds a device token to the caller's session.
type RegisterDeviceRequest struct {
	DeviceToken string `json:"deviceToken" minLength:"1" maxLength:"512"`
	Platform    string `json:"platform" enum:"ios,android"`
}

// PushPayload is one notification for one device.
type PushPayload struct {
	DeliveryID string           `json:"deliveryId" doc:"Unique per payload; the device acknowledges it."`
	ID         string           `json:"id" doc:"A notification replaces an earlier one or a local reminder with this id: own-dog:{dogId}, still-out:{outingId}, wait:{dogId}, plan:{planId}:{YYYY-MM-DD}. For type nearbyDogOut it is nearby-dog:{dogId}, and for type message it ends with the message's id."`
	Type       NotificationType `json:"type"`
	Title      string           `json:"title"`
	Body       string           `json:"body"`
	Silent     bool             `json:"silent" doc:"Display without sound or vibration."`
	CreatedAt  time.Time        `json:"createdAt"`
	ExpiresAt  time.Time        `json:"expiresAt"`
	DogID      string           `json:"dogId,omitempty" doc:"The recipient's own dog that the buttons act on."`
	OutingID   string           `json:"outingId,omitempty" doc:"That dog's open outing."`
	CircleID   string           `json:"circleId,omitempty"`
}

// Values of ClientFrame.Type and ServerFrame.Type.
const (
	FrameAuthenticate = "authenticate"
	FrameAcknowledge  = "acknowledge"
	FrameReady        = "ready"
	FrameSync         = "sync"
	FrameHeartbeat    = "heartbeat"
	FramePush         = "push"
)

// ClientFrame is a WebSocket frame from the app. The first one must be authenticate.
type ClientFrame struct {
	Type       string `json:"type" enum:"authenticate,acknowledge"`
	Token      string `json:"token,omitempty"`
	DeliveryID string `json:"deliveryId,omitempty"`
}

// ServerFrame is a WebSocket frame from the server: ready once authenticated, and a heartbeat
// every 30 seconds. Close code 4401 means that the session is invalid or revoked.
type ServerFrame struct {
	Type    string       `json:"type" enum:"ready,sync,heartbeat,push"`
	Payload *PushPayload `json:"payload,omitempty"`
}
