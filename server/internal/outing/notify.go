package outing

import (
	"fmt"
	"math"
	"slices"
	"time"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/notification"
)

const (
	// A let-out that is older than maxAlertAge on arrival alerts no neighbor.
	maxAlertAge      = 2 * time.Minute
	stillOutIDPrefix = "still-out:"
)

func (s *Service) notifyLetOut(tx *database.Tx, press press, outing model.Outing, conflicts dogConflicts) error {
	dog := conflicts.dog
	own := newOwnDogNotification(outing, press.user.ID, dog.Name+" is out", press.getUserName()+" let "+dog.Name+" out.")
	if tx.Now.Sub(outing.StartedAt) > maxAlertAge {
		return s.Notifications.Store(tx, own)
	}

	joined, err := claimConflictNotifications(tx, conflicts)
	if err != nil {
		return err
	}
	neighbors := notification.ExcludeAlertedHouseholds(conflict.SelectNeighbors(tx, dog.HouseholdID), tx.Now)
	nearbyIDs, err := conflict.ListNearbyHouseholdIDs(neighbors, press.household)
	if err != nil {
		return err
	}
	// A household gets one alert for one event: the more specific one.
	for _, specific := range joined {
		nearbyIDs = slices.DeleteFunc(nearbyIDs, func(id string) bool { return slices.Contains(specific.HouseholdIDs, id) })
	}
	nearby := notification.Notification{
		ID:                  "nearby-dog:" + dog.ID,
		Type:                dto.NotificationNearbyDogOut,
		Title:               dog.Name + " is out nearby",
		Body:                fmt.Sprintf("%s (%s) just went outside.", dog.Name, dog.HouseholdName),
		HouseholdIDs:        nearbyIDs,
		NeighborHouseholdID: dog.HouseholdID,
	}
	return s.Notifications.Store(tx, append(joined, own, nearby)...)
}

// claimConflictNotifications returns a notification for each conflicting dog that is out and
// whose outing has had none, and marks those outings.
func claimConflictNotifications(tx *database.Tx, conflicts dogConflicts) ([]notification.Notification, error) {
	outDogs := conflict.FilterDogs(conflicts.overlapping, conflict.Dog.IsOut)
	claimedDogs, err := dogstate.ClaimOutingFlag(tx, "conflict_notified", outDogs)
	if err != nil {
		return nil, err
	}
	var notifications []notification.Notification
	for _, other := range claimedDogs {
		notifications = append(notifications, notification.Notification{
			ID:                  "conflicting-dog:" + other.LatestOutingID,
			Type:                dto.NotificationConflictingDogOut,
			Title:               conflicts.dog.Name + " is out too",
			Body:                fmt.Sprintf("%s and %s are both outside now. You may want to stay close.", other.Name, conflicts.dog.Name),
			DogID:               other.ID,
			OutingID:            other.LatestOutingID,
			HouseholdIDs:        []string{other.HouseholdID},
			NeighborHouseholdID: conflicts.dog.HouseholdID,
		})
	}
	return notifications, nil
}

func (s *Service) notifyBringIn(tx *database.Tx, press press, dog model.Dog, outing model.Outing) error {
	body := press.getUserName() + " brought " + dog.Name + " in."
	return s.Notifications.Store(tx, newOwnDogNotification(outing, press.user.ID, dog.Name+" is back inside", body))
}

func (s *Service) notifyReopened(tx *database.Tx, press press, dog model.Dog, outing model.Outing) error {
	body := press.getUserName() + " says " + dog.Name + " is still outside."
	return s.Notifications.Store(tx, newOwnDogNotification(outing, press.user.ID, dog.Name+" is still out", body))
}

func (s *Service) notifyAutoReturn(tx *database.Tx, dog model.Dog, outing model.Outing) error {
	body := fmt.Sprintf("It’s been %s. If %s is still outside, tap “Let out” again.",
		formatMinutes(outing.AutoReturnAt.Sub(outing.StartedAt)), dog.Name)
	return s.Notifications.Store(tx, newOwnDogNotification(outing, "", dog.Name+" is marked as inside", body))
}

func (s *Service) notifyStillOut(tx *database.Tx, dog model.Dog, outing model.Outing) error {
	return s.Notifications.Store(tx, notification.Notification{
		ID:           stillOutIDPrefix + outing.ID,
		Type:         dto.NotificationStillOut,
		Title:        "Still out?",
		Body:         fmt.Sprintf("%s will be marked as inside in %s.", dog.Name, formatMinutes(outing.AutoReturnAt.Sub(tx.Now))),
		DogID:        dog.ID,
		OutingID:     outing.ID,
		ExpiresAt:    outing.AutoReturnAt,
		HouseholdIDs: []string{dog.HouseholdID},
	})
}

// withdrawStillOut keeps an answered prompt from reaching a device that was offline.
func withdrawStillOut(tx *database.Tx, outing model.Outing) error {
	if !outing.StillOutNotified {
		return nil
	}
	return notification.Withdraw(tx, stillOutIDPrefix+outing.ID)
}

// newOwnDogNotification addresses every member of the outing's household except actorUserID.
func newOwnDogNotification(outing model.Outing, actorUserID, title, body string) notification.Notification {
	result := notification.Notification{
		ID:             "own-dog:" + outing.DogID,
		Type:           dto.NotificationOwnDogIn,
		Title:          title,
		Body:           body,
		DogID:          outing.DogID,
		HouseholdIDs:   []string{outing.HouseholdID},
		ExcludedUserID: actorUserID,
	}
	if outing.EndedAt == nil {
		result.Type, result.OutingID = dto.NotificationOwnDogOut, outing.ID
	}
	return result
}

// formatMinutes rounds duration up to whole minutes.
func formatMinutes(duration time.Duration) string {
	if duration <= time.Minute {
		return "a minute"
	}
	return fmt.Sprintf("%.0f minutes", math.Ceil(duration.Minutes()))
}
