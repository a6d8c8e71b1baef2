package user

import (
	"context"
	"database/sql"
	"fmt"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/message"
	"yardlight/server/internal/syncversion"
)

// Delete deletes the caller's account. Records that other members share are kept.
func (s *Service) Delete(ctx context.Context, caller authorization.Caller) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		user, err := authorization.RequireUser(tx, caller)
		if err != nil {
			return err
		}
		if err := s.replaceDisplayNameVersions(tx, caller); err != nil {
			return err
		}
		if err := s.replaceAuthorVersions(tx, user.ID); err != nil {
			return err
		}
		if err := message.EraseByAuthor(tx, user.ID); err != nil {
			return err
		}
		if err := s.leaveHousehold(tx, caller); err != nil {
			return err
		}
		if err := s.Auth.DeleteCredentials(tx, user); err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
}

func (s *Service) leaveHousehold(tx *database.Tx, caller authorization.Caller) error {
	current, err := authorization.FindHousehold(tx, caller)
	if err != nil || current == nil {
		return err
	}
	return s.Households.Leave(tx, *current, caller.UserID)
}

// replaceAuthorVersions covers every household, former ones included, with a record whose
// reference to userID the deletion sets to NULL.
func (s *Service) replaceAuthorVersions(tx *database.Tx, userID string) error {
	var householdIDs []string
	err := tx.Raw(`
		SELECT household_id FROM dogs WHERE state_changed_by = @userID
		UNION
		SELECT household_id FROM plans WHERE created_by = @userID
		UNION
		SELECT household_id FROM trigger_links JOIN dogs ON dogs.id = from_dog_id WHERE created_by = @userID`,
		sql.Named("userID", userID)).Find(&householdIDs).Error
	if err != nil {
		return fmt.Errorf("list households with records of user %s: %w", userID, err)
	}
	for _, householdID := range householdIDs {
		if err := s.Versions.ReplaceForHousehold(tx, householdID, syncversion.AllSections...); err != nil {
			return err
		}
	}
	return nil
}
