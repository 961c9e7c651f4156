import { normalizeNumericText } from './digits';
import { MAX_AMOUNT_MINOR } from './limits';

export type AmountErrorCode =
  | 'amountRequired'
  | 'amountInvalid'
  | 'amountNotPositive'
  | 'amountGroupingInvalid'
  | 'amountTooManyDecimals'
  | 'amountTooLarge';

export type AmountParseResult =
  { amountMinor: number } | { errorCode: AmountErrorCode };

const ARABIC_DECIMAL_SEPARATOR = '\u066B';
const SEPARATORS = /[.,\u066B]/g;
// Groups of three, or the Indian groups of two before a last group of three.
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([.,])(\d{3}\1)*\d{3}$|^[1-9]\d?([.,])(\d{2}\3)+\d{3}$/;

/** Returns the index of the decimal separator, or -1 when every separator is grouping. */
function findDecimalIndex(text: string, decimalSeparator: string): number {
  const separators = text.match(SEPARATORS) ?? [];
  const lastSeparator = separators[separators.length - 1];
  if (lastSeparator === undefined) {
    return -1;
  }
  const index = text.lastIndexOf(lastSeparator);
  if (text.indexOf(lastSeparator) !== index) {
    return -1;
  }
  const isSingleGroupSeparator =
    separators.length === 1 &&
    text.length - index - 1 === 3 &&
    lastSeparator !== decimalSeparator &&
    lastSeparator !== ARABIC_DECIMAL_SEPARATOR;
  return isSingleGroupSeparator ? -1 : index;
}

/** Like `parseAmountMinor`, but accepts zero. */
export function parseNonNegativeAmountMinor(
  text: string,
  decimalSeparator: string,
): AmountParseResult {
  const numericText = normalizeNumericText(text);
  if (numericText === '') {
    return { errorCode: 'amountRequired' };
  }
  if (/^[-−][\d.,\u066B]+$/.test(numericText)) {
    return { errorCode: 'amountNotPositive' };
  }
  if (!/^[\d.,\u066B]+$/.test(numericText) || !/\d/.test(numericText)) {
    return { errorCode: 'amountInvalid' };
  }

  const decimalIndex = findDecimalIndex(numericText, decimalSeparator);
  const integerPart =
    decimalIndex < 0 ? numericText : numericText.slice(0, decimalIndex);
  const fractionPart =
    decimalIndex < 0 ? '' : numericText.slice(decimalIndex + 1);
  if (/\D/.test(integerPart) && !GROUPED_INTEGER.test(integerPart)) {
    return { errorCode: 'amountGroupingInvalid' };
  }
  if (fractionPart.length > 2) {
    return { errorCode: 'amountTooManyDecimals' };
  }

  const amountMinor = Number(
    integerPart.replace(SEPARATORS, '') + fractionPart.padEnd(2, '0'),
  );
  return amountMinor > MAX_AMOUNT_MINOR
    ? { errorCode: 'amountTooLarge' }
    : { amountMinor };
}

/**
 * Parses a positive amount typed with either separator, without rounding.
 * `decimalSeparator` only decides a single separator before three digits.
 */
export function parseAmountMinor(
  text: string,
  decimalSeparator: string,
): AmountParseResult {
  const result = parseNonNegativeAmountMinor(text, decimalSeparator);
  const isZero = 'amountMinor' in result && result.amountMinor === 0;
  return isZero ? { errorCode: 'amountNotPositive' } : result;
}
