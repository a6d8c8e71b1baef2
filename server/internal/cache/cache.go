// Package cache keeps the results of the reads that many requests repeat.
package cache

import "sync"

// Cache holds loaded values until they are deleted. The zero value is empty.
//
// Delete a key after the commit that changes its value. An entry exists before its load starts,
// so that deletion also discards a load that may have read the previous value.
type Cache[K comparable, V any] struct {
	mutex   sync.Mutex
	entries map[K]func() (V, error)
}

// Get returns the value of key, and calls load if there is none. It keeps neither an error nor a panic.
func (c *Cache[K, V]) Get(key K, load func() (V, error)) (V, error) {
	c.mutex.Lock()
	getValue, exists := c.entries[key]
	if !exists {
		if c.entries == nil {
			c.entries = map[K]func() (V, error){}
		}
		getValue = sync.OnceValues(load)
		c.entries[key] = getValue
	}
	c.mutex.Unlock()

	isLoaded := false
	defer func() {
		if !isLoaded {
			c.Delete(key)
		}
	}()
	value, err := getValue()
	isLoaded = err == nil
	return value, err
}

// Delete makes the next Get of each key load again.
func (c *Cache[K, V]) Delete(keys ...K) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, key := range keys {
		delete(c.entries, key)
	}
}

// Clear deletes every key, which frees those that are no longer in use.
func (c *Cache[K, V]) Clear() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries = nil
}
