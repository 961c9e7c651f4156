import { setTimeZone } from '../../test/setTimeZone';
import {
  addDaysToDate,
  countDaysBetween,
  formatLocalDate,
  isValidDate,
  parseLocalDate,
} from './dates';

test('formatLocalDate uses the local day at 00:30 in Istanbul', () => {
  setTimeZone('Europe/Istanbul');
  expect(formatLocalDate(new Date('2026-12-31T21:30:00Z'))).toBe('2027-01-01');
});

test.each([
  ['America/Mexico_City', '2027-01-01'],
  ['Europe/Madrid', '2027-01-01'],
  ['America/Santiago', '2026-09-06'],
])('parseLocalDate keeps the calendar day in %s on %s', (timeZone, date) => {
  setTimeZone(timeZone);
  expect(formatLocalDate(parseLocalDate(date))).toBe(date);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['2027-01-01T00:00', false],
  ['', false],
])('isValidDate(%j) is %s', (date, expectedResult) => {
  expect(isValidDate(date)).toBe(expectedResult);
});

test('countDaysBetween counts whole days across a clock change', () => {
  setTimeZone('Europe/Berlin');
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});

test('addDaysToDate crosses a year boundary', () => {
  expect(addDaysToDate('2027-01-01', -1)).toBe('2026-12-31');
});
