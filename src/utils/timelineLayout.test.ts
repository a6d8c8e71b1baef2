import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from './duration';
import { mergeIntervals } from './intervals';
import { getPlannedInterval, layOutBlocks, MIN_BLOCK_DURATION_MS } from './timelineLayout';

const DAY = { startMs: 0, endMs: DAY_MS };

function createInterval(startMin, endMin) {
  return { startMs: startMin * MINUTE_MS, endMs: endMin * MINUTE_MS };
}

function createEntry(startMin, endMin, conflictLevel = 'none') {
  const plan = { dog: { householdName: 'The Okafors' } };
  return { plan, conflictLevel, ...createInterval(startMin, endMin) };
}

test('draws a 5-minute entry at the minimum block duration', () => {
  expect(layOutBlocks([createEntry(60, 65)], DAY)).toMatchObject([createInterval(60, 75)]);
});

test('clips an entry from the previous day at midnight', () => {
  expect(layOutBlocks([createEntry(-10, 20)], DAY)).toMatchObject([createInterval(0, 20)]);
});

test('shares one block among intersecting entries', () => {
  const entries = [createEntry(60, 80), createEntry(70, 85)];

  expect(layOutBlocks(entries, DAY)).toEqual([{ ...createInterval(60, 85), entries }]);
});

test('gives consecutive entries a block each', () => {
  expect(layOutBlocks([createEntry(60, 75), createEntry(75, 90)], DAY)).toHaveLength(2);
});

test('lists the entry with the highest conflict level first', () => {
  const neutralEntry = createEntry(50, 90);
  const conflictEntry = createEntry(55, 90, 'conflict');
  const overlapEntry = createEntry(60, 90, 'overlap');

  expect(layOutBlocks([neutralEntry, conflictEntry, overlapEntry], DAY)).toMatchObject([
    { entries: [overlapEntry, conflictEntry, neutralEntry] },
  ]);
});

test("draws a longer entry around a conflicting neighbor's block", () => {
  const neutralEntry = createEntry(40, 100);
  const conflictEntry = createEntry(60, 75, 'conflict');

  expect(layOutBlocks([neutralEntry, conflictEntry], DAY)).toEqual([
    { ...createInterval(40, 60), entries: [neutralEntry] },
    { ...createInterval(60, 75), entries: [conflictEntry, neutralEntry] },
    { ...createInterval(75, 100), entries: [neutralEntry] },
  ]);
});

test('covers the whole time of own entries when only one has an overlap', () => {
  const entries = [createEntry(60, 80, 'overlap'), createEntry(70, 85)];
  const ownEntries = entries.map(entry => ({ ...entry, plan: { dog: {} } }));

  expect(layOutBlocks(ownEntries, DAY)).toMatchObject([createInterval(60, 85)]);
});

test('splits a day-long chain into a block for each half hour', () => {
  const entries = Array.from({ length: 288 }, (_, index) => createEntry(index * 5, index * 5 + 60));

  expect(layOutBlocks(entries, DAY)).toHaveLength(48);
});

test.each([
  ['one clipped entry', [createEntry(-10, 20)], createInterval(-10, 20)],
  ['two short entries', [createEntry(40, 45), createEntry(45, 50)], createInterval(40, 50)],
  [
    'a chain that continues',
    [createEntry(0, 60), createEntry(5, 60), createEntry(30, 60)],
    createInterval(0, 30),
  ],
])('returns the planned interval of %s', (_name, entries, expectedInterval) => {
  expect(getPlannedInterval(layOutBlocks(entries, DAY)[0])).toEqual(expectedInterval);
});

describe('for any entries', () => {
  function assertProperty(assertLayout, minDurationMin = 5) {
    const entryArbitrary = fc
      .tuple(
        fc.integer({ min: 0, max: 600 }),
        fc.integer({ min: minDurationMin, max: 60 }),
        fc.constantFrom('overlap', 'conflict', 'none', 'none'),
      )
      .map(([startMin, durationMin, level]) =>
        createEntry(startMin, startMin + durationMin, level),
      );
    fc.assert(
      fc.property(fc.array(entryArbitrary, { maxLength: 60, size: 'max' }), entries => {
        assertLayout(layOutBlocks(entries, DAY), entries);
      }),
      { seed: 20270108 },
    );
  }

  test('every entry is in a block', () => {
    assertProperty((blocks, entries) => {
      expect(new Set(blocks.flatMap(block => block.entries)).size).toBe(entries.length);
    });
  });

  test('no block is shorter than the minimum', () => {
    assertProperty(blocks => {
      expect(blocks.filter(block => block.endMs - block.startMs < MIN_BLOCK_DURATION_MS)).toEqual(
        [],
      );
    });
  });

  test('the blocks do not intersect', () => {
    assertProperty(blocks => {
      expect(blocks.slice(1).filter((block, index) => block.startMs < blocks[index].endMs)).toEqual(
        [],
      );
    });
  });

  test('the blocks with a conflict cover exactly the times of the conflicting entries', () => {
    const hasConflict = entry => entry.conflictLevel !== 'none';

    assertProperty((blocks, entries) => {
      expect(mergeIntervals(blocks.filter(block => hasConflict(block.entries[0])))).toEqual(
        mergeIntervals(entries.filter(hasConflict)),
      );
    }, MIN_BLOCK_DURATION_MS / MINUTE_MS);
  });
});
