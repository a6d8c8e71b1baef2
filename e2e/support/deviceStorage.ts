import type { DeviceSettings } from '../../dev/preview/deviceSettings';
import type { Account } from './accounts';

/** Returns the localStorage items of simulated phone 1, signed in if account is given. */
export function createStorageItems(
  account: Account | undefined,
  settings: Partial<DeviceSettings>,
) {
  const items = [{ name: '1/settings', value: JSON.stringify(settings) }];
  if (account) {
    const { userId, token } = account;
    const session = {
      version: 1,
      userId,
      data: { status: 'signedIn', userId, passwordPrompt: null },
    };
    items.push(
      { name: '1/keychain/token', value: token },
      { name: '1/storage/yardlight.session', value: JSON.stringify(session) },
    );
  }
  return items;
}
