package notification

import (
	"database/sql/driver"
	"encoding/json"
)

// jsonArray passes a list to json_each as one parameter, so that a statement has the same text
// for every length and cannot exceed SQLite's limit on parameters.
type jsonArray[T any] []T

// Value implements driver.Valuer.
func (a jsonArray[T]) Value() (driver.Value, error) {
	encoded, err := json.Marshal(append([]T{}, a...))
	return string(encoded), err
}
