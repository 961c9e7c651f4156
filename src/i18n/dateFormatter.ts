import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseLocalDate } from '../domain/dates';
import type { Language } from '../domain/preferences';

/** Each function takes a yyyy-MM-dd date. */
export interface DateFormatter {
  /** 14 Jun 2027 */
  formatDate(date: string): string;
  /** 14 June 2027 */
  formatLongDate(date: string): string;
  /** 14 Jun */
  formatDayAndMonth(date: string): string;
  /** Jun */
  formatMonth(date: string): string;
}

interface DatePatterns {
  date: string;
  longDate: string;
  dayAndMonth: string;
}

const DAY_FIRST: DatePatterns = {
  date: 'd MMM y',
  longDate: 'd MMMM y',
  dayAndMonth: 'd MMM',
};
const MONTH_FIRST: DatePatterns = {
  date: 'MMM d, y',
  longDate: 'MMMM d, y',
  dayAndMonth: 'MMM d',
};
const YEAR_FIRST: DatePatterns = {
  date: 'y年M月d日',
  longDate: 'y年M月d日',
  dayAndMonth: 'M月d日',
};

const MONTH_FIRST_LOCALES = ['en-US', 'en-CA', 'en-PH'];

const CONVENTIONS: Record<Language, [Locale, DatePatterns]> = {
  tr: [tr, DAY_FIRST],
  en: [enUS, DAY_FIRST],
  de: [de, { date: 'd. MMM y', longDate: 'd. MMMM y', dayAndMonth: 'd. MMM' }],
  fr: [fr, DAY_FIRST],
  es: [es, { ...DAY_FIRST, longDate: "d 'de' MMMM 'de' y" }],
  it: [it, DAY_FIRST],
  ru: [ru, DAY_FIRST],
  ja: [ja, YEAR_FIRST],
  zh: [zhCN, YEAR_FIRST],
  ar: [ar, DAY_FIRST],
};

export function createDateFormatter(
  language: Language,
  locale: string,
): DateFormatter {
  const [dateLocale, languagePatterns] = CONVENTIONS[language];
  const patterns = MONTH_FIRST_LOCALES.includes(locale)
    ? MONTH_FIRST
    : languagePatterns;
  const formatWithPattern = (date: string, pattern: string): string =>
    format(parseLocalDate(date), pattern, { locale: dateLocale });
  return {
    formatDate: date => formatWithPattern(date, patterns.date),
    formatLongDate: date => formatWithPattern(date, patterns.longDate),
    formatDayAndMonth: date => formatWithPattern(date, patterns.dayAndMonth),
    formatMonth: date => formatWithPattern(date, 'LLL'),
  };
}
