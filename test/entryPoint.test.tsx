import { installNotifeeNativeModule } from './fakes/notifeeNativeModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('./fakes/fakePlatform').createMemoryStorage(),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: new Map() }));
jest.mock('react-native-config', () => ({ API_URL: 'https://yardlight.test' }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'UTC',
  uses24HourClock: () => true,
}));
jest.mock('react-native-maps', () => 'MapView');
jest.mock('react-native-share', () => ({}));

test.each(['ios', 'android'])('index.js renders the sign-in screen on %s', async os => {
  installNotifeeNativeModule(os);
  // React and its renderer must come from the module registry that was just reset.
  const { createElement } = require('react');
  const { render } = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');

  require('../index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Yardlight');
  const view = render(createElement(getComponent()));

  expect(await view.findByRole('button', { name: 'Sign in' })).toBeTruthy();
  view.unmount();
});
