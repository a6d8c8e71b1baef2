import { readFileSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { MAX_ZOOM } from '../../src/constants/map';
import type { MapPoint } from '../../src/utils/webMercator';
import { findLayer, type Layer } from './layers';
import { computeBounds, countTiles, projectPosition, type Bounds } from './tileGrid';

export interface Shape {
  layer: Layer;
  name?: string;
  /** Lines or polygon rings, in points at zoom level 0. */
  paths: MapPoint[][];
  bounds: Bounds;
}

export interface Region {
  name: string;
  shapes: Shape[];
  bounds: Bounds;
}

/** With its lower zoom levels, a larger region nears the 65,535 entries that an APK can hold. */
const MAX_TILE_COUNT_AT_MAX_ZOOM = 40_000;

function listPaths(geometry: Geometry | null): Position[][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(Number.isFinite) &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) <= 90
  );
}

function parsePathPoints(path: Position[], featureIndex: number): MapPoint[] {
  return (Array.isArray(path) ? path : [path]).map(position => {
    if (!isPosition(position)) {
      throw new Error(
        `features[${featureIndex}] has position ${JSON.stringify(position)}; ` +
          'expected [longitude, latitude] in WGS 84 degrees',
      );
    }
    return projectPosition(position);
  });
}

function parseFeature(feature: Feature<Geometry | null> | null, featureIndex: number): Shape[] {
  if (feature?.type !== 'Feature') {
    throw new Error(`features[${featureIndex}] is not a GeoJSON Feature`);
  }
  const tags = feature.properties ?? {};
  const layer = findLayer(tags, /LineString$/.test(feature.geometry?.type ?? ''));
  const paths = listPaths(feature.geometry)
    .map(path => parsePathPoints(path, featureIndex))
    .filter(path => path.length > 0);
  const points = paths.flat();
  if (!layer || points.length === 0) {
    return [];
  }
  return [{ layer, name: tags.name?.toString(), paths, bounds: computeBounds(points) }];
}

/** Validates and projects a FeatureCollection whose properties are OpenStreetMap tags. */
export function parseRegion(name: string, collection: FeatureCollection | null): Region {
  if (collection?.type !== 'FeatureCollection' || !Array.isArray(collection.features)) {
    throw new Error('expected a GeoJSON FeatureCollection');
  }
  const shapes = collection.features.flatMap(parseFeature);

  // Roads define the extent: an export includes whole rivers and forests that only touch its area.
  const roads = shapes.filter(shape => 'highway' in shape.layer.tags);
  if (roads.length === 0) {
    throw new Error('found no roads; expected LineString features with a "highway" property');
  }
  const bounds = computeBounds(roads.flatMap(road => road.paths.flat()));

  const tileCount = countTiles(bounds, MAX_ZOOM);
  if (tileCount > MAX_TILE_COUNT_AT_MAX_ZOOM) {
    throw new Error(
      `the roads span ${tileCount} tiles at zoom ${MAX_ZOOM}, over the limit of ` +
        `${MAX_TILE_COUNT_AT_MAX_ZOOM}; export a smaller area, with one file per town`,
    );
  }
  return { name, shapes, bounds };
}

/** Reads a GeoJSON file. Its base name labels the region on the world map. */
export function readRegion(filePath: string): Region {
  try {
    const text = new TextDecoder().decode(readFileSync(filePath));
    return parseRegion(parsePath(filePath).name, JSON.parse(text));
  } catch (error) {
    const { message } = error as Error;
    const reason = error instanceof SyntaxError ? `expected GeoJSON (${message})` : message;
    throw new Error(`read region ${filePath}: ${reason}`);
  }
}
