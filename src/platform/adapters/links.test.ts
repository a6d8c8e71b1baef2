import { Linking, NativeModules, Platform, Settings } from 'react-native';
import { links } from './links';

NativeModules.SettingsManager = { getConstants: () => ({ settings: {} }), setValues() {} };

const INVITE_URL = 'yardlight://join/ABCD2345';

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test.each([
  [INVITE_URL, INVITE_URL],
  ['', null],
  [undefined, null],
])('maps the initial URL %j of the iOS scene to %s', async (sceneUrl, expectedUrl) => {
  Settings.set({ InitialURL: sceneUrl });

  expect(await links.getInitialUrl()).toBe(expectedUrl);
});

test('returns the URL of the Android launch intent', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);

  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('passes a URL opened while running to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: INVITE_URL });

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('removes the subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
