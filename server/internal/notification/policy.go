package notification

import (
	"time"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/timezone"
)

// toggle is the user setting that turns a type of notification off.
type toggle int

const (
	noToggle toggle = iota
	notifyNearby
	notifyMessages
	notifyPlans
)

// quietHoursRule is what happens to a type of notification during the recipient's quiet hours.
type quietHoursRule int

const (
	suppress quietHoursRule = iota
	deliver
	deliverSilently
)

type policy struct {
	toggle     toggle
	quietHours quietHoursRule
	lifetime   time.Duration
}

var policies = map[dto.NotificationType]policy{
	dto.NotificationOwnDogOut:         {noToggle, deliverSilently, time.Hour},
	dto.NotificationOwnDogIn:          {noToggle, deliverSilently, time.Hour},
	dto.NotificationMemberJoined:      {noToggle, suppress, 24 * time.Hour},
	dto.NotificationStillOut:          {noToggle, deliver, 5 * time.Minute},
	dto.NotificationNearbyDogOut:      {notifyNearby, suppress, 5 * time.Minute},
	dto.NotificationConflictingDogOut: {notifyNearby, deliver, 5 * time.Minute},
	dto.NotificationDogWaiting:        {notifyNearby, deliver, 10 * time.Minute},
	dto.NotificationAllClear:          {noToggle, deliver, 2 * time.Minute},
	dto.NotificationMessage:           {notifyMessages, suppress, 12 * time.Hour},
	dto.NotificationReport:            {notifyMessages, suppress, 24 * time.Hour},
	dto.NotificationPlanReminder:      {notifyPlans, deliver, 5 * time.Minute},
}

// toggleSettings is the part of a user's row that holds the toggles.
type toggleSettings struct {
	NotifyNearby   bool
	NotifyMessages bool
	NotifyPlans    bool
}

func (s toggleSettings) isEnabled(toggle toggle) bool {
	switch toggle {
	case notifyNearby:
		return s.NotifyNearby
	case notifyMessages:
		return s.NotifyMessages
	case notifyPlans:
		return s.NotifyPlans
	default:
		return true
	}
}

// quietHours is the part of a user's row that defines [QuietStart, QuietEnd), which may wrap midnight.
type quietHours struct {
	TimeZone   string
	QuietStart *string
	QuietEnd   *string
}

// contains is false for a zone that no longer loads, so that one user's row cannot fail a neighbor's write.
func (q quietHours) contains(instant time.Time) bool {
	location, err := timezone.Load(q.TimeZone)
	if err != nil || q.QuietStart == nil {
		return false
	}
	start, end, localTime := *q.QuietStart, *q.QuietEnd, instant.In(location).Format("15:04")
	if start < end {
		return start <= localTime && localTime < end
	}
	return start <= localTime || localTime < end
}
