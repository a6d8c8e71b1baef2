import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Connect, Plugin } from 'vite';
import type * as TileMiddleware from './tileMiddleware';

function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
  // Vite expects its configuration to import native ES modules, which the app's files are not.
  const { serveTile }: typeof TileMiddleware = requireTypeScript(
    './tileMiddleware.ts',
    import.meta.url,
  );
  middlewares.use('/tiles', serveTile);
}

/** Renders /tiles/{z}/{x}/{y}.png on demand, in both `vite` and `vite preview`. */
export function createTilePlugin(): Plugin {
  return { name: 'tiles', configureServer: addMiddleware, configurePreviewServer: addMiddleware };
}
