import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useAppDispatch } from '../redux/hooks';
import { foregroundChanged } from '../redux/slices/connectionSlice';

/** Tells the store whether the app is on screen, which starts and stops polling. */
export function useForegroundReporting(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    // On iOS an inactive app is still visible, for example behind a permission dialog.
    const reportStatus = (status: AppStateStatus) => {
      dispatch(foregroundChanged(status !== 'background'));
    };
    reportStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportStatus);
    return () => {
      subscription.remove();
      // On Android the runtime outlives the activity.
      reportStatus('background');
    };
  }, [dispatch]);
}
