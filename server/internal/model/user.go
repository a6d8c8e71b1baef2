// Package model declares the GORM row types. The migrations define the schema.
package model

import (
	"time"

	"yardlight/server/internal/dto"
)

// User is an account and its settings.
type User struct {
	ID                  string
	Email               string
	EmailVerified       bool
	PasswordHash        *string
	DisplayName         string
	PushEnabled         bool
	TimeZone            string
	QuietStart          *string
	QuietEnd            *string
	AutoReturnMin       int
	NotifyNearby        bool
	NotifyMessages      bool
	NotifyPlans         bool
	MembershipEndReason *dto.MembershipEndReason
	CreatedAt           time.Time
}

// Session is the row that a JWT names. Deleting it revokes the JWT.
type Session struct {
	ID         string
	UserID     string
	CreatedAt  time.Time
	LastUsedAt time.Time
	// PasswordResetUntil is set by a code sign-in: until then, a new password needs no current one.
	PasswordResetUntil *time.Time
}

// EmailCode is the latest one-time code that was sent to an address.
type EmailCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}
