import { parseNonNegativeAmountMinor } from '../../domain/amountInput';
import { normalizeNumericText } from '../../domain/digits';
import { MAX_AMOUNT_MINOR } from '../../domain/limits';
import { isCurrencyMark } from './currencyMarks';
import type { Cell } from './sheet';

export type DecimalSeparator = '.' | ',';

export type AmountCellErrorCode =
  | 'amountUnreadable'
  | 'amountSeparatorConflict'
  | 'amountTooManyDecimals'
  | 'amountTooLarge';

type AmountCellResult =
  | { amountMinor: number; currencyMark?: string }
  | { errorCode: AmountCellErrorCode };

interface AmountText {
  /** Digits and separators only. */
  digits: string;
  isNegative: boolean;
  currencyMark?: string;
}

const PLAIN_AMOUNT = /^-?\d[\d.,]*$/;
// Hyphens, dashes, U+2212, and the triangles of Japanese accounts.
const MINUS_SIGNS = /[\u2010-\u2015\u2212\uFE63△▲]/g;
const AFFIXED_AMOUNT = /^(\D*?)([.,]?\d(?:[\d.,\u066B]*\d)?)(\D*)$/;
const SIGN_CHARACTERS = /[-+()]/g;
const NEGATIVE_FORMS = ['-#', '#-', '(#)'];
const POSITIVE_FORMS = ['#', '+#', '#+'];
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// A space groups three digits. Any other gap separates two numbers, as in "415 20".
const TWO_NUMBERS = /\d\s+(?!\d{3}(?!\d))\d|\d\s*\n\s*\d/;
const NOISE_TOLERANCE = 1e-6;

/** Returns null unless `text` is one number with at most one sign and one currency mark. */
function splitAmountText({
  text,
  isError,
  isNotAmount,
}: Cell): AmountText | null {
  if (isError || isNotAmount || TWO_NUMBERS.test(text)) {
    return null;
  }
  if (PLAIN_AMOUNT.test(text)) {
    const isNegative = text.startsWith('-');
    return { digits: isNegative ? text.slice(1) : text, isNegative };
  }
  const numericText = normalizeNumericText(text)
    .replace(MINUS_SIGNS, '-')
    // The dash in "415,-" stands for the decimals and is not a sign.
    .replace(/(\d[.,])-+/, (_, wholePart) => `${wholePart}00`)
    // The full stop in "Fr. 50" belongs to the currency mark.
    .replace(/([^-+(\d.,\p{Sc}])\.(?=\d)/u, '$1')
    // An accounting format shows zero as a dash.
    .replace(/^([^-\d]*)-+([^-\d]*)$/, (_, prefix, end) => `${prefix}0${end}`);
  const [, prefix = '', digits, suffix = ''] =
    AFFIXED_AMOUNT.exec(numericText) ?? [];
  const form = `${prefix}#${suffix}`.replace(/[^-+()#]/g, '');
  const isNegative = NEGATIVE_FORMS.includes(form);
  const marks = [prefix, suffix]
    .map(affix => affix.replace(SIGN_CHARACTERS, ''))
    .filter(mark => mark !== '');
  const isValid =
    digits !== undefined &&
    (isNegative || POSITIVE_FORMS.includes(form)) &&
    marks.every(isCurrencyMark);
  return isValid ? { digits, isNegative, currencyMark: marks[0] } : null;
}

/** "9.000" is 'ambiguous'; "9000" has no separator and yields null. */
function inferSeparator(digits: string): DecimalSeparator | 'ambiguous' | null {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (index < 0 || digits.includes('\u066B')) {
    return null;
  }
  if (AMBIGUOUS_DIGITS.test(digits)) {
    return 'ambiguous';
  }
  const [separator, otherSeparator] =
    digits[index] === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  return digits.indexOf(separator) === index ? separator : otherSeparator;
}

/** Drops floating-point noise, and refuses a real third decimal. */
function convertToMinor(magnitude: number): AmountCellResult {
  const amountMinor = Math.round(magnitude * 100);
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return { errorCode: 'amountTooLarge' };
  }
  const tolerance = Math.max(NOISE_TOLERANCE, 2 * magnitude * Number.EPSILON);
  return Math.abs(magnitude - amountMinor / 100) <= tolerance
    ? { amountMinor }
    : { errorCode: 'amountTooManyDecimals' };
}

function parseDigits(
  digits: string,
  decimalSeparator: DecimalSeparator,
): AmountCellResult {
  const separator = inferSeparator(digits);
  const result = parseNonNegativeAmountMinor(digits, decimalSeparator);
  if ('errorCode' in result && result.errorCode === 'amountGroupingInvalid') {
    return { errorCode: 'amountUnreadable' };
  }
  if (
    separator &&
    separator !== 'ambiguous' &&
    separator !== decimalSeparator
  ) {
    return { errorCode: 'amountSeparatorConflict' };
  }
  if ('amountMinor' in result) {
    return result;
  }
  if (result.errorCode === 'amountTooManyDecimals') {
    // Further decimals can be zeros ("12.5000") or exported floating-point noise.
    return convertToMinor(
      Number(digits.replace(/\D(?=.*\D)/g, '').replace(/\D/, '.')),
    );
  }
  return {
    errorCode:
      result.errorCode === 'amountTooLarge'
        ? 'amountTooLarge'
        : 'amountUnreadable',
  };
}

function applySign(
  result: AmountCellResult,
  isNegative: boolean,
  currencyMark?: string,
): AmountCellResult {
  if ('errorCode' in result) {
    return result;
  }
  // Subtracting from 0 avoids the negative zero that negation produces.
  const amountMinor = isNegative ? 0 - result.amountMinor : result.amountMinor;
  return { amountMinor, currencyMark };
}

/** Parses a signed amount without rounding. An empty cell is zero. */
export function parseAmountCell(
  cell: Cell | undefined,
  decimalSeparator: DecimalSeparator,
): AmountCellResult {
  if (cell === undefined) {
    return { amountMinor: 0 };
  }
  if (cell.value !== undefined) {
    return applySign(convertToMinor(Math.abs(cell.value)), cell.value < 0);
  }
  const amountText = splitAmountText(cell);
  if (amountText === null) {
    return { errorCode: 'amountUnreadable' };
  }
  const { digits, isNegative, currencyMark } = amountText;
  return applySign(
    parseDigits(digits, decimalSeparator),
    isNegative,
    currencyMark,
  );
}

/** Returns what one cell proves about its column's decimal separator, or null for nothing. */
export function getSeparatorEvidence(
  cell: Cell,
): DecimalSeparator | 'ambiguous' | null {
  const amountText = cell.value === undefined && splitAmountText(cell);
  if (!amountText) {
    return null;
  }
  const separator = inferSeparator(amountText.digits);
  if (separator === null || separator === 'ambiguous') {
    return separator;
  }
  return 'amountMinor' in parseDigits(amountText.digits, separator)
    ? separator
    : null;
}

export function isNumericCell(cell: Cell): boolean {
  return (
    cell.value !== undefined ||
    (/\d/.test(normalizeNumericText(cell.text)) &&
      splitAmountText(cell) !== null)
  );
}
