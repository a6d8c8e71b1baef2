import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../platform/notificationTypes';

interface NotificationsState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
}

const initialState: NotificationsState = { permission: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
  },
});

export const { permissionRead } = notificationsSlice.actions;
