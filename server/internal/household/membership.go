package household

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/invite"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/randomcode"
	"yardlight/server/internal/syncversion"
)

const maxMembers = 10

// Join adds the caller to the household that has code. A repeat changes nothing.
func (s *Service) Join(ctx context.Context, caller authorization.Caller, clientIP, code string) (dto.Household, error) {
	code = randomcode.Normalize(code)
	return invite.RunJoinAttempt(ctx, s.DB, caller.UserID, clientIP, func(tx *database.Tx) (dto.Household, error) {
		current, err := authorization.FindHousehold(tx, caller)
		switch {
		case err != nil:
			return dto.Household{}, err
		case current == nil:
			return s.joinByCode(tx, caller, code)
		case current.InviteCode == code:
			return s.ToDTO(*current, caller.UserID), nil
		default:
			return dto.Household{}, problem.New(problem.AlreadyInHousehold)
		}
	})
}

// RemoveMember takes userID out of a household. Any member can remove themselves. The admin can
// remove another, which rotates the invite code; a repeat changes nothing.
func (s *Service) RemoveMember(ctx context.Context, caller authorization.Caller, householdID, userID string) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		household, err := requireRole(tx, caller, householdID, dto.RoleMember)
		if err != nil {
			return err
		}
		otherIDs, err := listOtherMemberIDs(tx, householdID, caller.UserID)
		if err != nil {
			return err
		}
		isLeaving, isAdmin := userID == caller.UserID, household.AdminUserID == caller.UserID
		switch {
		case isLeaving && isAdmin && len(otherIDs) > 0:
			return problem.New(problem.AdminTransferRequired)
		case isLeaving:
			return s.Leave(tx, household, userID)
		case !isAdmin:
			return problem.New(problem.Forbidden)
		case !slices.Contains(otherIDs, userID):
			return nil
		}
		if err := s.rotateCode(tx, &household); err != nil {
			return err
		}
		return s.deleteMember(tx, householdID, userID, new(dto.MembershipRemoved))
	})
}

// Leave takes the member userID out of household. The last member's departure deletes the
// household, and a departing admin's role passes to the longest-standing member.
func (s *Service) Leave(tx *database.Tx, household model.Household, userID string) error {
	otherIDs, err := listOtherMemberIDs(tx, household.ID, userID)
	if err != nil {
		return err
	}
	if len(otherIDs) == 0 {
		return s.deleteHousehold(tx, household.ID, userID)
	}
	if household.AdminUserID == userID {
		if err := s.setAdmin(tx, &household, otherIDs[0]); err != nil {
			return err
		}
	}
	return s.deleteMember(tx, household.ID, userID, nil)
}

// ListMembers returns the members of household, longest-standing first.
func ListMembers(tx *database.Tx, household model.Household) ([]dto.Member, error) {
	var members []dto.Member
	err := tx.Raw(`
		SELECT user_id, display_name, iif(user_id = ?, ?, ?) AS role, joined_at
		FROM memberships JOIN users ON users.id = user_id
		WHERE household_id = ?
		ORDER BY joined_at, memberships.rowid`,
		household.AdminUserID, dto.RoleAdmin, dto.RoleMember, household.ID).Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list members of household %s: %w", household.ID, err)
	}
	return members, nil
}

func (s *Service) joinByCode(tx *database.Tx, caller authorization.Caller, code string) (dto.Household, error) {
	user, err := authorization.RequireUser(tx, caller)
	if err != nil {
		return dto.Household{}, err
	}
	household, err := authorization.RequireRow[model.Household](tx.Where("invite_code = ?", code), problem.InviteCodeNotFound)
	if err != nil {
		return dto.Household{}, err
	}
	otherIDs, err := listOtherMemberIDs(tx, household.ID, user.ID)
	if err != nil {
		return dto.Household{}, err
	}
	if len(otherIDs) >= maxMembers {
		return dto.Household{}, problem.New(problem.MemberLimit)
	}
	if err := s.addMember(tx, household.ID, user.ID); err != nil {
		return dto.Household{}, err
	}
	return s.ToDTO(household, user.ID), s.Notifications.Store(tx, notification.Notification{
		ID:             formatMemberJoinedID(user.ID),
		Type:           dto.NotificationMemberJoined,
		Title:          cmp.Or(user.DisplayName, "Someone") + " joined your household",
		Body:           "They can now see your dogs and let them out.",
		HouseholdIDs:   []string{household.ID},
		ExcludedUserID: user.ID,
	})
}

func formatMemberJoinedID(userID string) string {
	return "member-joined:" + userID
}

func (s *Service) addMember(tx *database.Tx, householdID, userID string) error {
	if err := tx.Create(&model.Membership{UserID: userID, HouseholdID: householdID, JoinedAt: tx.Now}).Error; err != nil {
		return fmt.Errorf("add user %s to household %s: %w", userID, householdID, err)
	}
	if err := s.recordMembershipChange(tx, userID, nil); err != nil {
		return err
	}
	return s.Versions.ReplaceForHousehold(tx, householdID, syncversion.Profiles)
}

func (s *Service) deleteMember(tx *database.Tx, householdID, userID string, endReason *dto.MembershipEndReason) error {
	if err := tx.Delete(&model.Membership{UserID: userID}).Error; err != nil {
		return fmt.Errorf("remove user %s from household %s: %w", userID, householdID, err)
	}
	if err := notification.Withdraw(tx, formatMemberJoinedID(userID)); err != nil {
		return err
	}
	if err := s.recordMembershipChange(tx, userID, endReason); err != nil {
		return err
	}
	return s.Versions.ReplaceForHousehold(tx, householdID, syncversion.Profiles)
}

// recordMembershipChange invalidates the whole snapshot of userID and stores endReason, which is
// nil when the user made the change.
func (s *Service) recordMembershipChange(tx *database.Tx, userID string, endReason *dto.MembershipEndReason) error {
	if err := tx.Model(&model.User{ID: userID}).Update("membership_end_reason", endReason).Error; err != nil {
		return fmt.Errorf("set membership_end_reason of user %s: %w", userID, err)
	}
	return s.Versions.ReplaceForUser(tx, userID, syncversion.AllSections...)
}

// listOtherMemberIDs returns the members of householdID except userID, longest-standing first.
func listOtherMemberIDs(tx *database.Tx, householdID, userID string) ([]string, error) {
	var userIDs []string
	err := tx.Model(&model.Membership{}).Where("household_id = ? AND user_id <> ?", householdID, userID).
		Order("joined_at, rowid").Pluck("user_id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list member ids of household %s: %w", householdID, err)
	}
	return userIDs, nil
}
