import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectActiveDogs } from './household';

/** An opaque value that changes when the server starts or ends an outing of an own dog. */
export const selectOutingsVersion = createSelector(
  [selectActiveDogs, (state: RootState) => state.snapshot.dogStatus?.dogStates],
  (dogs, dogStates) =>
    dogs.map(({ id }) => `${dogStates?.[id]?.state} ${dogStates?.[id]?.stateChangedAt}`).join(),
);
