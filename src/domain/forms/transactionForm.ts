import { object, string, type ObjectSchema } from 'yup';
import { parseAmountMinor } from '../amountInput';
import { calculateEffectMinor } from '../effects';
import { MAX_DESCRIPTION_LENGTH, MAX_DOCUMENT_NUMBER_LENGTH } from '../limits';
import {
  applyDirection,
  OWED_DIRECTIONS,
  type OwedDirection,
} from '../owedAmount';
import type { Transaction, TransactionInput, TransactionType } from '../types';
import {
  createDateSchema,
  createFieldSchema,
  createTextSchema,
  type LedgerFormContext,
} from './fieldSchemas';

export interface TransactionFormValues {
  type: TransactionType;
  /** The sign of an opening balance. Other types ignore it. */
  direction: OwedDirection;
  amount: string;
  date: string;
  documentNumber: string;
  description: string;
}

type AmountFields = Pick<
  TransactionFormValues,
  'type' | 'direction' | 'amount'
>;

export function createTransactionSchema(
  context: LedgerFormContext,
): ObjectSchema<TransactionFormValues> {
  const { translateError, decimalSeparator } = context;
  return object({
    type: string<TransactionType>().required(),
    direction: string().oneOf(OWED_DIRECTIONS).required(),
    amount: createFieldSchema(translateError, text => {
      const result = parseAmountMinor(text, decimalSeparator);
      return 'errorCode' in result ? result.errorCode : null;
    }),
    date: createDateSchema(context),
    documentNumber: createTextSchema(
      translateError,
      MAX_DOCUMENT_NUMBER_LENGTH,
    ),
    description: createTextSchema(translateError, MAX_DESCRIPTION_LENGTH),
  });
}

export function getTransactionFormValues(
  transaction: Transaction,
  formatAmountInput: (amountMinor: number) => string,
): TransactionFormValues {
  return {
    type: transaction.type,
    direction: transaction.amountMinor < 0 ? 'weOwe' : 'customerOwes',
    amount: formatAmountInput(transaction.amountMinor),
    date: transaction.date,
    documentNumber: transaction.documentNumber ?? '',
    description: transaction.description ?? '',
  };
}

/** Returns 0 while the amount is invalid, which the database layer refuses to store. */
function getAmountMinor(
  { type, direction, amount }: AmountFields,
  decimalSeparator: string,
): number {
  const result = parseAmountMinor(amount, decimalSeparator);
  if ('errorCode' in result) {
    return 0;
  }
  return type === 'openingBalance'
    ? applyDirection(result.amountMinor, direction)
    : result.amountMinor;
}

export function buildTransactionInput(
  values: TransactionFormValues,
  decimalSeparator: string,
): TransactionInput {
  const { type, date, documentNumber, description } = values;
  return {
    type,
    date,
    documentNumber,
    description,
    amountMinor: getAmountMinor(values, decimalSeparator),
  };
}

/** Returns the customer's balance without the transaction that is being edited. */
export function calculateBaseBalanceMinor(
  balanceMinor: number,
  editedTransaction: Transaction | undefined,
): number {
  return editedTransaction
    ? balanceMinor -
        calculateEffectMinor(
          editedTransaction.type,
          editedTransaction.amountMinor,
        )
    : balanceMinor;
}

export function calculateNewBalanceMinor(
  baseBalanceMinor: number,
  fields: AmountFields,
  decimalSeparator: string,
): number {
  return (
    baseBalanceMinor +
    calculateEffectMinor(fields.type, getAmountMinor(fields, decimalSeparator))
  );
}
