import { useCallback, useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../redux/hooks';
import { selectIsOnline } from '../../redux/selectors/connection';
import { selectOutingsVersion } from '../../redux/selectors/outings';
import { getErrorMessage } from '../../services/errorMessages';
import type { Activity } from '../../types/api';

interface ActivityResult {
  /** The last summary that loaded. A failed reload keeps it. */
  activity?: Activity;
  errorMessage?: string;
}

/** Loads the 7-day summary, and again when an own outing changes or the app comes back online. */
export function useActivity(): ActivityResult & { reloadActivity(): Promise<void> } {
  const { api } = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const outingsVersion = useAppSelector(selectOutingsVersion);
  const [result, setResult] = useState<ActivityResult>({});
  const latestRequestId = useRef(0);

  const reloadActivity = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const update = await api.getActivity().then(
      activity => ({ activity, errorMessage: undefined }),
      error => ({ errorMessage: getErrorMessage(error) }),
    );
    if (requestId === latestRequestId.current) {
      setResult(previous => ({ ...previous, ...update }));
    }
  }, [api]);

  useEffect(() => {
    if (isOnline) {
      reloadActivity();
    }
  }, [isOnline, outingsVersion, reloadActivity]);

  return { ...result, reloadActivity };
}
