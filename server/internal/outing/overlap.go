package outing

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

// overlapBatchSize keeps an INSERT below SQLite's limit on parameters.
const overlapBatchSize = 1000

// dogConflicts relates a dog to its neighbors' dogs.
type dogConflicts struct {
	dog conflict.Dog
	// warnings are the dogs that are out now and that dog's household is warned about.
	warnings []conflict.Dog
	// overlapping are the dogs with a conflict in either direction that were out in the loaded period.
	overlapping []conflict.Dog
}

// RecordOverlaps applies a new trigger link or reactivity to the open outing of dog, if it has one.
func RecordOverlaps(tx *database.Tx, dog model.Dog) error {
	outing, err := database.FindRow[model.Outing](tx.Where("id = ? AND ended_at IS NULL", dog.LatestOutingID))
	if err != nil || outing == nil {
		return err
	}
	return refreshOverlaps(tx, dog, *outing)
}

func refreshOverlaps(tx *database.Tx, dog model.Dog, outing model.Outing) error {
	conflicts, err := loadConflicts(tx, dog, outing.StartedAt)
	if err != nil {
		return err
	}
	return conflicts.recordOverlaps(tx, outing)
}

// loadConflicts considers the neighbors' dogs that have been out at any time after since.
// dog must not be archived.
func loadConflicts(tx *database.Tx, dog model.Dog, since time.Time) (dogConflicts, error) {
	dogs, err := conflict.LoadDogs(tx, "dogs.id = ? OR ("+conflict.NeighborCondition+" AND (state = ? OR state_changed_at > ?))",
		dog.ID, dog.HouseholdID, dto.StateOut, since)
	if err != nil {
		return dogConflicts{}, err
	}
	ownDog := dogs[slices.IndexFunc(dogs, func(loaded conflict.Dog) bool { return loaded.ID == dog.ID })]
	checker, err := conflict.LoadChecker(tx, dog.ID)
	if err != nil {
		return dogConflicts{}, err
	}
	return dogConflicts{
		dog:         ownDog,
		warnings:    conflict.FilterDogs(checker.FindConflicts(ownDog, dogs), conflict.Dog.IsOut),
		overlapping: checker.FindOverlaps(ownDog, dogs),
	}, nil
}

// requireAcknowledged returns the Overlap Problem unless acknowledgedDogIDs covers every warning.
func (c dogConflicts) requireAcknowledged(acknowledgedDogIDs []string) error {
	isUnacknowledged := func(other conflict.Dog) bool { return !slices.Contains(acknowledgedDogIDs, other.ID) }
	if !slices.ContainsFunc(c.warnings, isUnacknowledged) {
		return nil
	}
	overlap := problem.New(problem.Overlap)
	for _, other := range c.warnings {
		overlap.Conflicts = append(overlap.Conflicts, dto.Conflict{
			DogID:            other.ID,
			DogName:          other.Name,
			EarShape:         other.EarShape,
			Coat:             other.Coat,
			HouseholdID:      other.HouseholdID,
			HouseholdName:    other.HouseholdName,
			DistanceBand:     conflict.ComputeBand(c.dog.Pin, other.Pin),
			StateChangedAt:   other.StateChangedAt,
			ExpectedReturnAt: other.ExpectedReturnAt,
		})
	}
	conflict.SortByBand(overlap.Conflicts, func(item dto.Conflict) (dto.DistanceBand, string, string) {
		return item.DistanceBand, item.DogName, item.DogID
	})
	return overlap
}

// recordOverlaps pairs outing with each intersecting outing of an overlapping dog.
func (c dogConflicts) recordOverlaps(tx *database.Tx, outing model.Outing) error {
	if len(c.overlapping) == 0 {
		return nil
	}
	query := selectOpenAfter(tx, conflict.ListIDs(c.overlapping), outing.StartedAt)
	if outing.EndedAt != nil {
		query = query.Where("started_at < ?", *outing.EndedAt)
	}
	var others []model.Outing
	if err := query.Select("id", "started_at").Find(&others).Error; err != nil {
		return fmt.Errorf("list outings that intersect outing %s: %w", outing.ID, err)
	}
	var overlaps []model.Overlap
	for _, other := range others {
		startedAt := getLaterTime(outing.StartedAt, other.StartedAt)
		overlaps = append(overlaps,
			model.Overlap{OutingID: outing.ID, OtherOutingID: other.ID, StartedAt: startedAt},
			model.Overlap{OutingID: other.ID, OtherOutingID: outing.ID, StartedAt: startedAt})
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(overlaps, overlapBatchSize).Error; err != nil {
		return fmt.Errorf("create overlaps of outing %s: %w", outing.ID, err)
	}
	return nil
}

// pruneOverlaps deletes the overlaps that would have started after ended did, and all of a mis-press.
func pruneOverlaps(tx *database.Tx, ended model.Outing) error {
	err := tx.Exec("DELETE FROM overlaps WHERE (outing_id = ? OR other_outing_id = ?) AND (started_at >= ? OR ?)",
		ended.ID, ended.ID, *ended.EndedAt, ended.MisPress).Error
	if err != nil {
		return fmt.Errorf("prune overlaps of outing %s: %w", ended.ID, err)
	}
	return nil
}

// selectOpenAfter selects the outings of dogIDs that are open or that ended after instant, except
// mis-presses. Listing both end reasons lets SQLite seek to ended_at in outings_dog_id_ended_at.
func selectOpenAfter(tx *database.Tx, dogIDs []string, instant time.Time) *gorm.DB {
	return tx.Where(`rowid IN (
		SELECT rowid FROM outings WHERE dog_id IN ? AND ended_at IS NULL
		UNION ALL
		SELECT rowid FROM outings WHERE dog_id IN ? AND end_reason IN ? AND ended_at > ? AND NOT mis_press)`,
		dogIDs, dogIDs, []dto.EndReason{dto.EndReasonManual, dto.EndReasonAuto}, instant)
}
