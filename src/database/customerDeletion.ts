import { getFirstDateOfYear, getLastDateOfYear } from '../domain/dates';
import type { CustomerDeletionPreview, CustomerSummary } from '../domain/types';
import { selectCompany } from './company';
import {
  createCustomerNotFoundError,
  selectCustomerAccount,
  type CustomerAccount,
} from './customerRecords';
import { SELECT_CUSTOMER_SUMMARIES_SQL } from './customers';
import type { Database, SqlContext } from './database';
import { selectRow } from './sql';
import { writeLedger } from './writeLedger';

async function selectDeletionPreview(
  context: SqlContext,
  { customerKey, balanceMinor }: CustomerAccount,
): Promise<CustomerDeletionPreview> {
  const { openYear } = await selectCompany(context);
  const { transactionCount, readOnlyCount } = await selectRow<{
    transactionCount: number;
    readOnlyCount: number;
  }>(
    context,
    `SELECT count(*) AS transactionCount,
      count(*) FILTER (WHERE date NOT BETWEEN ? AND ?) AS readOnlyCount
    FROM transactions WHERE customer_key = ? AND effect_minor <> 0`,
    [getFirstDateOfYear(openYear), getLastDateOfYear(openYear), customerKey],
  );
  return { transactionCount, balanceMinor, areRecordsKept: readOnlyCount > 0 };
}

/** `transactionCount` excludes carry-forward rows. */
export function getCustomerDeletionPreview(
  database: Database,
  customerId: string,
): Promise<CustomerDeletionPreview> {
  return database.read(async context =>
    selectDeletionPreview(
      context,
      await selectCustomerAccount(context, customerId),
    ),
  );
}

/** Removes a customer whose rows are all in the open year, and hides any other. */
export function deleteCustomer(
  database: Database,
  customerId: string,
): Promise<CustomerDeletionPreview> {
  return writeLedger(database, async context => {
    const account = await selectCustomerAccount(context, customerId);
    const preview = await selectDeletionPreview(context, account);
    if (preview.areRecordsKept) {
      await context.execute(
        'UPDATE customers SET deleted = 1, updated_at = ? WHERE customer_key = ?',
        [context.timestamp, account.customerKey],
      );
    } else {
      await context.execute('DELETE FROM transactions WHERE customer_key = ?', [
        account.customerKey,
      ]);
      await context.execute('DELETE FROM customers WHERE customer_key = ?', [
        account.customerKey,
      ]);
    }
    return preview;
  });
}

/** The most recently deleted customer comes first. */
export function listDeletedCustomers(
  database: Database,
): Promise<CustomerSummary[]> {
  return database.read(context =>
    context.execute<CustomerSummary>(
      `${SELECT_CUSTOMER_SUMMARIES_SQL}
      WHERE deleted = 1 ORDER BY updated_at DESC, customer_key`,
    ),
  );
}

export function restoreCustomer(
  database: Database,
  customerId: string,
): Promise<void> {
  return writeLedger(database, async context => {
    const restoredRows = await context.execute<{ id: string }>(
      `UPDATE customers SET deleted = 0, updated_at = ?
      WHERE id = ? AND deleted = 1 RETURNING id`,
      [context.timestamp, customerId],
    );
    if (restoredRows.length === 0) {
      throw createCustomerNotFoundError(customerId);
    }
  });
}
