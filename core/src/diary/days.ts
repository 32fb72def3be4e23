import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

// A day is "YYYY-MM-DD" and a clock time "HH:mm". Both sort as strings.
const DAY_FORMAT = 'yyyy-MM-dd';

/** Noon of that day on this machine's clock, for calendar arithmetic and formatting. */
export function dayToDate(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

let lastZoned = { key: '', date: new Date(0) };

/** Converting is slow, and one instant is usually asked about several times in a row. */
function zoned(instant: string | Date, timeZone: string): Date {
  const date = new Date(instant);
  const key = `${date.getTime()} ${timeZone}`;
  if (key !== lastZoned.key) lastZoned = { key, date: toZonedTime(date, timeZone) };
  return lastZoned.date;
}

export function localDay(instant: string | Date, timeZone: string): string {
  return lightFormat(zoned(instant, timeZone), DAY_FORMAT);
}

export function localClock(instant: string | Date, timeZone: string): string {
  return lightFormat(zoned(instant, timeZone), 'HH:mm');
}

export function instantAt(day: string, clock: string, timeZone: string): string {
  return fromZonedTime(`${day}T${clock}:00`, timeZone).toISOString();
}

export function shiftDay(day: string, days: number): string {
  return lightFormat(addDays(dayToDate(day), days), DAY_FORMAT);
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

export function daysFrom(first: string, count: number): string[] {
  return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}

/** 0 is Sunday. */
export function weekdayOf(day: string): number {
  return dayToDate(day).getDay();
}

export function mondayOf(day: string): string {
  return shiftDay(day, -((weekdayOf(day) + 6) % 7));
}
