package snapshot

import (
	"crypto/sha256"
	"database/sql"
	"encoding/base64"
	"fmt"
	"strings"
)

const (
	cursorSeparator = "."
	hashByteCount   = 9
)

// versionsQuery concatenates, per section, the versions of every scope that @userID can see.
const versionsQuery = `
	SELECT group_concat(profiles_version), group_concat(dog_status_version),
		group_concat(plans_version), group_concat(messages_version)
	FROM (
		SELECT profiles_version, dog_status_version, plans_version, messages_version
		FROM users WHERE id = @userID
		UNION ALL
		SELECT profiles_version, dog_status_version, plans_version, messages_version
		FROM memberships JOIN households ON id = household_id WHERE user_id = @userID
		UNION ALL
		SELECT profiles_version, dog_status_version, plans_version, messages_version
		FROM memberships JOIN circle_members USING (household_id) JOIN circles ON id = circle_id WHERE user_id = @userID
	)`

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
