package outing

import (
	"fmt"
	"slices"
	"time"

	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
)

const (
	minEstimateSampleSize = 3
	maxEstimateSampleSize = 10
)

// ComputeMedianDuration requires at least one outing, and all must have ended.
func ComputeMedianDuration(outings []dto.Outing) time.Duration {
	durations := make([]time.Duration, len(outings))
	for index, outing := range outings {
		durations[index] = outing.EndedAt.Sub(outing.StartedAt)
	}
	slices.Sort(durations)
	return (durations[(len(durations)-1)/2] + durations[len(durations)/2]) / 2
}

// estimateReturn returns when the open outing will end if it lasts as long as the dog's usually
// do, or nil with too little history.
func estimateReturn(tx *database.Tx, open model.Outing) (*time.Time, error) {
	var sample []dto.Outing
	err := tx.Table("outings").Select("started_at", "ended_at").
		Where("dog_id = ? AND end_reason = ? AND NOT mis_press", open.DogID, dto.EndReasonManual).
		Order("ended_at DESC").Limit(maxEstimateSampleSize).Find(&sample).Error
	if err != nil {
		return nil, fmt.Errorf("list manually ended outings of dog %s: %w", open.DogID, err)
	}
	if len(sample) < minEstimateSampleSize {
		return nil, nil
	}
	return new(open.StartedAt.Add(ComputeMedianDuration(sample).Round(time.Second))), nil
}
