package snapshot

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"strings"
)

const (
	cursorSeparator = "."
	hashByteCount   = 9
)

// cursor holds one hash of versions per section.
type cursor [sectionCount]string

func computeCursor(scopes []scope) cursor {
	var hashes cursor
	for sectionIndex := range hashes {
		var versions []byte
		for _, scope := range scopes {
			versions = binary.AppendVarint(versions, scope.versions[sectionIndex])
		}
		hash := sha256.Sum256(versions)
		hashes[sectionIndex] = base64.RawURLEncoding.EncodeToString(hash[:hashByteCount])
	}
	return hashes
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
