import type { AppNotification } from '../platform/notificationTypes';
import type { PushPayload } from '../types/api';
import type { NotificationCategory } from './categories';

function getCategory({ type, outingId }: PushPayload): NotificationCategory | undefined {
  if (type === 'allClear' || type === 'planReminder') {
    return 'letOut';
  }
  if (outingId && type !== 'ownDogIn') {
    return type === 'stillOut' ? 'stillOut' : 'oneDogOut';
  }
  return undefined;
}

export function convertPayload(payload: PushPayload, clockOffsetMs: number): AppNotification {
  const { id, type, title, body, dogId, outingId, circleId } = payload;
  return {
    id,
    eventKey: payload.deliveryId,
    type,
    source: 'server',
    title,
    body,
    isSilent: payload.silent,
    displayAt: Date.parse(payload.createdAt) - clockOffsetMs,
    category: getCategory(payload),
    dogId,
    outings: dogId && outingId ? [{ dogId, outingId }] : [],
    circleId,
  };
}
