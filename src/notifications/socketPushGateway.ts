import type { PushChannel, PushGateway } from '../platform/notificationTypes';
import type { AppPlatform } from '../platform/types';
import type { PushPayload } from '../types/api';
import { generateId } from '../utils/id';
import { createSerialExecutor } from '../utils/serialExecutor';
import { createStoredKeyList } from './storedKeyList';

const DEVICE_TOKEN_KEY = 'yardlight.deviceToken';
const MAX_DELIVERY_ID_COUNT = 200;

/** The gateway that needs no vendor: payloads arrive over the app's own WebSocket. */
export function createSocketPushGateway(
  channel: PushChannel,
  { storage, notifications, crashReporter }: AppPlatform,
): PushGateway {
  const runSerially = createSerialExecutor();
  // The server repeats a payload whose acknowledgement was lost.
  const handledDeliveryIds = createStoredKeyList(storage, 'yardlight.handledDeliveryIds');

  async function deliverPayload(
    payload: PushPayload,
    listener: (payload: PushPayload) => Promise<void>,
  ) {
    const { deliveryId } = payload;
    const deliveryIds = await handledDeliveryIds.readKeys();
    if (!deliveryIds.includes(deliveryId)) {
      await listener(payload);
      await handledDeliveryIds.writeKeys(
        [...deliveryIds, deliveryId].slice(-MAX_DELIVERY_ID_COUNT),
      );
    }
    channel.acknowledgePush(deliveryId);
  }

  return {
    async register() {
      const storedToken = await storage.getItem(DEVICE_TOKEN_KEY);
      if (storedToken) {
        return storedToken;
      }
      const token = generateId();
      await storage.setItem(DEVICE_TOKEN_KEY, token);
      return token;
    },
    unregister: () => storage.removeItem(DEVICE_TOKEN_KEY),
    onMessage: listener =>
      channel.onPush(payload => {
        runSerially(() => deliverPayload(payload, listener)).catch(crashReporter.reportError);
      }),
    requestPermission: () => notifications.requestPermission(),
  };
}
