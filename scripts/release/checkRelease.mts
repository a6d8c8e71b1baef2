// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { assertBytecodeSize, assertProductionSources, formatMegabytes } from './releaseRules';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = resolve('.cache/release');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8', maxBuffer: Infinity });
}

function runReactNative(command: string, options: Record<string, string>): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand(process.execPath, [REACT_NATIVE_CLI, command, ...flags]);
}

function listNativeDependencies(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(name =>
    existsSync(join('node_modules', name, 'android')),
  );
}

function checkAutolinking(platform: string): void {
  const { dependencies } = JSON.parse(runReactNative('config', { platform }));
  const expectedNames = listNativeDependencies();
  const unlinkedNames = expectedNames.filter(name => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`${platform} autolinking omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${expectedNames.length} libraries autolinked`);
}

function checkCodegen(platform: string): void {
  const outputPath = join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  // Without -f, React Native's own artifacts are written into node_modules.
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    '-p',
    resolve(),
    '-t',
    platform,
    '-o',
    outputPath,
    '-f',
  ]);
  const entries = readdirSync(outputPath, { recursive: true, withFileTypes: true });
  console.log(`${platform}: codegen wrote ${entries.filter(entry => entry.isFile()).length} files`);
}

function checkBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // As in the native builds, which leave minification to Hermes.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': join(OUTPUT_DIRECTORY, `assets-${platform}`),
  });
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertProductionSources(`the ${platform} bundle`, sources);

  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${formatMegabytes(size)} of bytecode from ${sources.length} modules`);
  assertBytecodeSize(`the ${platform} bytecode`, size);
}

function checkServer(): void {
  const binaryPath = join(OUTPUT_DIRECTORY, 'server');
  const runGo = (...goArguments: string[]) =>
    runCommand('go', ['-C', 'server', ...goArguments, './cmd/server']);
  runGo('build', '-o', binaryPath);
  const packageDirectories = runGo('list', '-deps', '-f', '{{.Dir}}').trim().split('\n');
  assertProductionSources('the server binary', packageDirectories);
  console.log(`server: ${formatMegabytes(statSync(binaryPath).size)} binary`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkBundle(platform);
}
checkServer();
