/** A calendar date, `YYYY-MM-DD`. */
export type Day = string;
/** ISO 8601 in UTC with milliseconds, so that instants sort as text. */
export type Instant = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2999-12-31';
export const ALL_DAYS: DayRange = { from: FIRST_DAY, to: LAST_DAY };
export const DAY_MS = 86_400_000;

const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isDay(text: string): boolean {
  if (!DAY_PATTERN.test(text) || !isWithin(text, ALL_DAYS)) return false;
  return text.slice(8) <= '28' || shiftDay(`${text.slice(0, 8)}01`, Number(text.slice(8)) - 1) === text;
}

export function isWithin(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

export function instantAt(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function shiftDay(day: Day, days: number): Day {
  return instantAt(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The later of two days, or of two instants. */
export function later(first: string, second: string): string {
  return first > second ? first : second;
}

/** Orders days, instants and ids, for `sort`. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

let lastZone: { name: string; format: Intl.DateTimeFormat } | undefined;

function dayFormat(timeZone: string): Intl.DateTimeFormat | null {
  if (lastZone?.name === timeZone) return lastZone.format;
  try {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    lastZone = { name: timeZone, format: new Intl.DateTimeFormat('en-US', options) };
    return lastZone.format;
  } catch {
    return null;
  }
}

export function isTimeZone(name: string): boolean {
  return dayFormat(name) !== null;
}

/** The calendar date in a zone. Hermes rejects some valid zone names; the phone's own zone then stands in. */
export function dayIn(timeZone: string, epochMs: number): Day {
  const format = dayFormat(timeZone);
  if (!format) return instantAt(epochMs - new Date(epochMs).getTimezoneOffset() * 60_000).slice(0, 10);
  const [month, day, year] = format.format(epochMs).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}
