import type { OutingCounts } from '../types/api';

export function countOutings({ calmCount, overlappedCount }: OutingCounts): number {
  return calmCount + overlappedCount;
}
