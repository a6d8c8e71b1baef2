import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/fakes/fakeServer';
import { createActivity, createOuting } from '../../../test/fixtures/activity';
import { createHousehold, createOwnOutState, getInstant } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { ActivityScreen } from './ActivityScreen';

const SUGGESTION = {
  dogId: 'biscuit',
  overlapTime: '08:10',
  overlapCount: 3,
  startTime: '07:45',
  durationMin: 10,
};

function renderActivity({
  activity = createActivity(),
  items = [createOuting()],
  nextCursor,
  snapshot,
} = {}) {
  const responses = {
    'GET /activity': { body: activity },
    'GET /outings': { body: { items, nextCursor } },
  };
  return renderScreen(ActivityScreen, { snapshot, responses });
}

function serveActivity(server) {
  server.setResponse('GET /activity', { body: createActivity() });
  server.setResponse('GET /outings', { body: { items: [createOuting()] } });
}

test('compares the week with the previous one', async () => {
  await renderActivity();

  expect(screen.getByText('38 of 41 calm')).toBeOnTheScreen();
  expect(screen.getByText('5 fewer overlaps')).toBeOnTheScreen();
});

test('labels each chart column for screen readers', async () => {
  await renderActivity();

  expect(screen.getByLabelText('Saturday: 5 calm, 1 overlapped')).toBeOnTheScreen();
});

test('prefills the plan editor from the suggestion', async () => {
  const { getCurrentRoute } = await renderActivity({
    activity: createActivity({ suggestion: SUGGESTION }),
  });

  fireEvent.press(screen.getByText('Plan an outing'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'PlanEditor',
    params: { dogId: 'biscuit', startTime: '07:45', durationMin: 10 },
  });
});

test.each([
  ['the member who started an outing', {}, '6:52–7:01 · Sam'],
  ['an auto-return', { endReason: 'auto' }, '6:52–7:01 · auto-return'],
  ['an open outing', { endedAt: undefined, endReason: undefined }, 'Since 6:52 · Sam'],
  ['no name for a former member', { startedBy: 'eli' }, '6:52–7:01'],
])('shows %s', async (_name, overrides, expectedText) => {
  await renderActivity({ items: [createOuting(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows times in the household’s time zone', async () => {
  await renderActivity({
    snapshot: createSnapshot({ household: createHousehold({ timeZone: 'Europe/Berlin' }) }),
  });

  expect(screen.getByText('7:52–8:01 · Sam')).toBeOnTheScreen();
});

test('appends the next page', async () => {
  const { server, advanceClock } = await renderActivity({ nextCursor: 'page-2' });
  const olderOuting = createOuting({
    id: 'outing-0',
    startedAt: getInstant(-600),
    endedAt: getInstant(-590),
  });
  server.setResponse('GET /outings', { body: { items: [olderOuting] } });

  fireEvent.press(screen.getByText('Show older outings'));
  await advanceClock();

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('reloads the history when an own outing starts', async () => {
  const { server, publishSnapshot } = await renderActivity();
  server.setResponse('GET /outings', { body: { items: [createOuting({ endedAt: undefined })] } });

  await publishSnapshot(createSnapshot({ dogStates: [createOwnOutState()] }));

  expect(screen.getByText('Biscuit · out now')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  const { promise } = createDeferred();
  await renderScreen(ActivityScreen, {
    responses: { 'GET /activity': promise, 'GET /outings': promise },
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state without outings', async () => {
  await renderActivity({ items: [] });

  expect(screen.getByText('No outings yet')).toBeOnTheScreen();
});

test('retries after an error', async () => {
  const { server, advanceClock } = await renderScreen(ActivityScreen);
  serveActivity(server);

  fireEvent.press(screen.getByText('Try again'));
  await advanceClock();

  expect(screen.getByText('38 of 41 calm')).toBeOnTheScreen();
});

test('shows the offline state when nothing has loaded', async () => {
  await renderScreen(ActivityScreen, { isOffline: true });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('loads when the connection returns', async () => {
  const { server, setOffline } = await renderScreen(ActivityScreen, { isOffline: true });
  serveActivity(server);

  await setOffline(false);

  expect(await screen.findByText('38 of 41 calm')).toBeOnTheScreen();
});

test('keeps loaded data after going offline', async () => {
  const { setOffline } = await renderActivity();

  await setOffline(true);

  expect(screen.getByText('Biscuit · 9 min')).toBeOnTheScreen();
});
