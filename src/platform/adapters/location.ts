import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type AuthorizationResult,
  type GeoError,
} from 'react-native-geolocation-service';
import type { DeviceLocation, LocationResult } from '../types';

// Android defaults to no timeout and to a cached position of any age.
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 10_000 };

async function requestPermission(): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') {
    return Geolocation.requestAuthorization('whenInUse');
  }
  // Android 12 ignores a request for fine location alone, and the user may grant only coarse.
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED) ? 'granted' : 'denied';
}

function convertError({ code }: GeoError): LocationResult {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return { status: 'denied' };
    case PositionError.TIMEOUT:
      return { status: 'timedOut' };
    default:
      return { status: 'unavailable' };
  }
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ status: 'found', coordinates: { latitude, longitude }, accuracyM: accuracy }),
      error => resolve(convertError(error)),
      POSITION_OPTIONS,
    );
  });
}

export const location: DeviceLocation = {
  async getCurrentLocation() {
    const authorization = await requestPermission();
    if (authorization === 'granted') {
      return readPosition();
    }
    return { status: authorization === 'disabled' ? 'unavailable' : 'denied' };
  },
};
