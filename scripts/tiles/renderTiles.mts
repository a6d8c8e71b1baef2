// Usage: npm run tiles -- [region.geojson ...]
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { readRegion } from './region';
import { listBundledTiles } from './tileGrid';
import { createTileRenderer } from './tileRenderer';

const OUTPUT_DIRECTORY = 'tiles';
/** Replaces OUTPUT_DIRECTORY once complete, so that a failed run keeps the previous tiles. */
const STAGING_DIRECTORY = '.cache/tiles';
/** Release builds fail unless this file names a region. */
const REGION_LIST_FILE = 'regions.txt';

async function renderTiles(regionPaths: string[]): Promise<void> {
  const regions = regionPaths.map(readRegion);
  const tiles = listBundledTiles(regions.map(region => region.bounds));
  const renderTile = createTileRenderer(regions);
  const regionNames = regions.map(region => region.name);
  console.log(`Rendering ${tiles.size} tiles: ${['the world', ...regionNames].join(', ')}`);

  await rm(STAGING_DIRECTORY, { recursive: true, force: true });
  let byteCount = 0;
  const queue = tiles.entries();
  async function drainQueue(): Promise<void> {
    for (const [tilePath, tile] of queue) {
      const image = await renderTile(tile);
      const filePath = join(STAGING_DIRECTORY, tilePath);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, image);
      byteCount += image.length;
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
  await writeFile(join(STAGING_DIRECTORY, REGION_LIST_FILE), regionNames.join('\n'));

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await rename(STAGING_DIRECTORY, OUTPUT_DIRECTORY);
  console.log(`Wrote ${(byteCount / 1e6).toFixed(1)} MB to ${OUTPUT_DIRECTORY}/`);
  if (regions.length === 0) {
    console.log('A release build also needs a region: see docs/map-tiles.md.');
  }
}

await renderTiles(process.argv.slice(2)).catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exit(1);
});
