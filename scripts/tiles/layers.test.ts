import { findLayer } from './layers';

test('a road in a tunnel has no layer', () => {
  expect(findLayer({ highway: 'service', tunnel: 'yes' }, true)).toBeUndefined();
});

test('a passage through a building has the layer of its road', () => {
  expect(findLayer({ highway: 'service', tunnel: 'building_passage' }, true)).toBeDefined();
});
