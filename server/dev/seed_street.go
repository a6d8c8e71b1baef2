package main

import (
	"slices"
	"time"

	"yardlight/server/internal/dto"
)

const historyDayCount = 14

var streetLogins = []testLogin{
	{"maya@example.com", testPassword, "Biscuit and Olive; organizes the circle. Biscuit reacts to Rex."},
	{"ada@example.com", testPassword, "Rex and Pip, next door to Maya."},
	{"sam@example.com", testPassword, "A member of Maya’s household."},
	{"jo@example.com", testPassword, "Moose, at the corner."},
}

// seedStreet creates four households on Alder Street, with two weeks of history.
func seedStreet(s *seeder) {
	lindqvists := s.createHousehold(s.createUser("maya@example.com", "Maya"), "The Lindqvists", 0)
	okafors := s.createHousehold(s.createUser("ada@example.com", "Ada"), "The Okafors", 45)
	number14 := s.createHousehold(s.createUser("noor@example.com", "Noor"), "Number 14", 180)
	cornerHouse := s.createHousehold(s.createUser("jo@example.com", "Jo"), "Corner House", 380)
	sam := s.addMember(lindqvists, "sam@example.com", "Sam")
	circle := s.createCircle("Alder Street", lindqvists, okafors, number14, cornerHouse)

	biscuit := s.createDog(lindqvists, dto.CreateDogRequest{
		Name: "Biscuit", Reactivity: dto.ReactivityMedium, EarShape: "floppy", Coat: "golden", Notes: "Barks along the back fence",
	})
	olive := s.createDog(lindqvists, dto.CreateDogRequest{
		Name: "Olive", Reactivity: dto.ReactivityLow, EarShape: "folded", Coat: "patched", Notes: "Happy with everyone",
	})
	olive.owner = sam
	rex := s.createDog(okafors, dto.CreateDogRequest{Name: "Rex", Reactivity: dto.ReactivityMedium, EarShape: "pointed", Coat: "black"})
	s.createDog(okafors, dto.CreateDogRequest{Name: "Pip", Reactivity: dto.ReactivityLow, EarShape: "folded", Coat: "white"})
	luna := s.createDog(number14, dto.CreateDogRequest{Name: "Luna", Reactivity: dto.ReactivityMedium, EarShape: "pointed", Coat: "gray"})
	moose := s.createDog(cornerHouse, dto.CreateDogRequest{Name: "Moose", Reactivity: dto.ReactivityLow, EarShape: "floppy", Coat: "brown"})
	s.createTriggerLink(biscuit, rex)
	s.createTriggerLink(luna, moose)

	scheduleHistory(s, biscuit, olive, rex)
	s.scheduleOuting(moose, s.subtractMinutes(12), 20)
	scheduleConversation(s, circle, lindqvists, okafors, cornerHouse)
	s.applyEvents()

	s.createPlan(moose, "07:30", 20, dto.RepeatDaily)
	s.createPlan(biscuit, "08:00", 20, dto.RepeatWeekdays)
	s.createPlan(rex, "08:10", 15, dto.RepeatDaily)
	s.createPlan(olive, "08:45", 15, dto.RepeatDaily)
	s.createPlan(luna, "09:00", 20, dto.RepeatDaily)
	s.createPlan(biscuit, "12:30", 15, dto.RepeatDaily)
	s.createPlan(luna, "13:00", 20, dto.RepeatWeekdays)
	s.createPlan(moose, "15:15", 30, dto.RepeatDaily)
	s.createPlan(rex, "17:30", 15, dto.RepeatDaily)
	s.createPlan(biscuit, "18:15", 20, dto.RepeatDaily)
	s.createPlan(luna, "19:00", 15, dto.RepeatDaily)
	s.createPlan(olive, "21:00", 10, dto.RepeatDaily)
}

// scheduleHistory follows the plans loosely. On some mornings Biscuit is still out when Rex goes out.
func scheduleHistory(s *seeder, biscuit, olive, rex seedDog) {
	overlapDaysAgo := []int{3, 5, 6, 7, 8, 9, 10, 12, 13}
	for daysAgo := range historyDayCount {
		variationMin := daysAgo * 7 % 5
		scheduleEndedOuting := func(dog seedDog, hour, minute, durationMin int) {
			year, month, day := s.now.Date()
			start := time.Date(year, month, day-daysAgo, hour, minute, 0, 0, s.now.Location())
			if start.Before(s.subtractMinutes(durationMin + 15)) {
				s.scheduleOuting(dog, start, durationMin)
			}
		}
		if slices.Contains(overlapDaysAgo, daysAgo) {
			scheduleEndedOuting(biscuit, 8, variationMin, 16)
		} else {
			scheduleEndedOuting(biscuit, 6, 52+variationMin, 9)
		}
		scheduleEndedOuting(olive, 6, 52+variationMin, 14)
		scheduleEndedOuting(rex, 8, 10, 8+variationMin)
		scheduleEndedOuting(biscuit, 12, 28+variationMin, 10+variationMin)
		if variationMin > 1 {
			scheduleEndedOuting(olive, 15, 5*variationMin, 18)
		}
		scheduleEndedOuting(rex, 17, 28+variationMin, 10)
		scheduleEndedOuting(biscuit, 18, 13+variationMin, 15-variationMin)
		scheduleEndedOuting(olive, 21, variationMin, 6+variationMin)
	}
}

func scheduleConversation(s *seeder, circle dto.Circle, lindqvists, okafors, cornerHouse seedHousehold) {
	for _, message := range []struct {
		minutesAgo    int
		from          seedHousehold
		toHouseholdID *string
		text          string
	}{
		{1500, lindqvists, nil, "The mornings have been so much quieter. Thank you all!"},
		{12, cornerHouse, nil, "Letting Moose out now"},
		{9, lindqvists, &okafors.ID, "Could you wait 10 minutes?"},
		{8, okafors, &lindqvists.ID, "Of course. Rex is still on his breakfast."},
		{2, lindqvists, nil, "All clear, dogs are in"},
		{1, okafors, nil, "Thanks!"},
	} {
		request := dto.CreateMessageRequest{Text: message.text, ToHouseholdID: message.toHouseholdID}
		s.scheduleMessage(message.from.admin, circle, s.subtractMinutes(message.minutesAgo), request)
	}
}
