import { parseRegion } from './region';
import { listStreetLabels } from './streetMap';

const ZOOM = 16;
/** About 28 points at ZOOM, so a label needs three ways. */
const WAY_LENGTH_DEGREES = 0.0006;

function createWay(index, name) {
  const coordinates = [index, index + 1].map(nodeIndex => [nodeIndex * WAY_LENGTH_DEGREES, 0]);
  return {
    type: 'Feature',
    properties: { highway: 'residential', name },
    geometry: { type: 'LineString', coordinates },
  };
}

function listLabelTexts(features) {
  const { shapes } = parseRegion('Town', { type: 'FeatureCollection', features });
  return listStreetLabels(shapes, ZOOM).map(label => label.text);
}

test('labels a street whose ways are each shorter than its name', () => {
  const ways = [0, 2, 1].map(index => createWay(index, 'Alder Street'));

  expect(listLabelTexts(ways)).toEqual(['Alder Street']);
});

test('does not join ways that have different names', () => {
  const ways = ['Alder Street', 'Birch Street', 'Alder Street'].map((name, index) =>
    createWay(index, name),
  );

  expect(listLabelTexts(ways)).toEqual([]);
});
