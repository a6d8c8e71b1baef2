const METHOD_RESULTS = {
  createChannels: undefined,
  setNotificationCategories: undefined,
  displayNotification: undefined,
  createTriggerNotification: undefined,
  stopForegroundService: undefined,
  getDisplayedNotifications: [],
  getTriggerNotifications: [],
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
  requestPermission: { authorizationStatus: 1 },
  addListener: undefined,
  removeListeners: undefined,
};

/**
 * Resets the module registry to run as os, with only Notifee's native half mocked. Modules that
 * are required afterward pass through Notifee's real argument validation.
 */
export function installNotifeeNativeModule(os: 'ios' | 'android', apiLevel = 34) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  Object.defineProperties(Platform, { OS: { value: os }, Version: { value: apiLevel } });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const nativeModule = Object.fromEntries(
    Object.entries(METHOD_RESULTS).map(([name, result]) => [
      name,
      jest.fn().mockResolvedValue(result),
    ]),
  );
  NativeModules.NotifeeApiModule = { ...nativeModule, ANDROID_API_LEVEL: apiLevel };

  function runHeadlessTask(taskName: string, data: object): Promise<void> {
    const [, getTask] = registerHeadlessTask.mock.calls.find(([name]) => name === taskName);
    return getTask()(data);
  }

  return { nativeModule, runHeadlessTask };
}
