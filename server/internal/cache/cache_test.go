package cache

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getOrLoad(t *testing.T, cache *Cache[string, int], loadedValue int) int {
	value, err := cache.Get("key", func() (int, error) { return loadedValue, nil })
	require.NoError(t, err)
	return value
}

func TestGetKeepsLoadedValue(t *testing.T) {
	var cache Cache[string, int]
	getOrLoad(t, &cache, 1)

	assert.Equal(t, 1, getOrLoad(t, &cache, 2))
}

func TestGetDoesNotKeepError(t *testing.T) {
	var cache Cache[string, int]
	_, err := cache.Get("key", func() (int, error) { return 0, errors.New("read failed") })
	require.Error(t, err)

	assert.Equal(t, 2, getOrLoad(t, &cache, 2))
}

func TestGetDoesNotKeepPanic(t *testing.T) {
	var cache Cache[string, int]
	require.Panics(t, func() { _, _ = cache.Get("key", func() (int, error) { panic("read failed") }) })

	assert.Equal(t, 2, getOrLoad(t, &cache, 2))
}

func TestClearDiscardsValue(t *testing.T) {
	var cache Cache[string, int]
	getOrLoad(t, &cache, 1)

	cache.Clear()

	assert.Equal(t, 2, getOrLoad(t, &cache, 2))
}

func TestDeleteDiscardsLoadInProgress(t *testing.T) {
	var cache Cache[string, int]

	_, err := cache.Get("key", func() (int, error) {
		cache.Delete("key")
		return 1, nil
	})

	require.NoError(t, err)
	assert.Equal(t, 2, getOrLoad(t, &cache, 2))
}
