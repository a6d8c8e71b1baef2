package conflict

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/internal/dto"
)

func TestComputeDistanceM(t *testing.T) {
	for name, testCase := range map[string]struct {
		a, b      Pin
		expectedM float64
	}{
		"same point":                     {Pin{40, -75}, Pin{40, -75}, 0},
		"one degree of latitude":         {Pin{40, -75}, Pin{41, -75}, 111_195},
		"longitude at latitude 60":       {Pin{60, 10}, Pin{60, 10.01}, 556},
		"across the antimeridian":        {Pin{0, 179.9995}, Pin{0, -179.9995}, 111},
		"across the pole":                {Pin{89.999, 0}, Pin{89.999, 180}, 222},
		"opposite points of the equator": {Pin{0, 0}, Pin{0, 180}, 20_015_087},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedM, computeDistanceM(testCase.a, testCase.b), 1)
		})
	}
}

func TestBandBoundaries(t *testing.T) {
	for distanceM, expected := range map[float64]dto.DistanceBand{
		0: dto.BandUnder100, 99.99: dto.BandUnder100,
		100: dto.Band100To300, 299.99: dto.Band100To300,
		300: dto.Band300To500, 500: dto.Band300To500,
		500.01: dto.BandOver500,
	} {
		assert.Equal(t, expected, toBand(distanceM), "%v m", distanceM)
	}
}
