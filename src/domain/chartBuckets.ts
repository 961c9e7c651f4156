import { endOfMonth } from 'date-fns/endOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { addDaysToDate, formatLocalDate, parseLocalDate } from './dates';
import type { ChartPeriod } from './types';

const BUCKET_COUNTS: Record<ChartPeriod, number> = {
  '1W': 7,
  '1M': 30,
  '6M': 26,
  '1Y': 12,
};

function getEarlierEndDate(
  period: ChartPeriod,
  today: string,
  bucketOffset: number,
): string {
  if (period === '1Y') {
    return formatLocalDate(
      endOfMonth(subMonths(parseLocalDate(today), bucketOffset)),
    );
  }
  return addDaysToDate(today, -bucketOffset * (period === '6M' ? 7 : 1));
}

/** Returns the date of the first point of `period`. */
export function getPeriodStartDate(period: ChartPeriod, today: string): string {
  return getEarlierEndDate(period, today, BUCKET_COUNTS[period] - 1);
}

/** Returns the dates of a chart's points, oldest first. The last one is `today`. */
export function getBucketEndDates(
  period: ChartPeriod,
  today: string,
): string[] {
  const earlierCount = BUCKET_COUNTS[period] - 1;
  const earlierDates = Array.from({ length: earlierCount }, (_, index) =>
    getEarlierEndDate(period, today, earlierCount - index),
  );
  return [...earlierDates, today];
}
