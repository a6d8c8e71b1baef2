// Package syncversion replaces the random per-section versions from which sync cursors are computed.
package syncversion

import (
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"yardlight/server/internal/database"
)

// Section is a part of the snapshot, named by its version column in users, households and circles.
type Section string

// Values of Section.
const (
	Profiles  Section = "profiles_version"
	DogStatus Section = "dog_status_version"
	Plans     Section = "plans_version"
	Messages  Section = "messages_version"
)

// AllSections is for changes of membership or distance, which alter what every section contains.
var AllSections = []Section{Profiles, DogStatus, Plans, Messages}

// Replacer replaces versions in a write transaction, and signals the affected users after its commit.
type Replacer struct {
	signalUsers func(userIDs []string)
}

// NewReplacer returns a Replacer. signalUsers must not block.
func NewReplacer(signalUsers func(userIDs []string)) *Replacer {
	return &Replacer{signalUsers: signalUsers}
}

// ReplaceForUser records a change that only userID sees.
func (r *Replacer) ReplaceForUser(tx *database.Tx, userID string, sections ...Section) error {
	tx.AfterCommit(func() { r.signalUsers([]string{userID}) })
	return updateVersions(tx, sections, "users", "id = ?", userID)
}

// ReplaceForHousehold records a change that only the members of householdID see.
func (r *Replacer) ReplaceForHousehold(tx *database.Tx, householdID string, sections ...Section) error {
	if err := updateVersions(tx, sections, "households", "id = ?", householdID); err != nil {
		return err
	}
	return r.signalAfterCommit(tx, "SELECT user_id FROM memberships WHERE household_id = +?", householdID)
}

// ReplaceForCircle records a change that the households of circleID see.
// Call it before deleting a circle member, so that the departing household is signaled too.
func (r *Replacer) ReplaceForCircle(tx *database.Tx, circleID string, sections ...Section) error {
	if err := updateVersions(tx, sections, "circles", "id = ?", circleID); err != nil {
		return err
	}
	return r.signalAfterCommit(tx,
		"SELECT user_id FROM circle_members JOIN memberships USING (household_id) WHERE circle_id = +?", circleID)
}

// ReplaceForNeighborhood records a change that householdID and the households of all its circles see.
func (r *Replacer) ReplaceForNeighborhood(tx *database.Tx, householdID string, sections ...Section) error {
	if err := updateVersions(tx, sections, "households", "id = ?", householdID); err != nil {
		return err
	}
	err := updateVersions(tx, sections, "circles", "id IN (SELECT circle_id FROM circle_members WHERE household_id = ?)", householdID)
	if err != nil {
		return err
	}
	return r.signalAfterCommit(tx, `
		SELECT user_id FROM memberships WHERE household_id = +?1
		UNION ALL
		SELECT user_id FROM neighbors JOIN memberships ON memberships.household_id = neighbor_id
		WHERE neighbors.household_id = +?1`, householdID)
}

// signalAfterCommit reads the user ids as one value, and removes duplicates only after the
// commit, because other writes wait for the transaction.
func (r *Replacer) signalAfterCommit(tx *database.Tx, userIDQuery, scopeID string) error {
	var joinedIDs sql.NullString
	if err := tx.QueryRow("SELECT group_concat(user_id, ' ') FROM ("+userIDQuery+")", scopeID).Scan(&joinedIDs); err != nil {
		return fmt.Errorf("list users of scope %s: %w", scopeID, err)
	}
	tx.AfterCommit(func() { r.signalUsers(slices.Compact(slices.Sorted(strings.FieldsSeq(joinedIDs.String)))) })
	return nil
}

// updateVersions updates the rows of table that match the SQL condition, whose parameter is scopeID.
func updateVersions(tx *database.Tx, sections []Section, table, condition, scopeID string) error {
	assignments := make([]string, len(sections))
	for index, section := range sections {
		assignments[index] = string(section) + " = random()"
	}
	if err := tx.Exec("UPDATE "+table+" SET "+strings.Join(assignments, ", ")+" WHERE "+condition, scopeID).Error; err != nil {
		return fmt.Errorf("replace versions %v in %s: %w", sections, table, err)
	}
	return nil
}
