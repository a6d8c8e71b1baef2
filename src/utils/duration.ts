export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a running timer: "0:00", "8:24", "1:02:05". A negative duration counts as zero. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats in the largest whole unit: "12 min", "9 h", "3 d". A negative duration counts as zero. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) {
    return `${Math.floor(durationMs / DAY_MS)} d`;
  }
  if (durationMs >= HOUR_MS) {
    return `${Math.floor(durationMs / HOUR_MS)} h`;
  }
  return `${Math.floor(Math.max(0, durationMs) / MINUTE_MS)} min`;
}
