// Package pagination implements keyset pagination over a time and an id, newest first.
package pagination

import (
	"encoding/base64"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yardlight/server/internal/problem"
)

// PageSize is the number of items in a full page.
const PageSize = 50

// Cursor is the sort key of a row. The zero Cursor selects the first page.
type Cursor struct {
	Time time.Time
	ID   string
}

// Encode returns the opaque form that Decode reads.
func (c Cursor) Encode() string {
	return base64.RawURLEncoding.EncodeToString([]byte(strconv.FormatInt(c.Time.UnixMilli(), 10) + "," + c.ID))
}

// Decode returns the zero Cursor for "", and a Problem for the field cursor when encoded is invalid.
func Decode(encoded string) (Cursor, error) {
	if encoded == "" {
		return Cursor{}, nil
	}
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(encoded)
	timeText, id, _ := strings.Cut(string(decoded), ",")
	milliseconds, parseErr := strconv.ParseInt(timeText, 10, 64)
	if decodeErr != nil || parseErr != nil || uuid.Validate(id) != nil {
		return Cursor{}, problem.NewInvalidField("cursor", "expected a cursor from an earlier response")
	}
	return Cursor{Time: time.UnixMilli(milliseconds).UTC(), ID: id}, nil
}

// SelectPage limits query to the page after cursor, plus one row by which SplitPage detects a next page.
func SelectPage(query *gorm.DB, cursor Cursor, timeColumn, idColumn string) *gorm.DB {
	if cursor.ID != "" {
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", cursor.Time, cursor.ID)
	}
	return query.Order(timeColumn + " DESC, " + idColumn + " DESC").Limit(PageSize + 1)
}

// SplitPage divides the rows of SelectPage into a page and its nextCursor, which is "" on the last page.
func SplitPage[T any](rows []T, getCursor func(T) Cursor) (items []T, nextCursor string) {
	if len(rows) <= PageSize {
		return rows, ""
	}
	return rows[:PageSize], getCursor(rows[PageSize-1]).Encode()
}
