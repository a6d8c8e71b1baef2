package model

import (
	"time"

	"yardlight/server/internal/dto"
)

// PushDevice binds a device token to one session.
type PushDevice struct {
	SessionID   string `gorm:"primaryKey"`
	UserID      string
	DeviceToken string
	Platform    string
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}

// Notification is the content that its deliveries share. An id that does not apply is "".
type Notification struct {
	ID                  string
	PayloadID           string
	Type                dto.NotificationType
	Title               string
	Body                string
	DogID               string
	OutingID            string
	CircleID            string
	NeighborHouseholdID string
	CreatedAt           time.Time
	ExpiresAt           time.Time
}

// Delivery is a notification that one session's device has not received yet.
type Delivery struct {
	NotificationID string `gorm:"primaryKey"`
	SessionID      string `gorm:"primaryKey"`
	// HouseholdID is the household to which the session's user must still belong.
	HouseholdID  string
	FailureCount int
	// NextAttemptAt is nil while a sent payload awaits the device's acknowledgement.
	NextAttemptAt *time.Time
}

// NearbyAlertWindow is the period in which a household gets no further nearbyDogOut notification.
type NearbyAlertWindow struct {
	HouseholdID string `gorm:"primaryKey"`
	EndsAt      time.Time
}
