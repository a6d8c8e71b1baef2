package snapshot

import (
	"fmt"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/conflict"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dog"
	"yardlight/server/internal/dto"
	"yardlight/server/internal/household"
	"yardlight/server/internal/model"
	"yardlight/server/internal/user"
)

func (s *Service) loadProfiles(tx *database.Tx, caller authorization.Caller) (*dto.Profiles, error) {
	account, err := authorization.RequireUser(tx, caller)
	if err != nil {
		return nil, err
	}
	profiles := &dto.Profiles{
		User:         user.ToDTO(account),
		Members:      []dto.Member{},
		Dogs:         []dto.Dog{},
		Circles:      []dto.Circle{},
		Neighbors:    []dto.Neighbor{},
		TriggerLinks: []dto.TriggerLink{},
	}
	ownHousehold, err := authorization.FindHousehold(tx, caller)
	if ownHousehold == nil {
		return profiles, err
	}
	profiles.Household = new(s.Households.ToDTO(*ownHousehold, caller.UserID))
	if profiles.Members, err = household.ListMembers(tx, *ownHousehold); err != nil {
		return nil, err
	}
	if profiles.Dogs, err = dog.List(tx, ownHousehold.ID); err != nil {
		return nil, err
	}
	if profiles.Circles, err = s.Circles.List(tx, ownHousehold.ID); err != nil {
		return nil, err
	}
	if profiles.Neighbors, err = listNeighbors(tx, *ownHousehold); err != nil {
		return nil, err
	}
	profiles.TriggerLinks, err = dog.ListTriggerLinks(tx, ownHousehold.ID)
	return profiles, err
}

func listNeighbors(tx *database.Tx, ownHousehold model.Household) ([]dto.Neighbor, error) {
	var households []model.Household
	err := conflict.SelectNeighbors(tx, ownHousehold.ID).Select("id", "name", "time_zone", "home_lat", "home_lng").Find(&households).Error
	if err != nil {
		return nil, fmt.Errorf("list neighbors of household %s: %w", ownHousehold.ID, err)
	}
	dogsByHouseholdID, err := groupNeighborDogs(tx, ownHousehold.ID)
	if err != nil {
		return nil, err
	}
	neighbors := make([]dto.Neighbor, len(households))
	for index, neighbor := range households {
		neighbors[index] = dto.Neighbor{
			ID:           neighbor.ID,
			Name:         neighbor.Name,
			TimeZone:     neighbor.TimeZone,
			DistanceBand: conflict.ComputeBand(conflict.GetPin(ownHousehold), conflict.GetPin(neighbor)),
			Dogs:         append([]dto.NeighborDog{}, dogsByHouseholdID[neighbor.ID]...),
		}
	}
	conflict.SortByBand(neighbors, func(neighbor dto.Neighbor) (dto.DistanceBand, string, string) {
		return neighbor.DistanceBand, neighbor.Name, neighbor.ID
	})
	return neighbors, nil
}

// groupNeighborDogs returns the active dogs of ownHouseholdID's neighbors by household id.
func groupNeighborDogs(tx *database.Tx, ownHouseholdID string) (map[string][]dto.NeighborDog, error) {
	ownDogs, err := conflict.LoadDogs(tx, "household_id = ?", ownHouseholdID)
	if err != nil {
		return nil, err
	}
	neighborDogs, err := conflict.LoadDogs(tx, conflict.NeighborCondition, ownHouseholdID)
	if err != nil {
		return nil, err
	}
	checker, err := conflict.LoadChecker(tx, conflict.ListIDs(ownDogs)...)
	if err != nil {
		return nil, err
	}
	dogsByHouseholdID := map[string][]dto.NeighborDog{}
	for _, other := range neighborDogs {
		warnedDogs := conflict.FilterDogs(ownDogs, func(own conflict.Dog) bool { return checker.HasConflict(own, other) })
		dogsByHouseholdID[other.HouseholdID] = append(dogsByHouseholdID[other.HouseholdID], dto.NeighborDog{
			ID:                other.ID,
			Name:              other.Name,
			EarShape:          other.EarShape,
			Coat:              other.Coat,
			ConflictingDogIDs: conflict.ListIDs(warnedDogs),
			OverlapDogIDs:     conflict.ListIDs(checker.FindOverlaps(other, ownDogs)),
		})
	}
	return dogsByHouseholdID, nil
}
