import type { UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

/** Returns a listener predicate that matches when any condition changes from false to true. */
export function matchTransitionTo(...conditions: ((state: RootState) => boolean)[]) {
  return (_action: UnknownAction, state: RootState, previousState: RootState): boolean =>
    conditions.some(condition => condition(state) && !condition(previousState));
}
