import { createNotificationRuntime } from '../../test/createNotificationRuntime';
import { advanceClock } from '../../test/createTestRuntime';
import { createFakeNotifications } from '../../test/fakes/fakeNotifications';
import {
  createDog,
  createOwnOutState,
  createPlan,
  createWaitRequest,
  getInstant,
} from '../../test/fixtures/records';
import { createSnapshot } from '../../test/fixtures/snapshot';
import { signOut } from '../redux/thunks/session';
import { letDogsOut } from '../redux/thunks/stateChanges';
import { MINUTE_MS, SECOND_MS } from '../utils/duration';

// The auto-return is in 22 minutes, so "Still out?" is due in 17.
const dogStates = [createOwnOutState()];
const STILL_OUT_DELAY_MS = 17 * MINUTE_MS;
const STILL_OUT_PUSH = {
  id: 'still-out:outing-1',
  type: 'stillOut',
  title: 'Still out?',
  dogId: 'biscuit',
  outingId: 'outing-1',
};
const plans = [createPlan({ startTime: '08:00' })];
const waitRequests = [createWaitRequest()];

describe('scheduling', () => {
  test('fills the cap with the soonest reminders', async () => {
    const { listScheduledIds } = await createNotificationRuntime(
      { dogStates, plans },
      createFakeNotifications({ maxScheduledCount: 3 }),
    );

    expect(await listScheduledIds()).toEqual([
      'plan:plan-1:2027-01-08',
      'still-out:outing-1',
      'plan:plan-1:2027-01-09',
    ]);
  });

  test('schedules a further reminder after one has fired', async () => {
    const { listScheduledIds } = await createNotificationRuntime(
      { plans },
      createFakeNotifications({ maxScheduledCount: 1 }),
    );

    await advanceClock(20 * MINUTE_MS);

    expect(await listScheduledIds()).toEqual(['plan:plan-1:2027-01-09']);
  });

  test('moves the reminder of an edited plan', async () => {
    const { publishSnapshot, getAlertTitles } = await createNotificationRuntime({ plans });

    await publishSnapshot(createSnapshot({ plans: [createPlan({ startTime: '07:50' })] }));
    await advanceClock(15 * MINUTE_MS);

    expect(getAlertTitles()).toEqual(['Biscuit goes out at 7:50']);
  });

  test('does not remind of the plan of a dog that was archived', async () => {
    const { publishSnapshot, getAlertTitles } = await createNotificationRuntime({ plans });

    await publishSnapshot(createSnapshot({ plans, dogs: [createDog({ archived: true })] }));
    await advanceClock(15 * MINUTE_MS);

    expect(getAlertTitles()).toEqual([]);
  });

  test('reminds of an outing that is still in the offline queue', async () => {
    const { store, setOffline, getAlertTitles } = await createNotificationRuntime();
    await setOffline(true);

    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock(25 * MINUTE_MS);

    expect(getAlertTitles()).toEqual(['Still out?']);
  });

  test('does not run for idle polls', async () => {
    const { notifications } = await createNotificationRuntime({ dogStates, plans });
    const listScheduled = jest.spyOn(notifications, 'listScheduled');

    await advanceClock(5 * MINUTE_MS);

    expect(listScheduled).not.toHaveBeenCalled();
  });

  test('schedules only the reminders that changed', async () => {
    const { notifications, publishSnapshot } = await createNotificationRuntime({ plans });
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await publishSnapshot(createSnapshot({ plans, dogStates }));

    expect(scheduleNotification.mock.calls).toMatchObject([[{ id: 'still-out:outing-1' }]]);
  });

  test('a sign-out clears every notification', async () => {
    const { store, getTrayIds, listScheduledIds } = await createNotificationRuntime({
      dogStates,
      plans,
    });
    expect(getTrayIds()).toEqual(['outing-status']);

    await store.dispatch(signOut());
    await advanceClock();

    expect([...getTrayIds(), ...(await listScheduledIds())]).toEqual([]);
  });
});

describe('one alert per event', () => {
  test.each([
    ['before', -2 * SECOND_MS],
    ['after', 2 * SECOND_MS],
  ])('when the push arrives %s the reminder', async (_order, offsetMs) => {
    const { sendPush, getAlertTitles } = await createNotificationRuntime({ dogStates });
    await advanceClock(STILL_OUT_DELAY_MS + offsetMs);

    await sendPush(STILL_OUT_PUSH);
    await advanceClock(MINUTE_MS);

    expect(getAlertTitles()).toEqual(['Still out?']);
  });

  test('when the reminder was dismissed and the app restarted before the push', async () => {
    const { notifications, restartRuntime, sendPush, getAlertTitles } =
      await createNotificationRuntime({ dogStates });
    await advanceClock(STILL_OUT_DELAY_MS);
    notifications.fireDueReminders();
    await notifications.removeDisplayed('still-out:outing-1');
    await restartRuntime();

    await sendPush(STILL_OUT_PUSH);

    expect(getAlertTitles()).toEqual(['Still out?']);
  });

  test('a push takes the place of a late alarm', async () => {
    const { sendPush, getAlertTitles, listScheduledIds } = await createNotificationRuntime(
      { dogStates },
      createFakeNotifications({ alarmDelayMs: 4 * MINUTE_MS }),
    );
    await advanceClock(STILL_OUT_DELAY_MS);

    await sendPush(STILL_OUT_PUSH);

    expect(getAlertTitles()).toEqual(['Still out?']);
    expect(await listScheduledIds()).toEqual([]);
  });

  test('an extended outing alerts again before its new deadline', async () => {
    const { publishSnapshot, getAlertTitles } = await createNotificationRuntime({ dogStates });
    await advanceClock(STILL_OUT_DELAY_MS);

    await publishSnapshot(
      createSnapshot({ dogStates: [createOwnOutState({ autoReturnAt: getInstant(27) })] }),
    );
    await advanceClock(5 * MINUTE_MS);

    expect(getAlertTitles()).toEqual(['Still out?', 'Still out?']);
  });
});

describe('"Wait and remind me"', () => {
  test('alerts only "All clear" when the turn comes first', async () => {
    const { publishSnapshot, sendPush, getAlertTitles } = await createNotificationRuntime({
      waitRequests,
    });
    const request = createWaitRequest({ blockingDogIds: [], turnEndsAt: getInstant(2) });

    await publishSnapshot(createSnapshot({ waitRequests: [request] }));
    await sendPush({ id: 'wait:biscuit', type: 'allClear', title: 'All clear', dogId: 'biscuit' });
    await advanceClock(11 * MINUTE_MS);

    expect(getAlertTitles()).toEqual(['All clear']);
  });

  test.each([0, MINUTE_MS])(
    'outlives the expired request with an alarm delay of %d ms',
    async alarmDelayMs => {
      const { notifications, publishSnapshot } = await createNotificationRuntime(
        { waitRequests },
        createFakeNotifications({ alarmDelayMs }),
      );
      await advanceClock(10 * MINUTE_MS);

      await publishSnapshot(createSnapshot());

      expect(notifications.getTray()).toMatchObject([{ title: 'Still waiting?' }]);
    },
  );

  test('does not remind after the wait was stopped', async () => {
    const { publishSnapshot, getAlertTitles } = await createNotificationRuntime({ waitRequests });

    await publishSnapshot(createSnapshot());
    await advanceClock(11 * MINUTE_MS);

    expect(getAlertTitles()).toEqual([]);
  });
});
