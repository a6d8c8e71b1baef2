import type { DistanceBand } from '../types/api';

export const DISTANCE_BAND_LABELS: Record<DistanceBand, string> = {
  under100: 'under 100 m',
  '100to300': '100–300 m',
  '300to500': '300–500 m',
  over500: 'over 500 m',
};

const BANDS_NEAREST_FIRST = Object.keys(DISTANCE_BAND_LABELS);

export function compareDistanceBands(first: DistanceBand, second: DistanceBand): number {
  return BANDS_NEAREST_FIRST.indexOf(first) - BANDS_NEAREST_FIRST.indexOf(second);
}

export function isInRange(band: DistanceBand): boolean {
  return band !== 'over500';
}
