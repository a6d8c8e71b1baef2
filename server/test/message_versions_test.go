package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/syncversion"
	"yardlight/server/test/testserver"
)

func TestChangeToFormerNeighborsMessageReplacesMessagesVersion(t *testing.T) {
	t.Parallel()
	type fixture struct {
		threadFixture
		message dto.Message
	}
	for name, change := range map[string]func(fixture){
		"hidden":            func(f fixture) { hideMessage(f.recipient.Admin, f.message) },
		"reported":          func(f fixture) { reportMessage(f.recipient.Admin, f.message) },
		"deleted":           func(f fixture) { deleteMessage(f.organizer.Admin, f.message) },
		"author renamed":    func(f fixture) { f.sender.Admin.Patch("/me", testserver.Fields{"displayName": "Sam"}) },
		"author deleted":    func(f fixture) { f.sender.Admin.Delete("/me") },
		"household renamed": func(f fixture) { f.sender.Admin.Patch(f.sender.Path, testserver.Fields{"name": "Oak Lane"}) },
		"household deleted": func(f fixture) { f.sender.Admin.Delete(f.sender.Path) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			thread := newThreadFixture(t)
			f := fixture{thread, thread.postToCircle()}
			f.sender.Admin.RemoveHousehold(f.circle, f.sender).RequireSuccess()
			previous := readVersions(f.server, f.recipient.Admin, syncversion.Messages)

			change(f)

			assert.NotEqual(t, previous, readVersions(f.server, f.recipient.Admin, syncversion.Messages))
		})
	}
}

func TestDirectMessageReplacesVersionsOfItsTwoHouseholdsOnly(t *testing.T) {
	t.Parallel()
	f := newThreadFixture(t)

	for household, expectedChange := range map[*testserver.Household]bool{f.sender: true, f.recipient: true, f.organizer: false} {
		previous := readVersions(f.server, household.Admin, syncversion.Messages)

		f.postToRecipient()

		current := readVersions(f.server, household.Admin, syncversion.Messages)
		assert.Equal(t, expectedChange, !assert.ObjectsAreEqual(previous, current), household.Name)
	}
}
