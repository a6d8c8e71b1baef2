import { resolve } from 'node:path';
import { assertBytecodeSize, assertProductionSources } from './releaseRules';

test.each([
  'dev/map/FakeMapView.tsx',
  'test/setup.js',
  'server/dev',
  'server/test/fake',
  'src/App.test.tsx',
])('rejects the source %s', path => {
  expect(() => assertProductionSources('bundle', [resolve(path)])).toThrow(path);
});

test.each(['src/services/devices.ts', 'node_modules/library/dev/index.js', '../go/src/test'])(
  'accepts the source %s',
  path => {
    expect(() => assertProductionSources('bundle', [resolve(path)])).not.toThrow();
  },
);

test('limits the bytecode to 7.5 MB', () => {
  expect(() => assertBytecodeSize('bundle', 7_500_000)).not.toThrow();
  expect(() => assertBytecodeSize('bundle', 7_500_001)).toThrow('the limit is 7500000');
});
