import { TILE_SIZE } from '../constants/map';
import type { Coordinates, MapCamera } from '../platform/types';

/** A position in points from the north-west corner of the world at some zoom level. */
export interface MapPoint {
  x: number;
  y: number;
}

/** The latitude at which the projected world is square. */
const MAX_LATITUDE = 85.05112878;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the edge of the projected world, in points. */
export function computeWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function clampLatitude(latitude: number): number {
  return Math.min(Math.max(latitude, -MAX_LATITUDE), MAX_LATITUDE);
}

export function projectCoordinates({ latitude, longitude }: Coordinates, zoom: number): MapPoint {
  const worldSize = computeWorldSize(zoom);
  const northing = Math.asinh(Math.tan(clampLatitude(latitude) * RADIANS_PER_DEGREE));
  return {
    x: (longitude / 360 + 0.5) * worldSize,
    y: (0.5 - northing / (2 * Math.PI)) * worldSize,
  };
}

/** Wraps x at the antimeridian and clamps y to the edge of the world. */
export function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const worldSize = computeWorldSize(zoom);
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  const easting = x / worldSize - Math.floor(x / worldSize);
  return {
    latitude: clampLatitude(Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE),
    longitude: (easting - 0.5) * 360,
  };
}

/** Returns the ground distance that one point covers at the camera's center. */
export function computeMetersPerPoint({ center, zoom }: MapCamera): number {
  const latitudeScale = Math.cos(clampLatitude(center.latitude) * RADIANS_PER_DEGREE);
  return (EQUATOR_LENGTH_M * latitudeScale) / computeWorldSize(zoom);
}
