const MAX_BAR_WIDTH = 100;
const METERS_PER_KILOMETER = 1000;

/** Returns the longest bar of 1, 2 or 5 times a power of ten meters that fits MAX_BAR_WIDTH. */
export function computeScaleBar(metersPerPoint: number): { width: number; label: string } {
  const maxLengthM = metersPerPoint * MAX_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find(factor => factor * magnitude <= maxLengthM) ?? 1);
  return {
    width: lengthM / metersPerPoint,
    label: lengthM < METERS_PER_KILOMETER ? `${lengthM} m` : `${lengthM / METERS_PER_KILOMETER} km`,
  };
}
