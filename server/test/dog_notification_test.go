package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestLetOutNotifiesMembersExceptActor(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	member := f.home.AddMember().RegisterDevice()

	outingID := f.biscuit.LetOut().OutingID

	payload := requireOnePush(t, member, dto.NotificationOwnDogOut)
	assert.Equal(t, "own-dog:"+f.biscuit.ID, payload.ID)
	assert.Equal(t, "Maya let Biscuit out.", payload.Body)
	assert.Equal(t, []string{f.biscuit.ID, outingID}, []string{payload.DogID, payload.OutingID})
	assert.Empty(t, f.home.Admin.ListPushes(dto.NotificationOwnDogOut))
}

func TestBringInNotifiesMembersExceptActor(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	member := f.neighbor.AddMember().RegisterDevice()

	f.completeOuting(f.rex, time.Minute)

	payload := requireOnePush(t, member, dto.NotificationOwnDogIn)
	assert.Equal(t, "own-dog:"+f.rex.ID, payload.ID)
	assert.Equal(t, "Rex is back inside", payload.Title)
	assert.Empty(t, f.rex.Owner.ListPushes(dto.NotificationOwnDogIn))
}

func TestAutoReturnNotifiesStartingMemberToo(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.letOutAndAdvance(f.rex, 30*time.Minute)

	assert.Equal(t, "Rex is marked as inside", requireOnePush(t, f.rex.Owner, dto.NotificationOwnDogIn).Title)
}

func TestReopenedOutingNotifiesOtherMembers(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.letOutAndAdvance(f.rex, 31*time.Minute)

	f.neighbor.AddMember().ExtendOuting(outingID, 2*time.Minute).RequireSuccess()

	assert.Equal(t, "Rex is still out", requireOnePush(t, f.rex.Owner, dto.NotificationOwnDogOut).Title)
}

func TestNearbyAlertReachesOnlyHouseholdsWithin500M(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	near, far := f.addNeighborDog("Koda", dto.ReactivityLow, 490), f.addNeighborDog("Luna", dto.ReactivityLow, 510)

	f.olive.LetOut()

	assert.Equal(t, "Olive is out nearby", requireOnePush(t, near.Owner, dto.NotificationNearbyDogOut).Title)
	assert.Empty(t, far.Owner.ListPushes())
}

func TestNearbyAlertIDNamesDog(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)

	f.rex.LetOut()

	assert.Equal(t, "nearby-dog:"+f.rex.ID, requireOnePush(t, f.home.Admin, dto.NotificationNearbyDogOut).ID)
}

func TestHouseholdInTwoSharedCirclesIsListedAndAlertedOnce(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.neighbor.CreateCircle(f.home)

	f.rex.LetOut()

	assert.Len(t, f.home.Admin.ListPushes(), 1)
	assert.Len(t, f.home.Admin.ReadSnapshot().Profiles.Neighbors, 1)
	assert.Len(t, f.sendLetOut(f.biscuit, 0).RequireProblem(problem.Overlap).Conflicts, 1)
}

func TestLetOutsWithin5MinutesAlertHouseholdOnce(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.letOutAndAdvance(f.olive, 4*time.Minute)

	f.biscuit.LetOut()

	assert.Len(t, f.neighbor.Admin.ListPushes(), 1)
}

func TestRemovedHouseholdGetsNoNearbyAlert(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.home.Admin.RemoveHousehold(f.circle, f.neighbor).RequireSuccess()

	f.biscuit.LetOut()

	assert.Empty(t, f.neighbor.Admin.ListPushes())
}

func TestLetOutOlderThan2MinutesAlertsNoNeighbor(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.rex.LetOut()

	f.sendLetOut(f.biscuit, 121*time.Second).RequireSuccess()
	f.sendLetOut(f.olive, 120*time.Second).RequireSuccess()

	payloads := f.neighbor.Admin.ListPushes()
	require.Len(t, payloads, 1)
	assert.Equal(t, "Olive is out nearby", payloads[0].Title)
}

func TestNeighborsLetOutAlertsOnlyOutsideLocalQuietHours(t *testing.T) {
	t.Parallel()
	for _, date := range []string{"2027-01-15", "2027-07-15"} {
		for localTime, expectedCount := range map[string]int{"21:59": 1, "22:00": 0, "06:59": 0, "07:00": 1} {
			t.Run(date+" "+localTime, func(t *testing.T) {
				t.Parallel()
				f := newDogFixture(t)
				f.advanceToLocalTime(t, date+" "+localTime)
				// The fixture's sessions have expired by July.
				recipient, actor := f.home.Admin.CreateSession().RegisterDevice(), f.neighbor.Admin.CreateSession()
				recipient.UpdateUser(dto.UpdateUserRequest{TimeZone: new(testserver.TimeZone), QuietStart: new("22:00"), QuietEnd: new("07:00")})

				actor.ChangeState(f.rex, f.server.NewLetOutRequest(0)).RequireSuccess()

				assert.Len(t, recipient.ListPushes(), expectedCount)
			})
		}
	}
}

func TestLetOutReachesOnlyDeviceThatIsStillSignedIn(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	signedOut := f.home.AddMember().RegisterDevice()
	signedIn := signedOut.CreateSession().RegisterDevice()
	signedOut.Post("/auth/logout", nil).RequireSuccess()
	nextUser := f.server.CreateUser()
	nextUser.DeviceToken = signedOut.DeviceToken
	nextUser.RegisterDevice()

	f.biscuit.LetOut()

	assert.Len(t, signedIn.ListPushes(), 1)
	assert.Empty(t, nextUser.ListPushes())
}

func TestConflictingDogJoiningNotifiesOncePerOutingInsteadOfNearbyAlert(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	outingID := f.biscuit.LetOut().OutingID
	f.completeOuting(f.rex, time.Minute, f.biscuit)
	payload := requireOnePush(t, f.home.Admin, dto.NotificationConflictingDogOut)
	require.Empty(t, f.home.Admin.ListPushes(dto.NotificationNearbyDogOut))

	f.rex.LetOut(f.biscuit)

	assert.Len(t, f.home.Admin.ListPushes(dto.NotificationConflictingDogOut), 1)
	assert.Equal(t, []string{"Rex is out too", f.biscuit.ID, outingID}, []string{payload.Title, payload.DogID, payload.OutingID})
}

func TestRefusedLetOutNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.biscuit.LetOut()

	f.sendLetOut(f.rex, 0).RequireProblem(problem.Overlap)

	assert.Empty(t, f.home.Admin.ListPushes())
}
