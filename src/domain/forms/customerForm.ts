import { object, string, type ObjectSchema } from 'yup';
import {
  parseNonNegativeAmountMinor,
  type AmountParseResult,
} from '../amountInput';
import { getFirstDateOfYear } from '../dates';
import { convertToAsciiDigits } from '../digits';
import {
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_TAX_NUMBER_LENGTH,
} from '../limits';
import {
  applyDirection,
  OWED_DIRECTIONS,
  type OwedDirection,
} from '../owedAmount';
import type { CustomerInput, NewCustomerInput } from '../types';
import {
  createDateSchema,
  createFieldSchema,
  createNameSchema,
  createTextSchema,
  type LedgerFormContext,
} from './fieldSchemas';

// Deliberately loose: addresses may use any script.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export interface CustomerFormValues {
  name: string;
  phone: string;
  email: string;
  taxNumber: string;
  note: string;
  openingAmount: string;
  openingDirection: OwedDirection;
  openingDate: string;
}

function parseOpeningAmount(
  text: string,
  decimalSeparator: string,
): AmountParseResult {
  return parseNonNegativeAmountMinor(text.trim() || '0', decimalSeparator);
}

/** A name that the database has refused as a duplicate. */
export interface RejectedName {
  name: string;
  message: string;
}

export function createCustomerSchema(
  context: LedgerFormContext,
  storedEmail: string | null | undefined,
  rejectedName: RejectedName | null,
): ObjectSchema<CustomerFormValues> {
  const { translateError, decimalSeparator } = context;
  return object({
    name: createNameSchema(translateError, MAX_CUSTOMER_NAME_LENGTH).notOneOf(
      [rejectedName?.name],
      rejectedName?.message,
    ),
    phone: createTextSchema(translateError, MAX_PHONE_LENGTH),
    // An imported address is stored as written, and must not block other edits.
    email: createTextSchema(translateError, MAX_EMAIL_LENGTH).test(
      'format',
      translateError('emailInvalid'),
      email =>
        email === '' || email === storedEmail || EMAIL_PATTERN.test(email),
    ),
    taxNumber: createTextSchema(translateError, MAX_TAX_NUMBER_LENGTH),
    note: createTextSchema(translateError, MAX_NOTE_LENGTH),
    openingAmount: createFieldSchema(translateError, text => {
      const result = parseOpeningAmount(text, decimalSeparator);
      return 'errorCode' in result ? result.errorCode : null;
    }),
    openingDirection: string().oneOf(OWED_DIRECTIONS).required(),
    openingDate: createDateSchema(context),
  });
}

export function getCustomerFormValues(
  customer: CustomerInput,
  openYear: number,
): CustomerFormValues {
  return {
    name: customer.name,
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    taxNumber: customer.taxNumber ?? '',
    note: customer.note ?? '',
    openingAmount: '',
    openingDirection: 'customerOwes',
    openingDate: getFirstDateOfYear(openYear),
  };
}

/** `values` must have passed the schema. */
export function buildCustomerInput(
  {
    openingAmount,
    openingDirection,
    openingDate,
    ...fields
  }: CustomerFormValues,
  decimalSeparator: string,
): NewCustomerInput {
  const result = parseOpeningAmount(openingAmount, decimalSeparator);
  if ('errorCode' in result) {
    throw new Error(
      `openingAmount "${openingAmount}" is invalid: ${result.errorCode}`,
    );
  }
  return {
    ...fields,
    phone: convertToAsciiDigits(fields.phone),
    taxNumber: convertToAsciiDigits(fields.taxNumber),
    openingBalance: {
      amountMinor: applyDirection(result.amountMinor, openingDirection),
      date: openingDate,
    },
  };
}
