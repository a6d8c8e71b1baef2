import { computeBounds, listBundledTiles, projectPosition } from './tileGrid';

const BOUNDS = computeBounds([projectPosition([13.3777, 52.516])]);

test('lists the world at zoom levels 0 to 5 without a region', () => {
  expect(listBundledTiles([]).size).toBe(1 + 4 + 16 + 64 + 256 + 1024);
});

test('adds a margin of one tile around a region at zoom levels 6 to 17', () => {
  const tiles = listBundledTiles([BOUNDS]);

  expect(tiles.size - listBundledTiles([]).size).toBe(12 * 9);
  expect([...tiles.keys()]).toEqual(
    expect.arrayContaining(['17/70405/42987.png', '17/70407/42989.png']),
  );
});

test('lists the tiles of overlapping regions once', () => {
  expect(listBundledTiles([BOUNDS, BOUNDS]).size).toBe(listBundledTiles([BOUNDS]).size);
});
