package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/randomcode"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/syncversion"
)

const (
	codeAlphabet        = "0123456789"
	codeLength          = 6
	codeLifetime        = 10 * time.Minute
	maxCodeAttempts     = 5
	passwordResetWindow = 15 * time.Minute
)

// RequestEmailCode e-mails a one-time code, whether or not the address has an account.
// A failed send leaves the previous code valid and does not count against the address.
func (s *Service) RequestEmailCode(ctx context.Context, clientIP string, request dto.EmailCodeRequest) error {
	email := normalizeEmail(request.Email)
	minuteCounter, dayCounter := codesPerMinute.NewCounter(email), codesPerDay.NewCounter(email)
	err := s.DB.Write(ctx, func(tx *database.Tx) error {
		return ratelimit.Consume(tx, minuteCounter, dayCounter, signUpsAndCodesPerIP.NewCounter(clientIP))
	})
	if err != nil {
		return err
	}
	codeHash, sendErr := s.sendNewCode(ctx, email)
	err = s.DB.Write(ctx, func(tx *database.Tx) error {
		if sendErr != nil {
			return ratelimit.Refund(tx, minuteCounter, dayCounter)
		}
		code := model.EmailCode{Email: email, CodeHash: codeHash, ExpiresAt: tx.Now.Add(codeLifetime)}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&code).Error
	})
	if err != nil {
		return err
	}
	return sendErr
}

// VerifyEmailCode signs in with a one-time code, and creates the account of an unknown address.
func (s *Service) VerifyEmailCode(ctx context.Context, clientIP string, request dto.VerifyEmailCodeRequest) (dto.Session, error) {
	email := normalizeEmail(request.Email)
	counters := newSignInCounters(failedCodesPerEmail, email, clientIP)
	matchedHash, err := s.matchSecret(ctx, counters, randomcode.Normalize(request.Code), func(tx *database.Tx) (*string, error) {
		code, err := database.FindRow[model.EmailCode](selectValidCode(tx, email))
		if code == nil {
			return nil, err
		}
		return &code.CodeHash, nil
	})
	if err != nil {
		return dto.Session{}, err
	}
	return ratelimit.RunAttempt(ctx, s.DB, counters, problem.IncorrectCode, func(tx *database.Tx) (dto.Session, error) {
		if err := consumeCode(tx, email, matchedHash); err != nil {
			return dto.Session{}, err
		}
		// The password limit would otherwise refuse the new password that follows this sign-in.
		if err := ratelimit.Reset(tx, failedPasswordsPerEmail.NewCounter(email)); err != nil {
			return dto.Session{}, err
		}
		userID, isPasswordRevoked, err := s.verifyAccount(tx, email)
		if err != nil {
			return dto.Session{}, err
		}
		session, err := s.createSession(tx, userID, new(tx.Now.Add(passwordResetWindow)))
		session.PasswordRevoked = isPasswordRevoked
		return session, err
	})
}

func (s *Service) sendNewCode(ctx context.Context, email string) (codeHash string, err error) {
	code, err := randomcode.Generate(codeAlphabet, codeLength)
	if err != nil {
		return "", err
	}
	codeHash, err = s.Hasher.hashSecret(ctx, code)
	if err != nil {
		return "", err
	}
	message, err := mail.NewCodeMessage(email, code, codeLifetime)
	if err != nil {
		return "", err
	}
	if err := s.MailSender.Send(ctx, message); err != nil {
		s.Logger.Error("send code e-mail", "error", err)
		return "", problem.New(problem.MailUnavailable)
	}
	return codeHash, nil
}

func selectValidCode(tx *database.Tx, email string) *gorm.DB {
	return tx.Where("email = ? AND expires_at > ? AND attempt_count < ?", email, tx.Now, maxCodeAttempts)
}

// consumeCode deletes the code of email if its hash is matchedHash, and otherwise counts an attempt.
func consumeCode(tx *database.Tx, email, matchedHash string) error {
	code, err := authorization.RequireRow[model.EmailCode](selectValidCode(tx, email), problem.IncorrectCode)
	if err != nil {
		return err
	}
	if code.CodeHash == matchedHash {
		return tx.Delete(&code).Error
	}
	if err := tx.Model(&code).Update("attempt_count", code.AttemptCount+1).Error; err != nil {
		return fmt.Errorf("count code attempt: %w", err)
	}
	return problem.New(problem.IncorrectCode)
}

// verifyAccount creates or updates the account of email as verified. Anyone could have signed up
// with the address before, so its first verification revokes the password and every session.
func (s *Service) verifyAccount(tx *database.Tx, email string) (userID string, isPasswordRevoked bool, err error) {
	user, err := database.FindRow[model.User](tx.Where("email = ?", email))
	if err != nil {
		return "", false, err
	}
	if user == nil {
		created := newUser(email, tx.Now)
		created.EmailVerified = true
		return created.ID, false, tx.Create(&created).Error
	}
	if user.EmailVerified {
		return user.ID, false, nil
	}
	if err := tx.Model(user).Updates(map[string]any{"email_verified": true, "password_hash": nil}).Error; err != nil {
		return "", false, fmt.Errorf("verify user %s: %w", user.ID, err)
	}
	if err := s.revokeSessions(tx, "user_id = ?", user.ID); err != nil {
		return "", false, err
	}
	return user.ID, true, s.Versions.ReplaceForUser(tx, user.ID, syncversion.Profiles)
}
