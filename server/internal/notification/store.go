package notification

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

const (
	nearbyAlertInterval = 5 * time.Minute
	// insertBatchSize keeps a statement below SQLite's limit of 32,766 parameters.
	insertBatchSize = 2500
)

// Notification is one event to tell the members of some households.
type Notification struct {
	// ID is PushPayload.ID. It supersedes the audience's undelivered notifications with the same ID.
	ID    string
	Type  dto.NotificationType
	Title string
	Body  string
	// DogID and OutingID are optional, and name the recipient's own dog and its open outing.
	DogID    string
	OutingID string
	// ExpiresAt is optional, and replaces the default expiry of Type.
	ExpiresAt time.Time

	// HouseholdIDs is the audience, without duplicates.
	HouseholdIDs []string
	// ExcludedUserID is optional, and names the actor.
	ExcludedUserID string
	// CircleID is optional. At delivery, the recipient's household must still be in that circle.
	CircleID string
	// NeighborHouseholdID is optional. At delivery, the recipient's household must still share a circle with it.
	NeighborHouseholdID string
}

// recipient is a registered device with the settings of its user.
type recipient struct {
	SessionID       string
	UserID          string
	HouseholdID     string
	HasNearbyWindow bool
	Toggles         toggleSettings `gorm:"embedded"`
	QuietHours      quietHours     `gorm:"embedded"`
}

// storeBatch collects the rows that one call of Store writes.
type storeBatch struct {
	now                    time.Time
	recipientsByHousehold  map[string][]recipient
	supersededPayloadIDs   []string
	supersededHouseholdIDs []string
	notifications          []model.Notification
	deliveries             []model.Delivery
	nearbyWindows          []model.NearbyAlertWindow
}

// Store stores notifications in tx for each device in their audience that the toggles, the quiet
// hours and the limit on nearbyDogOut allow. They are sent after the commit. The number of queries
// depends on neither the recipients nor the notifications, so pass all of a change's in one call.
func (s *Service) Store(tx *database.Tx, notifications ...Notification) error {
	recipientsByHousehold, err := findRecipients(tx, notifications)
	if err != nil || len(recipientsByHousehold) == 0 {
		return err
	}
	batch := storeBatch{now: tx.Now, recipientsByHousehold: recipientsByHousehold}
	for _, notification := range notifications {
		batch.addNotification(notification)
	}
	if err := batch.deleteSuperseded(tx); err != nil {
		return fmt.Errorf("delete superseded notifications: %w", err)
	}
	if len(batch.deliveries) == 0 {
		return nil
	}
	if err := batch.insertRows(tx); err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(batch.notifications), err)
	}
	tx.AfterCommit(s.requestDispatch)
	return nil
}

// Withdraw deletes the undelivered notifications whose ID equals or starts with idPrefix.
func Withdraw(tx *database.Tx, idPrefix string) error {
	// Unlike LIKE, a range uses the index. "~" sorts after every character of an ID.
	err := tx.Delete(&model.Notification{}, "payload_id >= ? AND payload_id < ?", idPrefix, idPrefix+"~").Error
	if err != nil {
		return fmt.Errorf("withdraw notifications %s: %w", idPrefix, err)
	}
	return nil
}

// DeleteExpired deletes the expired notifications with their deliveries.
func DeleteExpired(tx *database.Tx) error {
	return tx.Delete(&model.Notification{}, "expires_at <= ?", tx.Now).Error
}

// ExcludeAlertedHouseholds narrows a query on households to those that Store could send a
// nearbyDogOut. On a busy street, that saves loading almost every neighbor.
func ExcludeAlertedHouseholds(households *gorm.DB, now time.Time) *gorm.DB {
	return households.Where("NOT EXISTS (SELECT 1 FROM nearby_alert_windows WHERE household_id = households.id AND ends_at > ?)", now)
}

