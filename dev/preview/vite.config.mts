import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createTilePlugin } from '../map/tilePlugin.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// Libraries publish their browser implementations as .web files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// otp-entry, toast-message, qrcode-svg and reanimated publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  plugins: [createWorkletsPlugin(), react(), createTilePlugin()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [`${import.meta.dirname}/index.html`, `${import.meta.dirname}/device.html`],
      moduleTypes,
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
}));
