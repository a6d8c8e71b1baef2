import fc from 'fast-check';
import { shareStructure } from './structuralSharing';

const jsonText = fc.json({ maxDepth: 3 });

test('returns a value equal to next', () => {
  fc.assert(
    fc.property(jsonText, jsonText, (previous, next) => {
      expect(JSON.stringify(shareStructure(JSON.parse(previous), JSON.parse(next)))).toBe(next);
    }),
    { seed: 1 },
  );
});

test('returns previous when next is equal to it', () => {
  fc.assert(
    fc.property(jsonText, text => {
      const previous = JSON.parse(text);
      expect(shareStructure(previous, JSON.parse(text))).toBe(previous);
    }),
    { seed: 1 },
  );
});

test('reuses a record whose index has changed', () => {
  const record = { id: 'first', text: 'Thanks!' };

  expect(shareStructure([record], [{ id: 'second' }, { ...record }])[1]).toBe(record);
});
