package conflict

import (
	"fmt"
	"time"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
)

// NeighborCondition is the SQL condition for rows of the households that share a circle with
// the household id in its one parameter.
const NeighborCondition = "household_id IN (SELECT neighbor_id FROM neighbors WHERE neighbors.household_id = ?)"

// Dog is an active dog with everything that the rule reads and that a warning shows.
type Dog struct {
	ID               string
	Name             string
	Reactivity       dto.Reactivity
	EarShape         string
	Coat             string
	State            dto.State
	StateChangedAt   time.Time
	ExpectedReturnAt *time.Time
	LatestOutingID   string
	HouseholdID      string
	HouseholdName    string
	Pin
	CircleIDs []string `gorm:"serializer:json"`
}

// IsOut reports whether the dog is out.
func (d Dog) IsOut() bool {
	return d.State == dto.StateOut
}

// LoadDogs returns the active dogs that match an SQL condition on the table dogs, oldest first.
func LoadDogs(tx *database.Tx, condition string, args ...any) ([]Dog, error) {
	var dogs []Dog
	err := tx.Raw(`
		SELECT dogs.id, dogs.name, reactivity, ear_shape, coat, state, state_changed_at, expected_return_at,
			latest_outing_id, household_id, households.name AS household_name, home_lat, home_lng,
			(SELECT json_group_array(circle_id) FROM circle_members WHERE household_id = households.id) AS circle_ids
		FROM dogs JOIN households ON households.id = household_id
		WHERE NOT archived AND (`+condition+`)
		ORDER BY dogs.created_at, dogs.rowid`, args...).Find(&dogs).Error
	if err != nil {
		return nil, fmt.Errorf("list dogs where %s: %w", condition, err)
	}
	return dogs, nil
}

// FilterDogs returns the dogs for which isIncluded is true.
func FilterDogs(dogs []Dog, isIncluded func(Dog) bool) []Dog {
	var included []Dog
	for _, dog := range dogs {
		if isIncluded(dog) {
			included = append(included, dog)
		}
	}
	return included
}

// ListIDs returns the ids of dogs. The result is never nil.
func ListIDs(dogs []Dog) []string {
	ids := make([]string, len(dogs))
	for index, dog := range dogs {
		ids[index] = dog.ID
	}
	return ids
}
