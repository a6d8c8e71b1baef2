import { MAX_ZOOM } from '../constants/map';
import { applyCamera, createDefaultPin, createPin, getPinStatus, zoomCamera } from './homePin';

const CENTER = { latitude: 45.5231, longitude: -122.6412 };

test.each([
  [14, 'tooCoarse'],
  [14.99, 'valid'],
])('a pan at zoom %d makes the pin %s', (zoom, expectedStatus) => {
  const pin = applyCamera(createDefaultPin(0), { center: CENTER, zoom });

  expect(getPinStatus(pin)).toBe(expectedStatus);
});

test.each([
  ['unplaced', createDefaultPin(0), 14],
  ['approximate', createPin(CENTER, 2000), 1],
  ['valid', createPin(CENTER), -10],
])('zooming alone keeps the status %s', (expectedStatus, pin, levelCount) => {
  expect(getPinStatus(applyCamera(pin, zoomCamera(pin.camera, levelCount)))).toBe(expectedStatus);
});

test('a pan makes an approximate pin valid', () => {
  const camera = { center: { ...CENTER, latitude: 45.525 }, zoom: 16 };

  expect(getPinStatus(applyCamera(createPin(CENTER, 2000), camera))).toBe('valid');
});

test('clamps the zoom to MAX_ZOOM', () => {
  expect(zoomCamera({ center: CENTER, zoom: MAX_ZOOM - 0.2 }, 1).zoom).toBe(MAX_ZOOM);
});
