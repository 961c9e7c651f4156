import { string, type StringSchema } from 'yup';
import type { AmountErrorCode } from '../amountInput';
import type { ErrorDetails } from '../appError';
import { getYearOfDate } from '../dates';
import { normalizeCustomerName } from '../textNormalization';

export type FormErrorCode =
  | AmountErrorCode
  | 'nameRequired'
  | 'textTooLong'
  | 'emailInvalid'
  | 'messageRequired'
  | 'dateRequired'
  | 'dateOutsideOpenYear'
  | 'yearMismatch'
  | 'passwordRequired'
  | 'passwordTooShort'
  | 'passwordMismatch';

export type TranslateError = (
  code: FormErrorCode,
  details?: ErrorDetails,
) => string;

export interface LedgerFormContext {
  translateError: TranslateError;
  decimalSeparator: string;
  openYear: number;
}

/** Builds the schema of a text field from a function that returns its error code, or null. */
export function createFieldSchema(
  translateError: TranslateError,
  findErrorCode: (text: string) => FormErrorCode | null,
  details?: ErrorDetails,
): StringSchema<string> {
  return string()
    .defined()
    .test((text, { createError }) => {
      const errorCode = findErrorCode(text);
      return (
        errorCode === null ||
        createError({ message: translateError(errorCode, details) })
      );
    });
}

export function createTextSchema(
  translateError: TranslateError,
  maximum: number,
): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .max(maximum, translateError('textTooLong', { maximum }));
}

export function createNameSchema(
  translateError: TranslateError,
  maximum: number,
): StringSchema<string> {
  return createTextSchema(translateError, maximum).test(
    'visible',
    translateError('nameRequired'),
    name => normalizeCustomerName(name) !== '',
  );
}

/** An empty string is a date that has not been chosen. */
export function createDateSchema({
  translateError,
  openYear,
}: LedgerFormContext): StringSchema<string> {
  return createFieldSchema(
    translateError,
    date => {
      if (date === '') {
        return 'dateRequired';
      }
      return getYearOfDate(date) === openYear ? null : 'dateOutsideOpenYear';
    },
    { openYear },
  );
}
