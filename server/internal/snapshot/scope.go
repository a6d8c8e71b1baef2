package snapshot

import (
	"errors"
	"fmt"

	"yardlight/server/internal/database"
)

// Indexes of the sections, in the order of versionColumns.
const (
	profilesIndex = iota
	dogStatusIndex
	plansIndex
	messagesIndex
	sectionCount
)

const versionColumns = "profiles_version, dog_status_version, plans_version, messages_version"

// scopesQuery lists the scopes that one user can see: the user, then their household, then its circles.
const scopesQuery = `
	SELECT id, ` + versionColumns + ` FROM users WHERE id = +?1
	UNION ALL
	SELECT id, ` + versionColumns + ` FROM memberships JOIN households ON id = household_id WHERE user_id = +?1
	UNION ALL
	SELECT id, ` + versionColumns + `
	FROM memberships JOIN circle_members USING (household_id) JOIN circles ON id = circle_id WHERE user_id = +?1`

// householdScopeIndex is the position of the household in the result of scopesQuery.
const householdScopeIndex = 1

// scope is a user, a household or a circle with its version of each section.
type scope struct {
	id       string
	versions [sectionCount]int64
}

func listScopes(tx *database.Tx, userID string) ([]scope, error) {
	rows, err := tx.QueryRows(scopesQuery, userID)
	if err != nil {
		return nil, fmt.Errorf("list scopes of user %s: %w", userID, err)
	}
	var scopes []scope
	for err == nil && rows.Next() {
		var s scope
		err = rows.Scan(&s.id, &s.versions[profilesIndex], &s.versions[dogStatusIndex], &s.versions[plansIndex], &s.versions[messagesIndex])
		scopes = append(scopes, s)
	}
	return scopes, errors.Join(err, rows.Err(), rows.Close())
}
