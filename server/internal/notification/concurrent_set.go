package notification

import (
	"maps"
	"slices"
	"sync"
)

// maxSetSize bounds the memory that clients can fill between two dispatches.
const maxSetSize = 100_000

// concurrentSet collects values from many goroutines for one consumer. The zero value is empty.
type concurrentSet[T comparable] struct {
	mutex  sync.Mutex
	values map[T]bool
}

// add drops the values past maxSetSize.
func (s *concurrentSet[T]) add(values ...T) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.values == nil {
		s.values = map[T]bool{}
	}
	for _, value := range values {
		if len(s.values) < maxSetSize {
			s.values[value] = true
		}
	}
}

// takeAll empties the set.
func (s *concurrentSet[T]) takeAll() []T {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	values := slices.Collect(maps.Keys(s.values))
	s.values = nil
	return values
}
