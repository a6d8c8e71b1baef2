// Package auth implements sign-up, sign-in, sessions and passwords.
package auth

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"yardlight/server/internal/cache"
	"yardlight/server/internal/database"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/realtime"
	"yardlight/server/internal/syncversion"
)

const defaultAutoReturnMin = 30

var (
	// Passwords and codes count separately, so that a user who has forgotten the password can still use a code.
	failedPasswordsPerEmail = ratelimit.Rule{Name: "failed-passwords-per-email", Limit: 10, Window: time.Hour, Code: problem.SignInRateLimit}
	failedCodesPerEmail     = ratelimit.Rule{Name: "failed-codes-per-email", Limit: 10, Window: time.Hour, Code: problem.SignInRateLimit}
	failedSignInsPerIP      = ratelimit.Rule{Name: "failed-sign-ins-per-ip", Limit: 50, Window: time.Hour, Code: problem.SignInRateLimit}
	signUpsAndCodesPerIP    = ratelimit.Rule{Name: "sign-ups-and-codes-per-ip", Limit: 100, Window: time.Hour, Code: problem.SignUpRateLimit}
	codesPerMinute          = ratelimit.Rule{Name: "codes-per-minute", Limit: 1, Window: time.Minute, Code: problem.CodeRateLimit}
	codesPerDay             = ratelimit.Rule{Name: "codes-per-day", Limit: 10, Window: 24 * time.Hour, Code: problem.CodeRateLimit}
)

// Service implements the operations on credentials and sessions.
type Service struct {
	DB            *database.DB
	Versions      *syncversion.Replacer
	Hub           *realtime.Hub
	Notifications *notification.Service
	MailSender    mail.Sender
	Hasher        *Hasher
	Clock         clockwork.Clock
	Logger        *slog.Logger
	JWTSecret     []byte

	sessionIDsByToken cache.Cache[string, string]
	sessionsByID      cache.Cache[string, model.Session]
}

// DeleteCredentials revokes every session of user and deletes the pending code.
func (s *Service) DeleteCredentials(tx *database.Tx, user model.User) error {
	if err := tx.Delete(&model.EmailCode{Email: user.Email}).Error; err != nil {
		return fmt.Errorf("delete code of user %s: %w", user.ID, err)
	}
	return s.revokeSessions(tx, "user_id = ?", user.ID)
}

// DeleteExpired deletes expired codes and sessions, and frees the cached sessions.
func (s *Service) DeleteExpired(tx *database.Tx) error {
	s.sessionIDsByToken.Clear()
	s.sessionsByID.Clear()
	if err := tx.Delete(&model.EmailCode{}, "expires_at <= ?", tx.Now).Error; err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	return s.revokeSessions(tx, "last_used_at <= ?", tx.Now.Add(-sessionIdleTimeout))
}

// matchSecret compares secret with the hash that findHash returns, outside any transaction,
// unless a counter is at its limit. It returns that hash on a match, and otherwise "".
// The caller's write transaction must check that the hash is still the stored one.
func (s *Service) matchSecret(
	ctx context.Context, counters []ratelimit.Counter, secret string, findHash func(tx *database.Tx) (*string, error),
) (string, error) {
	hash, err := database.ReadResult(ctx, s.DB, func(tx *database.Tx) (*string, error) {
		if err := ratelimit.Check(tx, counters...); err != nil {
			return nil, err
		}
		return findHash(tx)
	})
	if err != nil {
		return "", err
	}
	isMatch, err := s.Hasher.compareSecret(ctx, hash, secret)
	if err != nil || !isMatch {
		return "", err
	}
	return *hash, nil
}

func newSignInCounters(perEmail ratelimit.Rule, email, clientIP string) []ratelimit.Counter {
	return []ratelimit.Counter{perEmail.NewCounter(email), failedSignInsPerIP.NewCounter(clientIP)}
}

func normalizeEmail(email string) string {
	return strings.ToLower(email)
}

func newUser(email string, now time.Time) model.User {
	return model.User{
		ID:             uuid.NewString(),
		Email:          email,
		TimeZone:       "UTC",
		AutoReturnMin:  defaultAutoReturnMin,
		NotifyNearby:   true,
		NotifyMessages: true,
		NotifyPlans:    true,
		CreatedAt:      now,
	}
}
