import { createNotificationRuntime } from '../../test/createNotificationRuntime';
import { advanceClock } from '../../test/createTestRuntime';
import {
  createMessage,
  createNeighborOutState,
  createOwnOutState,
  createWaitRequest,
} from '../../test/fixtures/records';
import { createSnapshot } from '../../test/fixtures/snapshot';
import { messageRead } from '../redux/slices/preferencesSlice';
import { bringDogsIn } from '../redux/thunks/stateChanges';

const OUTING = { dogId: 'biscuit', outingId: 'outing-1' };
const OWN_DOG_OUT_PUSH = { id: 'own-dog:biscuit', type: 'ownDogOut', ...OUTING };
const MESSAGE_PUSH = { id: 'message:ada:message-1', type: 'message', circleId: 'alder-street' };
const biscuitOut = { dogStates: [createOwnOutState()] };
const rexWaiting = createWaitRequest({
  dogId: 'rex',
  householdId: 'okafors',
  blockingDogIds: ['biscuit'],
});

test.each([
  { push: OWN_DOG_OUT_PUSH, before: biscuitOut, after: {} },
  {
    push: { id: 'own-dog:biscuit', type: 'ownDogIn', dogId: 'biscuit' },
    before: {},
    after: biscuitOut,
  },
  {
    push: { id: 'nearby-dog:rex', type: 'nearbyDogOut' },
    before: { dogStates: [createNeighborOutState()] },
    after: {},
  },
  {
    push: { id: 'conflicting-dog:outing-1', type: 'conflictingDogOut', ...OUTING },
    before: { dogStates: [createOwnOutState(), createNeighborOutState()] },
    after: biscuitOut,
  },
  {
    push: { id: 'dog-waiting:outing-1', type: 'dogWaiting', ...OUTING },
    before: { ...biscuitOut, waitRequests: [rexWaiting] },
    after: biscuitOut,
  },
  { push: MESSAGE_PUSH, before: { messages: [createMessage()] }, after: {} },
  {
    push: { id: 'report:message-1', type: 'report', circleId: 'alder-street' },
    before: {},
    after: { circles: [] },
  },
])('removes $push.type once it is no longer true', async ({ push, before, after }) => {
  const { sendPush, publishSnapshot, getTrayIds } = await createNotificationRuntime(before);
  await sendPush(push);
  expect(getTrayIds()).toContain(push.id);

  await publishSnapshot(createSnapshot(after));

  expect(getTrayIds()).not.toContain(push.id);
});

test('removes the notification of a message that was read', async () => {
  const { store, sendPush, getTrayIds } = await createNotificationRuntime({
    messages: [createMessage()],
  });
  await sendPush(MESSAGE_PUSH);

  store.dispatch(messageRead(createMessage()));
  await advanceClock();

  expect(getTrayIds()).toEqual([]);
});

test('does not display a delayed push about a dog that is back inside', async () => {
  const { sendPush, getAlertTitles } = await createNotificationRuntime();

  await sendPush({ id: 'nearby-dog:rex' });

  expect(getAlertTitles()).toEqual([]);
});

test('displays a push that is newer than the snapshot when the sync fails', async () => {
  const { server, sendPush, getTrayIds } = await createNotificationRuntime();
  server.setReachable(false);

  await sendPush(OWN_DOG_OUT_PUSH);

  expect(getTrayIds()).toEqual(['own-dog:biscuit']);
});

test('an offline bring-in removes the notifications of its outing', async () => {
  const { store, setOffline, sendPush, getTrayIds } = await createNotificationRuntime(biscuitOut);
  await sendPush(OWN_DOG_OUT_PUSH);
  await setOffline(true);

  store.dispatch(bringDogsIn(['biscuit']));
  await advanceClock();

  expect(getTrayIds()).toEqual([]);
});
