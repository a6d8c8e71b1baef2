package model

import (
	"time"

	"yardlight/server/internal/dto"
)

// Message is a message to a circle, or to ToHouseholdID only. A sender's id is nil once deleted.
type Message struct {
	ID              string
	CircleID        string
	FromHouseholdID *string
	FromUserID      *string
	ToHouseholdID   *string
	Template        *dto.Template
	Text            string
	CreatedAt       time.Time
}

// HiddenMessage hides a message from one user.
type HiddenMessage struct {
	MessageID string `gorm:"primaryKey"`
	UserID    string `gorm:"primaryKey"`
}

// MessageReport is one user's report. It is kept when dismissed, so that the user cannot reopen it.
type MessageReport struct {
	MessageID string `gorm:"primaryKey"`
	UserID    string `gorm:"primaryKey"`
	CircleID  string
	Dismissed bool
}
