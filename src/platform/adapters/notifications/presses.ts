import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Platform } from 'react-native';
import { getButtons } from '../../../notifications/categories';
import type { NotificationPress } from '../../notificationTypes';
import type { Unsubscribe } from '../../types';
import { decodeNotification } from './notifeeFormat';

export function subscribeToPresses(
  listener: (press: NotificationPress) => Promise<void>,
): Unsubscribe {
  async function reportPress({ notification: encoded, pressAction }: EventDetail) {
    const notification = decodeNotification(encoded);
    // Without pressAction, Android is replaying an old launch intent from the recent apps list.
    if (notification && pressAction) {
      const button = getButtons(notification.category).find(
        ({ action }) => action === pressAction.id,
      );
      await listener({ notification, action: button?.action ?? 'open' });
    }
  }

  // Android drops a press event that precedes the start of JavaScript, or else reports that press
  // twice: as an event and as the initial notification. iOS queues its events.
  const launchPress =
    Platform.OS === 'android' ? notifee.getInitialNotification() : Promise.resolve(null);
  const launchResult = launchPress.then(detail => (detail ? reportPress(detail) : undefined));
  let hasReceivedPress = false;

  async function handleEvent({ type, detail }: Event) {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) {
      return;
    }
    const isFirstPress = !hasReceivedPress;
    hasReceivedPress = true;
    const isLaunchPress = isFirstPress && isSamePress(detail, await launchPress);
    await (isLaunchPress ? launchResult : reportPress(detail));
  }

  notifee.onBackgroundEvent(handleEvent);
  return notifee.onForegroundEvent(handleEvent);
}

function isSamePress(first: EventDetail, second: EventDetail | null): boolean {
  return (
    first.pressAction?.id === second?.pressAction?.id &&
    decodeNotification(first.notification)?.eventKey ===
      decodeNotification(second?.notification)?.eventKey
  );
}
