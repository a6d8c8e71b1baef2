import type { Position } from 'geojson';
import { MAX_ZOOM, TILE_SIZE, WORLD_MAX_ZOOM } from '../../src/constants/map';
import { projectCoordinates, type MapPoint } from '../../src/utils/webMercator';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** A rectangle in points at zoom level 0. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Projects a GeoJSON position to points at zoom level 0. */
export function projectPosition([longitude, latitude]: Position): MapPoint {
  return projectCoordinates({ latitude, longitude }, 0);
}

/** Converts points at zoom level 0 to "x y" in the tile's own SVG coordinates. */
export function formatTilePoint(point: MapPoint, tile: Tile): string {
  const x = point.x * 2 ** tile.zoom - tile.x * TILE_SIZE;
  const y = point.y * 2 ** tile.zoom - tile.y * TILE_SIZE;
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatTilePath({ zoom, x, y }: Tile): string {
  return `${zoom}/${x}/${y}.png`;
}

export function computeBounds(points: MapPoint[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** Returns the inclusive tile indexes that bounds covers when extended by margin points. */
function computeTileRange(bounds: Bounds, zoom: number, margin: number): Bounds {
  const computeIndex = (position: number, offset: number) => {
    const index = Math.floor((position * 2 ** zoom + offset) / TILE_SIZE);
    return Math.min(Math.max(index, 0), 2 ** zoom - 1);
  };
  return {
    minX: computeIndex(bounds.minX, -margin),
    minY: computeIndex(bounds.minY, -margin),
    maxX: computeIndex(bounds.maxX, margin),
    maxY: computeIndex(bounds.maxY, margin),
  };
}

export function intersectsTile(bounds: Bounds, { zoom, x, y }: Tile, margin: number): boolean {
  const scale = 2 ** zoom;
  return (
    bounds.maxX * scale + margin >= x * TILE_SIZE &&
    bounds.minX * scale - margin < (x + 1) * TILE_SIZE &&
    bounds.maxY * scale + margin >= y * TILE_SIZE &&
    bounds.minY * scale - margin < (y + 1) * TILE_SIZE
  );
}

export function countTiles(bounds: Bounds, zoom: number): number {
  const { minX, minY, maxX, maxY } = computeTileRange(bounds, zoom, 0);
  return (maxX - minX + 1) * (maxY - minY + 1);
}

const WORLD_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: TILE_SIZE, maxY: TILE_SIZE };

/**
 * Returns the tiles to bundle, keyed by path. Each region has a margin of one tile, which fills
 * the view when the pin is at the region's edge.
 */
export function listBundledTiles(regionBounds: Bounds[]): Map<string, Tile> {
  const tiles = new Map<string, Tile>();
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    for (const bounds of zoom <= WORLD_MAX_ZOOM ? [WORLD_BOUNDS] : regionBounds) {
      const range = computeTileRange(bounds, zoom, TILE_SIZE);
      for (let x = range.minX; x <= range.maxX; x++) {
        for (let y = range.minY; y <= range.maxY; y++) {
          tiles.set(formatTilePath({ zoom, x, y }), { zoom, x, y });
        }
      }
    }
  }
  return tiles;
}
