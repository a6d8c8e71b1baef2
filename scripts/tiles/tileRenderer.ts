import sharp from 'sharp';
import { TILE_PIXEL_SIZE, TILE_SIZE } from '../../src/constants/map';
import { drawLabels, selectLabels, type Label } from './labels';
import { STREET_MIN_ZOOM } from './layers';
import type { Region } from './region';
import { drawStreetMap, listStreetLabels } from './streetMap';
import type { Tile } from './tileGrid';
import { drawWorldMap, listWorldLabels } from './worldMap';

/** Returns a function that renders one tile of the world and the given regions as a PNG. */
export function createTileRenderer(regions: Region[]): (tile: Tile) => Promise<Buffer> {
  const shapes = regions.flatMap(region => region.shapes);
  const labelsByZoom: Label[][] = [];

  return tile => {
    const { zoom } = tile;
    const isStreetLevel = zoom >= STREET_MIN_ZOOM;
    labelsByZoom[zoom] ??= selectLabels(
      isStreetLevel ? listStreetLabels(shapes, zoom) : listWorldLabels(regions, zoom),
      zoom,
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}"
      width="${TILE_PIXEL_SIZE}" height="${TILE_PIXEL_SIZE}"
      stroke-linecap="round" stroke-linejoin="round">
      ${isStreetLevel ? drawStreetMap(shapes, tile) : drawWorldMap(regions, tile)}
      ${drawLabels(labelsByZoom[zoom], tile)}
    </svg>`;
    return sharp(Buffer.from(svg)).png({ palette: true, dither: 0, effort: 1 }).toBuffer();
  };
}
