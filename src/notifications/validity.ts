import type { AppNotification } from '../platform/notificationTypes';
import type { RootState } from '../redux/rootReducer';
import { selectCircle } from '../redux/selectors/circles';
import { selectIsOnline } from '../redux/selectors/connection';
import { selectNearbyDogs, selectOwnDogState } from '../redux/selectors/dogStates';
import { selectHousehold } from '../redux/selectors/household';
import { selectCircleMessages, selectUnreadCounts } from '../redux/selectors/messages';
import { selectQueueEntries } from '../redux/selectors/queue';
import { selectWaitRequests } from '../redux/selectors/waitRequests';
import { isDue } from './reminders';

export interface ValidityContext {
  state: RootState;
  /** The result of deriveReminders for state and now. */
  reminders: AppNotification[];
  now: number;
}

function hasQueuedBringIn(state: RootState, { outings = [] }: AppNotification): boolean {
  return selectQueueEntries(state).some(
    entry =>
      entry.kind === 'bringIn' && outings.some(({ outingId }) => outingId === entry.outingId),
  );
}

/** notificationId ends with the message's id. An erased message has no fromUserId. */
function isMessageVisible(state: RootState, circleId: string, notificationId: string): boolean {
  return selectCircleMessages(state, circleId).some(
    message => message.fromUserId && notificationId.endsWith(message.id),
  );
}

function matchesState(notification: AppNotification, context: ValidityContext): boolean {
  const { state, reminders, now } = context;
  const { type, dogId = '', circleId = '', outings = [], expiresAt = Infinity } = notification;
  const reminder = reminders.find(({ id }) => id === notification.id);
  const areOutingsOpen = outings.every(
    outing => selectOwnDogState(state, outing.dogId)?.outingId === outing.outingId,
  );
  switch (type) {
    case 'outingStatus':
    case 'stillOut':
    case 'allClear':
    case 'planReminder':
      return reminder?.type === type && isDue(reminder, now);
    case 'waitExpired':
      // The server deletes an expired request, so this reminder outlives its record.
      return reminder
        ? reminder.eventKey === notification.eventKey
        : expiresAt > now && selectOwnDogState(state, dogId)?.state === 'inside';
    case 'ownDogOut':
      return areOutingsOpen;
    case 'ownDogIn':
      return selectOwnDogState(state, dogId)?.state !== 'out';
    case 'conflictingDogOut':
      return (
        areOutingsOpen && selectNearbyDogs(state).some(dog => dog.overlapDogIds.includes(dogId))
      );
    case 'dogWaiting':
      return (
        areOutingsOpen &&
        selectWaitRequests(state).some(request => request.blockingDogIds.includes(dogId))
      );
    case 'nearbyDogOut':
      return selectNearbyDogs(state).some(dog => notification.id === `nearby-dog:${dog.dogId}`);
    case 'message':
      return (
        selectUnreadCounts(state)[circleId] > 0 &&
        isMessageVisible(state, circleId, notification.id)
      );
    case 'report':
      return selectCircle(state, circleId) !== undefined;
    case 'memberJoined':
      return selectHousehold(state) !== undefined;
  }
}

/** Reports whether what notification says is still true. */
export function isNotificationValid(
  notification: AppNotification,
  context: ValidityContext,
): boolean {
  // A push can be newer than a stale snapshot, so only the user's own press contradicts it.
  if (notification.source === 'server' && !selectIsOnline(context.state)) {
    return !hasQueuedBringIn(context.state, notification);
  }
  return matchesState(notification, context);
}
