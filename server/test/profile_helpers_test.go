package test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/household"
	"yardlight/server/internal/model"
	"yardlight/server/internal/syncversion"
	"yardlight/server/test/testserver"
)

const day = 24 * time.Hour

// sendEmptyUpdate sends an authenticated write that changes no setting.
func sendEmptyUpdate(client *testserver.Client) *testserver.Response {
	return client.Patch("/me", dto.UpdateUserRequest{})
}

func readAccount(client *testserver.Client) dto.User {
	return testserver.Decode[dto.User](sendEmptyUpdate(client))
}

func readHouseholdRow(server *testserver.Server, home *testserver.Household) model.Household {
	return testserver.Query[model.Household](server, "SELECT * FROM households WHERE id = ?", home.ID)
}

func readRolesByUser(server *testserver.Server, home *testserver.Household) map[string]dto.Role {
	row := readHouseholdRow(server, home)
	members := testserver.Read(server, func(tx *database.Tx) ([]dto.Member, error) { return household.ListMembers(tx, row) })
	rolesByUser := map[string]dto.Role{}
	for _, member := range members {
		rolesByUser[member.UserID] = member.Role
	}
	return rolesByUser
}

func readCircles(server *testserver.Server, home *testserver.Household) []dto.Circle {
	return testserver.Read(server, func(tx *database.Tx) ([]dto.Circle, error) { return server.App.Circles.List(tx, home.ID) })
}

// readVersions returns the versions of section in every scope that the user can see.
func readVersions(server *testserver.Server, user *testserver.Client, section syncversion.Section) []int64 {
	return testserver.Query[[]int64](server, fmt.Sprintf(`
		SELECT %[1]s FROM users WHERE id = @id
		UNION SELECT %[1]s FROM households JOIN memberships ON household_id = id WHERE user_id = @id
		UNION SELECT %[1]s FROM circles JOIN circle_members ON circle_id = id JOIN memberships USING (household_id)
			WHERE user_id = @id`, section), map[string]any{"id": user.UserID})
}

func insertDogRow(server *testserver.Server, home *testserver.Household, stateChangedBy *testserver.Client) (dogID string) {
	dog := model.Dog{
		ID: uuid.NewString(), HouseholdID: home.ID, Name: "Biscuit", Reactivity: dto.ReactivityLow,
		State: dto.StateInside, StateChangedBy: &stateChangedBy.UserID,
	}
	server.Write(func(tx *database.Tx) error { return tx.Create(&dog).Error })
	return dog.ID
}
