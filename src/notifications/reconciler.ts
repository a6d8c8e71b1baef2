import type { AppNotification } from '../platform/notificationTypes';
import type { AppPlatform } from '../platform/types';
import { selectHasSnapshot } from '../redux/selectors/connection';
import { selectIsSignedIn, selectSessionStatus } from '../redux/selectors/session';
import type { StoreAccess } from '../redux/store';
import { createSerialExecutor } from '../utils/serialExecutor';
import { deriveReminders, isDue } from './reminders';
import { createStoredKeyList } from './storedKeyList';
import { isNotificationValid, type ValidityContext } from './validity';

/** The only writer of the system's scheduled and displayed notifications. */
export interface NotificationReconciler {
  /** Makes the system's notifications match the store. Never rejects. */
  reconcile(): Promise<void>;
  /** Displays notification unless it is no longer true or a reminder covers the same event. */
  displayPush(notification: AppNotification): Promise<void>;
}

function hasId(notifications: AppNotification[], id: string): boolean {
  return notifications.some(notification => notification.id === id);
}

function hasIdentical(notifications: AppNotification[], expected: AppNotification): boolean {
  const actual = notifications.find(({ id }) => id === expected.id);
  return JSON.stringify(actual) === JSON.stringify(expected);
}

export function createNotificationReconciler(
  { notifications, storage, locale, crashReporter }: AppPlatform,
  store: StoreAccess,
): NotificationReconciler {
  const runSerially = createSerialExecutor();
  // The eventKey of each reminder handed to the system, which forgets one that the user dismissed.
  const submittedKeys = createStoredKeyList(storage, 'submittedReminderKeys');
  let queuedRun: Promise<void> | null = null;
  let hasScheduledSinceLaunch = false;

  /** Returns null when the device must hold no notification. */
  async function readContext(): Promise<ValidityContext | null> {
    const permission = await notifications.getPermission();
    const state = store.getState();
    if (permission !== 'granted' || !selectIsSignedIn(state)) {
      return null;
    }
    const now = Date.now();
    const reminders = deriveReminders(state, { now, uses24HourClock: locale.uses24HourClock() });
    return { state, reminders, now };
  }

  /** Returns the canceled reminders. */
  async function cancelScheduledExcept(upcoming: AppNotification[]) {
    const scheduled = await notifications.listScheduled();
    const canceled = scheduled.filter(({ id }) => !hasId(upcoming, id));
    await Promise.all(canceled.map(({ id }) => notifications.cancelScheduled(id)));
    return canceled;
  }

  /** Returns the notifications that remain. */
  async function removeDisplayedExcept(shouldKeep: (notification: AppNotification) => boolean) {
    const displayed = await notifications.listDisplayed();
    const invalid = displayed.filter(notification => !shouldKeep(notification));
    await Promise.all(invalid.map(({ id }) => notifications.removeDisplayed(id)));
    return displayed.filter(notification => !invalid.includes(notification));
  }

  /** Returns the due reminders that never fired: new ones, and those whose alarm was late. */
  async function listUnfired(canceled: AppNotification[], context: ValidityContext) {
    const keys = await submittedKeys.readKeys();
    const unfired = context.reminders.filter(
      reminder =>
        isDue(reminder, context.now) &&
        reminder.type !== 'outingStatus' &&
        (!keys.includes(reminder.eventKey) ||
          canceled.some(({ eventKey }) => eventKey === reminder.eventKey)),
    );
    const lateWithoutRecord = canceled.filter(
      reminder =>
        isDue(reminder, context.now) &&
        !hasId(context.reminders, reminder.id) &&
        isNotificationValid(reminder, context),
    );
    return [...unfired, ...lateWithoutRecord];
  }

  async function scheduleReminders(upcoming: AppNotification[]) {
    // A force stop on Android deletes the alarms but not their records, so a launch sets them again.
    const scheduled = hasScheduledSinceLaunch ? await notifications.listScheduled() : [];
    for (const reminder of upcoming) {
      if (!hasIdentical(scheduled, reminder)) {
        await notifications.scheduleNotification(reminder);
      }
    }
    hasScheduledSinceLaunch = true;
  }

  async function applyReminders(context: ValidityContext) {
    const { reminders, now } = context;
    const due = reminders.filter(reminder => isDue(reminder, now));
    const upcoming = reminders.slice(due.length, due.length + notifications.maxScheduledCount);

    // Canceling comes first, so an alarm that fires during this run is listed as displayed.
    const canceled = await cancelScheduledExcept(upcoming);
    const displayed = await removeDisplayedExcept(item => isNotificationValid(item, context));
    for (const reminder of await listUnfired(canceled, context)) {
      if (!hasId(displayed, reminder.id)) {
        await notifications.displayNotification(reminder);
      }
    }
    const outingStatus = due.find(({ type }) => type === 'outingStatus');
    if (outingStatus && !hasIdentical(displayed, outingStatus)) {
      await notifications.displayNotification(outingStatus);
    }
    await scheduleReminders(upcoming);
    await submittedKeys.writeKeys([...due, ...upcoming].map(({ eventKey }) => eventKey));
  }

  async function reconcileOnce() {
    queuedRun = null;
    if (selectSessionStatus(store.getState()) === 'restoring') {
      return;
    }
    const context = await readContext();
    if (!context) {
      await cancelScheduledExcept([]);
      await removeDisplayedExcept(() => false);
      await submittedKeys.writeKeys([]);
    } else if (selectHasSnapshot(context.state)) {
      await applyReminders(context);
    }
  }

  return {
    // Calls share the run that has not started yet, since it reads the latest state.
    reconcile: () => (queuedRun ??= runSerially(reconcileOnce).catch(crashReporter.reportError)),
    displayPush: notification =>
      runSerially(async () => {
        const context = await readContext();
        if (!context || !isNotificationValid(notification, context)) {
          return;
        }
        const reminder = context.reminders.find(({ id }) => id === notification.id);
        const isCovered = reminder?.type === notification.type && isDue(reminder, context.now);
        if (!isCovered) {
          await notifications.displayNotification(notification);
        }
      }),
  };
}
