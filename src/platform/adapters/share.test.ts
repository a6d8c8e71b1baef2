import { NativeModules } from 'react-native';

const nativeModule = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNShare = nativeModule;
const { share } = require('./share');

test('passes the text to the share sheet', async () => {
  nativeModule.open.mockResolvedValue({ success: true });

  await share.shareText('Join Alder Street');

  expect(nativeModule.open.mock.lastCall[0].message).toBe('Join Alder Street');
});

test('resolves when the user cancels', async () => {
  nativeModule.open.mockResolvedValue({ success: false });

  await expect(share.shareText('Join Alder Street')).resolves.toBeUndefined();
});

test('rejects when the share sheet cannot open', async () => {
  nativeModule.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareText('Join Alder Street')).rejects.toThrow('not_available');
});
