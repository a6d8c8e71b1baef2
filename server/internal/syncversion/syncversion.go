// Package syncversion replaces the random per-section versions from which sync cursors are computed.
package syncversion

import (
	"fmt"

	"gorm.io/gorm"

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
	return updateVersions(tx.Table("users").Where("id = ?", userID), sections)
}

// ReplaceForHousehold records a change that only the members of householdID see.
func (r *Replacer) ReplaceForHousehold(tx *database.Tx, householdID string, sections ...Section) error {
	if err := updateVersions(tx.Table("households").Where("id = ?", householdID), sections); err != nil {
		return err
	}
	return r.signalAfterCommit(tx, "SELECT user_id FROM memberships WHERE household_id = ?", householdID)
}

// ReplaceForCircle records a change that the households of circleID see.
// Call it before deleting a circle member, so that the departing household is signaled too.
func (r *Replacer) ReplaceForCircle(tx *database.Tx, circleID string, sections ...Section) error {
	if err := updateVersions(tx.Table("circles").Where("id = ?", circleID), sections); err != nil {
		return err
	}
	return r.signalAfterCommit(tx,
		"SELECT user_id FROM circle_members JOIN memberships USING (household_id) WHERE circle_id = ?", circleID)
}

// ReplaceForNeighborhood records a change that householdID and the households of all its circles see.
func (r *Replacer) ReplaceForNeighborhood(tx *database.Tx, householdID string, sections ...Section) error {
	if err := r.ReplaceForHousehold(tx, householdID, sections...); err != nil {
		return err
	}
	circles := tx.Table("circles").
		Where("id IN (SELECT circle_id FROM circle_members WHERE household_id = ?)", householdID)
	if err := updateVersions(circles, sections); err != nil {
		return err
	}
	return r.signalAfterCommit(tx, `
		SELECT DISTINCT memberships.user_id
		FROM circle_members own
		JOIN circle_members neighbor
			ON neighbor.circle_id = own.circle_id AND neighbor.household_id <> own.household_id
		JOIN memberships ON memberships.household_id = neighbor.household_id
		WHERE own.household_id = ?`, householdID)
}

func (r *Replacer) signalAfterCommit(tx *database.Tx, userIDQuery, scopeID string) error {
	var userIDs []string
	if err := tx.Raw(userIDQuery, scopeID).Scan(&userIDs).Error; err != nil {
		return fmt.Errorf("list users of scope %s: %w", scopeID, err)
	}
	tx.AfterCommit(func() { r.signalUsers(userIDs) })
	return nil
}

func updateVersions(rows *gorm.DB, sections []Section) error {
	columns := make(map[string]any, len(sections))
	for _, section := range sections {
		columns[string(section)] = gorm.Expr("random()")
	}
	if err := rows.Updates(columns).Error; err != nil {
		return fmt.Errorf("replace versions %v: %w", sections, err)
	}
	return nil
}
