import { selectIsSignedIn } from '../redux/selectors/session';
import type { Runtime } from '../runtime/createRuntime';

/** Restarts the service in a process that has no activity, as after a reboot or a button press. */
export async function resumeForegroundService({ platform, store, ready }: Runtime): Promise<void> {
  await ready;
  const permission = await platform.notifications.getPermission();
  if (permission === 'granted' && selectIsSignedIn(store.getState())) {
    await platform.notifications.startForegroundService();
  }
}
