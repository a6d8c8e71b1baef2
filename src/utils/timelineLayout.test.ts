import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from './duration';
import { layOutColumn, MIN_BLOCK_DURATION_MS } from './timelineLayout';

const DAY = { startMs: 0, endMs: DAY_MS };

function createInterval(startMin, endMin) {
  return { startMs: startMin * MINUTE_MS, endMs: endMin * MINUTE_MS };
}

function createEntry(startMin, endMin, { conflictLevel = 'none', householdId = 'okafors' } = {}) {
  return { plan: { householdId }, conflictLevel, ...createInterval(startMin, endMin) };
}

test('draws a 5-minute entry at the minimum block duration', () => {
  expect(layOutColumn([createEntry(60, 65)], DAY).planBlocks).toMatchObject([
    createInterval(60, 75),
  ]);
});

test('clips an entry from the previous day at midnight', () => {
  expect(layOutColumn([createEntry(-10, 20)], DAY).planBlocks).toMatchObject([
    createInterval(0, 20),
  ]);
});

test("shares one block among a household's entries with identical times", () => {
  const entries = [createEntry(60, 80), createEntry(60, 80)];

  expect(layOutColumn(entries, DAY)).toMatchObject({
    planBlocks: [{ entries }],
    overflowBlocks: [],
  });
});

test('gives the block to the entry with the highest conflict level', () => {
  const neutralEntry = createEntry(50, 90);
  const conflictEntry = createEntry(55, 90, { conflictLevel: 'conflict' });
  const overlapEntry = createEntry(60, 90, { conflictLevel: 'overlap' });

  expect(layOutColumn([neutralEntry, conflictEntry, overlapEntry], DAY)).toMatchObject({
    planBlocks: [{ entries: [overlapEntry] }],
    overflowBlocks: [{ entries: [conflictEntry, neutralEntry] }],
  });
});

test('splits a day-long chain into an overflow block for each half hour', () => {
  const entries = Array.from({ length: 288 }, (_, index) => createEntry(index * 5, index * 5 + 60));

  expect(layOutColumn(entries, DAY).overflowBlocks).toHaveLength(48);
});

describe('for any entries', () => {
  const entryArbitrary = fc
    .tuple(
      fc.integer({ min: -4, max: 300 }),
      fc.integer({ min: 5, max: 60 }),
      fc.record({
        conflictLevel: fc.constantFrom('overlap', 'conflict', 'none'),
        householdId: fc.constantFrom('okafors', 'corner-house'),
      }),
    )
    .map(([startMin, durationMin, options]) =>
      createEntry(startMin, startMin + durationMin, options),
    );

  function assertProperty(assertLayout) {
    fc.assert(
      fc.property(fc.array(entryArbitrary, { maxLength: 60, size: 'max' }), entries => {
        const { planBlocks, overflowBlocks } = layOutColumn(entries, DAY);
        assertLayout([planBlocks, overflowBlocks], entries);
      }),
      { seed: 20270108 },
    );
  }

  test('every entry is in a block', () => {
    assertProperty((lanes, entries) => {
      expect(new Set(lanes.flat().flatMap(block => block.entries)).size).toBe(entries.length);
    });
  });

  test('no block is shorter than the minimum', () => {
    assertProperty(lanes => {
      expect(
        lanes.flat().filter(block => block.endMs - block.startMs < MIN_BLOCK_DURATION_MS),
      ).toEqual([]);
    });
  });

  test('the blocks of a lane do not intersect', () => {
    assertProperty(lanes => {
      for (const blocks of lanes) {
        expect(
          blocks.slice(1).filter((block, index) => block.startMs < blocks[index].endMs),
        ).toEqual([]);
      }
    });
  });
});
