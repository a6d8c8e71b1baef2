import { advanceClock, createTestRuntime, SESSION_TOKEN } from '../../test/createTestRuntime';
import { selectSessionStatus } from '../redux/selectors/session';
import { foregroundChanged } from '../redux/slices/connectionSlice';
import { signOut } from '../redux/thunks/session';

async function connectSocket() {
  const fixture = await createTestRuntime();
  const socket = fixture.server.getLatestSocket();
  socket.emitOpen();
  await advanceClock();
  socket.emitFrame({ type: 'ready' });
  return { ...fixture, socket };
}

test('authenticates with the first frame and not in the URL', async () => {
  const { socket } = await connectSocket();

  expect(socket.url).toBe('wss://yardlight.test/ws');
  expect(socket.sentFrames).toEqual([{ type: 'authenticate', token: SESSION_TOKEN }]);
});

test('makes the first reconnect from the close event, without a timer', async () => {
  const { server, socket } = await connectSocket();

  socket.emitClose();

  expect(server.sockets).toHaveLength(2);
});

test('backs off when the new connection closes right after ready', async () => {
  const { server, socket } = await connectSocket();
  socket.emitClose();
  server.getLatestSocket().emitFrame({ type: 'ready' });

  server.getLatestSocket().emitClose();
  expect(server.sockets).toHaveLength(2);

  await advanceClock(1_000);
  expect(server.sockets).toHaveLength(3);
});

test('resets the backoff after a stable connection', async () => {
  const { server } = await createTestRuntime();
  server.getLatestSocket().emitClose();
  server.getLatestSocket().emitFrame({ type: 'ready' });
  await advanceClock(5_000);

  server.getLatestSocket().emitClose();

  expect(server.sockets).toHaveLength(3);
});

test('replaces a connection that is not ready within 10 seconds', async () => {
  const { server } = await createTestRuntime();

  await advanceClock(10_000);

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('replaces a connection 75 seconds after its last heartbeat', async () => {
  const { server, socket } = await connectSocket();
  await advanceClock(30_000);
  socket.emitFrame({ type: 'heartbeat' });

  await advanceClock(74_999);
  expect(server.sockets).toHaveLength(1);

  await advanceClock(1);
  expect(server.sockets).toHaveLength(2);
});

test('replaces the connection when the network returns', async () => {
  const { server, setOffline } = await connectSocket();
  await setOffline(true);

  await setOffline(false);

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('expires the session and stops reconnecting after close code 4401', async () => {
  const { store, server, socket } = await connectSocket();

  socket.emitClose(4401);
  await advanceClock(60_000);

  expect(selectSessionStatus(store.getState())).toBe('expired');
  expect(server.sockets).toHaveLength(1);
});

test('keeps the session when 4401 arrives before a token was sent', async () => {
  const { store, server } = await createTestRuntime();

  server.getLatestSocket().emitClose(4401);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('stays open in the background', async () => {
  const { store, socket } = await connectSocket();

  store.dispatch(foregroundChanged(false));
  await advanceClock(30_000);

  expect(socket.isClosed).toBe(false);
});

test('closes on sign-out', async () => {
  const { store, socket } = await connectSocket();

  await store.dispatch(signOut());

  expect(socket.isClosed).toBe(true);
});

test('delivers a push payload and sends its acknowledgement', async () => {
  const { runtime, socket } = await connectSocket();
  runtime.socket.onPush(payload => runtime.socket.acknowledgePush(payload.deliveryId));

  socket.emitFrame({ type: 'push', payload: { deliveryId: 'delivery-1' } });

  expect(socket.sentFrames[1]).toEqual({ type: 'acknowledge', deliveryId: 'delivery-1' });
});
