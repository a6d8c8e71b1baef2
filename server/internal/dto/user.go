package dto

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// MembershipEndReason says why a user lost a household without leaving it.
type MembershipEndReason string

// Values of MembershipEndReason.
const (
	MembershipRemoved          MembershipEndReason = "removed"
	MembershipHouseholdDeleted MembershipEndReason = "householdDeleted"
)

// Schema implements huma.SchemaProvider.
func (MembershipEndReason) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(MembershipRemoved, MembershipHouseholdDeleted)
}

// User is the caller's own account.
type User struct {
	ID                  string               `json:"id"`
	DisplayName         string               `json:"displayName" doc:"Empty until onboarding sets it."`
	Email               string               `json:"email"`
	CreatedAt           time.Time            `json:"createdAt"`
	HasPassword         bool                 `json:"hasPassword"`
	PushEnabled         bool                 `json:"pushEnabled"`
	TimeZone            string               `json:"timeZone"`
	QuietStart          *string              `json:"quietStart,omitempty"`
	QuietEnd            *string              `json:"quietEnd,omitempty"`
	AutoReturnMin       int                  `json:"autoReturnMin"`
	NotifyNearby        bool                 `json:"notifyNearby"`
	NotifyMessages      bool                 `json:"notifyMessages"`
	NotifyPlans         bool                 `json:"notifyPlans"`
	MembershipEndReason *MembershipEndReason `json:"membershipEndReason,omitempty" doc:"Cleared when the user next creates or joins a household."`
}

// UpdateUserRequest changes the fields that are present.
type UpdateUserRequest struct {
	DisplayName    *string `json:"displayName,omitempty" minLength:"2" maxLength:"30"`
	TimeZone       *string `json:"timeZone,omitempty" minLength:"1" maxLength:"64" doc:"IANA name."`
	QuietStart     *string `json:"quietStart,omitempty" pattern:"^(([01][0-9]|2[0-3]):[0-5][0-9])?$" patternDescription:"HH:mm or empty" doc:"Sent with quietEnd. Two empty strings turn quiet hours off."`
	QuietEnd       *string `json:"quietEnd,omitempty" pattern:"^(([01][0-9]|2[0-3]):[0-5][0-9])?$" patternDescription:"HH:mm or empty"`
	AutoReturnMin  *int    `json:"autoReturnMin,omitempty" minimum:"10" maximum:"60"`
	NotifyNearby   *bool   `json:"notifyNearby,omitempty"`
	NotifyMessages *bool   `json:"notifyMessages,omitempty"`
	NotifyPlans    *bool   `json:"notifyPlans,omitempty"`
}

// SetPasswordRequest sets or changes the caller's password.
type SetPasswordRequest struct {
	CurrentPassword string `json:"currentPassword,omitempty" format:"password" doc:"Not needed when the account has no password, or shortly after a code sign-in."`
	NewPassword     string `json:"newPassword" format:"password" minLength:"8" maxLength:"72" doc:"At most 72 bytes of UTF-8."`
}
