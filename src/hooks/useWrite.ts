import { useCallback, useState } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { performWrite, type Write, type WriteResult } from '../redux/thunks/write';

interface WriteController {
  /** Resolves after the snapshot shows the change, or after that sync has failed. Never rejects. */
  runWrite<Value>(write: Write<Value>): Promise<WriteResult<Value>>;
  isBusy: boolean;
  /** The sentence for the last failure, until the next write starts. */
  errorMessage: string | undefined;
  clearError(): void;
}

/** Runs API writes for a screen: `await runWrite(api => api.createDog(values))`. */
export function useWrite(): WriteController {
  const dispatch = useAppDispatch();
  const [activeCount, setActiveCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const clearError = useCallback(() => setErrorMessage(undefined), []);

  const runWrite = useCallback(
    async <Value>(write: Write<Value>) => {
      clearError();
      setActiveCount(count => count + 1);
      const result = await dispatch(performWrite(write));
      setActiveCount(count => count - 1);
      if (!result.ok) {
        setErrorMessage(result.errorMessage);
      }
      return result;
    },
    [clearError, dispatch],
  );

  return { runWrite, isBusy: activeCount > 0, errorMessage, clearError };
}
