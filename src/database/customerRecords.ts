import {
  parseCustomerInput,
  createInvalidInputError,
} from '../domain/inputValidation';
import { LedgerError } from '../domain/ledgerError';
import {
  buildCustomerSearchText,
  normalizeCustomerName,
} from '../domain/textNormalization';
import type { CustomerInput } from '../domain/types';
import type { SqlContext } from './database';

export interface CustomerRecord extends Required<CustomerInput> {
  normalizedName: string;
  searchText: string;
}

export interface CustomerAccount {
  customerKey: number;
  balanceMinor: number;
}

export function createCustomerNotFoundError(customerId: string): LedgerError {
  return new LedgerError(
    'customerNotFound',
    `No matching customer has id ${customerId}`,
  );
}

/** Throws `customerNotFound` for a deleted customer too. */
export async function selectCustomerAccount(
  context: SqlContext,
  customerId: string,
): Promise<CustomerAccount> {
  const [account] = await context.execute<CustomerAccount>(
    `SELECT customer_key AS customerKey, balance_minor AS balanceMinor
    FROM customers WHERE id = ? AND deleted = 0`,
    [customerId],
  );
  if (account === undefined) {
    throw createCustomerNotFoundError(customerId);
  }
  return account;
}

/** Validates `input` and adds the columns that are derived from it. */
export function buildCustomerRecord(input: CustomerInput): CustomerRecord {
  const fields = parseCustomerInput(input);
  const normalizedName = normalizeCustomerName(fields.name);
  if (normalizedName === '') {
    throw createInvalidInputError('name', 'have a visible character');
  }
  return {
    ...fields,
    normalizedName,
    searchText: buildCustomerSearchText(fields),
  };
}

/** Throws when a customer other than `ownCustomerId` has one of the names. */
export async function assertNamesAvailable(
  context: SqlContext,
  records: readonly CustomerRecord[],
  ownCustomerId: string | null = null,
): Promise<void> {
  const [duplicate] = await context.execute<{
    id: string;
    name: string;
    deleted: number;
  }>(
    `SELECT id, name, deleted FROM customers
    WHERE normalized_name IN (SELECT value FROM json_each(?)) AND id IS NOT ?
    LIMIT 1`,
    [
      JSON.stringify(records.map(record => record.normalizedName)),
      ownCustomerId,
    ],
  );
  if (duplicate !== undefined) {
    throw new LedgerError(
      duplicate.deleted
        ? 'duplicateDeletedCustomerName'
        : 'duplicateCustomerName',
      `name duplicates that of customer ${duplicate.id}`,
      { customerId: duplicate.id, name: duplicate.name },
    );
  }
}
