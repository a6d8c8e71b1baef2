import { createSelector } from '@reduxjs/toolkit';
import { selectMembers } from './household';
import { selectUserId } from './session';

/** The members except the user, longest-standing first. */
export const selectOtherMembers = createSelector([selectMembers, selectUserId], (members, userId) =>
  members.filter(member => member.userId !== userId),
);
