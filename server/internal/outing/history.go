package outing

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/pagination"
)

// List returns a page of the outings of the caller's household, newest first.
func (s *Service) List(ctx context.Context, caller authorization.Caller, encodedCursor string) (dto.OutingPage, error) {
	cursor, err := pagination.Decode(encodedCursor)
	if err != nil {
		return dto.OutingPage{}, err
	}
	return database.ReadResult(ctx, s.DB, func(tx *database.Tx) (dto.OutingPage, error) {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return dto.OutingPage{}, err
		}
		rows := []dto.Outing{}
		if err := pagination.SelectPage(selectHistory(tx, household.ID), cursor, "started_at", "id").Find(&rows).Error; err != nil {
			return dto.OutingPage{}, fmt.Errorf("list outings of household %s: %w", household.ID, err)
		}
		items, nextCursor := pagination.SplitPage(rows, func(outing dto.Outing) pagination.Cursor {
			return pagination.Cursor{Time: outing.StartedAt, ID: outing.ID}
		})
		return dto.OutingPage{Items: items, NextCursor: nextCursor}, nil
	})
}

// ListSince returns the outings of householdID that started at or after since, without mis-presses
// and the open outings that could still become one.
func ListSince(tx *database.Tx, householdID string, since time.Time) ([]dto.Outing, error) {
	var outings []dto.Outing
	err := selectHistory(tx, householdID).Where("started_at >= ? AND NOT mis_press", since.UTC()).
		Where("ended_at IS NOT NULL OR started_at <= ?", tx.Now.Add(-minOutingDuration)).
		Order("started_at, id").Find(&outings).Error
	if err != nil {
		return nil, fmt.Errorf("list outings of household %s since %s: %w", householdID, since, err)
	}
	return outings, nil
}

func selectHistory(tx *database.Tx, householdID string) *gorm.DB {
	return tx.Table("outings").
		Select("*, EXISTS (SELECT 1 FROM overlaps WHERE outing_id = outings.id) AS overlapped").
		Where("household_id = ?", householdID)
}
