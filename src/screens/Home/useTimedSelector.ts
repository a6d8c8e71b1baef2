import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/rootReducer';
import { selectClockOffsetMs, selectIsForeground } from '../../redux/selectors/connection';
import { SECOND_MS } from '../../utils/duration';

/**
 * Runs select with the server time on each store change and each second. Unlike useNow, it
 * re-renders the caller only when the result changes, so equal results must be identical.
 */
export function useTimedSelector<Result>(
  select: (state: RootState, now: number) => Result,
): Result {
  const store = useStore<RootState>();
  const isForeground = useAppSelector(selectIsForeground);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribe = store.subscribe(onChange);
      const timer = isForeground ? setInterval(onChange, SECOND_MS) : undefined;
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
    [isForeground, store],
  );

  return useSyncExternalStore(subscribe, () => {
    const state = store.getState();
    return select(state, Date.now() + selectClockOffsetMs(state));
  });
}
