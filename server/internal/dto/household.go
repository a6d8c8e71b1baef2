package dto

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// Role is a member's role in a household.
type Role string

// Values of Role.
const (
	RoleAdmin  Role = "admin"
	RoleMember Role = "member"
)

// Schema implements huma.SchemaProvider.
func (Role) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(RoleAdmin, RoleMember)
}

// Household is the caller's own household.
type Household struct {
	ID          string    `json:"id"`
	Name        string    `json:"name"`
	AdminUserID string    `json:"adminUserId"`
	TimeZone    string    `json:"timeZone"`
	CreatedAt   time.Time `json:"createdAt"`
	HomeLat     *float64  `json:"homeLat,omitempty" doc:"Admin only."`
	HomeLng     *float64  `json:"homeLng,omitempty" doc:"Admin only."`
	InviteCode  string    `json:"inviteCode,omitempty" doc:"Admin only."`
	InviteURL   string    `json:"inviteUrl,omitempty" doc:"Admin only."`
}

// Member is a user in the caller's household.
type Member struct {
	UserID      string    `json:"userId"`
	DisplayName string    `json:"displayName"`
	Role        Role      `json:"role"`
	JoinedAt    time.Time `json:"joinedAt"`
}

// CreateHouseholdRequest creates a household with the caller as its admin.
type CreateHouseholdRequest struct {
	ID       string  `json:"id,omitempty" format:"uuid" doc:"Client-generated; a repeat creates nothing."`
	Name     string  `json:"name" minLength:"1" maxLength:"40"`
	HomeLat  float64 `json:"homeLat" minimum:"-90" maximum:"90"`
	HomeLng  float64 `json:"homeLng" minimum:"-180" maximum:"180"`
	TimeZone string  `json:"timeZone" minLength:"1" maxLength:"64" doc:"IANA name."`
}

// UpdateHouseholdRequest changes the fields that are present.
type UpdateHouseholdRequest struct {
	Name     *string  `json:"name,omitempty" minLength:"1" maxLength:"40"`
	HomeLat  *float64 `json:"homeLat,omitempty" minimum:"-90" maximum:"90" doc:"Sent with homeLng."`
	HomeLng  *float64 `json:"homeLng,omitempty" minimum:"-180" maximum:"180"`
	TimeZone *string  `json:"timeZone,omitempty" minLength:"1" maxLength:"64" doc:"IANA name."`
}

// JoinRequest joins a household or a circle.
type JoinRequest struct {
	Code string `json:"code" minLength:"1" maxLength:"32" doc:"Case, spaces and hyphens are ignored."`
}

// TransferAdminRequest makes another member the admin.
type TransferAdminRequest struct {
	UserID string `json:"userId" format:"uuid"`
}