func findRecipients(tx *database.Tx, notifications []Notification) (map[string][]recipient, error) {
	var householdIDs jsonArray[string]
	for _, notification := range notifications {
		householdIDs = append(householdIDs, notification.HouseholdIDs...)
	}
	if len(householdIDs) == 0 {
		return nil, nil
	}

	var recipients []recipient
	err := tx.Raw(`
		SELECT session_id, user_id, household_id, coalesce(ends_at > ?, FALSE) AS has_nearby_window,
			notify_nearby, notify_messages, notify_plans, time_zone, quiet_start, quiet_end
		FROM memberships
		JOIN push_devices USING (user_id)
		JOIN users ON users.id = user_id
		LEFT JOIN nearby_alert_windows USING (household_id)
		WHERE household_id IN (SELECT value FROM json_each(?))`, tx.Now, householdIDs).Find(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list devices for %d notifications: %w", len(notifications), err)
	}
	recipientsByHousehold := map[string][]recipient{}
	for _, recipient := range recipients {
		recipientsByHousehold[recipient.HouseholdID] = append(recipientsByHousehold[recipient.HouseholdID], recipient)
	}
	return recipientsByHousehold, nil
}

func (b *storeBatch) addNotification(notification Notification) {
	// Time-ordered ids keep the inserts of a commit on a few index pages.
	notificationID, previousCount := uuid.Must(uuid.NewV7()).String(), len(b.deliveries)
	b.supersededPayloadIDs = append(b.supersededPayloadIDs, notification.ID)
	for _, householdID := range notification.HouseholdIDs {
		b.addDeliveries(notification, notificationID, householdID)
	}
	if len(b.deliveries) == previousCount {
		return
	}
	b.notifications = append(b.notifications, model.Notification{
		ID:                  notificationID,
		PayloadID:           notification.ID,
		Type:                notification.Type,
		Title:               notification.Title,
		Body:                notification.Body,
		DogID:               notification.DogID,
		OutingID:            notification.OutingID,
		CircleID:            notification.CircleID,
		NeighborHouseholdID: notification.NeighborHouseholdID,
		CreatedAt:           b.now,
		ExpiresAt:           cmp.Or(notification.ExpiresAt, b.now.Add(policies[notification.Type].lifetime)).UTC(),
	})
}

func (b *storeBatch) addDeliveries(notification Notification, notificationID, householdID string) {
	recipients := b.recipientsByHousehold[householdID]
	isNearbyAlert := notification.Type == dto.NotificationNearbyDogOut
	if len(recipients) == 0 || (isNearbyAlert && recipients[0].HasNearbyWindow) {
		return
	}
	// This covers the actor too, whose other devices must not receive the state before the change.
	b.supersededHouseholdIDs = append(b.supersededHouseholdIDs, householdID)

	policy, previousCount := policies[notification.Type], len(b.deliveries)
	for _, recipient := range recipients {
		isSuppressed := policy.quietHours == suppress && recipient.QuietHours.contains(b.now)
		if recipient.UserID != notification.ExcludedUserID && recipient.Toggles.isEnabled(policy.toggle) && !isSuppressed {
			b.deliveries = append(b.deliveries, model.Delivery{
				NotificationID: notificationID, SessionID: recipient.SessionID, HouseholdID: householdID, NextAttemptAt: &b.now,
			})
		}
	}
	if isNearbyAlert && len(b.deliveries) > previousCount {
		recipients[0].HasNearbyWindow = true
		b.nearbyWindows = append(b.nearbyWindows, model.NearbyAlertWindow{HouseholdID: householdID, EndsAt: b.now.Add(nearbyAlertInterval)})
	}
}

func (b *storeBatch) deleteSuperseded(tx *database.Tx) error {
	const hasPayloadID = "payload_id IN (SELECT value FROM json_each(?))"
	payloadIDs := jsonArray[string](b.supersededPayloadIDs)
	err := tx.Exec(`
		DELETE FROM deliveries
		WHERE notification_id IN (SELECT id FROM notifications WHERE `+hasPayloadID+`)
			AND household_id IN (SELECT value FROM json_each(?))`,
		payloadIDs, jsonArray[string](b.supersededHouseholdIDs)).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		DELETE FROM notifications
		WHERE `+hasPayloadID+` AND NOT EXISTS (SELECT 1 FROM deliveries WHERE notification_id = notifications.id)`,
		payloadIDs).Error
}

func (b *storeBatch) insertRows(tx *database.Tx) error {
	if err := tx.CreateInBatches(b.notifications, insertBatchSize).Error; err != nil {
		return err
	}
	if err := tx.CreateInBatches(b.deliveries, insertBatchSize).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(b.nearbyWindows, insertBatchSize).Error
}
