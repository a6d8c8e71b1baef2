/** Edge of a tile on screen, in points. */
export const TILE_SIZE = 256;
/** Edge of a tile image: twice TILE_SIZE, for high-density screens. */
export const TILE_PIXEL_SIZE = 512;
export const MIN_ZOOM = 1;
/** The highest zoom level at which tiles cover the whole world. */
export const WORLD_MAX_ZOOM = 5;
/** The highest zoom level at which tiles cover the bundled regions. */
export const MAX_ZOOM = 17;

export const MAP_COLORS = {
  land: '#E9EFE6',
  water: '#C7E2F5',
  park: '#CDEBD2',
  building: '#D9E1D6',
  road: '#FFFFFF',
  majorRoad: '#FEF3C7',
  boundary: '#B9C9C0',
  region: '#047857',
  label: '#5B6472',
  labelHalo: '#FFFFFF',
};
