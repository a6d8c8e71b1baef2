import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../runtime/createServices';
import { addConnectionListeners } from './listeners/connectionListeners';
import { addCrashReporterListeners } from './listeners/crashReporterListeners';
import { addDeviceRegistrationListeners } from './listeners/deviceRegistrationListeners';
import { addNotificationListeners } from './listeners/notificationListeners';
import { addTimeZoneListeners } from './listeners/timeZoneListeners';
import { rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;

/** The part of the store that services use. */
export interface StoreAccess {
  getState(): RootState;
  dispatch(action: UnknownAction): void;
}

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: error => services.platform.crashReporter.reportError(error),
  });
  addConnectionListeners(listeners.startListening);
  addCrashReporterListeners(listeners.startListening);
  addDeviceRegistrationListeners(listeners.startListening);
  addNotificationListeners(listeners.startListening);
  addTimeZoneListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse the whole snapshot, which can hold thousands of records.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return { store, clearListeners: listeners.clearListeners };
}

export type AppStore = ReturnType<typeof createStore>['store'];
