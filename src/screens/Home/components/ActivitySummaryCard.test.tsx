import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred } from '../../../../test/fakes/fakeServer';
import { createActivity } from '../../../../test/fixtures/activity';
import { createNeighborOutState, createOwnOutState } from '../../../../test/fixtures/records';
import { createSnapshot } from '../../../../test/fixtures/snapshot';
import { renderScreen } from '../../../../test/renderScreen';
import { ActivitySummaryCard } from './ActivitySummaryCard';

const DOG_OUT_SNAPSHOT = createSnapshot({ dogStates: [createOwnOutState()] });

function createWeekResponse(calmCount, overlappedCount) {
  return { body: createActivity({ week: { calmCount, overlappedCount } }) };
}

function renderCard(responder, snapshot = createSnapshot()) {
  return renderScreen(ActivitySummaryCard, { snapshot, responses: { 'GET /activity': responder } });
}

test('opens Activity', async () => {
  const { getCurrentRoute } = await renderCard(createWeekResponse(38, 3));

  fireEvent.press(screen.getByText('38 of 41 outings were calm'));

  expect(getCurrentRoute().name).toBe('Activity');
});

test('uses the singular for one outing', async () => {
  await renderCard(createWeekResponse(1, 0));

  expect(screen.getByText('1 of 1 outing was calm')).toBeOnTheScreen();
});

test('renders nothing for a week without outings', async () => {
  await renderCard(createWeekResponse(0, 0));

  expect(screen.queryByRole('button')).toBeNull();
});

test('renders nothing when the request fails', async () => {
  await renderScreen(ActivitySummaryCard);

  expect(screen.queryByRole('button')).toBeNull();
});

test('reloads when an own outing ends', async () => {
  const { server, publishSnapshot } = await renderCard(createWeekResponse(38, 3), DOG_OUT_SNAPSHOT);

  server.setResponse('GET /activity', createWeekResponse(39, 3));
  await publishSnapshot(createSnapshot());

  expect(screen.getByText('39 of 42 outings were calm')).toBeOnTheScreen();
});

test('ignores a response that arrives after a newer one', async () => {
  const firstResponse = createDeferred();
  const fixture = await renderCard(firstResponse.promise, DOG_OUT_SNAPSHOT);
  fixture.server.setResponse('GET /activity', createWeekResponse(39, 3));
  await fixture.publishSnapshot(createSnapshot());

  firstResponse.resolve(createWeekResponse(38, 3));
  await fixture.advanceClock();

  expect(screen.getByText('39 of 42 outings were calm')).toBeOnTheScreen();
});

test('does not reload for polls or for a neighbor’s state change', async () => {
  const { server, publishSnapshot, advanceClock } = await renderCard(createWeekResponse(38, 3));

  await publishSnapshot(createSnapshot({ dogStates: [createNeighborOutState()] }));
  await advanceClock(20_000);

  expect(server.getRequests('GET /activity')).toHaveLength(1);
});
