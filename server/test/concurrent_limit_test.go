package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

func TestConcurrentJoinsOfOneUserEnterOneHousehold(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	codes := make([]string, 4)
	for index := range codes {
		codes[index] = server.CreateHousehold(0).InviteCode
	}

	counts := testserver.SendConcurrently(len(codes), func(index int) *testserver.Response { return user.JoinHousehold(codes[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, counts)
}

func TestConcurrentCreationsOfOneUserCreateOneHousehold(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	counts := testserver.SendConcurrently(4, func(int) *testserver.Response {
		return user.Post("/households", testserver.NewHouseholdRequest(0))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, counts)
}

func TestConcurrentRestoresStopAt10ActiveDogs(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)
	dogs := make([]testserver.Dog, 13)
	for index := range dogs {
		dogs[index] = home.CreateDog("Biscuit", dto.ReactivityLow)
		dogs[index].SetArchived(true)
	}

	counts := testserver.SendConcurrently(len(dogs), func(index int) *testserver.Response {
		return home.Admin.Patch(dogs[index].Path, dto.UpdateDogRequest{Archived: new(false)})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusConflict: 3}, counts)
}

func TestConcurrentMessagesStopAt20PerMinute(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)
	circle := home.CreateCircle()

	counts := testserver.SendConcurrently(23, func(int) *testserver.Response {
		return home.Admin.PostMessage(circle, dto.CreateMessageRequest{Text: "Hello"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 3}, counts)
}

func TestConcurrentHomePinChangesStopAt5IncludingCreation(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	counts := testserver.SendConcurrently(7, func(index int) *testserver.Response {
		return home.Admin.Patch(home.Path, testserver.Fields{"homeLat": index, "homeLng": index})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 4, http.StatusTooManyRequests: 3}, counts)
}
