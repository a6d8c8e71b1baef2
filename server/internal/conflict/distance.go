package conflict

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"yardlight/server/internal/dto"
)

const earthRadiusM = 6_371_000

var bandsNearestFirst = []dto.DistanceBand{dto.BandUnder100, dto.Band100To300, dto.Band300To500, dto.BandOver500}

// Pin is a home's location in degrees.
type Pin struct {
	HomeLat float64
	HomeLng float64
}

// ComputeBand returns the band of the distance between two homes.
func ComputeBand(a, b Pin) dto.DistanceBand {
	return toBand(computeDistanceM(a, b))
}

// IsNearby reports whether two homes are within dto.CircleRadiusM of each other.
func IsNearby(a, b Pin) bool {
	return ComputeBand(a, b) != dto.BandOver500
}

// SortByBand sorts items by band, then name, then id. An order by exact distance would reveal
// more than the bands do.
func SortByBand[T any](items []T, getKey func(T) (band dto.DistanceBand, name, id string)) {
	slices.SortFunc(items, func(a, b T) int {
		bandA, nameA, idA := getKey(a)
		bandB, nameB, idB := getKey(b)
		return cmp.Or(
			slices.Index(bandsNearestFirst, bandA)-slices.Index(bandsNearestFirst, bandB),
			strings.Compare(strings.ToLower(nameA), strings.ToLower(nameB)),
			strings.Compare(idA, idB),
		)
	})
}

// computeDistanceM applies the haversine formula.
func computeDistanceM(a, b Pin) float64 {
	const radiansPerDegree = math.Pi / 180
	sinHalfLat := math.Sin((b.HomeLat - a.HomeLat) * radiansPerDegree / 2)
	sinHalfLng := math.Sin((b.HomeLng - a.HomeLng) * radiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(a.HomeLat*radiansPerDegree)*math.Cos(b.HomeLat*radiansPerDegree)*sinHalfLng*sinHalfLng
	// Rounding can take haversine above 1 for antipodal points.
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

func toBand(distanceM float64) dto.DistanceBand {
	switch {
	case distanceM < 100:
		return dto.BandUnder100
	case distanceM < 300:
		return dto.Band100To300
	case distanceM <= dto.CircleRadiusM:
		return dto.Band300To500
	default:
		return dto.BandOver500
	}
}
