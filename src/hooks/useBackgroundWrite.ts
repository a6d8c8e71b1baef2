import { useEffect, useRef } from 'react';
import { showErrorToast } from '../components/Toast/showToast';
import type { Write } from '../redux/thunks/write';
import { useWrite } from './useWrite';

/**
 * useWrite for a write that the user does not wait for. A failure after the component has
 * unmounted is shown in a toast that starts with failureText.
 */
export function useBackgroundWrite(failureText: string) {
  const controller = useWrite();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runWrite<Value>(write: Write<Value>) {
    const result = await controller.runWrite(write);
    if (!result.ok && !isMounted.current) {
      showErrorToast(`${failureText} ${result.errorMessage}`);
    }
    return result;
  }

  return { ...controller, runWrite };
}
