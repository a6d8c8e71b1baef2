package message

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/pagination"
)

// messageRow is a row of selectRows. It lacks only Cursor.
type messageRow struct {
	dto.Message
	ReportCount int
}

// List returns the page of circleID's messages that follows encodedCursor.
func (s *Service) List(ctx context.Context, caller authorization.Caller, circleID, encodedCursor string) (dto.MessagePage, error) {
	rows, nextCursor, err := s.readPage(ctx, caller, circleID, encodedCursor, findVisibleRows)
	return dto.MessagePage{Items: toDTOs(rows), NextCursor: nextCursor}, err
}

// ListLatest returns the first page of each circle of userID, for the snapshot.
func ListLatest(tx *database.Tx, userID string) ([]dto.Message, error) {
	var viewers []viewer
	if err := selectViewers(tx, userID).Order("circle_id").Find(&viewers).Error; err != nil {
		return nil, fmt.Errorf("list circles of user %s: %w", userID, err)
	}
	var latestRows []messageRow
	for _, viewer := range viewers {
		rows, err := findVisibleRows(tx, viewer, pagination.Cursor{})
		if err != nil {
			return nil, fmt.Errorf("list messages of circle %s: %w", viewer.CircleID, err)
		}
		latestRows = append(latestRows, rows[:min(len(rows), pagination.PageSize)]...)
	}
	return toDTOs(latestRows), nil
}

func (s *Service) readPage(
	ctx context.Context, caller authorization.Caller, circleID, encodedCursor string,
	findRows func(*database.Tx, viewer, pagination.Cursor) ([]messageRow, error),
) (rows []messageRow, nextCursor string, err error) {
	cursor, err := pagination.Decode(encodedCursor)
	if err != nil {
		return nil, "", err
	}
	rows, err = database.ReadResult(ctx, s.DB, func(tx *database.Tx) ([]messageRow, error) {
		viewer, err := requireViewer(tx, caller, circleID)
		if err != nil {
			return nil, err
		}
		return findRows(tx, viewer, cursor)
	})
	rows, nextCursor = pagination.SplitPage(rows, messageRow.getCursor)
	return rows, nextCursor, err
}

// findVisibleRows merges a page from each of three index ranges. One condition with OR would
// also scan the direct messages between other households.
func findVisibleRows(tx *database.Tx, viewer viewer, cursor pagination.Cursor) ([]messageRow, error) {
	selectRange := func(condition string, args ...any) *gorm.DB {
		query := tx.Table("messages").Select("rowid AS row_id").Where(condition, args...).
			Where("circle_id = ? AND created_at >= ?", viewer.CircleID, viewer.JoinedAt.UTC()).
			Where("NOT EXISTS (SELECT 1 FROM hidden_messages WHERE message_id = messages.id AND user_id = ?)", viewer.UserID)
		return pagination.SelectPage(query, cursor, "created_at", "id")
	}
	return findPageRows(selectRows(tx, viewer).Where(
		"messages.rowid IN (SELECT row_id FROM (?) UNION SELECT row_id FROM (?) UNION SELECT row_id FROM (?))",
		selectRange("to_household_id IS NULL"),
		selectRange("to_household_id = ?", viewer.HouseholdID),
		selectRange("from_household_id = ?", viewer.HouseholdID),
	), cursor)
}

func findPageRows(query *gorm.DB, cursor pagination.Cursor) (rows []messageRow, err error) {
	err = pagination.SelectPage(query, cursor, "messages.created_at", "messages.id").Find(&rows).Error
	return rows, err
}

func loadMessage(tx *database.Tx, viewer viewer, messageID string) (dto.Message, error) {
	var row messageRow
	err := selectRows(tx, viewer).Where("messages.id = ?", messageID).Take(&row).Error
	return row.toDTO(), err
}

func selectRows(tx *database.Tx, viewer viewer) *gorm.DB {
	return tx.Table("messages").Select(`
		messages.*, display_name AS from_display_name,
		sender.name AS from_household_name, recipient.name AS to_household_name,
		EXISTS (SELECT 1 FROM message_reports WHERE message_id = messages.id AND user_id = ?) AS reported,
		(SELECT count(*) FROM message_reports WHERE message_id = messages.id AND NOT dismissed) AS report_count`,
		viewer.UserID).
		Joins("LEFT JOIN users ON users.id = from_user_id").
		Joins("LEFT JOIN households sender ON sender.id = from_household_id").
		Joins("LEFT JOIN households recipient ON recipient.id = to_household_id")
}

func (r messageRow) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: r.CreatedAt, ID: r.ID}
}

func (r messageRow) toDTO() dto.Message {
	message := r.Message
	message.Cursor = r.getCursor().Encode()
	return message
}

func toDTOs(rows []messageRow) []dto.Message {
	messages := make([]dto.Message, len(rows))
	for index, row := range rows {
		messages[index] = row.toDTO()
	}
	return messages
}
