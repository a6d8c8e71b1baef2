import type { RootState } from '../rootReducer';
import { selectHasNetwork, selectIsForeground, selectIsOnline } from '../selectors/connection';
import { selectIsSignedIn, selectIsSignedOut } from '../selectors/session';
import { entriesEnqueued } from '../slices/stateChangeQueueSlice';
import type { StartListening } from '../store';
import { revokeEndedSession } from '../thunks/session';
import { matchTransitionTo } from './transitions';

const selectShouldPoll = (state: RootState) => selectIsSignedIn(state) && selectIsForeground(state);

/** Starts and stops the socket, the sync and the queue as the session and the device change. */
export function addConnectionListeners(startListening: StartListening) {
  startListening({
    predicate: matchTransitionTo(selectIsSignedIn, selectIsForeground, selectHasNetwork),
    effect: (_action, { getState, getOriginalState, extra }) => {
      if (!selectIsSignedIn(getState())) {
        return;
      }
      // A socket that outlived a loss of the network is probably half open.
      if (!selectHasNetwork(getOriginalState())) {
        extra.socket.disconnect();
      }
      extra.socket.connect();
      extra.synchronizer.invalidate();
      extra.queueSender.drain();
    },
  });

  startListening({
    predicate: matchTransitionTo(state => !selectIsSignedIn(state)),
    effect: (_action, { extra }) => {
      extra.socket.disconnect();
      extra.synchronizer.invalidate();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldPoll(state) !== selectShouldPoll(previousState),
    effect: (_action, { getState, extra }) =>
      extra.synchronizer.setPolling(selectShouldPoll(getState())),
  });

  startListening({
    actionCreator: entriesEnqueued,
    effect: (_action, { extra }) => extra.queueSender.drain(),
  });

  // The server is reachable again, so the queue need not wait for its backoff.
  startListening({
    predicate: matchTransitionTo(selectIsOnline),
    effect: (_action, { extra }) => extra.queueSender.drain(),
  });

  startListening({
    predicate: matchTransitionTo(selectIsSignedOut, selectIsForeground, selectHasNetwork),
    effect: (_action, { dispatch }) => dispatch(revokeEndedSession()),
  });
}
