package test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/syncversion"
	"yardlight/server/test/testserver"
)

// readVersions returns the versions of section in every scope that the user can see.
func readVersions(server *testserver.Server, user *testserver.Client, section syncversion.Section) []int64 {
	return testserver.Query[[]int64](server, fmt.Sprintf(`
		SELECT %[1]s FROM users WHERE id = @id
		UNION SELECT %[1]s FROM households JOIN memberships ON household_id = id WHERE user_id = @id
		UNION SELECT %[1]s FROM circles JOIN circle_members ON circle_id = id JOIN memberships USING (household_id)
			WHERE user_id = @id`, section), map[string]any{"id": user.UserID})
}

// versionFixture observes a member of the organizer household, which has one more member.
type versionFixture struct {
	circleFixture
	observer, member *testserver.Client
}

func TestProfileChangeReplacesVersionsAndSignalsObserver(t *testing.T) {
	t.Parallel()
	all, profiles := syncversion.AllSections, []syncversion.Section{syncversion.Profiles}
	newName, newDisplayName := testserver.Fields{"name": "Oak Lane"}, testserver.Fields{"displayName": "Sam"}

	for name, testCase := range map[string]struct {
		sections []syncversion.Section
		change   func(versionFixture)
	}{
		"own settings":               {profiles, func(f versionFixture) { f.observer.Patch("/me", testserver.Fields{"notifyPlans": false}) }},
		"own password":               {profiles, func(f versionFixture) { setPassword(f.observer, testserver.Password, newPassword) }},
		"own removal":                {all, func(f versionFixture) { f.organizer.Admin.RemoveMember(f.organizer, f.observer) }},
		"own household deleted":      {all, func(f versionFixture) { f.organizer.Admin.Delete(f.organizer.Path) }},
		"member joins":               {profiles, func(f versionFixture) { f.organizer.AddMember() }},
		"member leaves":              {profiles, func(f versionFixture) { f.member.RemoveMember(f.organizer, f.member) }},
		"member's display name":      {profiles, func(f versionFixture) { f.member.Patch("/me", newDisplayName) }},
		"circle name":                {profiles, func(f versionFixture) { f.member.Patch(f.circle.Path, newName) }},
		"circle code":                {profiles, func(f versionFixture) { f.member.Post(f.circle.Path+"/invite-code", nil) }},
		"neighbor joins":             {all, func(f versionFixture) { f.server.CreateHousehold(100).Admin.JoinCircle(f.circle.InviteCode) }},
		"neighbor removed":           {all, versionFixture.removeNeighbor},
		"neighbor's household name":  {all, func(f versionFixture) { f.neighbor.Admin.Patch(f.neighbor.Path, newName) }},
		"neighbor's home pin":        {all, func(f versionFixture) { moveHomePin(f.neighbor.Admin, f.neighbor, 800) }},
		"neighbor's account deleted": {all, func(f versionFixture) { f.neighbor.Admin.Delete("/me") }},
		"admin transfer": {profiles, func(f versionFixture) {
			f.organizer.Admin.Put(f.organizer.Path+"/admin", dto.TransferAdminRequest{UserID: f.member.UserID})
		}},
		"former member's account deleted": {[]syncversion.Section{syncversion.DogStatus}, func(f versionFixture) {
			insertDogRow(f.server, f.organizer, f.member)
			f.member.RemoveMember(f.organizer, f.member)
			f.member.Delete("/me")
		}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			base := newCircleFixture(t)
			fixture := versionFixture{base, base.organizer.AddMember(), base.organizer.AddMember()}
			socket := fixture.observer.OpenSocket()
			previousVersions := map[syncversion.Section][]int64{}
			for _, section := range testCase.sections {
				previousVersions[section] = readVersions(fixture.server, fixture.observer, section)
			}

			testCase.change(fixture)

			for section, previous := range previousVersions {
				require.NotEqual(t, previous, readVersions(fixture.server, fixture.observer, section), section)
			}
			assert.Equal(t, dto.FrameSync, socket.ReadFrame().Type)
		})
	}
}
