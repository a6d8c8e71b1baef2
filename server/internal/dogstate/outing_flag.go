package dogstate

import (
	"fmt"
	"slices"

	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
)

// ClaimOutingFlag sets a boolean column in the open outings of dogs, and returns the dogs for
// which it was not yet set. It limits a notification to one per outing.
func ClaimOutingFlag(tx *database.Tx, column string, dogs []conflict.Dog) ([]conflict.Dog, error) {
	if len(dogs) == 0 {
		return nil, nil
	}
	var claimedIDs []string
	statement := fmt.Sprintf("UPDATE outings SET %[1]s = TRUE WHERE dog_id IN ? AND ended_at IS NULL AND NOT %[1]s RETURNING dog_id", column)
	if err := tx.Raw(statement, conflict.ListIDs(dogs)).Find(&claimedIDs).Error; err != nil {
		return nil, fmt.Errorf("set %s of %d outings: %w", column, len(dogs), err)
	}
	return conflict.FilterDogs(dogs, func(dog conflict.Dog) bool { return slices.Contains(claimedIDs, dog.ID) }), nil
}
