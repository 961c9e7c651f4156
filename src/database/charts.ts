import { getBucketEndDates, getPeriodStartDate } from '../domain/chartBuckets';
import type {
  ChartMetric,
  ChartPoint,
  ChartQuery,
  TopCustomer,
  TopCustomers,
} from '../domain/types';
import type { Database, SqlContext } from './database';
import { selectRow } from './sql';

const TOP_CUSTOMER_COUNT = 10;

const IS_CUSTOMER_VISIBLE_SQL = `
  customer_key NOT IN (SELECT customer_key FROM customers WHERE deleted = 1)`;

/** Each entry converts one customer's balance to its share of the metric. */
const METRIC_SQL_BUILDERS: Record<ChartMetric, (balanceSql: string) => string> =
  {
    balance: balanceSql => balanceSql,
    receivables: balanceSql => `max(${balanceSql}, 0)`,
    payables: balanceSql => `max(-(${balanceSql}), 0)`,
  };

/**
 * A balance at the end of a date is the sum of the terms dated after it: the
 * stored balance, dated last, and the reversed effect of each later row. ?1 is
 * the earliest date of interest, so older history is never read.
 */
const BALANCE_TERMS_SQL = `(
  SELECT customer_key, '9999-99-99' AS date, balance_minor AS term_minor
  FROM customers WHERE deleted = 0
  UNION ALL
  SELECT customer_key, date, -effect_minor FROM transactions
  WHERE date > ?1 AND ${IS_CUSTOMER_VISIBLE_SQL}
)`;

/** Aggregates a group of terms into the metric on the date in parameter `position`. */
function buildValueSql(metric: ChartMetric, position: number): string {
  return METRIC_SQL_BUILDERS[metric](
    `sum(term_minor) FILTER (WHERE date > ?${position})`,
  );
}

/**
 * The net balance needs no grouping by customer: a point is the current net
 * minus the effects dated after it.
 */
function selectNetSeries(
  context: SqlContext,
  dates: string[],
): Promise<ChartPoint[]> {
  return context.execute<ChartPoint>(
    `WITH daily_effects AS MATERIALIZED (
      SELECT date, sum(effect_minor) AS effect_minor FROM transactions
      WHERE date > ?1 ->> 0 AND ${IS_CUSTOMER_VISIBLE_SQL}
      GROUP BY date
    )
    SELECT value AS date,
      (SELECT coalesce(sum(balance_minor), 0) FROM customers WHERE deleted = 0) -
      (SELECT coalesce(sum(effect_minor), 0) FROM daily_effects WHERE date > value)
      AS valueMinor
    FROM json_each(?1) ORDER BY key`,
    [JSON.stringify(dates)],
  );
}

/** Computes every customer's value on every date in one pass, a column a date. */
async function selectPerCustomerSeries(
  context: SqlContext,
  dates: string[],
  metric: ChartMetric,
): Promise<ChartPoint[]> {
  const valueColumns = dates.map(
    (_, index) => `${buildValueSql(metric, index + 1)} AS value_${index}`,
  );
  const totalColumns = dates.map(
    (_, index) => `sum(value_${index}) AS total_${index}`,
  );
  const totals = await selectRow<Record<string, number | null>>(
    context,
    `SELECT ${totalColumns.join()} FROM (
      SELECT ${valueColumns.join()} FROM ${BALANCE_TERMS_SQL} GROUP BY customer_key
    )`,
    dates,
  );
  return dates.map((date, index) => ({
    date,
    valueMinor: totals[`total_${index}`] ?? 0,
  }));
}

/** Returns one point for each bucket end date, oldest first. */
export function getChartSeries(
  database: Database,
  { period, metric, today }: ChartQuery,
): Promise<ChartPoint[]> {
  const dates = getBucketEndDates(period, today);
  return database.read(context =>
    metric === 'balance'
      ? selectNetSeries(context, dates)
      : selectPerCustomerSeries(context, dates, metric),
  );
}

interface RankedCustomer extends TopCustomer {
  totalCount: number;
  totalValueMinor: number;
  totalChangeMinor: number;
}

/** Ranks by the metric's absolute value today. A customer whose value is 0 is left out. */
export function getTopCustomers(
  database: Database,
  { period, metric, today }: ChartQuery,
): Promise<TopCustomers> {
  return database.read(async context => {
    const rows = await context.execute<RankedCustomer>(
      `WITH bars AS MATERIALIZED (
        SELECT customer_key, ${buildValueSql(metric, 1)} AS start_value_minor,
          ${buildValueSql(metric, 2)} AS value_minor
        FROM ${BALANCE_TERMS_SQL} GROUP BY customer_key HAVING value_minor <> 0
      ), totals AS MATERIALIZED (
        SELECT count(*) AS totalCount, sum(value_minor) AS totalValueMinor,
          sum(value_minor - start_value_minor) AS totalChangeMinor
        FROM bars
      )
      SELECT id, name, value_minor AS valueMinor,
        value_minor - start_value_minor AS changeMinor, totals.*
      FROM bars JOIN customers USING (customer_key), totals
      ORDER BY abs(value_minor) DESC, name LIMIT ${TOP_CUSTOMER_COUNT}`,
      [getPeriodStartDate(period, today), today],
    );
    const customers = rows.map(({ id, name, valueMinor, changeMinor }) => ({
      id,
      name,
      valueMinor,
      changeMinor,
    }));
    const [totals] = rows;
    if (totals === undefined || totals.totalCount === customers.length) {
      return { customers, others: null };
    }
    const others = {
      customerCount: totals.totalCount - customers.length,
      valueMinor: totals.totalValueMinor,
      changeMinor: totals.totalChangeMinor,
    };
    for (const { valueMinor, changeMinor } of customers) {
      others.valueMinor -= valueMinor;
      others.changeMinor -= changeMinor;
    }
    return { customers, others };
  });
}

/** False until a customer who is not deleted has a transaction. */
export function hasTransactions(database: Database): Promise<boolean> {
  return database.read(async context => {
    const rows = await context.execute<{ id: string }>(
      `SELECT id FROM customers
      WHERE deleted = 0 AND last_transaction_date IS NOT NULL LIMIT 1`,
    );
    return rows.length > 0;
  });
}
