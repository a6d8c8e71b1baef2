package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUsedPrecision limits authentication to one write per session in this period.
	lastUsedPrecision = time.Hour
)

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))

// Authenticate returns the caller whose unexpired session token names.
func (s *Service) Authenticate(ctx context.Context, token string) (authorization.Caller, error) {
	sessionID, err := s.sessionIDsByToken.Get(token, func() (string, error) { return s.verifyToken(token) })
	if err != nil {
		return authorization.Caller{}, err
	}
	session, err := s.sessionsByID.Get(sessionID, func() (model.Session, error) { return s.loadSession(ctx, sessionID) })
	if err != nil {
		return authorization.Caller{}, err
	}

	idleDuration := s.Clock.Now().Sub(session.LastUsedAt)
	if idleDuration >= sessionIdleTimeout {
		return authorization.Caller{}, problem.New(problem.Unauthenticated)
	}
	if idleDuration >= lastUsedPrecision {
		s.updateLastUsed(ctx, sessionID)
	}
	return authorization.Caller{UserID: session.UserID, SessionID: sessionID}, nil
}

// LogOut revokes the caller's session.
func (s *Service) LogOut(ctx context.Context, caller authorization.Caller) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		return s.revokeSessions(tx, "id = ?", caller.SessionID)
	})
}

// verifyToken returns the session id in token.
func (s *Service) verifyToken(token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil })
	// Base64 decoding skips line breaks, which would give one token unlimited keys in sessionIDsByToken.
	if err != nil || strings.ContainsAny(token, "\r\n") {
		return "", problem.New(problem.Unauthenticated)
	}
	return claims.ID, nil
}

// loadSession reads only UserID and LastUsedAt.
func (s *Service) loadSession(ctx context.Context, sessionID string) (model.Session, error) {
	var session model.Session
	err := s.DB.QueryRow(ctx, "SELECT user_id, last_used_at FROM sessions WHERE id = ?", sessionID).
		Scan(&session.UserID, &session.LastUsedAt)
	if errors.Is(err, sql.ErrNoRows) {
		return session, problem.New(problem.Unauthenticated)
	}
	if err != nil {
		return session, fmt.Errorf("load session: %w", err)
	}
	return session, nil
}

// updateLastUsed only logs a failure, so that reads keep working on a full disk.
func (s *Service) updateLastUsed(ctx context.Context, sessionID string) {
	err := s.DB.Write(ctx, func(tx *database.Tx) error {
		tx.AfterCommit(func() { s.sessionsByID.Delete(sessionID) })
		return tx.Model(&model.Session{ID: sessionID}).Update("last_used_at", tx.Now).Error
	})
	if err != nil {
		s.Logger.Error("update last_used_at of session", "error", err)
	}
}

func (s *Service) createSession(tx *database.Tx, userID string, passwordResetUntil *time.Time) (dto.Session, error) {
	session := model.Session{
		ID:                 uuid.NewString(),
		UserID:             userID,
		CreatedAt:          tx.Now,
		LastUsedAt:         tx.Now,
		PasswordResetUntil: passwordResetUntil,
	}
	if err := tx.Create(&session).Error; err != nil {
		return dto.Session{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	// The token has no exp claim, because each use extends the session.
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: session.ID}).SignedString(s.JWTSecret)
	return dto.Session{Token: token, UserID: userID}, err
}

// revokeSessions deletes the sessions that match the SQL condition with their devices, and closes their sockets.
func (s *Service) revokeSessions(tx *database.Tx, condition string, args ...any) error {
	var sessions []model.Session
	if err := tx.Raw("DELETE FROM sessions WHERE "+condition+" RETURNING id, user_id", args...).Find(&sessions).Error; err != nil {
		return fmt.Errorf("delete sessions where %s: %w", condition, err)
	}
	var sessionIDs, userIDs []string
	for _, session := range sessions {
		sessionIDs, userIDs = append(sessionIDs, session.ID), append(userIDs, session.UserID)
	}
	tx.AfterCommit(func() {
		// In this order, a socket that subscribes too late to be closed fails its second authentication.
		s.sessionsByID.Delete(sessionIDs...)
		s.Hub.CloseSessions(sessionIDs)
	})
	return s.Notifications.UpdatePushEnabled(tx, userIDs)
}
