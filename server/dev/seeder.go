package main

import (
	"context"
	"slices"
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
)

const (
	originLat               = 45.5231
	originLng               = -122.6412
	metersPerLatitudeDegree = 111_195
)

// seeder creates data through the real services, so that it obeys every rule.
type seeder struct {
	*devServer
	ctx    context.Context
	now    time.Time
	dogIDs []string
	events []seedEvent
}

type seedEvent struct {
	at    time.Time
	apply func()
}

type seedHousehold struct {
	dto.Household
	admin authorization.Caller
}

type seedDog struct {
	id    string
	owner authorization.Caller
}

// mustSucceed panics on err: a seed that the services refuse is a programming error.
func mustSucceed[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

func (s *seeder) createUser(email, displayName string) authorization.Caller {
	// email stands for the IP address, so that seeding uses up no real address's limit.
	session := mustSucceed(s.Auth.SignUp(s.ctx, email, dto.SignUpRequest{Email: email, Password: testPassword}))
	caller := mustSucceed(s.Auth.Authenticate(s.ctx, session.Token))
	mustSucceed(s.Users.Update(s.ctx, caller, dto.UpdateUserRequest{DisplayName: &displayName, TimeZone: timeZone}))
	return caller
}

func (s *seeder) createHousehold(admin authorization.Caller, name string, northM float64) seedHousehold {
	household := mustSucceed(s.Households.Create(s.ctx, admin, dto.CreateHouseholdRequest{
		Name: name, HomeLat: originLat + northM/metersPerLatitudeDegree, HomeLng: originLng, TimeZone: *timeZone,
	}))
	return seedHousehold{Household: household, admin: admin}
}

func (s *seeder) addMember(household seedHousehold, email, displayName string) authorization.Caller {
	s.clock.advanceTime(time.Minute)
	member := s.createUser(email, displayName)
	mustSucceed(s.Households.Join(s.ctx, member, email, household.InviteCode))
	return member
}

func (s *seeder) createCircle(name string, organizer seedHousehold, neighbors ...seedHousehold) dto.Circle {
	s.clock.advanceTime(time.Minute)
	circle := mustSucceed(s.Circles.Create(s.ctx, organizer.admin, dto.CreateCircleRequest{Name: name}))
	for _, neighbor := range neighbors {
		mustSucceed(s.Circles.Join(s.ctx, neighbor.admin, neighbor.ID, circle.InviteCode))
	}
	return circle
}

func (s *seeder) createDog(household seedHousehold, request dto.CreateDogRequest) seedDog {
	s.clock.advanceTime(time.Minute)
	dog := mustSucceed(s.Dogs.Create(s.ctx, household.admin, request))
	s.dogIDs = append(s.dogIDs, dog.ID)
	return seedDog{id: dog.ID, owner: household.admin}
}

func (s *seeder) createTriggerLink(from, to seedDog) {
	mustSucceed(s.Dogs.CreateTriggerLink(s.ctx, from.owner, dto.CreateTriggerLinkRequest{FromDogID: from.id, ToDogID: to.id}))
}

func (s *seeder) createPlan(dog seedDog, startTime string, durationMin int, repeat dto.Repeat) {
	mustSucceed(s.Plans.Create(s.ctx, dog.owner, dto.CreatePlanRequest{
		DogID: dog.id, StartTime: startTime, DurationMin: durationMin, Repeat: repeat,
	}))
}

func (s *seeder) scheduleOuting(dog seedDog, start time.Time, durationMin int) {
	s.scheduleStateChange(dog, start, dto.StateInside, dto.StateOut)
	s.scheduleStateChange(dog, start.Add(time.Duration(durationMin)*time.Minute), dto.StateOut, dto.StateInside)
}

func (s *seeder) scheduleStateChange(dog seedDog, at time.Time, expected, target dto.State) {
	request := dto.StateChangeRequest{Expected: expected, Target: target, At: at, AcknowledgedDogIDs: s.dogIDs}
	s.events = append(s.events, seedEvent{at, func() { mustSucceed(s.Outings.ChangeState(s.ctx, dog.owner, dog.id, request)) }})
}

func (s *seeder) scheduleMessage(author authorization.Caller, circle dto.Circle, at time.Time, request dto.CreateMessageRequest) {
	s.events = append(s.events, seedEvent{at, func() { mustSucceed(s.Messages.Create(s.ctx, author, circle.ID, request)) }})
}

// applyEvents applies the scheduled events in time order, up to now. An outing that ends later stays open.
func (s *seeder) applyEvents() {
	slices.SortStableFunc(s.events, func(first, second seedEvent) int { return first.at.Compare(second.at) })
	for _, event := range s.events {
		if event.at.Before(s.now) {
			s.clock.setTime(event.at)
			event.apply()
		}
	}
}

func (s *seeder) subtractMinutes(minutes int) time.Time {
	return s.now.Add(-time.Duration(minutes) * time.Minute)
}
