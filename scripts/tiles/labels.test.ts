import { drawLabels, selectLabels } from './labels';

function createLabel(text, x, y) {
  return { text, center: { x, y }, angle: 0, color: 'black' };
}

test.each([
  ['overlaps an earlier one', createLabel('Birch Street', 120, 102)],
  ['repeats a nearby one', createLabel('Alder Street', 100, 200)],
])('drops a label that %s', (_description, secondLabel) => {
  const firstLabel = createLabel('Alder Street', 100, 100);

  expect(selectLabels([firstLabel, secondLabel], 0)).toEqual([firstLabel]);
});

test('keeps labels that a higher zoom level separates', () => {
  const labels = [createLabel('Alder Street', 100, 100), createLabel('Birch Street', 120, 102)];

  expect(selectLabels(labels, 3)).toEqual(labels);
});

test('draws a label in the neighboring tile that it extends into', () => {
  const svg = drawLabels([createLabel('Alder Street', 125, 50)], { zoom: 1, x: 1, y: 0 });

  expect(svg).toContain('Alder Street');
});

test('escapes markup in a name', () => {
  const svg = drawLabels([createLabel('A & <B>', 100, 100)], { zoom: 0, x: 0, y: 0 });

  expect(svg).toContain('A &#38; &#60;B&#62;');
});
