package model

import "time"

// Household is a home whose members share its dogs.
type Household struct {
	ID          string
	Name        string
	AdminUserID string
	HomeLat     float64
	HomeLng     float64
	TimeZone    string
	InviteCode  string
	CreatedAt   time.Time
}

// Membership assigns a user to a household. The role follows from Household.AdminUserID.
type Membership struct {
	UserID      string `gorm:"primaryKey"`
	HouseholdID string
	JoinedAt    time.Time
}

// Circle is a group of households that see each other's dogs.
type Circle struct {
	ID                   string
	Name                 string
	OrganizerHouseholdID string
	InviteCode           string
	CreatedAt            time.Time
}

// CircleMember assigns a household to a circle.
type CircleMember struct {
	CircleID    string `gorm:"primaryKey"`
	HouseholdID string `gorm:"primaryKey"`
	JoinedAt    time.Time
}
