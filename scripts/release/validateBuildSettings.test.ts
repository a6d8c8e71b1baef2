import { parseSettings, validateBuildSettings } from './validateBuildSettings';

const API_URL = 'https://yardlight.example';
const DEBUG_BUILD = {
  platform: 'android',
  isRelease: false,
  settings: {},
  environment: {},
  regionList: '',
};
const RELEASE_BUILD = {
  platform: 'android',
  isRelease: true,
  settings: { API_URL, GOOGLE_MAPS_API_KEY: 'maps-key' },
  environment: {
    ANDROID_KEYSTORE_PATH: '/keys/upload.keystore',
    ANDROID_KEYSTORE_PASSWORD: 'store-password',
    ANDROID_KEY_ALIAS: 'upload',
    ANDROID_KEY_PASSWORD: 'key-password',
  },
  regionList: 'Portland',
};

test('accepts a debug build without settings or regions', () => {
  expect(validateBuildSettings(DEBUG_BUILD)).toEqual([]);
});

test('accepts a complete Android release build', () => {
  expect(validateBuildSettings(RELEASE_BUILD)).toEqual([]);
});

test('accepts an iOS release build without a Maps key or a keystore', () => {
  const build = { ...RELEASE_BUILD, platform: 'ios', settings: { API_URL }, environment: {} };

  expect(validateBuildSettings(build)).toEqual([]);
});

test('rejects a secret in .env without printing its value', () => {
  const errors = validateBuildSettings({
    ...DEBUG_BUILD,
    settings: { JWT_SECRET: 'secret-value' },
  });

  expect(errors).toEqual([expect.stringContaining('JWT_SECRET in .env would be compiled')]);
  expect(errors[0]).not.toContain('secret-value');
});

test('rejects a build without tiles', () => {
  expect(validateBuildSettings({ ...DEBUG_BUILD, regionList: null })).toEqual([
    expect.stringContaining('npm run tiles'),
  ]);
});

test('rejects a release build with world tiles only', () => {
  expect(validateBuildSettings({ ...RELEASE_BUILD, regionList: '' })).toEqual([
    expect.stringContaining('no street-level region'),
  ]);
});

test.each([
  ['API_URL', undefined, 'settings'],
  ['API_URL', 'http://yardlight.example', 'settings'],
  ['API_URL', 'https://', 'settings'],
  ['GOOGLE_MAPS_API_KEY', '', 'settings'],
  ['ANDROID_KEY_PASSWORD', undefined, 'environment'],
  ['ANDROID_KEYSTORE_PATH', 'upload.keystore', 'environment'],
])('rejects a release build with %s = %j', (name, value, source) => {
  const build = { ...RELEASE_BUILD, [source]: { ...RELEASE_BUILD[source], [name]: value } };

  expect(validateBuildSettings(build)).toEqual([expect.stringContaining(name)]);
});

test('parses quoted, exported and empty values between comment lines', () => {
  const text = '# Optional\r\nSENTRY_DSN=\r\n\r\nexport API_URL = "https://yardlight.example"\r\n';

  expect(parseSettings(text)).toEqual({ SENTRY_DSN: '', API_URL: 'https://yardlight.example' });
});

test('rejects a comment after a value, which would be compiled into that value', () => {
  const settings = parseSettings('API_URL=https://yardlight.example # production');

  const errors = validateBuildSettings({
    platform: 'ios',
    isRelease: false,
    settings,
    environment: {},
    regionList: '',
  });

  expect(errors).toEqual([expect.stringContaining('API_URL in .env contains "#"')]);
});
