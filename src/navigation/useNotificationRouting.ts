import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppNotification } from '../platform/notificationTypes';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectPressedNotification } from '../redux/selectors/notifications';
import { notificationScreenOpened } from '../redux/slices/notificationsSlice';
import type { RootStackParamList } from './types';

type Navigation = NavigationContainerRef<RootStackParamList>;

function openScreen(navigation: Navigation, { type, circleId }: AppNotification) {
  // pop returns to a screen that is already in the stack instead of pushing a second one.
  const options = { pop: true };
  if (type === 'message') {
    navigation.navigate('Messages', { circleId }, options);
  } else if (type === 'report' && circleId) {
    navigation.navigate('Reports', { circleId }, options);
  } else {
    navigation.navigate(
      'Tabs',
      { screen: type === 'memberJoined' ? 'Household' : 'Home' },
      options,
    );
  }
}

/** Opens the screen of a pressed notification. On a cold start it waits for the main screens. */
export function useNotificationRouting(navigation: Navigation): void {
  const dispatch = useAppDispatch();
  const notification = useAppSelector(selectPressedNotification);

  useEffect(() => {
    if (!notification) {
      return;
    }
    let isOpened = false;
    const openWhenAvailable = () => {
      if (
        !isOpened &&
        navigation.isReady() &&
        navigation.getRootState()?.routeNames.includes('Tabs')
      ) {
        isOpened = true;
        openScreen(navigation, notification);
        dispatch(notificationScreenOpened());
      }
    };
    const removeReadyListener = navigation.addListener('ready', openWhenAvailable);
    const removeStateListener = navigation.addListener('state', openWhenAvailable);
    openWhenAvailable();
    return () => {
      removeReadyListener();
      removeStateListener();
    };
  }, [dispatch, navigation, notification]);
}
