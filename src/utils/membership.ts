import dayjs from 'dayjs';
import type { Member } from '../types/api';

/** Names the year only once the month alone would be ambiguous. */
export function formatJoinDate(joinedAt: string, nowMs: number): string {
  const joinMonth = dayjs(joinedAt).startOf('month');
  return `Joined in ${joinMonth.format(dayjs(nowMs).diff(joinMonth, 'year') < 1 ? 'MMMM' : 'MMMM YYYY')}`;
}

/** Says what becomes of the household when the user's account goes. otherMembers is longest-standing first. */
export function describeHouseholdAfterDeletion(otherMembers: Member[]): string {
  if (otherMembers.length === 0) {
    return 'You’re the only member of your household, so it is deleted too, with its dogs, plans and history.';
  }
  const sharedRecords = 'Your household keeps its dogs, plans and history';
  return otherMembers.some(member => member.role === 'admin')
    ? `${sharedRecords}.`
    : `${sharedRecords}, and ${otherMembers[0].displayName} becomes its admin.`;
}
