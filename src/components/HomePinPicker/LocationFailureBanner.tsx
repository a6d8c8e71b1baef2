import LocateOff from 'lucide-react-native/icons/locate-off';
import { usePlatform } from '../../hooks/usePlatform';
import { Banner } from '../Banner/Banner';
import type { LocationFailure } from './useDeviceLocation';

const CAUSES: Record<LocationFailure, string> = {
  denied: 'Location is off for Yardlight. Allow it,',
  timedOut: 'Finding you took too long. Try again near a window,',
  unavailable: 'Your phone can’t tell where it is. Turn on its location services,',
};

export function LocationFailureBanner({ failure }: { failure: LocationFailure }) {
  const { MapView, links } = usePlatform();
  const alternative = MapView ? 'move the map by hand' : 'paste coordinates';
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      message={`${CAUSES[failure]} or ${alternative}.`}
      action={
        failure === 'denied' ? { label: 'Settings', onPress: links.openAppSettings } : undefined
      }
    />
  );
}
