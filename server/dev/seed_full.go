package main

import (
	"fmt"

	"yardlight/server/internal/dto"
)

var fullLogins = []testLogin{
	{"maya@example.com", testPassword, "10 dogs, 10 members and 5 circles, one of them with 50 households."},
}

var (
	fullDogNames = []string{
		"Sir Bartholomew Wigglesworth V", "Olive", "Clementine", "Bo", "Waffles", "Juniper", "Otis",
		"Princess Marshmallow Fluffkins", "Pepper", "Ziggy", "Hazel", "Murphy", "Noodle", "Scout", "Winnie",
		"Captain Archibald Thunderpaws", "Tofu", "Banjo", "Mabel", "Gus", "Pickle", "Indigo", "Maple",
	}
	fullSurnames  = []string{"Abernathy", "Castellano", "Featherstone", "Ito", "Montgomery", "Nakamura", "Vanderbilt-Oyelaran"}
	fullEarShapes = []string{"floppy", "pointed", "folded"}
	fullCoats     = []string{"golden", "brown", "black", "white", "gray", "patched"}
)

// seedFullCircles creates a household at every limit, for checking crowded screens.
func seedFullCircles(s *seeder) {
	admin := s.createUser("maya@example.com", "Maya Alexandra Lindqvist-Obuya")
	own := s.createHousehold(admin, "The Lindqvist-Obuyas of Old Alder Street", 0)
	for index := range 9 {
		name := fmt.Sprintf("Frederica %s", selectItem(fullSurnames, index))
		s.addMember(own, fmt.Sprintf("member%d@example.com", index), name)
	}
	var dogs []seedDog
	for range 10 {
		dogs = append(dogs, s.createDog(own, newDogRequest(len(dogs))))
	}
	var neighbors []seedHousehold
	for index := range 49 {
		surname := selectItem(fullSurnames, index)
		owner := s.createUser(fmt.Sprintf("neighbor%d@example.com", index), "Alexandria "+surname)
		neighbor := s.createHousehold(owner, fmt.Sprintf("The %ss at No. %d", surname, index+1), float64(20+12*index))
		neighbors = append(neighbors, neighbor)
		dogs = append(dogs, s.createDog(neighbor, newDogRequest(len(dogs))))
	}
	circle := s.createCircle("Alder Street and Upper Hawthorne Terrace", own, neighbors...)
	for index, name := range []string{"Birch Lane", "Back Fence Friends", "Cedar Court", "Morning Crew"} {
		s.createCircle(name, neighbors[index], own, neighbors[index+10])
	}

	for index := 10; index < len(dogs); index += 4 {
		s.createTriggerLink(dogs[index%3], dogs[index])
	}
	for index := 10; index < len(dogs); index += 3 {
		s.scheduleOuting(dogs[index], s.subtractMinutes(1+index%17), 30)
	}
	for index := range 120 {
		text := fmt.Sprintf("%s will be in the back yard for about %d minutes.", selectItem(fullDogNames, index), 5+index%20)
		s.scheduleMessage(selectItem(neighbors, index).admin, circle, s.subtractMinutes(1+37*index), dto.CreateMessageRequest{Text: text})
	}
	s.applyEvents()

	for index, dog := range dogs {
		for _, firstHour := range []int{6, 12, 17} {
			offsetMin := index * 35 % 180
			s.createPlan(dog, fmt.Sprintf("%02d:%02d", firstHour+offsetMin/60, offsetMin%60), 5+5*(index%6), dto.RepeatDaily)
		}
	}
}

func newDogRequest(index int) dto.CreateDogRequest {
	request := dto.CreateDogRequest{
		Name:       selectItem(fullDogNames, index),
		Reactivity: dto.ReactivityMedium,
		EarShape:   selectItem(fullEarShapes, index/2),
		Coat:       selectItem(fullCoats, index),
	}
	if index%12 == 7 {
		request.Reactivity = dto.ReactivityHigh
		request.Notes = "Barks at the mail carrier, at squirrels and at anything that moves behind the back fence after dark."
	}
	return request
}

func selectItem[T any](items []T, index int) T {
	return items[index%len(items)]
}
