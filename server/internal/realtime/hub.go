// Package realtime routes frames to the open WebSockets. No method waits for a socket's peer,
// except Shutdown.
package realtime

import (
	"errors"
	"slices"
	"sync"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/dto"
)

// maxSocketsPerSession leaves room for the half-open sockets that a phone on weak Wi-Fi abandons.
const maxSocketsPerSession = 4

// Causes with which the hub closes a Subscription.
var (
	ErrSessionRevoked = errors.New("session revoked")
	ErrSocketLimit    = errors.New("socket limit of the session exceeded")
	ErrQueueFull      = errors.New("frame queue full")
	ErrShutdown       = errors.New("server shutting down")
)

// Hub holds one Subscription per authenticated socket.
type Hub struct {
	// OnConnect runs once a socket can receive frames, and OnAcknowledge for each acknowledge
	// frame. Both block only that socket's reads. Assign them before serving.
	OnConnect     func(caller authorization.Caller)
	OnAcknowledge func(caller authorization.Caller, deliveryID string)

	mutex      sync.RWMutex
	byUser     subscriptionIndex
	bySession  subscriptionIndex
	isShutDown bool
	subscribed sync.WaitGroup
}

// NewHub returns a Hub with no subscriptions.
func NewHub() *Hub {
	return &Hub{
		OnConnect:     func(authorization.Caller) {},
		OnAcknowledge: func(authorization.Caller, string) {},
		byUser:        subscriptionIndex{},
		bySession:     subscriptionIndex{},
	}
}

// Subscribe registers a socket of caller, and closes the session's oldest one past the limit.
// Every Subscription must be passed to Unsubscribe once.
func (h *Hub) Subscribe(caller authorization.Caller) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isShutDown {
		return nil, ErrShutdown
	}
	if existing := h.bySession[caller.SessionID]; len(existing) >= maxSocketsPerSession {
		existing[len(existing)-maxSocketsPerSession].Close(ErrSocketLimit)
	}
	subscription := newSubscription(caller)
	h.byUser.add(caller.UserID, subscription)
	h.bySession.add(caller.SessionID, subscription)
	h.subscribed.Add(1)
	return subscription, nil
}

// Unsubscribe removes the subscription of a socket that has closed.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.byUser.remove(subscription.caller.UserID, subscription)
	h.bySession.remove(subscription.caller.SessionID, subscription)
	h.subscribed.Done()
}

// SignalUsers queues a sync frame on every socket of userIDs that has none queued.
func (h *Hub) SignalUsers(userIDs []string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range userIDs {
		for _, subscription := range h.byUser[userID] {
			subscription.enqueueFrame(dto.ServerFrame{Type: dto.FrameSync})
		}
	}
}

// SendToSession queues frame on every socket of sessionID.
func (h *Hub) SendToSession(sessionID string, frame dto.ServerFrame) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, subscription := range h.bySession[sessionID] {
		subscription.enqueueFrame(frame)
	}
}

// CloseSessions closes every socket of sessionIDs with ErrSessionRevoked.
func (h *Hub) CloseSessions(sessionIDs []string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sessionID := range sessionIDs {
		for _, subscription := range h.bySession[sessionID] {
			subscription.Close(ErrSessionRevoked)
		}
	}
}

// Shutdown refuses new subscriptions, closes the current ones and waits for their removal.
func (h *Hub) Shutdown() {
	h.mutex.Lock()
	h.isShutDown = true
	for _, subscriptions := range h.bySession {
		for _, subscription := range subscriptions {
			subscription.Close(ErrShutdown)
		}
	}
	h.mutex.Unlock()
	h.subscribed.Wait()
}

// subscriptionIndex maps a user id or a session id to its subscriptions, oldest first.
type subscriptionIndex map[string][]*Subscription

func (index subscriptionIndex) add(key string, subscription *Subscription) {
	index[key] = append(index[key], subscription)
}

func (index subscriptionIndex) remove(key string, subscription *Subscription) {
	index[key] = slices.DeleteFunc(index[key], func(other *Subscription) bool { return other == subscription })
	if len(index[key]) == 0 {
		delete(index, key)
	}
}
