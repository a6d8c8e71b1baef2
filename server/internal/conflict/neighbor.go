package conflict

import (
	"fmt"

	"gorm.io/gorm"

	"yardlight/server/internal/database"
	"yardlight/server/internal/model"
)

// GetPin returns the location of household.
func GetPin(household model.Household) Pin {
	return Pin{HomeLat: household.HomeLat, HomeLng: household.HomeLng}
}

// SelectNeighbors selects the households that share a circle with householdID, each once.
func SelectNeighbors(tx *database.Tx, householdID string) *gorm.DB {
	return tx.Table("households").Where("id IN (SELECT neighbor_id FROM neighbors WHERE household_id = ?)", householdID)
}

// ListNearbyHouseholdIDs returns the households of query, from SelectNeighbors, within
// dto.CircleRadiusM of household.
func ListNearbyHouseholdIDs(query *gorm.DB, household model.Household) ([]string, error) {
	var neighbors []struct {
		ID string
		Pin
	}
	if err := query.Select("id", "home_lat", "home_lng").Find(&neighbors).Error; err != nil {
		return nil, fmt.Errorf("list pins of the neighbors of household %s: %w", household.ID, err)
	}
	var nearbyIDs []string
	for _, neighbor := range neighbors {
		if IsNearby(GetPin(household), neighbor.Pin) {
			nearbyIDs = append(nearbyIDs, neighbor.ID)
		}
	}
	return nearbyIDs, nil
}
