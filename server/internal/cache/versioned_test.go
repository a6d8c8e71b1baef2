package cache

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestVersionedLoadsOnlyWhenVersionDiffers(t *testing.T) {
	var cache Versioned[string, int]
	var values []int

	for index, version := range []int64{7, 7, 9, 9, 7} {
		value, err := cache.Get("key", version, func() (int, error) { return index, nil })
		require.NoError(t, err)
		values = append(values, value)
	}

	assert.Equal(t, []int{0, 0, 2, 2, 4}, values)
}
