package notification

import (
	"slices"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
)

// deliveryKey is the primary key of a delivery. The device knows NotificationID as deliveryId.
type deliveryKey struct {
	NotificationID string
	SessionID      string
}

// dueDelivery is a delivery with the current state of its device and recipient.
type dueDelivery struct {
	Token        DeviceToken     `gorm:"embedded"`
	Payload      dto.PushPayload `gorm:"embedded"`
	QuietHours   quietHours      `gorm:"embedded"`
	FailureCount int
	IsReplay     bool
	// IsDeliverable is false once the notification has expired, the recipient has lost a
	// membership that justified it, or the dog of a plan reminder is archived.
	IsDeliverable bool
}

func (d dueDelivery) getKey() deliveryKey {
	return deliveryKey{NotificationID: d.Payload.DeliveryID, SessionID: d.Token.SessionID}
}

// The token comes from the delivery's session, so a token that has moved to another session gets
// nothing of its former owner's. CROSS JOIN makes SQLite start from the due rows.
const dueDeliveriesQuery = `
	WITH due AS (
		SELECT * FROM deliveries WHERE next_attempt_at <= @now
		UNION ALL
		SELECT * FROM deliveries
		WHERE next_attempt_at IS NULL AND session_id IN (SELECT value FROM json_each(@replaySessionIDs))
	)
	SELECT device_token AS value, platform, due.session_id,
		notifications.id AS delivery_id, payload_id AS id, type, title, body,
		notifications.created_at, expires_at, dog_id, outing_id, circle_id,
		time_zone, quiet_start, quiet_end, failure_count, next_attempt_at IS NULL AS is_replay,
		expires_at > @now
			AND EXISTS (SELECT 1 FROM memberships WHERE user_id = users.id AND household_id = due.household_id)
			AND (circle_id = '' OR EXISTS (
				SELECT 1 FROM circle_members
				WHERE circle_id = notifications.circle_id AND household_id = due.household_id
					AND joined_at <= notifications.created_at))
			AND (neighbor_household_id = '' OR EXISTS (
				SELECT 1 FROM circle_members own JOIN circle_members neighbor USING (circle_id)
				WHERE own.household_id = due.household_id AND neighbor.household_id = neighbor_household_id))
			AND (type <> @planReminder OR EXISTS (SELECT 1 FROM dogs WHERE dogs.id = dog_id AND NOT archived))
			AS is_deliverable
	FROM due
	CROSS JOIN notifications ON notifications.id = due.notification_id
	CROSS JOIN push_devices ON push_devices.session_id = due.session_id
	CROSS JOIN users ON users.id = push_devices.user_id
	ORDER BY notifications.rowid`

// findDueDeliveries returns, oldest first, the deliveries whose next attempt is due and the sent
// ones of replaySessionIDs, except those in acknowledged.
func findDueDeliveries(tx *database.Tx, replaySessionIDs []string, acknowledged []deliveryKey) ([]dueDelivery, error) {
	var deliveries []dueDelivery
	err := tx.Raw(dueDeliveriesQuery, map[string]any{
		"now":              tx.Now,
		"replaySessionIDs": jsonArray[string](replaySessionIDs),
		"planReminder":     dto.NotificationPlanReminder,
	}).Find(&deliveries).Error
	if err != nil {
		return nil, err
	}
	for index, delivery := range deliveries {
		// This also silences a suppressible type that was stored before the quiet hours began.
		deliveries[index].Payload.Silent = policies[delivery.Payload.Type].quietHours != deliver && delivery.QuietHours.contains(tx.Now)
	}
	isAcknowledged := make(map[deliveryKey]bool, len(acknowledged))
	for _, key := range acknowledged {
		isAcknowledged[key] = true
	}
	return slices.DeleteFunc(deliveries, func(delivery dueDelivery) bool { return isAcknowledged[delivery.getKey()] }), nil
}

// execForDeliveries runs an UPDATE or DELETE statement on the deliveries that keys name.
func execForDeliveries(tx *database.Tx, keys []deliveryKey, statement string, args ...any) error {
	if len(keys) == 0 {
		return nil
	}
	return tx.Exec(statement+`
		WHERE (notification_id, session_id) IN (
			SELECT value ->> 'NotificationID', value ->> 'SessionID' FROM json_each(?))`,
		append(args, jsonArray[deliveryKey](keys))...).Error
}
