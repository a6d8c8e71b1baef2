package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestCursorNewerThanRestoredBackupReturnsRestoredSections(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	backupPath, expectedSnapshot := f.server.CreateBackup(), f.neighbor.Admin.ReadSnapshot()
	changeEverySection(f, "Moose")
	cursor := f.neighbor.Admin.ReadSnapshot().Cursor

	f.server.RestoreBackup(backupPath)

	assert.Equal(t, expectedSnapshot, testserver.Decode[dto.Snapshot](f.neighbor.Admin.Sync(cursor)))
}

func TestChangesAfterRestoreNeverReproduceLostCursor(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	backupPath := f.server.CreateBackup()
	changeEverySection(f, "Moose")
	cursor := f.neighbor.Admin.ReadSnapshot().Cursor
	f.server.RestoreBackup(backupPath)

	changeEverySection(f, "Pepper")

	assert.Equal(t, f.neighbor.Admin.ReadSnapshot(), testserver.Decode[dto.Snapshot](f.neighbor.Admin.Sync(cursor)))
}

func TestBringInOfOutingLostInRestoreReturnsCurrentState(t *testing.T) {
	t.Parallel()
	f := newDogFixture(t)
	backupPath := f.server.CreateBackup()
	outingID := f.biscuit.LetOut().OutingID
	f.server.RestoreBackup(backupPath)

	response := f.sendBringIn(f.biscuit, outingID, 0)

	assert.Equal(t, dto.StateInside, response.RequireProblem(problem.StateConflict).DogState.State)
}

func changeEverySection(f dogFixture, dogName string) {
	dog := f.home.CreateDog(dogName, dto.ReactivityLow)
	dog.LetOut()
	createDailyPlan(dog, "08:00", 15)
	f.home.Admin.CreateMessage(f.circle, "Meet "+dogName)
}
