import type { Language } from '../domain/preferences';
import { createAmountFormatter, type AmountFormatter } from './amountFormatter';
import { createDateFormatter, type DateFormatter } from './dateFormatter';

interface FormatterOptions {
  language: Language;
  regionCode: string;
  currencyCode: string;
}

export interface Formatter extends AmountFormatter, DateFormatter {
  language: Language;
}

/** Formats for the app language combined with the device region, such as de-CH. */
export function createFormatter({
  language,
  regionCode,
  currencyCode,
}: FormatterOptions): Formatter {
  const locale = `${language}-${regionCode}`;
  return {
    language,
    ...createAmountFormatter(language, locale, currencyCode),
    ...createDateFormatter(language, locale),
  };
}
