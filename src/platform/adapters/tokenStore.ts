import * as Keychain from 'react-native-keychain';
import { readRecord, writeRecord } from '../storedRecords';
import type { TokenStore } from '../types';
import { storage } from './storage';

const SERVICE = { service: 'app.yardlight.session' };
/** iOS keeps keychain entries after an uninstall, but deletes this storage key. */
const INSTALL_MARKER_RECORD = 'installMarker';

async function clearToken(): Promise<void> {
  await Keychain.resetGenericPassword(SERVICE);
}

async function getToken(): Promise<string | null> {
  if ((await readRecord(storage, INSTALL_MARKER_RECORD)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await Keychain.getGenericPassword(SERVICE);
  return credentials ? credentials.password : null;
}

async function setToken(token: string): Promise<void> {
  // The marker comes first, so that a concurrent getToken cannot clear the new token.
  await writeRecord(storage, INSTALL_MARKER_RECORD, { data: true });
  const result = await Keychain.setGenericPassword('session', token, {
    ...SERVICE,
    // Notification buttons read the token while the screen is locked.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for service ${SERVICE.service}`);
  }
}

export const tokenStore: TokenStore = { getToken, setToken, clearToken };
