// Package invite holds what household and circle invite codes have in common.
package invite

import (
	"context"
	"fmt"
	"strings"
	"time"

	"yardlight/server/internal/database"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/randomcode"
	"yardlight/server/internal/ratelimit"
)

// alphabet omits the ambiguous characters 0, O, 1, I and L.
const alphabet = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"

// Kind is the type of record that an invite code joins.
type Kind struct {
	// Name is the path segment in invitation links.
	Name       string
	table      string
	codeLength int
}

// Values of Kind.
var (
	Household = Kind{Name: "household", table: "households", codeLength: 6}
	Circle    = Kind{Name: "circle", table: "circles", codeLength: 8}
)

var (
	failedJoinsPerUser = ratelimit.Rule{Name: "failed-joins-per-user", Limit: 10, Window: time.Hour, Code: problem.JoinRateLimit}
	failedJoinsPerIP   = ratelimit.Rule{Name: "failed-joins-per-ip", Limit: 50, Window: time.Hour, Code: problem.JoinRateLimit}
)

// GenerateCode returns a random code that no record of this kind has.
func (k Kind) GenerateCode(tx *database.Tx) (string, error) {
	for {
		code, err := randomcode.Generate(alphabet, k.codeLength)
		if err != nil {
			return "", err
		}
		var rowCount int64
		if err := tx.Table(k.table).Where("invite_code = ?", code).Count(&rowCount).Error; err != nil {
			return "", fmt.Errorf("look up %s invite code: %w", k.Name, err)
		}
		if rowCount == 0 {
			return code, nil
		}
	}
}

// IsWellFormed reports whether the normalized code has this kind's length and alphabet.
func (k Kind) IsWellFormed(code string) bool {
	return len(code) == k.codeLength && strings.Trim(code, alphabet) == ""
}

// FormatURL returns the address of the invitation page for code.
func (k Kind) FormatURL(publicURL, code string) string {
	return publicURL + "/join/" + k.Name + "/" + code
}

// RunJoinAttempt runs body in a write transaction, and counts an InviteCodeNotFound result
// against the failed-join limits of userID and clientIP.
func RunJoinAttempt[T any](
	ctx context.Context, db *database.DB, userID, clientIP string, body func(tx *database.Tx) (T, error),
) (T, error) {
	counters := []ratelimit.Counter{failedJoinsPerUser.NewCounter(userID), failedJoinsPerIP.NewCounter(clientIP)}
	return ratelimit.RunAttempt(ctx, db, counters, problem.InviteCodeNotFound, body)
}
