import { parseRegion, readRegion } from './region';

// prettier-ignore
const STREET_POSITIONS = [[-122.645, 45.523], [-122.64, 45.523]];

function createLine(properties, coordinates = STREET_POSITIONS) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

function parseFeatures(...features) {
  return parseRegion('Portland', { type: 'FeatureCollection', features });
}

const STREET = createLine({ highway: 'residential', name: 'Alder Street' });

test('keeps only the features that the map draws', () => {
  const region = parseFeatures(
    STREET,
    createLine({ power: 'line' }),
    createLine(null),
    { ...STREET, geometry: { type: 'Point', coordinates: [-122.64, 45.523] } },
    { ...STREET, geometry: null },
  );

  expect(region.shapes.map(shape => shape.name)).toEqual(['Alder Street']);
});

test('a long river does not extend the region', () => {
  const river = createLine({ waterway: 'river' }, [...STREET_POSITIONS, [-120, 44]]);

  expect(parseFeatures(STREET, river).bounds).toEqual(parseFeatures(STREET).bounds);
});

test('rejects JSON that is not a FeatureCollection', () => {
  expect(() => parseRegion('Portland', { elements: [] })).toThrow(
    'expected a GeoJSON FeatureCollection',
  );
});

test.each([
  ['a null feature', null, 'features[0] is not a GeoJSON Feature'],
  ['features without road tags', createLine({ fclass: 'residential' }), 'found no roads'],
])('rejects %s', (_description, feature, expectedMessage) => {
  expect(() => parseFeatures(feature)).toThrow(expectedMessage);
});

test.each([
  ['latitude first', [[45.523, -122.64]]],
  ['projected meters', [[-13652222, 5704250]]],
  ['strings', [['-122.64', '45.523']]],
  ['null', null],
])('rejects coordinates given as %s', (_description, coordinates) => {
  expect(() => parseFeatures(createLine(STREET.properties, coordinates))).toThrow(
    'expected [longitude, latitude] in WGS 84 degrees',
  );
});

test('rejects a region that is too large to bundle', () => {
  const highway = createLine({ highway: 'motorway' }, [...STREET_POSITIONS, [-120, 44]]);

  expect(() => parseFeatures(highway)).toThrow('export a smaller area');
});

test('names a file that is not JSON', () => {
  expect(() => readRegion(__filename)).toThrow(`read region ${__filename}: expected GeoJSON`);
});
