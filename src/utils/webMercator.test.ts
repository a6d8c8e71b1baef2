import fc from 'fast-check';
import { computeMetersPerPoint, projectCoordinates, unprojectPoint } from './webMercator';

test('projects the origin to the center of the world', () => {
  expect(projectCoordinates({ latitude: 0, longitude: 0 }, 1)).toEqual({ x: 256, y: 256 });
});

test('projects the Brandenburg Gate into XYZ tile 17/70406/42988', () => {
  const { x, y } = projectCoordinates({ latitude: 52.5162, longitude: 13.3777 }, 17);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([70406, 42988]);
});

test('projects a pole to the edge of the world', () => {
  expect(projectCoordinates({ latitude: 90, longitude: 0 }, 0).y).toBeCloseTo(0);
});

test('unprojectPoint inverts projectCoordinates', () => {
  const coordinatesArbitrary = fc.record({
    latitude: fc.double({ min: -85, max: 85, noNaN: true }),
    longitude: fc.double({ min: -180, max: 179.999, noNaN: true }),
  });
  fc.assert(
    fc.property(coordinatesArbitrary, coordinates => {
      const result = unprojectPoint(projectCoordinates(coordinates, 16.5), 16.5);

      expect(result.latitude).toBeCloseTo(coordinates.latitude, 7);
      expect(result.longitude).toBeCloseTo(coordinates.longitude, 7);
    }),
    { seed: 1 },
  );
});

test('wraps the longitude at the antimeridian', () => {
  expect(unprojectPoint({ x: -64, y: 128 }, 0).longitude).toBe(90);
});

test.each([
  { latitude: 0, zoom: 0, expectedMeters: 156543.03 },
  { latitude: 60, zoom: 16, expectedMeters: 1.194 },
])(
  'a point covers $expectedMeters m at latitude $latitude and zoom $zoom',
  ({ latitude, zoom, expectedMeters }) => {
    const camera = { center: { latitude, longitude: 0 }, zoom };

    expect(computeMetersPerPoint(camera)).toBeCloseTo(expectedMeters);
  },
);
