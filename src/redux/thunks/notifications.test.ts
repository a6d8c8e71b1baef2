import { createNotificationRuntime } from '../../../test/createNotificationRuntime';
import { advanceClock } from '../../../test/createTestRuntime';
import {
  createInsideState,
  createNeighborOutState,
  createOwnOutState,
  createPlan,
  createWaitRequest,
  getInstant,
} from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { selectConflictPrompt, selectQueueEntries } from '../selectors/queue';

const dogStates = [createOwnOutState()];
const rexOut = [createNeighborOutState()];

describe('"Bring in"', () => {
  test('ends the outing of every dog that is out', async () => {
    const { server, notifications } = await createNotificationRuntime({
      dogStates: [...dogStates, createOwnOutState({ dogId: 'olive', outingId: 'outing-2' })],
    });
    server.setResponse('POST /dogs/biscuit/state', { body: createInsideState() });

    await notifications.pressNotification('outing-status', 'bringIn');

    expect(server.getWrites().slice(0, 2)).toMatchObject([
      { body: { target: 'inside', outingId: 'outing-1' } },
      { body: { target: 'inside', outingId: 'outing-2' } },
    ]);
  });

  test('names the outing of its notification, not that of the snapshot', async () => {
    const { store, server, notifications, sendPush } = await createNotificationRuntime({
      dogStates,
    });
    server.setReachable(false);
    await sendPush({
      id: 'own-dog:biscuit',
      type: 'ownDogOut',
      dogId: 'biscuit',
      outingId: 'outing-9',
    });

    await notifications.pressNotification('own-dog:biscuit', 'bringIn');

    expect(selectQueueEntries(store.getState())).toMatchObject([{ outingId: 'outing-9' }]);
  });

  test('is sent from a cold start in the background', async () => {
    const { runtime, server, notifications, restartRuntime } = await createNotificationRuntime({
      dogStates,
    });
    server.setResponse('POST /dogs/biscuit/state', { body: createInsideState() });
    runtime.dispose();

    await notifications.pressNotification('outing-status', 'bringIn');
    await restartRuntime({ isForeground: false });

    expect(server.getWrites()).toMatchObject([{ body: { outingId: 'outing-1' } }]);
  });

  test('is stored while offline', async () => {
    const { notifications, setOffline, restartRuntime } = await createNotificationRuntime({
      dogStates,
    });
    await setOffline(true);

    await notifications.pressNotification('outing-status', 'bringIn');

    const { store } = await restartRuntime();
    expect(selectQueueEntries(store.getState())).toMatchObject([{ kind: 'bringIn' }]);
  });
});

test('"Still out" extends its outing', async () => {
  const { server, notifications } = await createNotificationRuntime({
    dogStates: [createOwnOutState({ autoReturnAt: getInstant(4) })],
  });
  server.setResponse('POST /outings/outing-1/extend', { body: createOwnOutState() });

  await notifications.pressNotification('still-out:outing-1', 'extendOuting');

  expect(server.getWrites()).toMatchObject([{ route: 'POST /outings/outing-1/extend' }]);
});

describe('"Let out"', () => {
  const plans = [createPlan({ startTime: '07:45' })];

  test('lets the dog out when there is no conflict', async () => {
    const { store, notifications } = await createNotificationRuntime({ plans });

    await notifications.pressNotification('plan:plan-1:2027-01-08', 'letOut');

    expect(selectQueueEntries(store.getState())).toMatchObject([
      { kind: 'letOut', dogId: 'biscuit' },
    ]);
  });

  test('prompts for a conflict that the cached snapshot does not hold', async () => {
    const { store, server, notifications } = await createNotificationRuntime({ plans });
    server.setSnapshot(createSnapshot({ plans, dogStates: rexOut }));

    await notifications.pressNotification('plan:plan-1:2027-01-08', 'letOut');

    expect(selectConflictPrompt(store.getState())).toMatchObject({ conflicts: [{ dogId: 'rex' }] });
    expect(server.getWrites()).toEqual([]);
  });
});

describe('"Check again"', () => {
  const waitRequests = [createWaitRequest({ expiresAt: getInstant() })];

  test('reopens the conflict prompt while the other dog is out', async () => {
    const { store, notifications } = await createNotificationRuntime({
      waitRequests,
      dogStates: rexOut,
    });

    await notifications.pressNotification('wait:biscuit', 'checkConflicts');

    expect(selectConflictPrompt(store.getState())).toMatchObject({ dogIds: ['biscuit'] });
  });

  test('does not let the dog out when there is no conflict', async () => {
    const { server, notifications } = await createNotificationRuntime({ waitRequests });

    await notifications.pressNotification('wait:biscuit', 'checkConflicts');
    await advanceClock();

    expect(server.getWrites()).toEqual([]);
  });
});
