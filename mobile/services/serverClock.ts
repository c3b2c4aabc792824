// Smaller differences are network latency, and applying them would make countdowns stutter.
const MIN_CORRECTION_MS = 1000;

let offsetMs = 0;

/** Aligns `getServerTime` with `serverTime`, an ISO 8601 timestamp that has just arrived. */
export function synchronizeClock(serverTime: string): void {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) {
    offsetMs = measuredOffsetMs;
  }
}

/** The server's current time in epoch milliseconds, whatever the phone's clock says. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
