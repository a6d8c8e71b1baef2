package cache

import "sync"

// Versioned holds the last loaded value of each key with its version. It needs no deletion,
// provided that the version changes whenever the value does. The zero value is empty.
type Versioned[K comparable, V any] struct {
	entries sync.Map
}

type versionedEntry[V any] struct {
	version int64
	value   V
}

// Get returns the value of key at version, and calls load unless that version is the one held.
func (c *Versioned[K, V]) Get(key K, version int64, load func() (V, error)) (V, error) {
	stored, _ := c.entries.Load(key)
	if entry, exists := stored.(versionedEntry[V]); exists && entry.version == version {
		return entry.value, nil
	}
	value, err := load()
	if err == nil {
		c.entries.Store(key, versionedEntry[V]{version, value})
	}
	return value, err
}

// Clear deletes every key, which frees those that are no longer in use.
func (c *Versioned[K, V]) Clear() {
	c.entries.Clear()
}
