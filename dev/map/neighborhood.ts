// An invented neighborhood around the seeded households, as an OpenStreetMap export would hold it.
import type { Feature, FeatureCollection, Position } from 'geojson';

/** Meters along and across Alder Street, from the center. */
type Offset = [number, number];

const CENTER = { latitude: 45.5231, longitude: -122.6412 };
const METERS_PER_DEGREE = 111_320;
const GRID_ROTATION = 0.1;
const HALF_EXTENT_M = 750;
const BLOCK_LENGTH_M = 180;
const BLOCK_DEPTH_M = 110;
const LOT_WIDTH_M = 27;
const HOUSE_SETBACK_M = 24;

// prettier-ignore
const STREET_NAMES = [
  'Willow', 'Rowan', 'Linden', 'Hazel', 'Alder', 'Birch', 'Cedar', 'Juniper', 'Maple', 'Laurel', 'Aspen',
];
// prettier-ignore
const AVENUE_NAMES = ['Heron', 'Finch', 'Lark', 'Wren', 'Orchard', 'Robin', 'Swift', 'Plover'];
const PARKS = [
  { name: 'Alder Green', column: 4, row: 5 },
  { name: 'Finch Park', column: 1, row: 2 },
  { name: 'Laurel Common', column: 2, row: 8 },
];

/** The center lies on a house on the north side of Alder Street. */
function computeStreetY(row: number): number {
  return (row - STREET_NAMES.indexOf('Alder')) * BLOCK_DEPTH_M - HOUSE_SETBACK_M;
}

function computeAvenueX(column: number): number {
  return (column - (AVENUE_NAMES.length - 1) / 2) * BLOCK_LENGTH_M;
}

function computeRiverY(x: number): number {
  return -640 + 45 * Math.sin(x / 190);
}

function convertOffset([x, y]: Offset): Position {
  const eastM = x * Math.cos(GRID_ROTATION) - y * Math.sin(GRID_ROTATION);
  const northM = x * Math.sin(GRID_ROTATION) + y * Math.cos(GRID_ROTATION);
  return [
    CENTER.longitude + eastM / (METERS_PER_DEGREE * Math.cos((CENTER.latitude * Math.PI) / 180)),
    CENTER.latitude + northM / METERS_PER_DEGREE,
  ];
}

function createRoad(name: string, highway: string, offsets: Offset[]): Feature {
  const geometry = { type: 'LineString' as const, coordinates: offsets.map(convertOffset) };
  return { type: 'Feature', properties: { name, highway }, geometry };
}

function createArea(properties: Record<string, string>, offsets: Offset[]): Feature {
  const ring = [...offsets, offsets[0]].map(convertOffset);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function listCorners([x, y]: Offset, width: number, depth: number): Offset[] {
  return [
    [x - width / 2, y - depth / 2],
    [x + width / 2, y - depth / 2],
    [x + width / 2, y + depth / 2],
    [x - width / 2, y + depth / 2],
  ];
}

function listRiverOffsets(northM: number): Offset[] {
  return Array.from({ length: 101 }, (_, index) => {
    const x = (index / 50 - 1) * HALF_EXTENT_M;
    return [x, computeRiverY(x) + northM];
  });
}

/** Fills the block north-east of an intersection with a park or two rows of houses. */
function createBlock(column: number, row: number): Feature[] {
  const centerX = computeAvenueX(column + 0.5);
  const park = PARKS.find(candidate => candidate.column === column && candidate.row === row);
  if (park) {
    const corners = listCorners(
      [centerX, computeStreetY(row + 0.5)],
      BLOCK_LENGTH_M,
      BLOCK_DEPTH_M,
    );
    return [createArea({ leisure: 'park', name: park.name }, corners)];
  }
  const houseYs = [
    computeStreetY(row) + HOUSE_SETBACK_M,
    computeStreetY(row + 1) - HOUSE_SETBACK_M,
  ];
  return houseYs.flatMap((y, side) =>
    [0, 1, 2, 3, 4].map(lot => {
      const variation = (column * 3 + row * 2 + side * 4 + lot * lot) % 5;
      const center: Offset = [centerX + (lot - 2) * LOT_WIDTH_M, y];
      return createArea({ building: 'house' }, listCorners(center, 14 + variation, 17 - variation));
    }),
  );
}

export function createNeighborhood(): FeatureCollection {
  const driveNorthM = 75;
  const streets = STREET_NAMES.map((name, row) =>
    createRoad(`${name} Street`, name === 'Juniper' ? 'primary' : 'residential', [
      [-HALF_EXTENT_M, computeStreetY(row)],
      [HALF_EXTENT_M, computeStreetY(row)],
    ]),
  );
  const avenues = AVENUE_NAMES.map((name, column) => {
    const x = computeAvenueX(column);
    return createRoad(`${name} Avenue`, name === 'Orchard' ? 'secondary' : 'residential', [
      [x, computeRiverY(x) + driveNorthM],
      [x, HALF_EXTENT_M],
    ]);
  });
  const drive = createRoad('Riverside Drive', 'tertiary', listRiverOffsets(driveNorthM));
  const banks = [...listRiverOffsets(35), ...listRiverOffsets(-45).reverse()];
  const blocks = AVENUE_NAMES.slice(1).flatMap((_avenue, column) =>
    STREET_NAMES.slice(1).flatMap((_street, row) => createBlock(column, row)),
  );
  return {
    type: 'FeatureCollection',
    features: [...streets, ...avenues, drive, createArea({ natural: 'water' }, banks), ...blocks],
  };
}
