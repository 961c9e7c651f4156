import { convertToAsciiDigits } from '../domain/digits';
import { isRightToLeftLanguage, type Language } from '../domain/preferences';
import { isolateLeftToRight } from './bidirectionalText';

export interface AmountFormatter {
  currencyCode: string;
  currencySymbol: string;
  isSymbolBeforeNumber: boolean;
  decimalSeparator: string;
  /** Signed, with the currency symbol: −€1,250.00. */
  formatAmount(amountMinor: number): string;
  /** Like `formatAmount`, with a plus sign on a positive value. */
  formatAmountChange(amountMinor: number): string;
  /** Signed, without the currency symbol, for table cells: −1,250.00. */
  formatTableAmount(amountMinor: number): string;
  /** The unsigned text that `parseAmountMinor` reads back, for an input. */
  formatAmountInput(amountMinor: number): string;
  /** A count or another plain number, with at most two decimals. */
  formatNumber(value: number): string;
}

const MINUS_SIGN = '−';
// Right-to-left text would show US$ as $US.
const LATIN_SYMBOL_PATTERN = /[A-Z]+[$£¥]/;
const NUMBER_PATTERN = /\d([\d.,'’\s]*\d)?/;

// Hermes on iOS ignores numberingSystem, so Arabic digits are replaced afterwards.
function createNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): (value: number) => string {
  const numberFormat = new Intl.NumberFormat(locale, options);
  return value =>
    convertToAsciiDigits(numberFormat.format(value))
      .replace(/\u066B/g, '.')
      .replace(/\u066C/g, ',');
}

export function createAmountFormatter(
  language: Language,
  locale: string,
  currencyCode: string,
): AmountFormatter {
  const currencyOptions = {
    style: 'currency',
    currency: currencyCode,
  } as const;
  const hasDecimals =
    new Intl.NumberFormat(locale, currencyOptions).resolvedOptions()
      .maximumFractionDigits !== 0;

  function createMagnitudeFormat(
    options: Intl.NumberFormatOptions,
  ): (amountMinor: number) => string {
    const formatWhole = createNumberFormat(locale, {
      ...options,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    const formatDecimal = createNumberFormat(locale, {
      ...options,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    return amountMinor => {
      const hundredths = Math.abs(amountMinor) % 100;
      const wholeAmount = (Math.abs(amountMinor) - hundredths) / 100;
      if (!hasDecimals && hundredths === 0) {
        return formatWhole(wholeAmount);
      }
      // A large total divided by 100 is inexact, so its hundredths are inserted as text.
      return formatDecimal(wholeAmount).replace(
        /00(?=\D*$)/,
        String(hundredths).padStart(2, '0'),
      );
    };
  }

  function addSign(
    text: string,
    amountMinor: number,
    positiveSign = '',
  ): string {
    const nonNegativeSign = amountMinor > 0 ? positiveSign : '';
    const sign = amountMinor < 0 ? MINUS_SIGN : nonNegativeSign;
    if (!isRightToLeftLanguage(language)) {
      return sign + text;
    }
    return text
      .replace(NUMBER_PATTERN, digits => isolateLeftToRight(sign + digits))
      .replace(LATIN_SYMBOL_PATTERN, isolateLeftToRight);
  }

  const formatWithSymbol = createMagnitudeFormat(currencyOptions);
  const formatWithoutSymbol = createMagnitudeFormat({});
  const formatNumber = createNumberFormat(locale, { maximumFractionDigits: 2 });
  const sampleAmount = formatWithSymbol(100).replace(/\p{Cf}/gu, '');

  return {
    currencyCode,
    currencySymbol: sampleAmount.replace(NUMBER_PATTERN, '').trim(),
    isSymbolBeforeNumber: !/^\d/.test(sampleAmount),
    decimalSeparator: formatNumber(1.5).charAt(1),
    formatAmount: amountMinor =>
      addSign(formatWithSymbol(amountMinor), amountMinor),
    formatAmountChange: amountMinor =>
      addSign(formatWithSymbol(amountMinor), amountMinor, '+'),
    formatTableAmount: amountMinor =>
      addSign(formatWithoutSymbol(amountMinor), amountMinor),
    formatAmountInput: formatWithoutSymbol,
    formatNumber,
  };
}
