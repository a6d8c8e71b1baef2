/** A response's Date header, and the device times around its request, in epoch milliseconds. */
export interface ClockSample {
  serverDate: number;
  sentAt: number;
  receivedAt: number;
}

// The Date header is truncated to the second, and the server refreshes it once per second.
const MAX_DATE_HEADER_LAG_MS = 2_000;

/**
 * Returns server time minus device time. A sample only bounds the offset, so currentOffsetMs
 * stands until a sample contradicts it. That keeps timers from jittering with each response.
 */
export function estimateClockOffset(currentOffsetMs: number, sample: ClockSample): number {
  const minOffsetMs = sample.serverDate - sample.receivedAt;
  const maxOffsetMs = sample.serverDate + MAX_DATE_HEADER_LAG_MS - sample.sentAt;
  const isPossible = (offsetMs: number) => offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs;
  return [currentOffsetMs, 0].find(isPossible) ?? Math.round((minOffsetMs + maxOffsetMs) / 2);
}

/** Converts a device time in epoch milliseconds to an RFC 3339 instant on the server's clock. */
export function toServerInstant(deviceTime: number, clockOffsetMs: number): string {
  return new Date(deviceTime + clockOffsetMs).toISOString();
}
