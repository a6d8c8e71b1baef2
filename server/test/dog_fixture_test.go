package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// dogFixture is two households 50 m apart in one circle. Biscuit and Olive live in home, and Rex
// in neighbor. Biscuit has a trigger link to Rex. Both admins have a registered device.
type dogFixture struct {
	server              *testserver.Server
	home, neighbor      *testserver.Household
	circle              testserver.Circle
	biscuit, olive, rex testserver.Dog
	link                dto.TriggerLink
}

func newDogFixture(t *testing.T) dogFixture {
	t.Helper()
	server := testserver.New(t)
	f := dogFixture{server: server, home: server.CreateHousehold(0), neighbor: server.CreateHousehold(50)}
	f.circle = f.home.CreateCircle(f.neighbor)
	f.biscuit = f.home.CreateDog("Biscuit", dto.ReactivityMedium)
	f.olive = f.home.CreateDog("Olive", dto.ReactivityLow)
	f.rex = f.neighbor.CreateDog("Rex", dto.ReactivityMedium)
	f.link = f.biscuit.CreateTriggerLink(f.rex)
	f.home.Admin.RegisterDevice()
	f.neighbor.Admin.RegisterDevice()
	return f
}

// addNeighborDog adds a household with one dog and a registered device to the circle.
func (f dogFixture) addNeighborDog(name string, reactivity dto.Reactivity, distanceM float64) testserver.Dog {
	household := f.server.CreateHousehold(distanceM)
	household.Admin.RegisterDevice().JoinCircle(f.circle.InviteCode).RequireSuccess()
	return household.CreateDog(name, reactivity)
}

// sendLetOut sends a let-out that the dog's owner pressed queueDuration ago.
func (f dogFixture) sendLetOut(dog testserver.Dog, queueDuration time.Duration) *testserver.Response {
	return dog.Owner.ChangeState(dog, f.server.NewLetOutRequest(queueDuration))
}

// sendBringIn sends a bring-in that the dog's owner pressed queueDuration ago.
func (f dogFixture) sendBringIn(dog testserver.Dog, outingID string, queueDuration time.Duration) *testserver.Response {
	return dog.Owner.ChangeState(dog, f.server.NewBringInRequest(outingID, queueDuration))
}

// completeOuting lets dog out, advances the clock by duration and brings it in.
func (f dogFixture) completeOuting(dog testserver.Dog, duration time.Duration, acknowledged ...testserver.Dog) (outingID string) {
	outingID = dog.LetOut(acknowledged...).OutingID
	f.server.Clock.Advance(duration)
	dog.BringIn()
	return outingID
}

// completeOverlap has Rex and Biscuit out together for duration.
func (f dogFixture) completeOverlap(duration time.Duration) {
	f.rex.LetOut()
	f.completeOuting(f.biscuit, duration, f.rex)
	f.rex.BringIn()
}

func (f dogFixture) deleteLink() {
	f.home.Admin.Delete("/trigger-links/" + f.link.ID).RequireSuccess()
}

// advanceToLocalTime moves the clock to localTime, "YYYY-MM-DD HH:mm" in testserver.TimeZone.
func (f dogFixture) advanceToLocalTime(t *testing.T, localTime string) {
	t.Helper()
	location, err := time.LoadLocation(testserver.TimeZone)
	require.NoError(t, err)
	instant, err := time.ParseInLocation("2006-01-02 15:04", localTime, location)
	require.NoError(t, err)
	f.server.AdvanceClock(f.server.Clock.Until(instant))
}

// letOutAndAdvance lets dog out, then advances the clock by duration and runs the jobs.
func (f dogFixture) letOutAndAdvance(dog testserver.Dog, duration time.Duration) (outingID string) {
	outingID = dog.LetOut().OutingID
	f.server.AdvanceClock(duration)
	return outingID
}

// requireOnePush returns the only payload of notificationType that client's device has received.
func requireOnePush(t *testing.T, client *testserver.Client, notificationType dto.NotificationType) dto.PushPayload {
	t.Helper()
	payloads := client.ListPushes(notificationType)
	require.Len(t, payloads, 1)
	return payloads[0]
}

func assertOutingEnd(t *testing.T, outing dto.Outing, expectedEndedAt time.Time, expectedReason dto.EndReason) {
	t.Helper()
	assert.Equal(t, &expectedEndedAt, outing.EndedAt)
	assert.Equal(t, &expectedReason, outing.EndReason)
}

// addMinutes returns the time that is minutes after testserver.StartTime.
func addMinutes(minutes int) time.Time {
	return testserver.StartTime.Add(time.Duration(minutes) * time.Minute)
}

// readLatestOuting returns the newest outing of the dog's household.
func readLatestOuting(dog testserver.Dog) dto.Outing {
	return dog.Owner.ListOutings()[0]
}

// findWaitRequest returns the request of dog as viewer sees it, or nil.
func findWaitRequest(viewer *testserver.Client, dog testserver.Dog) *dto.WaitRequest {
	for _, request := range viewer.ReadSnapshot().DogStatus.WaitRequests {
		if request.DogID == dog.ID {
			return &request
		}
	}
	return nil
}

func createDailyPlan(dog testserver.Dog, startTime string, durationMin int) {
	request := dto.CreatePlanRequest{DogID: dog.ID, StartTime: startTime, DurationMin: durationMin, Repeat: dto.RepeatDaily}
	dog.Owner.Post("/plans", request).RequireSuccess()
}
