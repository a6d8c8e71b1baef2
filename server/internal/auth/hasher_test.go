package auth

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"yardlight/server/internal/problem"
)

func TestHashTimesOutWhileEverySlotIsTaken(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		hasher := NewHasher(bcrypt.MinCost)
		require.True(t, hasher.slots.TryAcquire(getHashSlotCount()))

		_, err := hasher.hashSecret(t.Context(), "password")

		assert.Equal(t, problem.New(problem.RequestTimeout), err)
	})
}
