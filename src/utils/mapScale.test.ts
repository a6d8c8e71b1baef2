import { computeScaleBar } from './mapScale';

test.each([
  [0.8, { label: '50 m', width: 62.5 }],
  [1.6, { label: '100 m', width: 62.5 }],
  [25, { label: '2 km', width: 80 }],
])('rounds the bar at %d meters per point', (metersPerPoint, expectedBar) => {
  expect(computeScaleBar(metersPerPoint)).toEqual(expectedBar);
});
