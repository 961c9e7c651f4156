import { selectCustomerAccount } from './customerRecords';
import type { Database } from './database';

// Credits settle the oldest debits first, so the debits that remain unpaid are
// the newest ones that add up to the balance. Older rows are never read.
const SELECT_UNPAID_SINCE_SQL = `
  SELECT id, (
    SELECT date FROM (
      SELECT date, sum(effect_minor) OVER (
        ORDER BY date DESC ROWS UNBOUNDED PRECEDING
      ) AS newer_debits_minor
      FROM transactions
      WHERE customer_key = customers.customer_key AND effect_minor > 0
      ORDER BY date DESC
    )
    WHERE newer_debits_minor >= customers.balance_minor LIMIT 1
  ) AS date
  FROM customers WHERE deleted = 0 AND balance_minor > 0`;

/** Resolves with null unless the customer owes. */
export function getUnpaidSinceDate(
  database: Database,
  customerId: string,
): Promise<string | null> {
  return database.read(async context => {
    const { customerKey } = await selectCustomerAccount(context, customerId);
    const [row] = await context.execute<{ date: string }>(
      `${SELECT_UNPAID_SINCE_SQL} AND customer_key = ?`,
      [customerKey],
    );
    return row?.date ?? null;
  });
}

/** Maps the id of each customer who owes to the date of the oldest unpaid debit. */
export function listUnpaidSinceDates(
  database: Database,
): Promise<Record<string, string>> {
  return database.read(async context => {
    const rows = await context.execute<{ id: string; date: string }>(
      SELECT_UNPAID_SINCE_SQL,
    );
    return Object.fromEntries(rows.map(({ id, date }) => [id, date]));
  });
}
