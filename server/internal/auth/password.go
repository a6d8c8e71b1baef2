package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/syncversion"
)

// SignUp creates an account with an unverified address and signs it in.
func (s *Service) SignUp(ctx context.Context, clientIP string, request dto.SignUpRequest) (dto.Session, error) {
	if err := validatePasswordSize("password", request.Password); err != nil {
		return dto.Session{}, err
	}
	err := s.DB.Write(ctx, func(tx *database.Tx) error {
		return ratelimit.Consume(tx, signUpsAndCodesPerIP.NewCounter(clientIP))
	})
	if err != nil {
		return dto.Session{}, err
	}
	passwordHash, err := s.Hasher.hashSecret(ctx, request.Password)
	if err != nil {
		return dto.Session{}, err
	}
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.Session, error) {
		user := newUser(normalizeEmail(request.Email), tx.Now)
		user.PasswordHash = &passwordHash
		err := tx.Create(&user).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return dto.Session{}, problem.New(problem.EmailTaken)
		}
		if err != nil {
			return dto.Session{}, fmt.Errorf("create user: %w", err)
		}
		return s.createSession(tx, user.ID, nil)
	})
}

// LogIn signs in with a password.
func (s *Service) LogIn(ctx context.Context, clientIP string, request dto.LoginRequest) (dto.Session, error) {
	email := normalizeEmail(request.Email)
	counters := newSignInCounters(failedPasswordsPerEmail, email, clientIP)
	matchedHash, err := s.matchPassword(ctx, counters, email, request.Password)
	if err != nil {
		return dto.Session{}, err
	}
	return ratelimit.RunAttempt(ctx, s.DB, counters, problem.IncorrectCredentials, func(tx *database.Tx) (dto.Session, error) {
		query := tx.Where("email = ? AND password_hash = ?", email, matchedHash)
		user, err := authorization.RequireRow[model.User](query, problem.IncorrectCredentials)
		if err != nil {
			return dto.Session{}, err
		}
		return s.createSession(tx, user.ID, nil)
	})
}

// SetPassword stores a new password and revokes the user's other sessions.
// An incorrect current password counts as a failed sign-in.
func (s *Service) SetPassword(ctx context.Context, caller authorization.Caller, clientIP string, request dto.SetPasswordRequest) error {
	if err := validatePasswordSize("newPassword", request.NewPassword); err != nil {
		return err
	}
	user, err := database.ReadResult(ctx, s.DB, func(tx *database.Tx) (model.User, error) {
		return authorization.RequireUser(tx, caller)
	})
	if err != nil {
		return err
	}
	counters := newSignInCounters(failedPasswordsPerEmail, user.Email, clientIP)
	matchedHash, err := s.matchPassword(ctx, counters, user.Email, request.CurrentPassword)
	if err != nil {
		return err
	}
	newHash, err := s.Hasher.hashSecret(ctx, request.NewPassword)
	if err != nil {
		return err
	}
	_, err = ratelimit.RunAttempt(ctx, s.DB, counters, problem.IncorrectPassword, func(tx *database.Tx) (struct{}, error) {
		if err := authorizePasswordChange(tx, caller, matchedHash); err != nil {
			return struct{}{}, err
		}
		return struct{}{}, s.replacePassword(tx, caller, newHash)
	})
	return err
}

func (s *Service) matchPassword(ctx context.Context, counters []ratelimit.Counter, email, password string) (string, error) {
	return s.matchSecret(ctx, counters, password, func(tx *database.Tx) (*string, error) {
		user, err := database.FindRow[model.User](tx.Where("email = ?", email))
		if user == nil {
			return nil, err
		}
		return user.PasswordHash, nil
	})
}

func authorizePasswordChange(tx *database.Tx, caller authorization.Caller, matchedHash string) error {
	session, err := authorization.RequireRow[model.Session](tx.Where("id = ?", caller.SessionID), problem.Unauthenticated)
	if err != nil {
		return err
	}
	if session.PasswordResetUntil != nil && tx.Now.Before(*session.PasswordResetUntil) {
		return nil
	}
	query := tx.Where("id = ? AND (password_hash IS NULL OR password_hash = ?)", caller.UserID, matchedHash)
	_, err = authorization.RequireRow[model.User](query, problem.IncorrectPassword)
	return err
}

func (s *Service) replacePassword(tx *database.Tx, caller authorization.Caller, passwordHash string) error {
	if err := tx.Model(&model.User{ID: caller.UserID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", caller.UserID, err)
	}
	if err := tx.Model(&model.Session{ID: caller.SessionID}).Update("password_reset_until", nil).Error; err != nil {
		return fmt.Errorf("end password reset of user %s: %w", caller.UserID, err)
	}
	if err := s.revokeSessions(tx, "user_id = ? AND id <> ?", caller.UserID, caller.SessionID); err != nil {
		return err
	}
	return s.Versions.ReplaceForUser(tx, caller.UserID, syncversion.Profiles)
}

func validatePasswordSize(field, password string) error {
	if len(password) > maxSecretBytes {
		return problem.NewInvalidField(field, fmt.Sprintf("expected at most %d bytes of UTF-8", maxSecretBytes))
	}
	return nil
}
