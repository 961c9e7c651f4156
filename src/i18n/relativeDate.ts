import type { TFunction } from 'i18next';
import { countDaysBetween } from '../domain/dates';
import type { DateFormatter } from './dateFormatter';

const DAYS_PER_MONTH = 30;

/** "Today", "3 days ago" or "4 months ago"; the date itself when it is future or over a year old. */
export function describeRelativeDate(
  t: TFunction,
  formatter: DateFormatter,
  date: string,
  today: string,
): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 0 || dayCount >= 12 * DAYS_PER_MONTH) {
    return formatter.formatDate(date);
  }
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'relativeDate.today' : 'relativeDate.yesterday');
  }
  return dayCount < 2 * DAYS_PER_MONTH
    ? t('relativeDate.daysAgo', { count: dayCount })
    : t('relativeDate.monthsAgo', {
        count: Math.floor(dayCount / DAYS_PER_MONTH),
      });
}
