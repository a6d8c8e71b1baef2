package realtime

import (
	"slices"
	"sync"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
)

// maxQueuedFrames bounds the memory that a stalled socket can hold.
const maxQueuedFrames = 1024

// Subscription is the queue of frames for one socket. Its first frame is ready.
type Subscription struct {
	caller  authorization.Caller
	changed chan struct{}

	mutex      sync.Mutex
	frames     []dto.ServerFrame
	closeCause error
}

func newSubscription(caller authorization.Caller) *Subscription {
	subscription := &Subscription{caller: caller, changed: make(chan struct{}, 1)}
	subscription.enqueueFrame(dto.ServerFrame{Type: dto.FrameReady})
	return subscription
}

// Changed receives a value when TakeFrames has something new to return.
func (s *Subscription) Changed() <-chan struct{} {
	return s.changed
}

// TakeFrames empties the queue. Once the subscription is closed, it returns only the cause.
func (s *Subscription) TakeFrames() ([]dto.ServerFrame, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCause != nil {
		return nil, s.closeCause
	}
	frames := s.frames
	s.frames = nil
	return frames, nil
}

// Close ends the subscription with the non-nil cause. The first cause is kept.
func (s *Subscription) Close(cause error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCause == nil {
		s.closeCause = cause
		s.signalChange()
	}
}

// enqueueFrame skips a frame that is already queued, which coalesces sync frames.
func (s *Subscription) enqueueFrame(frame dto.ServerFrame) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCause != nil || slices.Contains(s.frames, frame) {
		return
	}
	if len(s.frames) == maxQueuedFrames {
		s.closeCause = ErrQueueFull
	} else {
		s.frames = append(s.frames, frame)
	}
	s.signalChange()
}

func (s *Subscription) signalChange() {
	select {
	case s.changed <- struct{}{}:
	default:
	}
}
