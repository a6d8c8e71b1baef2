import { Platform } from 'react-native';
import type { AppPlatform } from '../../types';
import { AndroidMapView } from './AndroidMapView';
import { IosMapView } from './IosMapView';

export function selectMapView(hasMapsApiKey: boolean): AppPlatform['MapView'] {
  if (Platform.OS === 'ios') {
    return IosMapView;
  }
  // Google's map view crashes without a key, even when it only shows bundled tiles.
  return hasMapsApiKey ? AndroidMapView : null;
}
