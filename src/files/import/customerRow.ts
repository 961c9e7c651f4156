import { convertToAsciiDigits } from '../../domain/digits';
import {
  MAX_AMOUNT_MINOR,
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_TAX_NUMBER_LENGTH,
} from '../../domain/limits';
import type { CustomerInput } from '../../domain/types';
import { parseAmountCell, type AmountCellErrorCode } from './amountCell';
import type { AmountColumn, ColumnMapping } from './columnMapping';
import { TEXT_FIELDS, type ImportField, type TextField } from './importFields';
import { getCell, type SheetRow } from './sheet';

export interface SkipCause {
  code:
    | AmountCellErrorCode
    | 'negativeDebitOrCredit'
    | 'textTooLong'
    | 'textUnreadable'
    | 'digitsLost'
    | 'noName'
    | 'duplicate'
    | 'duplicateInFile'
    | 'deletedCustomer'
    | 'totalsRow'
    | 'repeatedHeader'
    | 'extraCells';
  /** The field and the content of the invalid cell. */
  field?: ImportField;
  text?: string;
  maximum?: number;
  firstRowNumber?: number;
}

const MAX_LENGTHS: Record<TextField, number> = {
  name: MAX_CUSTOMER_NAME_LENGTH,
  phone: MAX_PHONE_LENGTH,
  email: MAX_EMAIL_LENGTH,
  taxNumber: MAX_TAX_NUMBER_LENGTH,
  note: MAX_NOTE_LENGTH,
};
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
// A save in a legacy encoding leaves "?" for each letter that it cannot hold.
const MISENCODED_NAME = /\uFFFD|\?{3}|^\?+$/;
// A ruled line or a placeholder, such as "-----".
const PUNCTUATION_ONLY = /^[ !-/:-@[-`{-~–—]+$/;
const SPACING_CHARACTERS = /[\s\p{Cc}]+/gu;

function normalizeFieldText(field: TextField, text: string): string {
  if (field === 'note') {
    return text.replace(/\r\n?/g, '\n');
  }
  const line = text.replace(SPACING_CHARACTERS, ' ').trim();
  // A leading apostrophe is the spreadsheet prefix that marks digits as text.
  return field === 'phone' || field === 'taxNumber'
    ? convertToAsciiDigits(line).replace(/^'/, '')
    : line;
}

export function readTextFields(
  row: SheetRow,
  { columns }: ColumnMapping,
): { customer: CustomerInput } | { cause: SkipCause } {
  const customer: CustomerInput = { name: '' };
  for (const field of TEXT_FIELDS) {
    const cell = getCell(row, columns[field]);
    if (cell === undefined) {
      continue;
    }
    const text = normalizeFieldText(field, cell.text);
    const maximum = MAX_LENGTHS[field];
    if (cell.isError || (field === 'name' && MISENCODED_NAME.test(text))) {
      return { cause: { code: 'textUnreadable', field, text } };
    }
    if (field === 'name' && PUNCTUATION_ONLY.test(text)) {
      return { cause: { code: 'noName' } };
    }
    if (text.length > maximum) {
      return { cause: { code: 'textTooLong', field, maximum } };
    }
    if (field !== 'note' && SCIENTIFIC_NOTATION.test(text)) {
      return { cause: { code: 'digitsLost', field, text } };
    }
    customer[field] = text;
  }
  return { customer };
}

export function readBalance(
  row: SheetRow,
  amountColumns: readonly AmountColumn[],
  isSignInverted: boolean,
): { balanceMinor: number; currencyMark?: string } | { cause: SkipCause } {
  let balanceMinor = 0;
  let currencyMark: string | undefined;
  for (const { field, columnIndex, detection } of amountColumns) {
    const cell = row.cells[columnIndex];
    const result = parseAmountCell(cell, detection?.separator ?? '.');
    if ('errorCode' in result) {
      return { cause: { code: result.errorCode, field, text: cell?.text } };
    }
    // A credit of −140 is a credit in some programs and its reversal in others.
    if ((field === 'debit' || field === 'credit') && result.amountMinor < 0) {
      return {
        cause: { code: 'negativeDebitOrCredit', field, text: cell?.text },
      };
    }
    const isSubtracted = (field === 'credit') !== isSignInverted;
    balanceMinor += isSubtracted ? -result.amountMinor : result.amountMinor;
    if (Math.abs(balanceMinor) > MAX_AMOUNT_MINOR) {
      return { cause: { code: 'amountTooLarge', field, text: cell?.text } };
    }
    currencyMark ??= result.currencyMark;
  }
  return { balanceMinor, currencyMark };
}
