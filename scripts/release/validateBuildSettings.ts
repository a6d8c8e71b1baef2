import { isAbsolute } from 'node:path';

type Variables = Record<string, string | undefined>;

interface NativeBuild {
  platform: string;
  isRelease: boolean;
  /** The content of .env. */
  settings: Variables;
  environment: Variables;
  /** The content of tiles/regions.txt, or null if the tiles have not been rendered. */
  regionList: string | null;
}

const SETTING_NAMES = ['API_URL', 'GOOGLE_MAPS_API_KEY', 'SENTRY_DSN'];
const ANDROID_SIGNING_VARIABLES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

/** Parses .env as react-native-config does: a comment after a value is part of the value. */
export function parseSettings(text: string): Variables {
  const matches = text.matchAll(/^\s*(?:export\s+)?([\w.-]+)\s*=[ \t]*['"]?(.*?)['"]?\s*$/gm);
  return Object.fromEntries(Array.from(matches, ([, name, value]) => [name, value]));
}

function validateRelease({ settings, regionList }: NativeBuild): string[] {
  const errors = [];
  const apiUrl = settings.API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    errors.push(`API_URL in .env is "${apiUrl}"; a release build needs an https:// address`);
  }
  if (regionList === '') {
    errors.push('tiles/ has no street-level region; run `npm run tiles -- <region.geojson>`');
  }
  return errors;
}

function validateAndroidRelease({ settings, environment }: NativeBuild): string[] {
  const errors = ANDROID_SIGNING_VARIABLES.filter(name => !environment[name]).map(
    name => `${name} is not set; export it in the shell to sign a release build`,
  );
  const keystorePath = environment.ANDROID_KEYSTORE_PATH;
  if (keystorePath && !isAbsolute(keystorePath)) {
    errors.push(`ANDROID_KEYSTORE_PATH is "${keystorePath}"; expected an absolute path`);
  }
  if (!settings.GOOGLE_MAPS_API_KEY) {
    errors.push('GOOGLE_MAPS_API_KEY is not set in .env; Android shows no map without it');
  }
  return errors;
}

/** Returns one message for each reason that the build must not continue. */
export function validateBuildSettings(build: NativeBuild): string[] {
  const errors = Object.keys(build.settings)
    .filter(name => !SETTING_NAMES.includes(name))
    .map(
      name =>
        `${name} in .env would be compiled into the app; allowed: ${SETTING_NAMES.join(', ')}`,
    );
  for (const name of SETTING_NAMES) {
    if (build.settings[name]?.includes('#')) {
      errors.push(`${name} in .env contains "#"; move the comment to its own line`);
    }
  }
  if (build.regionList === null) {
    errors.push('the map tiles are missing; run `npm run tiles`');
  }
  if (build.isRelease) {
    errors.push(...validateRelease(build));
  }
  if (build.isRelease && build.platform === 'android') {
    errors.push(...validateAndroidRelease(build));
  }
  return errors;
}
