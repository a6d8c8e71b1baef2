import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const nativeModule = {
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNFusedLocation = nativeModule;
const { location } = require('./location');

const COORDINATES = { latitude: 45.5231, longitude: -122.6412 };

function mockPosition(accuracy) {
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { ...COORDINATES, accuracy, altitude: 30 } }),
  );
}

function mockAndroidPermissions({ fine, coarse }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  nativeModule.requestAuthorization.mockResolvedValue('granted');
  mockPosition(8);
});

test('returns the position with its accuracy', async () => {
  expect(await location.getCurrentLocation()).toEqual({
    status: 'found',
    coordinates: COORDINATES,
    accuracyM: 8,
  });
});

test('limits the wait and the age of the position', async () => {
  await location.getCurrentLocation();

  expect(nativeModule.getCurrentPosition.mock.lastCall[0]).toMatchObject({
    timeout: 15_000,
    maximumAge: 10_000,
  });
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('maps the iOS authorization %s to %s', async (authorization, expectedStatus) => {
  nativeModule.requestAuthorization.mockResolvedValue(authorization);

  expect(await location.getCurrentLocation()).toEqual({ status: expectedStatus });
});

test.each(['denied', 'never_ask_again'])('maps the Android result %s to denied', async result => {
  mockAndroidPermissions({ fine: result, coarse: result });

  expect(await location.getCurrentLocation()).toEqual({ status: 'denied' });
});

test('returns an approximate position when Android grants only coarse location', async () => {
  mockAndroidPermissions({ fine: 'denied', coarse: 'granted' });
  mockPosition(2000);

  expect(await location.getCurrentLocation()).toMatchObject({ status: 'found', accuracyM: 2000 });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timedOut'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('maps error code %i to %s', async (code, expectedStatus) => {
  nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code }),
  );

  expect(await location.getCurrentLocation()).toEqual({ status: expectedStatus });
});
