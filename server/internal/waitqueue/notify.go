package waitqueue

import (
	"fmt"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
)

const (
	allClearIDPrefix = "wait:"
	waitingIDPrefix  = "dog-waiting:"
)

// claimWaitingNotifications returns a notification for each dog that blocks a request and whose
// outing has had none, and marks those outings. It names the dog that has waited longest.
func claimWaitingNotifications(tx *database.Tx, stored storedQueue) ([]notification.Notification, error) {
	var blockingDogs []conflict.Dog
	waitingDogsByBlockingID := map[string]conflict.Dog{}
	for _, request := range stored.requests {
		for _, blocking := range stored.listBlockingDogs(request.DogID) {
			if _, isListed := waitingDogsByBlockingID[blocking.ID]; !isListed {
				blockingDogs = append(blockingDogs, blocking)
				waitingDogsByBlockingID[blocking.ID] = stored.dogsByID[request.DogID]
			}
		}
	}
	claimedDogs, err := dogstate.ClaimOutingFlag(tx, "waiting_notified", blockingDogs)
	if err != nil {
		return nil, err
	}

	var notifications []notification.Notification
	for _, blocking := range claimedDogs {
		waiting := waitingDogsByBlockingID[blocking.ID]
		notifications = append(notifications, notification.Notification{
			ID:                  waitingIDPrefix + blocking.LatestOutingID,
			Type:                dto.NotificationDogWaiting,
			Title:               waiting.Name + " is waiting",
			Body:                fmt.Sprintf("No rush. We’ll let them know when %s is back inside.", blocking.Name),
			DogID:               blocking.ID,
			OutingID:            blocking.LatestOutingID,
			HouseholdIDs:        []string{blocking.HouseholdID},
			NeighborHouseholdID: waiting.HouseholdID,
		})
	}
	return notifications, nil
}

func newAllClearNotification(request model.WaitRequest, dogName string) notification.Notification {
	body := fmt.Sprintf("It’s %s’s turn to go out.", dogName)
	if request.ClearedBy != nil && *request.ClearedBy == dto.EndReasonAuto {
		body = fmt.Sprintf("The other dog is probably inside, but nobody confirmed it. Have a quick look before %s goes out.", dogName)
	}
	return notification.Notification{
		ID:           allClearIDPrefix + request.DogID,
		Type:         dto.NotificationAllClear,
		Title:        "All clear",
		Body:         body,
		DogID:        request.DogID,
		HouseholdIDs: []string{request.HouseholdID},
	}
}

// withdrawAllClear keeps an "All clear" that no longer holds from reaching a device that was offline.
func withdrawAllClear(tx *database.Tx, dogID string) error {
	return notification.Withdraw(tx, allClearIDPrefix+dogID)
}
