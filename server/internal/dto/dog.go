package dto

import "github.com/danielgtaylor/huma/v2"

// Reactivity is how readily a dog barks at other dogs.
type Reactivity string

// Values of Reactivity.
const (
	ReactivityLow    Reactivity = "low"
	ReactivityMedium Reactivity = "medium"
	ReactivityHigh   Reactivity = "high"
)

// Schema implements huma.SchemaProvider.
func (Reactivity) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(ReactivityLow, ReactivityMedium, ReactivityHigh)
}

// Dog is the profile of a dog in the caller's household.
type Dog struct {
	ID          string     `json:"id"`
	HouseholdID string     `json:"householdId"`
	Name        string     `json:"name"`
	Notes       string     `json:"notes"`
	Reactivity  Reactivity `json:"reactivity"`
	EarShape    string     `json:"earShape" enum:"floppy,pointed,folded"`
	Coat        string     `json:"coat" enum:"golden,brown,black,white,gray,patched"`
	Archived    bool       `json:"archived"`
}

// CreateDogRequest adds a dog to the caller's household.
type CreateDogRequest struct {
	ID         string     `json:"id,omitempty" format:"uuid" doc:"Client-generated; a repeat creates nothing."`
	Name       string     `json:"name" minLength:"1" maxLength:"30"`
	Reactivity Reactivity `json:"reactivity"`
	Notes      string     `json:"notes,omitempty" format:"multiline" maxLength:"200"`
	EarShape   string     `json:"earShape,omitempty" enum:"floppy,pointed,folded" default:"floppy"`
	Coat       string     `json:"coat,omitempty" enum:"golden,brown,black,white,gray,patched" default:"golden"`
}

// UpdateDogRequest changes the fields that are present.
type UpdateDogRequest struct {
	Name       *string     `json:"name,omitempty" minLength:"1" maxLength:"30"`
	Reactivity *Reactivity `json:"reactivity,omitempty"`
	Notes      *string     `json:"notes,omitempty" format:"multiline" maxLength:"200"`
	EarShape   *string     `json:"earShape,omitempty" enum:"floppy,pointed,folded"`
	Coat       *string     `json:"coat,omitempty" enum:"golden,brown,black,white,gray,patched"`
	Archived   *bool       `json:"archived,omitempty"`
}

// TriggerLink records that one of the caller's dogs reacts to a neighbor's dog.
type TriggerLink struct {
	ID        string  `json:"id"`
	FromDogID string  `json:"fromDogId"`
	ToDogID   string  `json:"toDogId"`
	CreatedBy *string `json:"createdBy,omitempty"`
}

// CreateTriggerLinkRequest creates a TriggerLink.
type CreateTriggerLinkRequest struct {
	ID        string `json:"id,omitempty" format:"uuid" doc:"Client-generated; a repeat creates nothing."`
	FromDogID string `json:"fromDogId" format:"uuid"`
	ToDogID   string `json:"toDogId" format:"uuid"`
}
