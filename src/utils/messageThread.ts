import dayjs from 'dayjs';
import type { Message } from '../types/api';
import { formatHistoryDate } from './calendarDate';

/**
 * Extends latestMessages with the loadedMessages that precede them. Both are newest first. Without
 * a shared message there may be a gap between them, so loadedMessages is left out.
 */
export function mergeMessages(latestMessages: Message[], loadedMessages: Message[]): Message[] {
  const oldestId = latestMessages.at(-1)?.id;
  const index = loadedMessages.findIndex(({ id }) => id === oldestId);
  return index === -1 ? latestMessages : [...latestMessages, ...loadedMessages.slice(index + 1)];
}

export function isFirstOfDay(message: Message, olderMessage: Message | undefined): boolean {
  return !olderMessage || !dayjs(message.createdAt).isSame(olderMessage.createdAt, 'day');
}

function toDeviceDate(instant: string | number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Formats the message's day in the device's time zone, relative to now. */
export function formatMessageDay({ createdAt }: Message, now: number): string {
  return formatHistoryDate(toDeviceDate(createdAt), toDeviceDate(now));
}

/** The server erases the sender and the text when the sender's account is deleted. */
export function getMessageContent(message: Message): { senderName: string; text: string } {
  return message.fromUserId
    ? { senderName: message.fromDisplayName ?? 'A neighbor', text: message.text }
    : { senderName: 'deleted user', text: 'This message was removed.' };
}

/** Names the recipient of a direct message as viewerHouseholdId sees it. */
export function describeAudience(
  { toHouseholdId, toHouseholdName = 'a former neighbor' }: Message,
  viewerHouseholdId: string | undefined,
): string | undefined {
  if (!toHouseholdId) {
    return undefined;
  }
  return toHouseholdId === viewerHouseholdId ? 'only to you' : `Only ${toHouseholdName}`;
}
