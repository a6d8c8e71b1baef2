import { useEffect, useRef } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectIsOnline } from '../redux/selectors/connection';
import { selectOutingsVersion } from '../redux/selectors/dogStates';

/** Calls reload when an own outing starts or ends, and when the app comes back online. */
export function useReloadOnOutingChange(reload: () => void): void {
  const version = useAppSelector(state =>
    selectIsOnline(state) ? selectOutingsVersion(state) : null,
  );
  const previousVersion = useRef(version);

  useEffect(() => {
    if (version !== null && version !== previousVersion.current) {
      reload();
    }
    previousVersion.current = version;
  }, [reload, version]);
}
