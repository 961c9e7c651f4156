import { setTimeZone } from '../../test/setTimeZone';
import { getBucketEndDates } from './chartBuckets';

test('1W lists each day once across the clock change in Berlin', () => {
  setTimeZone('Europe/Berlin');
  expect(getBucketEndDates('1W', '2026-10-28')).toEqual([
    '2026-10-22',
    '2026-10-23',
    '2026-10-24',
    '2026-10-25',
    '2026-10-26',
    '2026-10-27',
    '2026-10-28',
  ]);
});

test.each([
  ['1M', 30, '2027-02-09'],
  ['6M', 26, '2026-09-16'],
  ['1Y', 12, '2026-04-30'],
] as const)('%s has %i dates from %s to today', (period, count, firstDate) => {
  const dates = getBucketEndDates(period, '2027-03-10');
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    count,
    firstDate,
    '2027-03-10',
  ]);
});

test('1Y uses the real end of each month when today is the 31st', () => {
  expect(getBucketEndDates('1Y', '2028-03-31').slice(-5)).toEqual([
    '2027-11-30',
    '2027-12-31',
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
  ]);
});
