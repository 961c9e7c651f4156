import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  formatLocalDate,
  getFirstDateOfYear,
  getLastDateOfYear,
  getYearOfDate,
  parseLocalDate,
} from './dates';

/** Both ends are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function clampDateToYear(date: string, year: number): string {
  if (getYearOfDate(date) === year) {
    return date;
  }
  return getYearOfDate(date) < year
    ? getFirstDateOfYear(year)
    : getLastDateOfYear(year);
}

export function getYearRange(year: number): DateRange {
  return {
    fromDate: getFirstDateOfYear(year),
    toDate: getLastDateOfYear(year),
  };
}

/** Returns the calendar month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: string, monthOffset: number): DateRange {
  const dayInMonth = addMonths(parseLocalDate(date), monthOffset);
  return {
    fromDate: formatLocalDate(startOfMonth(dayInMonth)),
    toDate: formatLocalDate(endOfMonth(dayInMonth)),
  };
}

/** Moves the other end along when the changed end passes it. */
export function changeRangeEnd(
  range: DateRange,
  end: keyof DateRange,
  date: string,
): DateRange {
  const changedRange = { ...range, [end]: date };
  return changedRange.fromDate <= changedRange.toDate
    ? changedRange
    : { fromDate: date, toDate: date };
}
