import { createNotificationRuntime } from '../../../test/createNotificationRuntime';
import { advanceClock } from '../../../test/createTestRuntime';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import { MINUTE_MS } from '../../utils/duration';
import { permissionRead } from '../slices/notificationsSlice';
import { signInWithPassword, signOut } from '../thunks/session';

function getRegisteredTokens(server) {
  return server.getRequests('POST /devices').map(({ body }) => body.deviceToken);
}

test('registers the same token once per launch', async () => {
  const { server, restartRuntime } = await createNotificationRuntime();
  const [token] = getRegisteredTokens(server);

  await restartRuntime();
  await advanceClock(MINUTE_MS);

  expect(getRegisteredTokens(server)).toEqual([token, token]);
});

test('registers a new token at the next sign-in', async () => {
  const { store, server } = await createNotificationRuntime();
  server.setResponse('POST /auth/login', { body: { token: 'second-session', userId: 'sam' } });
  await store.dispatch(signOut());

  await store.dispatch(signInWithPassword({ email: 'sam@example.com', password: 'password' }));
  await advanceClock();

  expect(new Set(getRegisteredTokens(server)).size).toBe(2);
});

test.each(['undetermined', 'denied'])(
  'does not register while permission is %s',
  async permission => {
    const { server } = await createNotificationRuntime({}, createFakeNotifications({ permission }));

    expect(getRegisteredTokens(server)).toEqual([]);
  },
);

test('registers when the connection returns after an offline launch', async () => {
  const { server, setOffline, restartRuntime } = await createNotificationRuntime();
  await setOffline(true);
  await restartRuntime();

  await setOffline(false);

  expect(getRegisteredTokens(server)).toHaveLength(2);
});

test('repeats a registration that failed', async () => {
  const { server, restartRuntime } = await createNotificationRuntime();
  server.setResponseOnce('POST /devices', { status: 503 });

  await restartRuntime();
  await advanceClock(MINUTE_MS);

  expect(getRegisteredTokens(server)).toHaveLength(3);
});

test('unregisters when the permission is withdrawn', async () => {
  const { store, server } = await createNotificationRuntime();

  store.dispatch(permissionRead('denied'));
  await advanceClock(MINUTE_MS);

  expect(server.getRequests('DELETE /devices')).toHaveLength(1);
});
