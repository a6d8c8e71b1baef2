import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PACKAGES = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const WORKLET_SOURCE = /worklet|react-native-reanimated|react-native-gesture-handler/;

function containsWorklets(filename: string, code: string): boolean {
  const isCandidate = !filename.includes('node_modules') || WORKLET_PACKAGES.test(filename);
  return isCandidate && /\.[jt]sx?$/.test(filename) && WORKLET_SOURCE.test(code);
}

/** Runs the Babel plugin that generates the closures to which Reanimated's hooks subscribe. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, id) {
      const [filename] = id.split('?');
      if (!containsWorklets(filename, code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}
