import { selectUserId } from '../selectors/session';
import type { StartListening } from '../store';

export function addCrashReporterListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUserId(state) !== selectUserId(previousState),
    effect: (_action, { getState, extra }) =>
      extra.platform.crashReporter.setUserId(selectUserId(getState())),
  });
}
