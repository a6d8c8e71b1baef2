import type { PushPayload } from '../src/types/api';
import { advanceClock, createTestRuntime } from './createTestRuntime';
import { createFakeNotifications } from './fakes/fakeNotifications';
import type { SnapshotSections } from './fakes/fakeServer';
import { createPushPayload } from './fixtures/notifications';
import { createSnapshot, type SnapshotOverrides } from './fixtures/snapshot';

/** Starts the test runtime with access to its notification tray. */
export async function createNotificationRuntime(
  snapshotOverrides: SnapshotOverrides = {},
  notifications = createFakeNotifications(),
) {
  const fixture = await createTestRuntime({
    snapshot: createSnapshot(snapshotOverrides),
    platform: { notifications },
    responses: { 'POST /devices': {}, 'DELETE /devices': {} },
  });

  // The fake server sends no heartbeat, so the socket times out while a test advances the clock.
  function getOpenSocket() {
    if (fixture.server.getLatestSocket().isClosed) {
      fixture.runtime.socket.connect();
    }
    return fixture.server.getLatestSocket();
  }

  return {
    ...fixture,
    notifications,
    getTrayIds: () => notifications.getTray().map(({ id }) => id),
    getAlertTitles: () => notifications.getAlerts().map(({ title }) => title),
    listScheduledIds: async () => (await notifications.listScheduled()).map(({ id }) => id),
    async publishSnapshot(snapshot: SnapshotSections) {
      fixture.server.setSnapshot(snapshot);
      getOpenSocket().emitFrame({ type: 'sync' });
      await advanceClock();
    },
    async sendPush(overrides: Partial<PushPayload> = {}) {
      const socket = getOpenSocket();
      socket.emitFrame({ type: 'ready' });
      socket.emitFrame({ type: 'push', payload: createPushPayload(overrides) });
      await advanceClock();
    },
  };
}
