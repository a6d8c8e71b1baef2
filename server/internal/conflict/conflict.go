// Package conflict holds the rule that decides which dogs should not be out together.
package conflict

import (
	"fmt"
	"slices"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

type link struct {
	FromDogID string
	ToDogID   string
}

// Checker evaluates the rule for pairs that include a dog for which it was loaded.
type Checker struct {
	// links holds each trigger link in both directions.
	links map[link]bool
}

// LoadChecker reads the trigger links from and to dogIDs.
func LoadChecker(tx *database.Tx, dogIDs ...string) (Checker, error) {
	var links []link
	err := tx.Model(&model.TriggerLink{}).Where("from_dog_id IN ? OR to_dog_id IN ?", dogIDs, dogIDs).Find(&links).Error
	if err != nil {
		return Checker{}, fmt.Errorf("list trigger links of dogs %v: %w", dogIDs, err)
	}
	checker := Checker{links: make(map[link]bool, 2*len(links))}
	for _, stored := range links {
		checker.links[stored] = true
		checker.links[link{FromDogID: stored.ToDogID, ToDogID: stored.FromDogID}] = true
	}
	return checker, nil
}

// HasConflict reports whether dog's household is warned when other is out.
func (c Checker) HasConflict(dog, other Dog) bool {
	isTrigger := other.Reactivity == dto.ReactivityHigh || c.links[link{FromDogID: dog.ID, ToDogID: other.ID}]
	return isTrigger && dog.HouseholdID != other.HouseholdID && dog.sharesCircle(other) && IsNearby(dog.Pin, other.Pin)
}

// CanOverlap reports whether two dogs have a conflict in either direction.
func (c Checker) CanOverlap(dog, other Dog) bool {
	return c.HasConflict(dog, other) || c.HasConflict(other, dog)
}

// FindConflicts returns the candidates that dog's household is warned about.
func (c Checker) FindConflicts(dog Dog, candidates []Dog) []Dog {
	return FilterDogs(candidates, func(other Dog) bool { return c.HasConflict(dog, other) })
}

// FindOverlaps returns the candidates that have a conflict with dog in either direction.
func (c Checker) FindOverlaps(dog Dog, candidates []Dog) []Dog {
	return FilterDogs(candidates, func(other Dog) bool { return c.CanOverlap(dog, other) })
}

func (d Dog) sharesCircle(other Dog) bool {
	return slices.ContainsFunc(d.CircleIDs, func(id string) bool { return slices.Contains(other.CircleIDs, id) })
}
