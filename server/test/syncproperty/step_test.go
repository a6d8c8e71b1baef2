package syncproperty

import (
	"time"

	"pgregory.net/rapid"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// step draws the arguments of one operation from the snapshot of the acting replica.
type step struct {
	*replica
	t        *rapid.T
	server   *testserver.Server
	replicas []*replica
}

// drawItem skips the operation when items is empty. It draws an index, so that the log holds no random id.
func drawItem[T any](t *rapid.T, items []T) T {
	if len(items) == 0 {
		t.Skip("no item to draw")
	}
	return items[rapid.IntRange(0, len(items)-1).Draw(t, "index")]
}

func drawValue[T any](s step, values ...T) T {
	return rapid.SampledFrom(values).Draw(s.t, "value")
}

func (s step) drawName() string { return drawValue(s, "Ash", "Birch", "Cedar") }

func (s step) drawReactivity() dto.Reactivity {
	return drawValue(s, dto.ReactivityHigh, dto.ReactivityLow)
}

func (s step) drawQueueDuration() time.Duration {
	return drawValue(s, 0, time.Minute, 20*time.Minute, time.Hour)
}

func (s step) drawHome() dto.CreateHouseholdRequest {
	home := testserver.NewHouseholdRequest(drawValue(s, 0.0, 50, 200, 900))
	home.Name, home.TimeZone = s.drawName(), drawValue(s, testserver.TimeZone, "Europe/Berlin")
	return home
}

// drawOther returns the step of any user, who may share an invite code with the acting one.
func (s step) drawOther() step {
	s.replica = drawItem(s.t, s.replicas)
	return s
}

func (s step) requireHousehold() *dto.Household {
	if s.snapshot.Profiles.Household == nil {
		s.t.Skip("user has no household")
	}
	return s.snapshot.Profiles.Household
}

func (s step) getHouseholdPath() string { return "/households/" + s.requireHousehold().ID }

func (s step) drawMemberID() string { return drawItem(s.t, s.snapshot.Profiles.Members).UserID }

func (s step) drawCircle() dto.Circle { return drawItem(s.t, s.snapshot.Profiles.Circles) }

func (s step) drawDogID() string { return drawItem(s.t, s.snapshot.Profiles.Dogs).ID }

func (s step) drawPlanPath() string { return "/plans/" + drawItem(s.t, s.snapshot.Plans).ID }

func (s step) drawMessagePath() string { return "/messages/" + drawItem(s.t, s.snapshot.Messages).ID }

func (s step) logIn() { s.UseSession(s.LogIn(s.Email, testserver.Password)) }

func (s step) switchToNewAccount() { *s.replica = *newReplica(s.t, s.server, s.server.CreateUser()) }
