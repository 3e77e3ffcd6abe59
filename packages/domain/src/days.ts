/** A calendar day as `YYYY-MM-DD`. It names the same day in every time zone, and sorts as text. */
export type Day = string;

export const DAY_MS = 86_400_000;
export const EARLIEST_DAY: Day = '1900-01-01';
export const LATEST_DAY: Day = '2199-12-31';

const startOf = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || text < EARLIEST_DAY || text > LATEST_DAY) return false;
  const start = startOf(text);
  // Date.parse rolls 30 February over into March.
  return !Number.isNaN(start) && dayAt(start) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayAt(startOf(day) + count * DAY_MS);
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return (startOf(to) - startOf(from)) / DAY_MS;
}

/** 0 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(startOf(day)).getUTCDay();
}

/** 1 for 1 January. */
export function dayOfYear(day: Day): number {
  return daysBetween(`${day.slice(0, 4)}-01-01`, day) + 1;
}

/** The day that an instant falls on by this device's own clock. */
export function localDay(instant: Date): Day {
  return dayAt(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/** Noon of a day on this device, for date pickers and formatters. No clock change skips noon. */
export function localNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}
