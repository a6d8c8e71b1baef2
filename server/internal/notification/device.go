package notification

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/syncversion"
)

// RegisterDevice binds a token to the caller's session. It replaces the session's previous token,
// and takes the token from any other session.
func (s *Service) RegisterDevice(ctx context.Context, caller authorization.Caller, request dto.RegisterDeviceRequest) error {
	return s.db.Write(ctx, func(tx *database.Tx) error {
		if err := s.deleteDevices(tx, "device_token = ? AND session_id <> ?", request.DeviceToken, caller.SessionID); err != nil {
			return err
		}
		err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.PushDevice{
			SessionID:   caller.SessionID,
			UserID:      caller.UserID,
			DeviceToken: request.DeviceToken,
			Platform:    request.Platform,
			UpdatedAt:   tx.Now,
		}).Error
		if errors.Is(err, gorm.ErrForeignKeyViolated) {
			// The session was revoked after the request was authenticated.
			return problem.New(problem.Unauthenticated)
		}
		if err != nil {
			return fmt.Errorf("register device of user %s: %w", caller.UserID, err)
		}
		tx.AfterCommit(func() { s.RequestReplay(caller) })
		return s.UpdatePushEnabled(tx, []string{caller.UserID})
	})
}

// UnregisterDevice deletes the token of the caller's session, if any, with its undelivered payloads.
func (s *Service) UnregisterDevice(ctx context.Context, caller authorization.Caller) error {
	return s.db.Write(ctx, func(tx *database.Tx) error {
		return s.deleteDevices(tx, "session_id = ?", caller.SessionID)
	})
}

// UpdatePushEnabled sets pushEnabled of userIDs to whether they have a device. Call it after
// deleting sessions, which deletes their devices.
func (s *Service) UpdatePushEnabled(tx *database.Tx, userIDs []string) error {
	var changedIDs []string
	err := tx.Raw(`
		UPDATE users SET push_enabled = NOT push_enabled
		WHERE id IN (SELECT value FROM json_each(?))
			AND push_enabled <> EXISTS (SELECT 1 FROM push_devices WHERE user_id = users.id)
		RETURNING id`, jsonArray[string](userIDs)).Find(&changedIDs).Error
	if err != nil {
		return fmt.Errorf("update push_enabled of %d users: %w", len(userIDs), err)
	}
	for _, userID := range changedIDs {
		if err := s.versions.ReplaceForUser(tx, userID, syncversion.Profiles); err != nil {
			return err
		}
	}
	return nil
}

// deleteDevices deletes the devices that match the SQL condition.
func (s *Service) deleteDevices(tx *database.Tx, condition string, args ...any) error {
	var userIDs []string
	if err := tx.Raw("DELETE FROM push_devices WHERE "+condition+" RETURNING user_id", args...).Find(&userIDs).Error; err != nil {
		return fmt.Errorf("delete devices where %s: %w", condition, err)
	}
	return s.UpdatePushEnabled(tx, userIDs)
}
