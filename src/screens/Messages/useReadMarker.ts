import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsForeground } from '../../redux/selectors/connection';
import { selectCircleMessages } from '../../redux/selectors/messages';
import { messageRead } from '../../redux/slices/preferencesSlice';

/** Marks the circle's messages as read while the screen is visible. */
export function useReadMarker(circleId: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const newestMessage = useAppSelector(state => selectCircleMessages(state, circleId).at(0));

  useEffect(() => {
    if (newestMessage && isFocused && isForeground) {
      dispatch(messageRead(newestMessage));
    }
  }, [dispatch, isFocused, isForeground, newestMessage]);
}
