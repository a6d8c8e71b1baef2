package simulation

import (
	"context"
	"math/rand/v2"
	"net/http"
	"slices"
	"sort"
	"time"

	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// Some responses to "All clear" take longer than a turn, so that turns also lapse.
const (
	minResponseDelay = 10 * time.Second
	maxResponseDelay = 140 * time.Second
)

// Behavior is how every household responds to a conflict warning.
type Behavior int

// Values of Behavior.
const (
	// FollowApp joins the wait queue, and tries again after "All clear" or when the request expires.
	FollowApp Behavior = iota
	// IgnoreConflicts lets each dog out when it is due.
	IgnoreConflicts
)

type eventType int

const (
	letOut eventType = iota
	broughtIn
	waitStarted
	waitExpired
	allClearReceived
)

// Event is an action that the server accepted, or a notification that it sent.
type Event struct {
	eventType eventType
	at        time.Duration
	outing    intendedOuting
}

type scheduledAction struct {
	at  time.Duration
	run func()
}

type waitRequest struct {
	outing    intendedOuting
	expiresAt time.Time
}

type simulator struct {
	t        testserver.TB
	server   *testserver.Server
	behavior Behavior
	random   *rand.Rand
	dogs     []testserver.Dog
	now      time.Duration
	// actions is sorted by time, then by order of scheduling.
	actions             []scheduledAction
	waitRequestsByDogID map[string]waitRequest
	isStarted           map[intendedOuting]bool
	handledPushCount    int
	events              []Event
}

// Run completes every outing of the fixture on a new server, and returns the events in order.
func (f Fixture) Run(t testserver.TB, behavior Behavior) []Event {
	server := testserver.New(t)
	s := simulator{
		t:                   t,
		server:              server,
		behavior:            behavior,
		random:              rand.New(rand.NewPCG(f.seed, 1)),
		dogs:                f.createDogs(server),
		waitRequestsByDogID: map[string]waitRequest{},
		isStarted:           map[intendedOuting]bool{},
	}
	for _, outing := range f.outings {
		s.scheduleAction(outing.dueAt, func() { s.attemptLetOut(outing) })
	}
	for len(s.actions) > 0 {
		action := s.actions[0]
		s.actions = s.actions[1:]
		s.advanceClock(action.at)
		action.run()
		s.receivePushes()
	}
	return s.events
}

func (f Fixture) createDogs(server *testserver.Server) []testserver.Dog {
	households := make([]*testserver.Household, householdCount)
	for index := range households {
		households[index] = server.CreateHousehold(float64(index * householdSpacingM))
		households[index].Admin.RegisterDevice()
	}
	households[0].CreateCircle(households[1:]...)
	dogs := make([]testserver.Dog, len(f.dogs))
	for index, profile := range f.dogs {
		reactivity := dto.ReactivityMedium
		if profile.isHighlyReactive {
			reactivity = dto.ReactivityHigh
		}
		dogs[index] = households[profile.householdIndex].CreateDog("Rex", reactivity)
	}
	for _, link := range f.links {
		dogs[link.fromDogIndex].CreateTriggerLink(dogs[link.toDogIndex])
	}
	return dogs
}

func (s *simulator) scheduleAction(delay time.Duration, run func()) {
	at := s.now + delay
	index := sort.Search(len(s.actions), func(index int) bool { return s.actions[index].at > at })
	s.actions = slices.Insert(s.actions, index, scheduledAction{at, run})
}

func (s *simulator) recordEvent(eventType eventType, outing intendedOuting) {
	s.events = append(s.events, Event{eventType, s.now, outing})
}

func (s *simulator) advanceClock(target time.Duration) {
	s.server.AdvanceClock(target - s.now)
	s.now = target
	for _, dog := range s.dogs {
		if request, isWaiting := s.waitRequestsByDogID[dog.ID]; isWaiting && s.server.Clock.Until(request.expiresAt) <= 0 {
			delete(s.waitRequestsByDogID, dog.ID)
			s.recordEvent(waitExpired, request.outing)
		}
	}
	s.receivePushes()
}

func (s *simulator) attemptLetOut(outing intendedOuting) {
	if s.isStarted[outing] {
		return
	}
	dog, request := s.dogs[outing.dogIndex], s.server.NewLetOutRequest(0)
	if s.behavior == IgnoreConflicts {
		for _, other := range s.dogs {
			request.AcknowledgedDogIDs = append(request.AcknowledgedDogIDs, other.ID)
		}
	}
	if response := dog.Owner.ChangeState(dog, request); response.Status != http.StatusOK {
		response.RequireProblem(problem.Overlap)
		s.startWaiting(outing)
		return
	}
	s.isStarted[outing] = true
	delete(s.waitRequestsByDogID, dog.ID)
	s.recordEvent(letOut, outing)
	s.scheduleAction(outing.duration, func() {
		dog.BringIn()
		s.recordEvent(broughtIn, outing)
	})
}

func (s *simulator) startWaiting(outing intendedOuting) {
	dog := s.dogs[outing.dogIndex]
	if _, isWaiting := s.waitRequestsByDogID[dog.ID]; isWaiting {
		return
	}
	expiresAt := dog.StartWaiting().ExpiresAt
	s.waitRequestsByDogID[dog.ID] = waitRequest{outing, expiresAt}
	s.recordEvent(waitStarted, outing)
	s.scheduleAction(s.server.Clock.Until(expiresAt), func() { s.attemptLetOut(outing) })
}

func (s *simulator) receivePushes() {
	require.NoError(s.t, s.server.App.Notifications.Dispatch(context.Background()))
	for _, push := range s.server.Push.ListPushes()[s.handledPushCount:] {
		s.handledPushCount++
		if push.Payload.Type != dto.NotificationAllClear {
			continue
		}
		request, isWaiting := s.waitRequestsByDogID[push.Payload.DogID]
		require.True(s.t, isWaiting, "allClear at %s for a dog without a wait request", s.now)
		s.recordEvent(allClearReceived, request.outing)
		s.scheduleAction(generateDuration(s.random, minResponseDelay, maxResponseDelay), func() { s.attemptLetOut(request.outing) })
		// The payload expires with the turn. Stopping the clock there runs the jobs on time.
		s.scheduleAction(s.server.Clock.Until(push.Payload.ExpiresAt), func() {})
	}
}
