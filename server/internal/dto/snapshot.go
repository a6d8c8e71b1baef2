package dto

import "github.com/danielgtaylor/huma/v2"

// DistanceBand is the only form in which a distance between homes leaves the server.
type DistanceBand string

// Values of DistanceBand.
const (
	BandUnder100 DistanceBand = "under100"
	Band100To300 DistanceBand = "100to300"
	Band300To500 DistanceBand = "300to500"
	BandOver500  DistanceBand = "over500"
)

// Schema implements huma.SchemaProvider.
func (DistanceBand) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema(BandUnder100, Band100To300, Band300To500, BandOver500)
}

// Snapshot holds every section that changed since the request's cursor, each one whole.
type Snapshot struct {
	Cursor    string     `json:"cursor"`
	Profiles  *Profiles  `json:"profiles,omitempty"`
	DogStatus *DogStatus `json:"dogStatus,omitempty"`
	Plans     []Plan     `json:"plans,omitzero" required:"false" doc:"Plans of own dogs, and of neighbors' dogs within 500 m."`
	Messages  []Message  `json:"messages,omitzero" required:"false" doc:"The latest 50 of each circle, newest first within it."`
}

// Profiles is the section that describes the caller, their household and their neighbors.
type Profiles struct {
	User         User          `json:"user"`
	Household    *Household    `json:"household,omitempty"`
	Members      []Member      `json:"members"`
	Dogs         []Dog         `json:"dogs" doc:"Own dogs, archived ones included."`
	Circles      []Circle      `json:"circles"`
	Neighbors    []Neighbor    `json:"neighbors" doc:"Sorted by distance band, then name."`
	TriggerLinks []TriggerLink `json:"triggerLinks"`
}

// Neighbor is another household that shares a circle with the caller's.
type Neighbor struct {
	ID           string        `json:"id" doc:"Household id."`
	Name         string        `json:"name"`
	TimeZone     string        `json:"timeZone" doc:"The zone of its plans."`
	DistanceBand DistanceBand  `json:"distanceBand"`
	Dogs         []NeighborDog `json:"dogs"`
}

// NeighborDog is the public profile of a neighbor's dog.
type NeighborDog struct {
	ID                string   `json:"id"`
	Name              string   `json:"name"`
	EarShape          string   `json:"earShape" enum:"floppy,pointed,folded"`
	Coat              string   `json:"coat" enum:"golden,brown,black,white,gray,patched"`
	ConflictingDogIDs []string `json:"conflictingDogIds" doc:"The caller's dogs that are warned about this dog."`
	OverlapDogIDs     []string `json:"overlapDogIds" doc:"The caller's dogs that have a conflict with this dog in either direction."`
}

// DogStatus is the section that changes with every outing.
type DogStatus struct {
	DogStates    map[string]DogState `json:"dogStates" doc:"Keyed by dogId: own dogs, and neighbors' dogs that are out."`
	WaitRequests []WaitRequest       `json:"waitRequests" doc:"Oldest first."`
}
