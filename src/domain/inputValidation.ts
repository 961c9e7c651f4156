// The checks that the database layer applies to every write. Forms report the
// same limits at their fields before a write starts.

import { getYearOfDate, isValidDate } from './dates';
import { LedgerError } from './ledgerError';
import {
  MAX_AMOUNT_MINOR,
  MAX_COMPANY_NAME_LENGTH,
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_DOCUMENT_NUMBER_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_TAX_NUMBER_LENGTH,
} from './limits';
import type { CustomerInput, TransactionInput } from './types';

export function createInvalidInputError(
  field: string,
  requirement: string,
): LedgerError {
  return new LedgerError('invalidInput', `${field} must ${requirement}`, {
    field,
  });
}

function parseOptionalText(
  field: string,
  text: string | null | undefined,
  maxLength: number,
): string | null {
  const trimmedText = text?.trim() ?? '';
  if (trimmedText.length > maxLength) {
    throw createInvalidInputError(
      field,
      `have at most ${maxLength} characters, received ${trimmedText.length}`,
    );
  }
  return trimmedText === '' ? null : trimmedText;
}

function parseName(name: string, maxLength: number): string {
  const trimmedName = parseOptionalText('name', name, maxLength);
  if (trimmedName === null) {
    throw createInvalidInputError('name', 'not be blank');
  }
  return trimmedName;
}

export function parseCompanyName(name: string): string {
  return parseName(name, MAX_COMPANY_NAME_LENGTH);
}

export function assertCurrencyCode(currencyCode: string): void {
  if (!/^[A-Z]{3}$/.test(currencyCode)) {
    throw createInvalidInputError(
      'currencyCode',
      `be three capital letters, received "${currencyCode}"`,
    );
  }
}

export function assertSignedAmount(amountMinor: number): void {
  if (!Number.isInteger(amountMinor)) {
    throw createInvalidInputError(
      'amountMinor',
      `be an integer, received ${amountMinor}`,
    );
  }
  if (Math.abs(amountMinor) > MAX_AMOUNT_MINOR) {
    throw new LedgerError(
      'amountLimitExceeded',
      `amountMinor must not exceed ${MAX_AMOUNT_MINOR}, received ${amountMinor}`,
    );
  }
}

export function assertDateInOpenYear(date: string, openYear: number): void {
  if (!isValidDate(date)) {
    throw createInvalidInputError('date', `be yyyy-MM-dd, received "${date}"`);
  }
  if (getYearOfDate(date) !== openYear) {
    throw new LedgerError(
      'dateOutsideOpenYear',
      `date must be in openYear ${openYear}, received ${date}`,
      { openYear },
    );
  }
}

export function parseCustomerInput(
  input: CustomerInput,
): Required<CustomerInput> {
  return {
    name: parseName(input.name, MAX_CUSTOMER_NAME_LENGTH),
    phone: parseOptionalText('phone', input.phone, MAX_PHONE_LENGTH),
    email: parseOptionalText('email', input.email, MAX_EMAIL_LENGTH),
    taxNumber: parseOptionalText(
      'taxNumber',
      input.taxNumber,
      MAX_TAX_NUMBER_LENGTH,
    ),
    note: parseOptionalText('note', input.note, MAX_NOTE_LENGTH),
  };
}

export function parseTransactionInput(
  { type, amountMinor, date, description, documentNumber }: TransactionInput,
  openYear: number,
): Required<TransactionInput> {
  assertSignedAmount(amountMinor);
  if (amountMinor === 0 || (amountMinor < 0 && type !== 'openingBalance')) {
    throw createInvalidInputError(
      'amountMinor',
      `be positive, or negative for openingBalance, received ${amountMinor}`,
    );
  }
  assertDateInOpenYear(date, openYear);
  return {
    type,
    amountMinor,
    date,
    description: parseOptionalText(
      'description',
      description,
      MAX_DESCRIPTION_LENGTH,
    ),
    documentNumber: parseOptionalText(
      'documentNumber',
      documentNumber,
      MAX_DOCUMENT_NUMBER_LENGTH,
    ),
  };
}
