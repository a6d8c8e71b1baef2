// The snapshot cannot tell an interrupted circle step from a household that has no circle by
// choice, so the device records whether it is in the middle of onboarding.
import { useEffect, useState } from 'react';
import { usePlatform } from '../hooks/usePlatform';

const STORAGE_KEY = 'yardlight.isOnboarding';

/** Returns whether the app was last closed during onboarding, or undefined until that is read. */
export function useWasOnboarding(): boolean | undefined {
  const { storage, crashReporter } = usePlatform();
  const [wasOnboarding, setWasOnboarding] = useState<boolean>();
  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .catch(crashReporter.reportError)
      .then(value => setWasOnboarding(value === 'true'));
  }, [crashReporter, storage]);
  return wasOnboarding;
}

export function usePersistIsOnboarding(isOnboarding: boolean): void {
  const { storage, crashReporter } = usePlatform();
  useEffect(() => {
    storage.setItem(STORAGE_KEY, String(isOnboarding)).catch(crashReporter.reportError);
  }, [crashReporter, isOnboarding, storage]);
}
