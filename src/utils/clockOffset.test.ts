import { estimateClockOffset } from './clockOffset';

const createSample = serverDate => ({ serverDate, sentAt: 100_900, receivedAt: 101_100 });

test('stays at zero when the resolution of the header explains the difference', () => {
  expect(estimateClockOffset(0, createSample(100_000))).toBe(0);
});

test.each([
  [400_000, 300_000],
  [40_000, -60_000],
])('estimates a header of %i as an offset of %i', (serverDate, expectedOffsetMs) => {
  expect(estimateClockOffset(0, createSample(serverDate))).toBe(expectedOffsetMs);
});

test('keeps an offset that the sample does not contradict', () => {
  expect(estimateClockOffset(300_400, createSample(400_000))).toBe(300_400);
});

test('returns to zero after the device clock is corrected', () => {
  expect(estimateClockOffset(300_000, createSample(101_000))).toBe(0);
});
