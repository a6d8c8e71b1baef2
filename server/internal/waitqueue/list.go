package waitqueue

import (
	"maps"
	"slices"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

// List returns the requests that householdID sees, oldest first: its own, and those of dogs
// that have a conflict in either direction with one of its dogs.
func List(tx *database.Tx, householdID string) ([]dto.WaitRequest, error) {
	stored, err := loadNeighborhoodQueue(tx, householdID)
	if err != nil {
		return nil, err
	}
	ownDogs := conflict.FilterDogs(slices.Collect(maps.Values(stored.dogsByID)),
		func(dog conflict.Dog) bool { return dog.HouseholdID == householdID })
	visible := []dto.WaitRequest{}
	for index, request := range stored.requests {
		if request.HouseholdID == householdID || len(stored.checker.FindOverlaps(stored.dogsByID[request.DogID], ownDogs)) > 0 {
			visible = append(visible, stored.toDTO(index, householdID))
		}
	}
	return visible, nil
}

// HasHouseholdRequests reports whether householdID has a request.
func HasHouseholdRequests(tx *database.Tx, householdID string) (bool, error) {
	request, err := database.FindRow[model.WaitRequest](tx.Where("household_id = ?", householdID))
	return request != nil, err
}

// HasCircleRequests reports whether any household of circleID has a request.
func HasCircleRequests(tx *database.Tx, circleID string) (bool, error) {
	request, err := database.FindRow[model.WaitRequest](tx.Joins("JOIN circle_members USING (household_id)").Where("circle_id = ?", circleID))
	return request != nil, err
}

// toDTO omits third households' dogs from a neighbor's request, since they would reveal its trigger links.
func (q storedQueue) toDTO(index int, viewerHouseholdID string) dto.WaitRequest {
	request := q.requests[index]
	isOwn := request.HouseholdID == viewerHouseholdID
	result := dto.WaitRequest{
		DogID:           request.DogID,
		HouseholdID:     request.HouseholdID,
		CreatedAt:       request.CreatedAt,
		ExpiresAt:       request.ExpiresAt,
		BlockingDogIDs:  []string{},
		PrecedingDogIDs: []string{},
		TurnEndsAt:      request.TurnEndsAt,
	}
	for _, blocking := range q.listBlockingDogs(request.DogID) {
		if isOwn || blocking.HouseholdID == viewerHouseholdID {
			result.BlockingDogIDs = append(result.BlockingDogIDs, blocking.ID)
		}
	}
	for _, preceding := range q.listPreceding(index) {
		if isOwn || preceding.HouseholdID == viewerHouseholdID {
			result.PrecedingDogIDs = append(result.PrecedingDogIDs, preceding.DogID)
		}
	}
	if isOwn && (request.Status == model.WaitTurn || request.Status == model.WaitLapsed) {
		result.ClearedBy = new(q.getClearedBy(request))
	}
	return result
}
