import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createCircle, createMessage, getInstant } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { selectTotalUnreadCount } from '../../redux/selectors/messages';
import { foregroundChanged } from '../../redux/slices/connectionSlice';
import { MessagesScreen } from './MessagesScreen';

const renderThread = (messages, options = {}) =>
  renderScreen(MessagesScreen, { snapshot: createSnapshot({ messages }), ...options });

test('shows the empty state without messages', async () => {
  await renderThread([]);

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('shows one separator per day', async () => {
  await renderThread(
    [-1, -2, -600].map(minutes =>
      createMessage({ id: `${minutes}`, createdAt: getInstant(minutes) }),
    ),
  );

  const labels = screen.getAllByText(/Today|Yesterday/).map(element => element.props.children);
  expect(labels).toEqual(['Today', 'Yesterday']);
});

test('attributes an erased message to "deleted user"', async () => {
  await renderThread([
    createMessage({ fromUserId: undefined, fromDisplayName: undefined, text: '' }),
  ]);

  expect(screen.getByText('deleted user')).toBeOnTheScreen();
});

test('clears the unread count', async () => {
  const { store } = await renderThread([createMessage()]);

  expect(selectTotalUnreadCount(store.getState())).toBe(0);
});

test('keeps the unread count while the app is in the background', async () => {
  const { store } = await renderThread([createMessage()], { actions: [foregroundChanged(false)] });

  expect(selectTotalUnreadCount(store.getState())).toBe(1);
});

test('does not offer to delete a neighbor’s message unless the household is the organizer', async () => {
  const circles = [createCircle({ organizerHouseholdId: 'okafors' })];
  await renderScreen(MessagesScreen, {
    snapshot: createSnapshot({ circles, messages: [createMessage()] }),
  });

  fireEvent.press(screen.getByText('Letting Rex out now'));

  expect(screen.getByText('Report to the organizer')).toBeOnTheScreen();
  expect(screen.queryByText('Delete for everyone')).toBeNull();
});

test('does not offer the organizer to report a message to itself', async () => {
  await renderThread([createMessage()]);

  fireEvent.press(screen.getByText('Letting Rex out now'));

  expect(screen.getByText('Delete for everyone')).toBeOnTheScreen();
  expect(screen.queryByText('Report to the organizer')).toBeNull();
});

test('does not switch to another circle after a removal', async () => {
  const { publishSnapshot } = await renderThread([]);

  await publishSnapshot(createSnapshot({ circles: [createCircle({ id: 'birch-lane' })] }));

  expect(screen.getByText('You’re no longer in this circle')).toBeOnTheScreen();
});

describe('older pages', () => {
  const LIST_MESSAGES = 'GET /circles/alder-street/messages';
  const MESSAGES = Array.from({ length: 60 }, (_, index) =>
    createMessage({
      id: `message-${index}`,
      cursor: `cursor-${index}`,
      createdAt: getInstant(-index),
    }),
  );
  const getList = () => screen.UNSAFE_getByType(FlatList);

  function createPageResponder(messages) {
    return ({ query }) => ({
      body: {
        items: messages.slice(messages.findIndex(({ cursor }) => cursor === query.cursor) + 1),
      },
    });
  }

  async function loadOlderPage(responder = createPageResponder(MESSAGES)) {
    const fixture = await renderThread(MESSAGES.slice(0, 50), {
      responses: { [LIST_MESSAGES]: responder },
    });
    fireEvent(getList(), 'endReached');
    await fixture.advanceClock();
    return fixture;
  }

  test('appends the page that precedes the snapshot’s messages', async () => {
    await loadOlderPage();

    expect(getList().props.data).toEqual(MESSAGES);
  });

  test.each([
    ['a new message arrives', [createMessage({ id: 'new' }), ...MESSAGES]],
    ['a recent message is deleted', MESSAGES.filter(({ id }) => id !== 'message-3')],
    ['a message on the older page is deleted', MESSAGES.filter(({ id }) => id !== 'message-55')],
  ])('matches the server after %s', async (_name, messages) => {
    const { server, publishSnapshot, advanceClock } = await loadOlderPage();
    server.setResponse(LIST_MESSAGES, createPageResponder(messages));

    await publishSnapshot(createSnapshot({ messages: messages.slice(0, 50) }));
    await advanceClock();

    expect(getList().props.data).toEqual(messages);
  });

  test('retries a page that failed', async () => {
    const { server, advanceClock } = await loadOlderPage({ status: 503 });
    server.setResponse(LIST_MESSAGES, createPageResponder(MESSAGES));

    fireEvent.press(screen.getByText('Try again'));
    await advanceClock();

    expect(getList().props.data).toEqual(MESSAGES);
  });
});
