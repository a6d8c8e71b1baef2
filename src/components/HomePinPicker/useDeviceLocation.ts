import { useRef, useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import type { LocationResult } from '../../platform/types';
import { createPin, type HomePin } from '../../utils/homePin';

export type LocationFailure = Exclude<LocationResult['status'], 'found'>;

export function useDeviceLocation(onFound: (pin: HomePin) => void) {
  const { location, crashReporter } = usePlatform();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure>();
  const cancellationCount = useRef(0);

  /** Discards the result in flight, which would replace a pin that the user has placed since. */
  function cancelRequest() {
    cancellationCount.current += 1;
    setIsLocating(false);
    setFailure(undefined);
  }

  async function requestLocation() {
    const cancellationCountAtStart = cancellationCount.current;
    setIsLocating(true);
    const result = await location.getCurrentLocation().catch((error): LocationResult => {
      crashReporter.reportError(error);
      return { status: 'unavailable' };
    });
    if (cancellationCount.current !== cancellationCountAtStart) {
      return;
    }
    setIsLocating(false);
    if (result.status === 'found') {
      setFailure(undefined);
      onFound(createPin(result.coordinates, result.accuracyM));
    } else {
      setFailure(result.status);
    }
  }

  return { isLocating, failure, requestLocation, cancelRequest };
}
