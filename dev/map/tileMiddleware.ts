import type { Connect } from 'vite';
import { parseRegion } from '../../scripts/tiles/region';
import { listBundledTiles } from '../../scripts/tiles/tileGrid';
import { createTileRenderer } from '../../scripts/tiles/tileRenderer';
import { createNeighborhood } from './neighborhood';

const region = parseRegion('Alder Street', createNeighborhood());
const tiles = listBundledTiles([region.bounds]);
const renderTile = createTileRenderer([region]);

/** Serves /{z}/{x}/{y}.png: the tiles that an app built for the neighborhood would bundle. */
export const serveTile: Connect.NextHandleFunction = (request, response, next) => {
  const tile = tiles.get(request.url?.slice(1) ?? '');
  if (!tile) {
    // The map is blank outside of the bundled tiles. A 404 would log a console error for each.
    response.writeHead(204).end();
    return;
  }
  renderTile(tile).then(image => {
    response.writeHead(200, { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=600' });
    response.end(image);
  }, next);
};
