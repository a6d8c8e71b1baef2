import { createTestRuntime } from '../../../test/createTestRuntime';
import { createCircle, createMessage, getInstant } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { messageRead } from '../slices/preferencesSlice';
import { selectTotalUnreadCount, selectUnreadCounts } from './messages';

const [newest, middle, oldest] = [-1, -2, -3].map(minutes =>
  createMessage({ id: `message${minutes}`, createdAt: getInstant(minutes) }),
);

async function countUnread(messages, readMessages = []) {
  const { store } = await createTestRuntime({ snapshot: createSnapshot({ messages }) });
  readMessages.forEach(message => store.dispatch(messageRead(message)));
  return selectTotalUnreadCount(store.getState());
}

test('counts the messages after the last read one', async () => {
  expect(await countUnread([newest, middle, oldest], [middle])).toBe(1);
});

test('keeps older messages read when the last read one is deleted', async () => {
  expect(await countUnread([newest, oldest], [middle])).toBe(1);
});

test('does not move the read marker backward', async () => {
  expect(await countUnread([newest, middle, oldest], [newest, oldest])).toBe(0);
});

test('does not count messages from the own household', async () => {
  expect(await countUnread([createMessage({ fromHouseholdId: 'lindqvists' })])).toBe(0);
});

test('counts each circle separately', async () => {
  const snapshot = createSnapshot({
    circles: [createCircle(), createCircle({ id: 'birch-lane' })],
    messages: [newest, middle, createMessage({ circleId: 'birch-lane' })],
  });
  const { store } = await createTestRuntime({ snapshot });

  expect(selectUnreadCounts(store.getState())).toEqual({ 'alder-street': 2, 'birch-lane': 1 });
});
