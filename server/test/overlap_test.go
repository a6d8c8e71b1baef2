package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
)

// runOverlapCases runs each case, in which Biscuit and Rex have one outing each, and checks both flags.
func runOverlapCases(t *testing.T, expected bool, cases map[string]func(dogFixture)) {
	for name, createOutings := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newDogFixture(t)

			createOutings(f)

			assert.Equal(t, expected, readLatestOuting(f.biscuit).Overlapped, "Biscuit")
			assert.Equal(t, expected, readLatestOuting(f.rex).Overlapped, "Rex")
		})
	}
}

func TestBothOutingsAreOverlapped(t *testing.T) {
	t.Parallel()
	runOverlapCases(t, true, map[string]func(dogFixture){
		"second outing lasts 15 seconds": func(f dogFixture) {
			f.letOutAndAdvance(f.rex, time.Minute)
			f.completeOuting(f.biscuit, 15*time.Second, f.rex)
		},
		"second dog is not the one that is warned": func(f dogFixture) {
			f.deleteLink()
			f.biscuit.Update(dto.UpdateDogRequest{Reactivity: new(dto.ReactivityHigh)})
			f.rex.LetOut()
			f.completeOuting(f.biscuit, time.Minute)
		},
		"replayed let-out falls in an ended outing": func(f dogFixture) {
			f.completeOuting(f.rex, 10*time.Minute)
			f.server.AdvanceClock(time.Hour)
			f.sendLetOut(f.biscuit, 65*time.Minute).RequireSuccess()
		},
		"extension reopens an outing": func(f dogFixture) {
			outingID := f.letOutAndAdvance(f.rex, 32*time.Minute)
			f.completeOuting(f.biscuit, 3*time.Minute)
			f.rex.Owner.ExtendOuting(outingID, 8*time.Minute).RequireSuccess()
		},
		"link is created while both are out": func(f dogFixture) {
			f.deleteLink()
			f.rex.LetOut()
			f.letOutAndAdvance(f.biscuit, time.Minute)
			f.biscuit.CreateTriggerLink(f.rex)
		},
		"link is deleted afterward": func(f dogFixture) {
			f.rex.LetOut()
			f.completeOuting(f.biscuit, time.Minute, f.rex)
			f.deleteLink()
		},
	})
}

func TestBothOutingsAreCalm(t *testing.T) {
	t.Parallel()
	runOverlapCases(t, false, map[string]func(dogFixture){
		"dogs have no conflict": func(f dogFixture) {
			f.deleteLink()
			f.rex.LetOut()
			f.completeOuting(f.biscuit, time.Minute)
		},
		"second outing starts as the first ends": func(f dogFixture) {
			f.completeOuting(f.rex, time.Minute)
			f.completeOuting(f.biscuit, time.Minute)
		},
		"second outing is a mis-press": func(f dogFixture) {
			f.rex.LetOut()
			f.completeOuting(f.biscuit, 14*time.Second, f.rex)
		},
		"replayed let-out spans a mis-press": func(f dogFixture) {
			f.completeOuting(f.rex, 5*time.Second)
			f.sendLetOut(f.biscuit, time.Minute).RequireSuccess()
		},
		"replayed outing was auto-returned before the other": func(f dogFixture) {
			f.rex.LetOut()
			f.sendLetOut(f.biscuit, time.Hour).RequireSuccess()
		},
		"rewrite ends the first outing before the second": func(f dogFixture) {
			outingID := f.letOutAndAdvance(f.rex, 20*time.Minute)
			f.completeOuting(f.biscuit, 5*time.Minute, f.rex)
			f.server.AdvanceClock(35 * time.Minute)
			f.sendBringIn(f.rex, outingID, 50*time.Minute).RequireSuccess()
		},
	})
}

func TestOverlapOutlivesNeighborsHousehold(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	f.completeOverlap(time.Minute)

	f.neighbor.Admin.Delete(f.neighbor.Path).RequireSuccess()

	assert.True(t, readLatestOuting(f.biscuit).Overlapped)
}
