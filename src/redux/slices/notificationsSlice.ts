import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppNotification, NotificationPermission } from '../../platform/notificationTypes';

interface NotificationsState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
  /** A pressed notification waits here until the navigator can open its screen. */
  pressedNotification: AppNotification | null;
}

const initialState: NotificationsState = { permission: null, pressedNotification: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    notificationPressed(state, action: PayloadAction<AppNotification>) {
      state.pressedNotification = action.payload;
    },
    notificationScreenOpened(state) {
      state.pressedNotification = null;
    },
  },
});

export const { permissionRead, notificationPressed, notificationScreenOpened } =
  notificationsSlice.actions;
