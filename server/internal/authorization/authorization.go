// Package authorization loads a record on behalf of a caller, or refuses with a Problem.
// An unknown id and another household's id get the same response, so ids cannot be probed.
package authorization

import (
	"errors"

	"gorm.io/gorm"

	"yardlight/server/internal/database"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

// Caller identifies the authenticated user and session of a request.
type Caller struct {
	UserID    string
	SessionID string
}

// RequireUser returns the caller's account, which may have been deleted since authentication.
func RequireUser(tx *database.Tx, caller Caller) (model.User, error) {
	return RequireRow[model.User](tx.Where("id = ?", caller.UserID), problem.Unauthenticated)
}

// RequireHousehold returns the caller's household.
func RequireHousehold(tx *database.Tx, caller Caller) (model.Household, error) {
	return RequireRow[model.Household](selectHousehold(tx, caller), problem.HouseholdRequired)
}

// FindHousehold returns the caller's household, or nil when the caller has none.
func FindHousehold(tx *database.Tx, caller Caller) (*model.Household, error) {
	return database.FindRow[model.Household](selectHousehold(tx, caller))
}

func selectHousehold(tx *database.Tx, caller Caller) *gorm.DB {
	return tx.Where("id = (SELECT household_id FROM memberships WHERE user_id = ?)", caller.UserID)
}

// RequireOwnDog returns dogID, archived or not, if it belongs to householdID.
func RequireOwnDog(tx *database.Tx, householdID, dogID string) (model.Dog, error) {
	return RequireRow[model.Dog](tx.Where("id = ? AND household_id = ?", dogID, householdID), problem.Forbidden)
}

// RequireCallerDog is RequireOwnDog for the caller's household.
func RequireCallerDog(tx *database.Tx, caller Caller, dogID string) (model.Dog, error) {
	household, err := RequireHousehold(tx, caller)
	if err != nil {
		return model.Dog{}, err
	}
	return RequireOwnDog(tx, household.ID, dogID)
}

// RequireActiveDog is RequireOwnDog, and also refuses an archived dog.
func RequireActiveDog(tx *database.Tx, householdID, dogID string) (model.Dog, error) {
	dog, err := RequireOwnDog(tx, householdID, dogID)
	if err == nil && dog.Archived {
		return dog, problem.New(problem.DogArchived)
	}
	return dog, err
}

// RequireCircle returns circleID if householdID is a member of it.
func RequireCircle(tx *database.Tx, householdID, circleID string) (model.Circle, error) {
	query := tx.Where("id = (SELECT circle_id FROM circle_members WHERE circle_id = ? AND household_id = ?)",
		circleID, householdID)
	return RequireRow[model.Circle](query, problem.Forbidden)
}

// RequireRow returns one row of query, or the Problem for code when query matches none.
func RequireRow[T any](query *gorm.DB, code problem.Code) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, problem.New(code)
	}
	return row, err
}
