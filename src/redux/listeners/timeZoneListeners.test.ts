import { advanceClock, createTestRuntime } from '../../../test/createTestRuntime';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createUser } from '../../../test/fixtures/records';

const platform = { locale: { getTimeZone: () => 'Europe/Berlin', uses24HourClock: () => true } };

test('sends nothing when the time zones match', async () => {
  const { server } = await createTestRuntime();

  expect(server.getWrites()).toEqual([]);
});

test('reports a different time zone once, even if another device changes it back', async () => {
  const { server } = await createTestRuntime({
    platform,
    responses: { 'PATCH /me': { body: createUser() } },
  });

  await advanceClock(20_000);

  expect(server.getWrites()).toMatchObject([{ body: { timeZone: 'Europe/Berlin' } }]);
});

test('reports again at the next sync after a 500', async () => {
  const { server } = await createTestRuntime({
    platform,
    responses: { 'PATCH /me': createProblemResponse(500, 'internal') },
  });

  await advanceClock(5_000);

  expect(server.getWrites()).toHaveLength(2);
});
