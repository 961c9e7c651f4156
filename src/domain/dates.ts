import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

/** Returns the local calendar day of `instant` as yyyy-MM-dd. */
export function formatLocalDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the local calendar day of the ISO 8601 `timestamp` as yyyy-MM-dd. */
export function getDateOfTimestamp(timestamp: string): string {
  return formatLocalDate(new Date(timestamp));
}

/** Returns the start of the yyyy-MM-dd `date` in the local time zone. */
export function parseLocalDate(date: string): Date {
  return parseISO(date);
}

export function isValidDate(date: string): boolean {
  return DATE_PATTERN.test(date) && isValid(parseLocalDate(date));
}

export function getYearOfDate(date: string): number {
  return Number(date.slice(0, 4));
}

export function getFirstDateOfYear(year: number): string {
  return `${year}-01-01`;
}

export function getLastDateOfYear(year: number): string {
  return `${year}-12-31`;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(
    parseLocalDate(endDate),
    parseLocalDate(startDate),
  );
}
