// Package dogstate holds the queries on dogs' current states and open outings that outings, the
// wait queue and the snapshot share.
package dogstate

import (
	"fmt"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
)

const selectOwnStates = `
	SELECT dogs.id AS dog_id, state, state_changed_at, expected_return_at, state_changed_by,
		outings.id AS outing_id, auto_return_at, auto_return_min
	FROM dogs LEFT JOIN outings ON outings.id = latest_outing_id AND ended_at IS NULL`

// Load returns the state of dogID for its own household.
func Load(tx *database.Tx, dogID string) (dto.DogState, error) {
	var state dto.DogState
	if err := tx.Raw(selectOwnStates+" WHERE dogs.id = ?", dogID).Find(&state).Error; err != nil {
		return state, fmt.Errorf("load state of dog %s: %w", dogID, err)
	}
	return state, nil
}

// NewConflictError returns the StateConflict Problem with the current state of dogID.
func NewConflictError(tx *database.Tx, dogID string) error {
	state, err := Load(tx, dogID)
	if err != nil {
		return err
	}
	stateConflict := problem.New(problem.StateConflict)
	stateConflict.DogState = &state
	return stateConflict
}

// ListOwn returns the states of householdID's dogs for that household.
func ListOwn(tx *database.Tx, householdID string) ([]dto.DogState, error) {
	var states []dto.DogState
	if err := tx.Raw(selectOwnStates+" WHERE dogs.household_id = ?", householdID).Find(&states).Error; err != nil {
		return nil, fmt.Errorf("list dog states of household %s: %w", householdID, err)
	}
	return states, nil
}

// ListOutInCircle returns the states of circleID's dogs that are out, with only the fields that neighbors see.
func ListOutInCircle(tx *database.Tx, circleID string) ([]dto.DogState, error) {
	var states []dto.DogState
	err := tx.Raw(`
		SELECT id AS dog_id, state, state_changed_at, expected_return_at
		FROM circle_members JOIN dogs USING (household_id) WHERE circle_id = ? AND state = ?`,
		circleID, dto.StateOut).Find(&states).Error
	if err != nil {
		return nil, fmt.Errorf("list dogs that are out in circle %s: %w", circleID, err)
	}
	return states, nil
}
