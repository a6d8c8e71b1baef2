package auth

import (
	"context"
	"runtime"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"yardlight/server/internal/problem"
)

const (
	// maxSecretBytes is the length past which bcrypt ignores its input.
	maxSecretBytes = 72
	// hashQueueTimeout matches the app's request timeout, after which nobody reads the result.
	hashQueueTimeout = 10 * time.Second
)

// Hasher runs bcrypt on at most half of the CPUs, so that a burst of sign-ins leaves the rest
// to other requests.
type Hasher struct {
	cost  int
	slots *semaphore.Weighted
}

// NewHasher returns a Hasher that creates hashes with the bcrypt cost.
func NewHasher(cost int) *Hasher {
	return &Hasher{cost: cost, slots: semaphore.NewWeighted(getHashSlotCount())}
}

func (h *Hasher) hashSecret(ctx context.Context, secret string) (string, error) {
	if err := h.acquireSlot(ctx); err != nil {
		return "", err
	}
	defer h.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), h.cost)
	return string(hash), err
}

// compareSecret takes equally long when hash is nil, so that timing does not reveal an account.
func (h *Hasher) compareSecret(ctx context.Context, hash *string, secret string) (bool, error) {
	if hash == nil || len(secret) > maxSecretBytes {
		_, err := h.hashSecret(ctx, "")
		return false, err
	}
	if err := h.acquireSlot(ctx); err != nil {
		return false, err
	}
	defer h.slots.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(secret)) == nil, nil
}

func (h *Hasher) acquireSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if h.slots.Acquire(ctx, 1) != nil {
		return problem.New(problem.RequestTimeout)
	}
	return nil
}

func getHashSlotCount() int64 {
	return int64(max(1, runtime.GOMAXPROCS(0)/2))
}
