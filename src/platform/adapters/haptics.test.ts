import { NativeModules } from 'react-native';

const nativeModule = { trigger: jest.fn() };
NativeModules.RNHapticFeedback = nativeModule;
const { haptics } = require('./haptics');

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['selection', 'selection'],
])('plays %s as %s, subject to the system setting', (type, expectedType) => {
  haptics.triggerFeedback(type);

  expect(nativeModule.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

test('does not throw when the vibrator fails', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  nativeModule.trigger.mockImplementation(() => {
    throw new Error('vibrator unavailable');
  });

  expect(() => haptics.triggerFeedback('success')).not.toThrow();
});
