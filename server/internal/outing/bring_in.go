package outing

import (
	"time"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dogstate"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

// EndOpenOuting brings dog in on behalf of caller, if it is out.
func (s *Service) EndOpenOuting(tx *database.Tx, caller authorization.Caller, dog model.Dog) error {
	if dog.State != dto.StateOut {
		return nil
	}
	press, err := loadPress(tx, caller, tx.Now, nil)
	if err != nil {
		return err
	}
	return s.bringIn(tx, press, dog, dog.LatestOutingID)
}

// bringIn ends an open outing, or rewrites an auto-return that the press predates.
func (s *Service) bringIn(tx *database.Tx, press press, dog model.Dog, outingID string) error {
	if dog.Archived {
		return problem.New(problem.DogArchived)
	}
	outing, err := findOutingToEnd(tx, dog.ID, outingID, press.at)
	if err != nil {
		return err
	}
	if outing == nil || !isChangeableAt(*outing, press.at) {
		return dogstate.NewConflictError(tx, dog.ID)
	}

	if err := withdrawStillOut(tx, *outing); err != nil {
		return err
	}
	wasOpen := outing.EndedAt == nil
	outing.LastSessionID = press.sessionID
	setEnd(outing, press.at, dto.EndReasonManual)
	if err := saveOuting(tx, *outing); err != nil {
		return err
	}
	if outing.ID != dog.LatestOutingID {
		return nil
	}
	if wasOpen {
		if err := s.notifyBringIn(tx, press, dog, *outing); err != nil {
			return err
		}
	}
	return s.updateDog(tx, *outing, &press.user.ID)
}

// findOutingToEnd returns the outing of dogID that has outingID, or else the one that was open at pressedAt.
func findOutingToEnd(tx *database.Tx, dogID, outingID string, pressedAt time.Time) (*model.Outing, error) {
	named, err := findOuting(tx, outingID)
	if err != nil || (named != nil && named.DogID == dogID) {
		return named, err
	}
	return database.FindRow[model.Outing](selectOpenAfter(tx, []string{dogID}, pressedAt).Where("started_at <= ?", pressedAt))
}

// isChangeableAt reports whether outing is open, or was auto-returned only after pressedAt.
func isChangeableAt(outing model.Outing, pressedAt time.Time) bool {
	return outing.EndedAt == nil || (outing.HasEndReason(dto.EndReasonAuto) && outing.EndedAt.After(pressedAt))
}
