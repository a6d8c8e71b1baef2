import { createSelector } from '@reduxjs/toolkit';
import type { DogState } from '../../types/api';
import { shareResults } from '../../utils/structuralSharing';
import { selectOwnDogStates } from './dogStates';
import { selectActiveDogs } from './household';

function createOwnDogsSelector(state: DogState['state']) {
  return createSelector(
    [selectActiveDogs, selectOwnDogStates],
    shareResults((dogs, dogStates) => dogs.filter(dog => dogStates[dog.id]?.state === state)),
  );
}

export const selectInsideDogs = createOwnDogsSelector('inside');
export const selectOutDogs = createOwnDogsSelector('out');
