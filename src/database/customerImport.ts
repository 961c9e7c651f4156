import {
  assertDateInOpenYear,
  assertSignedAmount,
  createInvalidInputError,
} from '../domain/inputValidation';
import { LedgerError } from '../domain/ledgerError';
import { MAX_IMPORT_ROW_COUNT } from '../domain/limits';
import type { ImportedCustomer } from '../domain/types';
import { selectCompany } from './company';
import {
  assertNamesAvailable,
  buildCustomerRecord,
  type CustomerRecord,
} from './customerRecords';
import type { Database, SqlContext } from './database';
import { buildBatchIdSql, selectRow } from './sql';
import { writeLedger } from './writeLedger';

interface CustomerImport {
  customers: readonly ImportedCustomer[];
  openingBalanceDate: string;
}

export interface StoredCustomerName {
  /** Compare with `normalizeCustomerName(name)`. */
  normalizedName: string;
  isDeleted: boolean;
}

function assertNamesDistinct(records: readonly CustomerRecord[]): void {
  const normalizedNames = new Set<string>();
  for (const { name, normalizedName } of records) {
    if (normalizedNames.has(normalizedName)) {
      throw new LedgerError(
        'duplicateCustomerName',
        'customers has two entries with the same normalized name',
        { name },
      );
    }
    normalizedNames.add(normalizedName);
  }
}

/**
 * Resolves with the `customer_key` of the first customer; the others follow it.
 * `openingBalanceDate` is ignored when every opening balance is zero.
 */
export async function insertCustomerBatch(
  context: SqlContext,
  customers: readonly ImportedCustomer[],
  openingBalanceDate: string,
): Promise<number> {
  const records = customers.map(buildCustomerRecord);
  const balances = customers.map(customer => customer.openingBalanceMinor);
  balances.forEach(assertSignedAmount);
  if (balances.some(balanceMinor => balanceMinor !== 0)) {
    const { openYear } = await selectCompany(context);
    assertDateInOpenYear(openingBalanceDate, openYear);
  }
  assertNamesDistinct(records);
  await assertNamesAvailable(context, records);

  const { firstKey } = await selectRow<{ firstKey: number }>(
    context,
    'SELECT coalesce(max(customer_key), 0) + 1 AS firstKey FROM customers',
  );
  // json_each yields each array element as value and its index as key.
  await context.execute(
    `INSERT INTO customers (customer_key, id, name, normalized_name, search_text,
      phone, email, tax_number, note, created_at, updated_at)
    SELECT ?1 + key, ${buildBatchIdSql('?4', 'key')}, value ->> 'name',
      value ->> 'normalizedName', value ->> 'searchText', value ->> 'phone',
      value ->> 'email', value ->> 'taxNumber', value ->> 'note', ?2, ?2
    FROM json_each(?3)`,
    [
      firstKey,
      context.timestamp,
      JSON.stringify(records),
      context.generateId(),
    ],
  );
  await context.execute(
    `INSERT INTO transactions (id, customer_key, type, amount_minor, effect_minor,
      date, sort_rank, created_at, updated_at)
    SELECT ${buildBatchIdSql('?5', 'key')}, ?1 + key, 'openingBalance',
      value, value, ?2, 0, ?3, ?3
    FROM json_each(?4) WHERE value <> 0`,
    [
      firstKey,
      openingBalanceDate,
      context.timestamp,
      JSON.stringify(balances),
      context.generateId(),
    ],
  );
  return firstKey;
}

/** Inserts every customer, or none when one is invalid or a duplicate. */
export function importCustomers(
  database: Database,
  { customers, openingBalanceDate }: CustomerImport,
): Promise<{ customerCount: number }> {
  return writeLedger(database, async context => {
    if (customers.length > MAX_IMPORT_ROW_COUNT) {
      throw createInvalidInputError(
        'customers',
        `have at most ${MAX_IMPORT_ROW_COUNT} entries, received ${customers.length}`,
      );
    }
    await insertCustomerBatch(context, customers, openingBalanceDate);
    return { customerCount: customers.length };
  });
}

/** Lists the names that an import cannot use, those of deleted customers included. */
export function listCustomerNames(
  database: Database,
): Promise<StoredCustomerName[]> {
  return database.read(async context => {
    const rows = await context.execute<{
      normalizedName: string;
      deleted: number;
    }>('SELECT normalized_name AS normalizedName, deleted FROM customers');
    return rows.map(({ normalizedName, deleted }) => ({
      normalizedName,
      isDeleted: deleted === 1,
    }));
  });
}
