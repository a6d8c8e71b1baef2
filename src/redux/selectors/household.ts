import { createSelector } from '@reduxjs/toolkit';
import type { Dog, Member, TriggerLink } from '../../types/api';
import type { RootState } from '../rootReducer';
import { EMPTY_ARRAY } from './empty';
import { selectUserId } from './session';

export const selectUser = (state: RootState) => state.snapshot.profiles?.user;
export const selectHousehold = (state: RootState) => state.snapshot.profiles?.household;
export const selectHouseholdId = (state: RootState) => selectHousehold(state)?.id;

export const selectIsAdmin = (state: RootState) =>
  selectHousehold(state)?.adminUserId === selectUserId(state);

export const selectMembers = (state: RootState): Member[] =>
  state.snapshot.profiles?.members ?? EMPTY_ARRAY;

/** The household's dogs, archived ones included. */
export const selectDogs = (state: RootState): Dog[] => state.snapshot.profiles?.dogs ?? EMPTY_ARRAY;

export const selectActiveDogs = createSelector([selectDogs], dogs =>
  dogs.filter(dog => !dog.archived),
);

export const selectDog = (state: RootState, dogId: string) =>
  selectDogs(state).find(dog => dog.id === dogId);

export const selectTriggerLinks = (state: RootState): TriggerLink[] =>
  state.snapshot.profiles?.triggerLinks ?? EMPTY_ARRAY;

/** The members except the user, longest-standing first. */
export const selectOtherMembers = createSelector([selectMembers, selectUserId], (members, userId) =>
  members.filter(member => member.userId !== userId),
);

/** The zone of the own plans, wherever the device is. UTC while there is no household. */
export const selectHouseholdTimeZone = (state: RootState) =>
  selectHousehold(state)?.timeZone ?? 'UTC';
