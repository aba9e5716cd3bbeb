/**
 * Swedish days and hours, whatever the zone of the phone or server. A day is `YYYY-MM-DD`.
 *
 * The EU's summer time rule is written out because Hermes on iOS cannot take a formatted date
 * apart reliably. A test holds it against the time zone database.
 */

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

function clockChangeMs(year: number, month: 'march' | 'october'): number {
  const lastOfMonth = new Date(Date.UTC(year, month === 'march' ? 2 : 9, 31, 1));
  return lastOfMonth.getTime() - lastOfMonth.getUTCDay() * DAY_MS;
}

function offsetMs(instantMs: number): number {
  const year = new Date(instantMs).getUTCFullYear();
  const isSummer =
    instantMs >= clockChangeMs(year, 'march') && instantMs < clockChangeMs(year, 'october');
  return (isSummer ? 2 : 1) * HOUR_MS;
}

/** "2027-07-01 14:05", which reads the same in every language. */
export function swedishDayAndTime(instant: Date | string): string {
  const instantMs = new Date(instant).getTime();
  return new Date(instantMs + offsetMs(instantMs)).toISOString().slice(0, 16).replace('T', ' ');
}

export function swedishDay(instant: Date | string): string {
  return swedishDayAndTime(instant).slice(0, 10);
}

/**
 * The instant when Swedish clocks show `hour` on `day`. An hour that is skipped in spring gives the
 * next one, and an hour that is repeated in autumn gives its first.
 */
export function swedishInstant(day: string, hour = 0): Date {
  const wallClockMs = Date.parse(day) + hour * HOUR_MS;
  return new Date(wallClockMs - offsetMs(wallClockMs - 2 * HOUR_MS));
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Every day from `first` through `last`. */
export function daysThrough(first: string, last: string): string[] {
  const length = (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;
  return Array.from({ length }, (_, index) => addDays(first, index));
}

export function isDay(text: string): boolean {
  return (
    /^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
  );
}
