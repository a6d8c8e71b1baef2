package dto

import "time"

// CircleRadiusM is the distance between two homes beyond which their dogs never conflict.
const CircleRadiusM = 500

// Circle is a circle that the caller's household has joined.
type Circle struct {
	ID                   string    `json:"id"`
	Name                 string    `json:"name"`
	OrganizerHouseholdID string    `json:"organizerHouseholdId"`
	RadiusM              int       `json:"radiusM"`
	CreatedAt            time.Time `json:"createdAt"`
	HouseholdIDs         []string  `json:"householdIds" doc:"Every member household, the caller's included, longest-standing first."`
	InviteCode           string    `json:"inviteCode,omitempty" doc:"Organizer household only."`
	InviteURL            string    `json:"inviteUrl,omitempty" doc:"Organizer household only."`
}

// CreateCircleRequest creates a circle with the caller's household as its organizer.
type CreateCircleRequest struct {
	ID   string `json:"id,omitempty" format:"uuid" doc:"Client-generated; a repeat creates nothing."`
	Name string `json:"name" minLength:"2" maxLength:"40"`
}

// UpdateCircleRequest renames a circle.
type UpdateCircleRequest struct {
	Name string `json:"name" minLength:"2" maxLength:"40"`
}
