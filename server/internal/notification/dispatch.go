package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/database"
)

const (
	maxRetries = 2
	retryDelay = 10 * time.Second
)

// RunDispatcher calls Dispatch whenever a delivery is due at once, until ctx is canceled.
func (s *Service) RunDispatcher(ctx context.Context) {
	for isRunning := true; isRunning; {
		select {
		case <-s.dispatchRequests:
		case <-ctx.Done():
			// One more dispatch stores the last acknowledgements.
			isRunning = false
		}
		if err := s.Dispatch(context.WithoutCancel(ctx)); err != nil {
			s.logger.Error("dispatch notifications", "error", err)
		}
	}
}

// Dispatch sends the deliveries that are due. It then stores their results, and the
// acknowledgements since the previous call, in at most one commit.
func (s *Service) Dispatch(ctx context.Context) error {
	s.dispatchMutex.Lock()
	defer s.dispatchMutex.Unlock()
	// In this order, a replay sees every acknowledgement that preceded its request.
	replaySessionIDs := s.replaySessionIDs.takeAll()
	acknowledged := s.acknowledgements.takeAll()

	deliveries, err := database.ReadResult(ctx, s.db, func(tx *database.Tx) ([]dueDelivery, error) {
		return findDueDeliveries(tx, replaySessionIDs, acknowledged)
	})
	if err != nil {
		s.replaySessionIDs.add(replaySessionIDs...)
		s.acknowledgements.add(acknowledged...)
		return fmt.Errorf("list due deliveries: %w", err)
	}
	results := dispatchResults{finished: acknowledged}
	for _, delivery := range deliveries {
		s.sendDelivery(ctx, delivery, &results)
	}
	if results.isEmpty() {
		return nil
	}
	if err := s.db.Write(ctx, func(tx *database.Tx) error { return s.storeResults(tx, results) }); err != nil {
		// This keeps a full disk from repeating a finished delivery at every dispatch.
		s.acknowledgements.add(results.finished...)
		return fmt.Errorf("store delivery results: %w", err)
	}
	return nil
}

// Acknowledge records that the caller's device received deliveryID. The next Dispatch stores it,
// so a crash before then repeats the payload.
func (s *Service) Acknowledge(caller authorization.Caller, deliveryID string) {
	if uuid.Validate(deliveryID) == nil {
		s.acknowledgements.add(deliveryKey{NotificationID: deliveryID, SessionID: caller.SessionID})
	}
}

// RequestReplay makes the next Dispatch send the caller's unacknowledged payloads again.
func (s *Service) RequestReplay(caller authorization.Caller) {
	s.replaySessionIDs.add(caller.SessionID)
	s.requestDispatch()
}

func (s *Service) requestDispatch() {
	select {
	case s.dispatchRequests <- struct{}{}:
	default:
	}
}

// dispatchResults sorts the deliveries of one dispatch by the change that their rows need.
type dispatchResults struct {
	finished       []deliveryKey
	unacknowledged []deliveryKey
	retried        []deliveryKey
	droppedTokens  []string
}

func (r dispatchResults) isEmpty() bool {
	return len(r.finished)+len(r.unacknowledged)+len(r.retried)+len(r.droppedTokens) == 0
}

func (s *Service) sendDelivery(ctx context.Context, delivery dueDelivery, results *dispatchResults) {
	key := delivery.getKey()
	if !delivery.IsDeliverable {
		results.finished = append(results.finished, key)
		return
	}
	result, err := s.sender.Send(ctx, delivery.Token, delivery.Payload)
	switch {
	case err != nil && delivery.FailureCount < maxRetries:
		results.retried = append(results.retried, key)
	case err != nil:
		s.logger.Warn("device token dropped", "platform", delivery.Token.Platform, "error", err)
		results.droppedTokens = append(results.droppedTokens, delivery.Token.Value)
	case result == Accepted:
		results.finished = append(results.finished, key)
	case !delivery.IsReplay:
		results.unacknowledged = append(results.unacknowledged, key)
	}
}

func (s *Service) storeResults(tx *database.Tx, results dispatchResults) error {
	if err := execForDeliveries(tx, results.finished, "DELETE FROM deliveries"); err != nil {
		return err
	}
	if err := execForDeliveries(tx, results.unacknowledged, "UPDATE deliveries SET next_attempt_at = NULL"); err != nil {
		return err
	}
	err := execForDeliveries(tx, results.retried,
		"UPDATE deliveries SET failure_count = failure_count + 1, next_attempt_at = ?", tx.Now.Add(retryDelay))
	if err != nil || len(results.droppedTokens) == 0 {
		return err
	}
	return s.deleteDevices(tx, "device_token IN (SELECT value FROM json_each(?))", jsonArray[string](results.droppedTokens))
}
