import { calculateTotals } from '../domain/totals';
import type {
  Customer,
  CustomerInput,
  CustomerList,
  CustomerSummary,
  NewCustomerInput,
} from '../domain/types';
import { insertCustomerBatch } from './customerImport';
import {
  assertNamesAvailable,
  buildCustomerRecord,
  selectCustomerAccount,
} from './customerRecords';
import type { Database, SqlContext } from './database';
import { selectRow } from './sql';
import { writeLedger } from './writeLedger';

export const SELECT_CUSTOMER_SUMMARIES_SQL = `
  SELECT id, name, search_text AS searchText, balance_minor AS balanceMinor,
    last_transaction_date AS lastTransactionDate
  FROM customers`;

/** A `customers` row's balance at the end of the date ?1. */
export const BALANCE_AT_DATE_SQL = `balance_minor - iif(last_transaction_date > ?1, (
  SELECT sum(effect_minor) FROM transactions
  WHERE customer_key = customers.customer_key AND date > ?1
), 0)`;

function selectCustomerByKey(
  context: SqlContext,
  customerKey: number,
): Promise<Customer> {
  return selectRow<Customer>(
    context,
    `SELECT id, name, phone, email, tax_number AS taxNumber, note,
      balance_minor AS balanceMinor, last_transaction_date AS lastTransactionDate,
      created_at AS createdAt, updated_at AS updatedAt
    FROM customers WHERE customer_key = ?`,
    [customerKey],
  );
}

/** Lists every customer that is not deleted, in order of entry. */
export function listCustomers(database: Database): Promise<CustomerList> {
  return database.read(async context => {
    const customers = await context.execute<CustomerSummary>(
      `${SELECT_CUSTOMER_SUMMARIES_SQL} WHERE deleted = 0 ORDER BY customer_key`,
    );
    return { customers, totals: calculateTotals(customers) };
  });
}

export function getCustomer(
  database: Database,
  customerId: string,
): Promise<Customer> {
  return database.read(async context => {
    const { customerKey } = await selectCustomerAccount(context, customerId);
    return selectCustomerByKey(context, customerKey);
  });
}

/** Leaves out the rows dated after `date`. */
export function getBalanceAtDate(
  database: Database,
  { customerId, date }: { customerId: string; date: string },
): Promise<number> {
  return database.read(async context => {
    const { customerKey } = await selectCustomerAccount(context, customerId);
    const { balanceMinor } = await selectRow<{ balanceMinor: number }>(
      context,
      `SELECT ${BALANCE_AT_DATE_SQL} AS balanceMinor
      FROM customers WHERE customer_key = ?2`,
      [date, customerKey],
    );
    return balanceMinor;
  });
}

export function insertCustomer(
  database: Database,
  { openingBalance, ...input }: NewCustomerInput,
): Promise<Customer> {
  return writeLedger(database, async context => {
    const customerKey = await insertCustomerBatch(
      context,
      [{ ...input, openingBalanceMinor: openingBalance?.amountMinor ?? 0 }],
      openingBalance?.date ?? '',
    );
    return selectCustomerByKey(context, customerKey);
  });
}

/** Replaces every field: one that `input` omits is cleared. */
export function updateCustomer(
  database: Database,
  { id, ...input }: CustomerInput & { id: string },
): Promise<Customer> {
  return writeLedger(database, async context => {
    const { customerKey } = await selectCustomerAccount(context, id);
    const record = buildCustomerRecord(input);
    await assertNamesAvailable(context, [record], id);
    await context.execute(
      `UPDATE customers SET name = ?, normalized_name = ?, search_text = ?,
        phone = ?, email = ?, tax_number = ?, note = ?, updated_at = ?
      WHERE customer_key = ?`,
      [
        record.name,
        record.normalizedName,
        record.searchText,
        record.phone,
        record.email,
        record.taxNumber,
        record.note,
        context.timestamp,
        customerKey,
      ],
    );
    return selectCustomerByKey(context, customerKey);
  });
}
