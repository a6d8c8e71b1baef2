import type { RootState } from '../rootReducer';

export const selectNotificationPermission = (state: RootState) => state.notifications.permission;
export const selectPressedNotification = (state: RootState) =>
  state.notifications.pressedNotification;
