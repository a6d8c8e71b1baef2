import { useCallback } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../redux/hooks';
import type { AppThunk } from '../../redux/store';
import type { PressResult } from '../../redux/thunks/stateChanges';

/** Returns a dispatch function for state changes that confirms a queued one with a haptic. */
export function useDispatchPress() {
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  return useCallback(
    (stateChange: AppThunk<PressResult>): PressResult => {
      const result = dispatch(stateChange);
      if (result === 'queued') {
        haptics.triggerFeedback('success');
      }
      return result;
    },
    [dispatch, haptics],
  );
}
