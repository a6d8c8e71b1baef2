package snapshot

import (
	"crypto/sha256"
	"database/sql"
	"encoding/base64"
	"fmt"
	"strings"

	"yardlight/server/internal/cache"
)

const (
	cursorSeparator = "."
	hashByteCount   = 9
)

// versionsQuery concatenates, per section, the versions of every scope that one user can see.
const versionsQuery = `
	SELECT
		concat_ws(',', users.profiles_version, households.profiles_version, group_concat(circles.profiles_version)),
		concat_ws(',', users.dog_status_version, households.dog_status_version, group_concat(circles.dog_status_version)),
		concat_ws(',', users.plans_version, households.plans_version, group_concat(circles.plans_version)),
		concat_ws(',', users.messages_version, households.messages_version, group_concat(circles.messages_version))
	FROM users
	LEFT JOIN memberships ON memberships.user_id = users.id
	LEFT JOIN households ON households.id = memberships.household_id
	LEFT JOIN circle_members ON circle_members.household_id = households.id
	LEFT JOIN circles ON circles.id = circle_members.circle_id
	WHERE users.id = +?`

// Indexes of the sections in a cursor, in the order of the columns of versionsQuery.
const (
	profilesIndex = iota
	dogStatusIndex
	plansIndex
	messagesIndex
	sectionCount
)

// cursor holds one hash of versions per section.
type cursor [sectionCount]string

// CursorCache holds the current cursor by user id. Delete a user's entry before signaling them.
type CursorCache = cache.Cache[string, cursor]

// scanCursor reads the result of versionsQuery.
func scanCursor(row *sql.Row) (cursor, error) {
	var versions [sectionCount][]byte
	if err := row.Scan(&versions[profilesIndex], &versions[dogStatusIndex], &versions[plansIndex], &versions[messagesIndex]); err != nil {
		return cursor{}, fmt.Errorf("read section versions: %w", err)
	}
	var hashes cursor
	for index, sectionVersions := range versions {
		hash := sha256.Sum256(sectionVersions)
		hashes[index] = base64.RawURLEncoding.EncodeToString(hash[:hashByteCount])
	}
	return hashes, nil
}

// parseCursor returns the zero cursor, which matches no section, when text is unreadable.
func parseCursor(text string) cursor {
	hashes := strings.Split(text, cursorSeparator)
	if len(hashes) != sectionCount {
		return cursor{}
	}
	return cursor(hashes)
}

func (c cursor) String() string {
	return strings.Join(c[:], cursorSeparator)
}
