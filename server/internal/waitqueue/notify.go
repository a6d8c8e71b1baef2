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

const allClearIDPrefix = "wait:"

// claimWaitingNotifications returns a notification for each dog that blocks a request and whose
// outing has had none, and marks those outings. It names the dog that has waited longest.
func claimWaitingNotifications(tx *database.Tx, stored storedQueue) ([]notification.Notification, error) {
	var blockingDogs []conflict.Dog
	requestsByBlockingID := map[string]model.WaitRequest{}
	for _, request := range stored.requests {
		for _, blocking := range stored.listBlockingDogs(request.DogID) {
			if _, isListed := requestsByBlockingID[blocking.ID]; !isListed {
				blockingDogs = append(blockingDogs, blocking)
				requestsByBlockingID[blocking.ID] = request
			}
		}
	}
	claimedDogs, err := dogstate.ClaimOutingFlag(tx, "waiting_notified", blockingDogs)
	if err != nil {
		return nil, err
	}

	var notifications []notification.Notification
	for _, blocking := range claimedDogs {
		request := requestsByBlockingID[blocking.ID]
		waiting := stored.dogsByID[request.DogID]
		notifications = append(notifications, notification.Notification{
			ID:                  formatWaitingIDPrefix(waiting.ID) + blocking.LatestOutingID,
			Type:                dto.NotificationDogWaiting,
			Title:               waiting.Name + " is waiting",
			Body:                fmt.Sprintf("No rush. We’ll let them know when %s is back inside.", blocking.Name),
			DogID:               blocking.ID,
			OutingID:            blocking.LatestOutingID,
			ExpiresAt:           request.ExpiresAt,
			HouseholdIDs:        []string{blocking.HouseholdID},
			NeighborHouseholdID: waiting.HouseholdID,
		})
	}
	return notifications, nil
}

// formatWaitingIDPrefix starts with the waiting dog, so that one withdrawal covers every outing that it waits for.
func formatWaitingIDPrefix(waitingDogID string) string {
	return "dog-waiting:" + waitingDogID + ":"
}

func newAllClearNotification(stored storedQueue, request model.WaitRequest) notification.Notification {
	dogName := stored.dogsByID[request.DogID].Name
	body := fmt.Sprintf("It’s %s’s turn to go out.", dogName)
	if stored.getClearedBy(request) == dto.EndReasonAuto {
		body = fmt.Sprintf("The other dog is probably inside, but nobody confirmed it. Have a quick look before %s goes out.", dogName)
	}
	return notification.Notification{
		ID:           allClearIDPrefix + request.DogID,
		Type:         dto.NotificationAllClear,
		Title:        "All clear",
		Body:         body,
		DogID:        request.DogID,
		ExpiresAt:    *request.TurnEndsAt,
		HouseholdIDs: []string{request.HouseholdID},
	}
}

// withdrawAllClear keeps an "All clear" that no longer holds from reaching a device that was offline.
func withdrawAllClear(tx *database.Tx, dogID string) error {
	return notification.Withdraw(tx, allClearIDPrefix+dogID)
}
