// Gradle and Xcode run this before they compile: checkBuildSettings.mts <android|ios> <Debug|Release>
import { existsSync, readFileSync } from 'node:fs';
import { parseSettings, validateBuildSettings } from './validateBuildSettings';

function readOptionalFile(filePath: string): string | null {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

const [platform, configuration] = process.argv.slice(2);
// ENVFILE is react-native-config's override of the file name.
const { ENVFILE } = process.env;
const settingsText = ENVFILE ? readFileSync(ENVFILE, 'utf8') : readOptionalFile('.env');

const errors = validateBuildSettings({
  platform,
  isRelease: configuration !== 'Debug',
  settings: parseSettings(settingsText ?? ''),
  environment: process.env,
  regionList: readOptionalFile('tiles/regions.txt'),
});
for (const error of errors) {
  console.error(`error: ${error} (see docs/phone-builds.md)`);
  process.exitCode = 1;
}
