package database

import (
	"context"

	"gorm.io/gorm"
)

// ProcessRows calls process for each row that selectRows matches, until none does; process must
// make its row stop matching. Each row has its own write transaction, so that a backlog after
// downtime does not delay requests.
func ProcessRows[T any](ctx context.Context, db *DB, selectRows func(tx *Tx) *gorm.DB, process func(tx *Tx, row *T) error) error {
	for {
		wasFound, err := WriteResult(ctx, db, func(tx *Tx) (bool, error) {
			row, err := FindRow[T](selectRows(tx))
			if err != nil || row == nil {
				return false, err
			}
			return true, process(tx, row)
		})
		if err != nil || !wasFound {
			return err
		}
	}
}
