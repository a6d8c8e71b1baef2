package snapshot

import (
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/waitqueue"
)

// scopeStatus is the part of dogStatus that is the same for every user of a household or a circle.
// One let-out makes a whole circle sync at once, so it is loaded once per version, not per user.
type scopeStatus struct {
	dogStates       []dto.DogState
	hasWaitRequests bool
}

func (s *Service) loadDogStatus(tx *database.Tx, scopes []scope) (*dto.DogStatus, error) {
	section := &dto.DogStatus{DogStates: map[string]dto.DogState{}, WaitRequests: []dto.WaitRequest{}}
	if len(scopes) <= householdScopeIndex {
		return section, nil
	}
	household, circles := scopes[householdScopeIndex], scopes[householdScopeIndex+1:]
	statuses, err := s.listStatuses(tx, household, circles)
	if err != nil {
		return nil, err
	}
	hasWaitRequests := false
	for _, status := range statuses {
		hasWaitRequests = hasWaitRequests || status.hasWaitRequests
		for _, state := range status.dogStates {
			section.DogStates[state.DogID] = state
		}
	}
	if hasWaitRequests {
		section.WaitRequests, err = waitqueue.List(tx, household.id)
	}
	return section, err
}

// listStatuses returns the household's last, so that its dogs' full states replace their public ones.
func (s *Service) listStatuses(tx *database.Tx, household scope, circles []scope) ([]scopeStatus, error) {
	var statuses []scopeStatus
	for _, circle := range circles {
		status, err := s.circleStatuses.Get(circle.id, circle.versions[dogStatusIndex],
			func() (scopeStatus, error) { return loadCircleStatus(tx, circle.id) })
		if err != nil {
			return nil, err
		}
		statuses = append(statuses, status)
	}
	status, err := s.householdStatuses.Get(household.id, household.versions[dogStatusIndex],
		func() (scopeStatus, error) { return loadHouseholdStatus(tx, household.id) })
	return append(statuses, status), err
}

func loadCircleStatus(tx *database.Tx, circleID string) (status scopeStatus, err error) {
	if status.dogStates, err = dogstate.ListOutInCircle(tx, circleID); err != nil {
		return status, err
	}
	status.hasWaitRequests, err = waitqueue.HasCircleRequests(tx, circleID)
	return status, err
}

func loadHouseholdStatus(tx *database.Tx, householdID string) (status scopeStatus, err error) {
	if status.dogStates, err = dogstate.ListOwn(tx, householdID); err != nil {
		return status, err
	}
	status.hasWaitRequests, err = waitqueue.HasHouseholdRequests(tx, householdID)
	return status, err
}
