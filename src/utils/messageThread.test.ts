import { createMessage, NOW } from '../../test/fixtures/records';
import { formatMessageDay, mergeMessages } from './messageThread';

function mergeIds(latestIds, loadedIds) {
  const createMessages = ids => ids.map(id => createMessage({ id }));
  return mergeMessages(createMessages(latestIds), createMessages(loadedIds)).map(({ id }) => id);
}

test('keeps a loaded message that a new one pushed out of the latest', () => {
  expect(mergeIds([5, 4], [4, 3, 2])).toEqual([5, 4, 3, 2]);
});

test('drops a deleted message without repeating the one that moved into the latest', () => {
  expect(mergeIds([4, 2], [4, 3, 2, 1])).toEqual([4, 2, 1]);
});

test('leaves out loaded messages that do not adjoin the latest', () => {
  expect(mergeIds([9, 8], [4, 3])).toEqual([9, 8]);
});

test.each([
  ['2027-01-08T00:00:00Z', 'Today'],
  ['2027-01-07T23:59:00Z', 'Yesterday'],
])('formats the day of %s as %s', (createdAt, expectedLabel) => {
  expect(formatMessageDay(createMessage({ createdAt }), NOW)).toBe(expectedLabel);
});
