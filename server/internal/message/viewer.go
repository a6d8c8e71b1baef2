package message

import (
	"time"

	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

// viewer is a user's membership, through their household, in one circle.
type viewer struct {
	UserID               string
	HouseholdID          string
	CircleID             string
	OrganizerHouseholdID string
	JoinedAt             time.Time
}

func selectViewers(tx *database.Tx, userID string) *gorm.DB {
	return tx.Table("circle_members").
		Select("user_id, household_id, circle_id, organizer_household_id, circle_members.joined_at").
		Joins("JOIN memberships USING (household_id) JOIN circles ON circles.id = circle_id").
		Where("user_id = ?", userID)
}

func requireViewer(tx *database.Tx, caller authorization.Caller, circleID string) (viewer, error) {
	if _, err := authorization.RequireHousehold(tx, caller); err != nil {
		return viewer{}, err
	}
	return authorization.RequireRow[viewer](selectViewers(tx, caller.UserID).Where("circle_id = ?", circleID), problem.Forbidden)
}

func (v viewer) isOrganizer() bool {
	return v.HouseholdID == v.OrganizerHouseholdID
}

func (v viewer) isAuthor(message model.Message) bool {
	return message.FromUserID != nil && *message.FromUserID == v.UserID
}

// isInAudience applies the visibility of findVisibleRows to one message, hidden or not.
func (v viewer) isInAudience(message model.Message) bool {
	isSender := message.FromHouseholdID != nil && *message.FromHouseholdID == v.HouseholdID
	isRecipient := message.ToHouseholdID == nil || *message.ToHouseholdID == v.HouseholdID
	return (isSender || isRecipient) && !message.CreatedAt.Before(v.JoinedAt)
}
