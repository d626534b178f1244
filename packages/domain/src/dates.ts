import { DAY_MS, MINUTE_MS } from './limits';

const EARLIEST_ZONE_OFFSET_MINUTES = 14 * 60;

/** The instant as ISO 8601 at the given offset east of UTC, such as 2027-01-06T23:30:00.000+09:00. */
export function instantAtOffset(epochMs: number, offsetMinutes: number): string {
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** The instant as this device's wall clock shows it. */
export function localInstant(epochMs: number): string {
  return instantAtOffset(epochMs, -new Date(epochMs).getTimezoneOffset());
}

/** The date where the instant was recorded, which is the same on every device. */
export function calendarDateOf(instant: string): string {
  return instant.slice(0, 10);
}

export function localDate(epochMs: number): string {
  return calendarDateOf(localInstant(epochMs));
}

/** The latest date that it is anywhere, so a newborn is accepted whatever the server's zone. */
export function latestDateOnEarth(epochMs: number): string {
  return calendarDateOf(instantAtOffset(epochMs, EARLIEST_ZONE_OFFSET_MINUTES));
}

export function daysBetween(fromDate: string, toDate: string): number {
  return Math.round((Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS);
}
