/** The half-open interval [startMs, endMs), in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Intervals that only touch do not intersect. */
export function hasIntersection(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** The two intervals must intersect. */
export function getIntersection(first: Interval, second: Interval): Interval {
  return {
    startMs: Math.max(first.startMs, second.startMs),
    endMs: Math.min(first.endMs, second.endMs),
  };
}

/** Extends both ends by paddingMs. */
export function padInterval({ startMs, endMs }: Interval, paddingMs: number): Interval {
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs };
}

export function compareStarts(first: Interval, second: Interval): number {
  return first.startMs - second.startMs;
}

/** Returns the union of intervals as disjoint intervals, sorted by startMs. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of [...intervals].sort(compareStarts)) {
    const last = merged.at(-1);
    if (last && startMs <= last.endMs) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** Returns the parts of interval outside excluded, which must be disjoint and sorted by startMs. */
export function subtractIntervals(interval: Interval, excluded: readonly Interval[]): Interval[] {
  const parts: Interval[] = [];
  let { startMs } = interval;
  for (const other of excluded) {
    if (other.endMs > startMs && other.startMs < interval.endMs) {
      parts.push({ startMs, endMs: other.startMs });
      startMs = other.endMs;
    }
  }
  parts.push({ startMs, endMs: interval.endMs });
  return parts.filter(part => part.startMs < part.endMs);
}

/** Returns consecutive intervals of at most maxDurationMs that cover interval. */
export function splitInterval({ startMs, endMs }: Interval, maxDurationMs: number): Interval[] {
  return Array.from({ length: Math.ceil((endMs - startMs) / maxDurationMs) }, (_, index) => ({
    startMs: startMs + index * maxDurationMs,
    endMs: Math.min(endMs, startMs + (index + 1) * maxDurationMs),
  }));
}

export function containsInstant({ startMs, endMs }: Interval, instantMs: number): boolean {
  return startMs <= instantMs && instantMs < endMs;
}
