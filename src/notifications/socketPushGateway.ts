import type { PushChannel, PushGateway } from '../platform/notificationTypes';
import { readRecord, removeRecord, writeRecord } from '../platform/storedRecords';
import type { AppPlatform } from '../platform/types';
import type { PushPayload } from '../types/api';
import { generateId } from '../utils/id';
import { createSerialExecutor } from '../utils/serialExecutor';
import { createStoredKeyList } from './storedKeyList';

const DEVICE_TOKEN_RECORD = 'deviceToken';
const MAX_DELIVERY_ID_COUNT = 200;

/** The gateway that needs no vendor: payloads arrive over the app's own WebSocket. */
export function createSocketPushGateway(
  channel: PushChannel,
  { storage, notifications, crashReporter }: AppPlatform,
): PushGateway {
  const runSerially = createSerialExecutor();
  // The server repeats a payload whose acknowledgement was lost.
  const handledDeliveryIds = createStoredKeyList(storage, 'handledDeliveryIds');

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
      const record = await readRecord<string>(storage, DEVICE_TOKEN_RECORD);
      if (record) {
        return record.data;
      }
      const token = generateId();
      await writeRecord(storage, DEVICE_TOKEN_RECORD, { data: token });
      return token;
    },
    unregister: () => removeRecord(storage, DEVICE_TOKEN_RECORD),
    onMessage: listener =>
      channel.onPush(payload => {
        runSerially(() => deliverPayload(payload, listener)).catch(crashReporter.reportError);
      }),
    requestPermission: () => notifications.requestPermission(),
  };
}
