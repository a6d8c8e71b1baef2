import type { Interval } from '../../utils/intervals';
import { MIN_BLOCK_DURATION_MS } from '../../utils/timelineLayout';

export const GUTTER_WIDTH = 60;
/** Two lines of text at this scale fill the shortest block. */
export const MAX_TIMELINE_FONT_SCALE = 1.3;

/** Exceeds a touch target, and fits three lines of text at 100%. */
const MIN_BLOCK_HEIGHT = 54;
export const POINTS_PER_MS = MIN_BLOCK_HEIGHT / MIN_BLOCK_DURATION_MS;

export function getVerticalOffset(instantMs: number, day: Interval): number {
  return Math.round((instantMs - day.startMs) * POINTS_PER_MS);
}

export function getFrame({ startMs, endMs }: Interval, day: Interval) {
  const top = getVerticalOffset(startMs, day);
  return { top, height: getVerticalOffset(endMs, day) - top };
}

/** Leaves a seam between consecutive blocks. */
export function getBlockFrame(block: Interval, day: Interval) {
  const { top, height } = getFrame(block, day);
  return { top: top + 1, height: height - 2 };
}
