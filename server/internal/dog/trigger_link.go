package dog

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/model"
	"yardlight/server/internal/problem"
)

// CreateTriggerLink records that one of the caller's dogs reacts to a neighbor's dog. For a pair
// that is already linked, it returns the existing link.
func (s *Service) CreateTriggerLink(ctx context.Context, caller authorization.Caller, request dto.CreateTriggerLinkRequest) (dto.TriggerLink, error) {
	return database.WriteResult(ctx, s.DB, func(tx *database.Tx) (dto.TriggerLink, error) {
		fromDog, err := requireLinkableDogs(tx, caller, request)
		if err != nil {
			return dto.TriggerLink{}, err
		}
		var link model.TriggerLink
		result := tx.Where(model.TriggerLink{FromDogID: request.FromDogID, ToDogID: request.ToDogID}).
			Attrs(model.TriggerLink{ID: cmp.Or(request.ID, uuid.NewString()), CreatedBy: &caller.UserID}).
			FirstOrCreate(&link)
		switch {
		case errors.Is(result.Error, gorm.ErrDuplicatedKey):
			return dto.TriggerLink{}, problem.New(problem.IDTaken)
		case result.Error != nil:
			return dto.TriggerLink{}, fmt.Errorf("create trigger link from dog %s: %w", fromDog.ID, result.Error)
		default:
			return dto.TriggerLink(link), s.publishChange(tx, fromDog)
		}
	})
}

// DeleteTriggerLink deletes a link from one of the caller's dogs. Any other id changes nothing,
// so a repeat succeeds.
func (s *Service) DeleteTriggerLink(ctx context.Context, caller authorization.Caller, linkID string) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		household, err := authorization.RequireHousehold(tx, caller)
		if err != nil {
			return err
		}
		fromDog, err := database.FindRow[model.Dog](
			tx.Where("id = (SELECT from_dog_id FROM trigger_links WHERE id = ?) AND household_id = ?", linkID, household.ID))
		if err != nil || fromDog == nil {
			return err
		}
		if err := tx.Delete(&model.TriggerLink{ID: linkID}).Error; err != nil {
			return fmt.Errorf("delete trigger link %s: %w", linkID, err)
		}
		return s.publishChange(tx, *fromDog)
	})
}

// ListTriggerLinks returns the links from the dogs of householdID, except those with an archived dog.
func ListTriggerLinks(tx *database.Tx, householdID string) ([]dto.TriggerLink, error) {
	links := []dto.TriggerLink{}
	err := tx.Raw(`
		SELECT trigger_links.*
		FROM dogs from_dog
		JOIN trigger_links ON from_dog_id = from_dog.id
		JOIN dogs to_dog ON to_dog.id = to_dog_id
		WHERE from_dog.household_id = ? AND NOT from_dog.archived AND NOT to_dog.archived
		ORDER BY trigger_links.rowid`, householdID).Find(&links).Error
	if err != nil {
		return nil, fmt.Errorf("list trigger links of household %s: %w", householdID, err)
	}
	return links, nil
}

// requireLinkableDogs returns the caller's dog, if it is active and the other is an active dog of a neighbor.
func requireLinkableDogs(tx *database.Tx, caller authorization.Caller, request dto.CreateTriggerLinkRequest) (model.Dog, error) {
	fromDog, err := authorization.RequireCallerDog(tx, caller, request.FromDogID)
	if err != nil {
		return fromDog, err
	}
	if fromDog.Archived {
		return fromDog, problem.New(problem.DogArchived)
	}
	toDogQuery := tx.Where("id = ? AND NOT archived AND "+conflict.NeighborCondition, request.ToDogID, fromDog.HouseholdID)
	_, err = authorization.RequireRow[model.Dog](toDogQuery, problem.Forbidden)
	return fromDog, err
}
