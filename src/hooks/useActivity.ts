import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../services/errorMessages';
import type { Activity } from '../types/api';
import { useReloadOnOutingChange } from './useReloadOnOutingChange';
import { useRuntime } from './useRuntime';

interface ActivityResult {
  /** The last summary that loaded. A failed reload keeps it. */
  activity?: Activity;
  errorMessage?: string;
}

/** Loads the 7-day summary and keeps it current. */
export function useActivity(): ActivityResult & { reload(): Promise<void> } {
  const { api } = useRuntime();
  const [result, setResult] = useState<ActivityResult>({});
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    setResult(({ activity }) => ({ activity }));
    const update = await api.getActivity().then(
      activity => ({ activity }),
      error => ({ errorMessage: getErrorMessage(error) }),
    );
    if (requestId === latestRequestId.current) {
      setResult(previous => ({ ...previous, ...update }));
    }
  }, [api]);

  useEffect(() => {
    reload();
  }, [reload]);
  useReloadOnOutingChange(reload);

  return { ...result, reload };
}
