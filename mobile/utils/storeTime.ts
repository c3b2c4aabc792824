/** An ISO 8601 timestamp, or epoch milliseconds. */
export type Instant = string | number;

interface WallClock {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:MM`. */
  time: string;
}

// Creating a formatter takes milliseconds on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns what a clock in `timeZone` shows at `instant`, whatever the phone's time zone. */
export function getWallClock(instant: Instant, timeZone: string): WallClock {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.split(/\D+/);
  // With `hour12: false`, some engines write the hour after midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}
