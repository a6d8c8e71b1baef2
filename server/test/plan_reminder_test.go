package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
)

// countRemindersAt runs the jobs at each instant, and returns the number of reminders so far after each.
func (f deviceFixture) countRemindersAt(t *testing.T, instants ...string) []int {
	var counts []int
	for _, instant := range instants {
		f.setClock(t, instant)
		require.NoError(t, f.server.App.RunJobs(t.Context()))
		counts = append(counts, len(f.device.ListPushes(dto.NotificationPlanReminder)))
	}
	return counts
}

func (f deviceFixture) setHouseholdTimeZone(name string) {
	f.device.Patch(f.home.Path, dto.UpdateHouseholdRequest{TimeZone: &name}).RequireSuccess()
}

func TestPlanReminderIsSentOnce5MinutesBefore(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.postOneTimePlan(new("2027-01-12")).RequireSuccess()

	counts := f.countRemindersAt(t,
		"2027-01-12T11:54:59-05:00", "2027-01-12T11:55:00-05:00", "2027-01-12T11:56:00-05:00", "2027-01-13T11:55:00-05:00")

	assert.Equal(t, []int{0, 1, 1, 1}, counts)
}

func TestPlanReminderBeforeMidnightNamesDateOfOccurrence(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	created := f.createPlan("00:02", dto.RepeatDaily)

	require.Equal(t, []int{1}, f.countRemindersAt(t, "2027-01-11T23:57:00-05:00"))

	payload, now := f.device.ListPushes()[0], f.server.Clock.Now()
	assert.Equal(t, dto.PushPayload{
		DeliveryID: payload.DeliveryID, ID: "plan:" + created.ID + ":2027-01-12", Type: dto.NotificationPlanReminder,
		Title: "Biscuit goes out in 5 minutes", Body: "You planned 15 minutes outside.", DogID: f.dogID,
		CreatedAt: now, ExpiresAt: now.Add(5 * time.Minute),
	}, payload)
}

func TestDailyReminderKeepsLocalTimeAcrossClockChange(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.setHouseholdTimeZone("Europe/Berlin")
	f.createPlan("06:30", dto.RepeatDaily)

	counts := f.countRemindersAt(t, "2027-10-30T04:24:00Z", "2027-10-30T04:25:00Z", "2027-10-31T04:25:00Z", "2027-10-31T05:25:00Z")

	assert.Equal(t, []int{0, 1, 1, 2}, counts)
}

func TestWeekdaysPlanHasNoWeekendReminder(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.createPlan("23:50", dto.RepeatWeekdays)

	countsFromFriday := f.countRemindersAt(t,
		"2027-01-15T23:45:00-05:00", "2027-01-16T23:45:00-05:00", "2027-01-17T23:45:00-05:00", "2027-01-18T23:45:00-05:00")

	assert.Equal(t, []int{1, 1, 1, 2}, countsFromFriday)
}

func TestOccurrenceThatStartedDuringDowntimeHasNoReminder(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.createPlan("08:00", dto.RepeatDaily)

	f.server.Restart()

	assert.Equal(t, []int{0, 1}, f.countRemindersAt(t, "2027-01-12T08:00:00-05:00", "2027-01-13T07:55:00-05:00"))
}

func TestPlanReminderFollowsNewStartTime(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)

	f.patchPlan(f.createPlan("08:00", dto.RepeatDaily), dto.UpdatePlanRequest{StartTime: new("07:00")}).RequireSuccess()

	assert.Equal(t, []int{1, 1}, f.countRemindersAt(t, "2027-01-12T06:55:00-05:00", "2027-01-12T07:55:00-05:00"))
}

func TestPlanReminderFollowsNewHouseholdTimeZone(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.createPlan("08:00", dto.RepeatDaily)

	f.setHouseholdTimeZone("Europe/Berlin")

	assert.Equal(t, []int{1, 1}, f.countRemindersAt(t, "2027-01-12T07:55:00+01:00", "2027-01-12T07:55:00-05:00"))
}

func TestPlanRemindersPauseWhileDogIsArchived(t *testing.T) {
	t.Parallel()
	f := newDeviceFixture(t)
	f.createPlan("08:00", dto.RepeatDaily)

	f.setDogArchived(true)
	assert.Equal(t, []int{0}, f.countRemindersAt(t, "2027-01-12T07:55:00-05:00"))
	f.setDogArchived(false)
	assert.Equal(t, []int{1}, f.countRemindersAt(t, "2027-01-13T07:55:00-05:00"))
}

func TestUndeliveredReminderDoesNotOutliveItsPlan(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(deviceFixture, dto.Plan){
		"plan deleted": func(f deviceFixture, existing dto.Plan) { f.device.Delete("/plans/" + existing.ID) },
		"plan moved": func(f deviceFixture, existing dto.Plan) {
			f.patchPlan(existing, dto.UpdatePlanRequest{StartTime: new("18:00")})
		},
		"dog archived": func(f deviceFixture, _ dto.Plan) { f.setDogArchived(true) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDeviceFixture(t)
			existing := f.createPlan("10:10", dto.RepeatDaily)
			f.server.Push.QueueErrors(errSendFailed)
			f.server.AdvanceClock(5 * time.Minute)
			require.Equal(t, 1, f.server.CountRows("deliveries"))

			change(f, existing)

			assert.Equal(t, []int{0}, f.countRemindersAt(t, "2027-01-11T10:06:00-05:00"))
		})
	}
}
