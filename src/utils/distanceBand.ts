import type { DistanceBand } from '../types/api';

/** The no-break space keeps the unit on the line of its number. */
export function formatMeters(distance: number | string): string {
  return `${distance}\u00a0m`;
}

/** The distance within which a dog is nearby. */
export const RANGE_LABEL = formatMeters(500);

export const DISTANCE_BAND_LABELS: Record<DistanceBand, string> = {
  under100: `under ${formatMeters(100)}`,
  '100to300': formatMeters('100–300'),
  '300to500': formatMeters('300–500'),
  over500: `over ${RANGE_LABEL}`,
};

const BANDS_NEAREST_FIRST = Object.keys(DISTANCE_BAND_LABELS);

export function compareDistanceBands(first: DistanceBand, second: DistanceBand): number {
  return BANDS_NEAREST_FIRST.indexOf(first) - BANDS_NEAREST_FIRST.indexOf(second);
}

export function isInRange(band: DistanceBand): boolean {
  return band !== 'over500';
}
