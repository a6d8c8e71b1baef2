import { MAX_ZOOM, MIN_ZOOM } from '../constants/map';
import type { Coordinates, MapCamera } from '../platform/types';

const WORLD_ZOOM = 2;
const STREET_ZOOM = 16;
/** Below this zoom, a fingertip covers several blocks. */
const MIN_PLACEMENT_ZOOM = 15;
/** The width of the nearest distance band. */
const MAX_ACCURACY_M = 100;
/** The server rounds coordinates to this many decimals. */
const STORED_DECIMAL_COUNT = 4;

/** The pin is at the camera's center. source says how it got there. */
export interface HomePin {
  camera: MapCamera;
  source: 'default' | 'coordinates' | 'approximateLocation' | 'gesture';
}

type PinStatus = 'unplaced' | 'approximate' | 'tooCoarse' | 'valid';

/** Opens the world map at the longitude whose solar time is utcOffsetMin. */
export function createDefaultPin(utcOffsetMin: number): HomePin {
  const longitude = Math.min(utcOffsetMin / 4, 179);
  return { camera: { center: { latitude: 30, longitude }, zoom: WORLD_ZOOM }, source: 'default' };
}

export function createPin(center: Coordinates, accuracyM = 0): HomePin {
  return {
    camera: { center, zoom: STREET_ZOOM },
    source: accuracyM > MAX_ACCURACY_M ? 'approximateLocation' : 'coordinates',
  };
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(STORED_DECIMAL_COUNT)}, ${longitude.toFixed(STORED_DECIMAL_COUNT)}`;
}

/** Compares at the precision that the server stores. */
export function hasCenterMoved(from: MapCamera, to: MapCamera): boolean {
  return formatCoordinates(from.center) !== formatCoordinates(to.center);
}

/** Zooming alone keeps the source: it makes a pin neither more nor less accurate. */
export function applyCamera(pin: HomePin, camera: MapCamera): HomePin {
  return { camera, source: hasCenterMoved(pin.camera, camera) ? 'gesture' : pin.source };
}

export function zoomCamera({ center, zoom }: MapCamera, levelCount: number): MapCamera {
  return { center, zoom: Math.min(Math.max(Math.round(zoom) + levelCount, MIN_ZOOM), MAX_ZOOM) };
}

export function getPinStatus({ camera, source }: HomePin): PinStatus {
  switch (source) {
    case 'default':
      return 'unplaced';
    case 'approximateLocation':
      return 'approximate';
    case 'coordinates':
      return 'valid';
    case 'gesture':
      return Math.round(camera.zoom) < MIN_PLACEMENT_ZOOM ? 'tooCoarse' : 'valid';
  }
}

/** Returns the fields with which a household request sets its home. */
export function createHomeFields({ camera: { center } }: HomePin, timeZone: string) {
  return { homeLat: center.latitude, homeLng: center.longitude, timeZone };
}
