package auth

import "context"

// AcquireEverySlot makes each hash wait, as it does during a burst of sign-ins, until release is called.
func (h *Hasher) AcquireEverySlot(ctx context.Context) (release func(), err error) {
	slotCount := getHashSlotCount()
	return func() { h.slots.Release(slotCount) }, h.slots.Acquire(ctx, slotCount)
}
