import * as Keychain from 'react-native-keychain';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

const mockStoredValues = new Map();
const mockCredentials = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(async key => mockStoredValues.get(key) ?? null),
  setItem: async (key, value) => mockStoredValues.set(key, value),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async ({ service }) => mockCredentials.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockCredentials.set(service, { username, password }),
  ),
  resetGenericPassword: async ({ service }) => mockCredentials.delete(service),
}));

beforeEach(() => tokenStore.setToken('token-1'));

test('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('token-1');
});

test('stores the token so that it is readable on a locked screen, on this device only', () => {
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('returns null after clearToken', async () => {
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('deletes a token left by a previous installation', async () => {
  mockStoredValues.clear();

  expect(await tokenStore.getToken()).toBeNull();
  expect(mockCredentials.size).toBe(0);
});

test.each([
  ['the keychain is locked', Keychain.getGenericPassword],
  ['storage is unreadable', storage.getItem],
])('rejects and keeps the token while %s', async (_condition, readFunction) => {
  readFunction.mockRejectedValueOnce(new Error('read failed'));

  await expect(tokenStore.getToken()).rejects.toThrow('read failed');
  expect(await tokenStore.getToken()).toBe('token-1');
});

test('rejects when the keychain does not store the token', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.setToken('token-2')).rejects.toThrow('returned false');
});
