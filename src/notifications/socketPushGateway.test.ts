import { createNotificationRuntime } from '../../test/createNotificationRuntime';
import { createNeighborOutState, getInstant } from '../../test/fixtures/records';

const dogStates = [createNeighborOutState()];

function getAcknowledgedIds(server) {
  return server.getLatestSocket().sentFrames.flatMap(frame => frame.deliveryId ?? []);
}

test('displays a payload and acknowledges it', async () => {
  const { server, sendPush, getAlertTitles } = await createNotificationRuntime({ dogStates });

  await sendPush();

  expect(getAlertTitles()).toEqual(['Rex is out nearby']);
  expect(getAcknowledgedIds(server)).toEqual(['delivery-1']);
});

test('does not acknowledge a payload that could not be displayed', async () => {
  const { server, notifications, sendPush } = await createNotificationRuntime({ dogStates });
  jest.spyOn(notifications, 'displayNotification').mockRejectedValue(new Error('display failed'));

  await sendPush();

  expect(getAcknowledgedIds(server)).toEqual([]);
});

test('only acknowledges an expired payload', async () => {
  const { server, sendPush, getAlertTitles } = await createNotificationRuntime({ dogStates });

  await sendPush({ expiresAt: getInstant(-1) });

  expect(getAlertTitles()).toEqual([]);
  expect(getAcknowledgedIds(server)).toEqual(['delivery-1']);
});

test('only acknowledges a payload that is repeated after a restart', async () => {
  const { server, restartRuntime, sendPush, getAlertTitles } = await createNotificationRuntime({
    dogStates,
  });
  await sendPush();
  await restartRuntime();

  await sendPush();

  expect(getAlertTitles()).toHaveLength(1);
  expect(getAcknowledgedIds(server)).toEqual(['delivery-1']);
});

test('a silent own-dog update replaces the previous one without an alert', async () => {
  const { notifications, sendPush, getAlertTitles } = await createNotificationRuntime();
  const update = { id: 'own-dog:biscuit', type: 'ownDogIn', dogId: 'biscuit' };
  await sendPush({ ...update, title: 'First' });

  await sendPush({ ...update, title: 'Second', deliveryId: 'delivery-2', silent: true });

  expect(notifications.getTray()).toMatchObject([{ title: 'Second' }]);
  expect(getAlertTitles()).toEqual(['First']);
});
