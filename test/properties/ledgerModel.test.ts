import fc from 'fast-check';
import { getChartSeries, getTopCustomers } from '../../src/database/charts';
import { listCustomers } from '../../src/database/customers';
import type { Database } from '../../src/database/database';
import { getStatement, getStatementPage } from '../../src/database/statements';
import { getStatusReport } from '../../src/database/statusReport';
import { listUnpaidSinceDates } from '../../src/database/unpaidSince';
import { getBucketEndDates } from '../../src/domain/chartBuckets';
import { getYearOfDate } from '../../src/domain/dates';
import { ENTRY_TYPES } from '../../src/domain/effects';
import type {
  ChartPeriod,
  ChartQuery,
  StatementCursor,
  StatementPage,
  StatementQuery,
  StatementRow,
} from '../../src/domain/types';
import { createLedger } from '../../src/files/storage/createLedger';
import { createBackupDevice } from '../storage/testBackups';
import { LEDGER_ACTIONS, type LedgerPair } from './ledgerActions';
import {
  buildStatementLines,
  calculateBalance,
  calculateMetric,
  findUnpaidSinceDate,
  getAgingIndex,
  listVisibleCustomers,
  sumValues,
} from './ledgerModel';

const FIRST_YEAR = 2025;
const METRICS = ['balance', 'receivables', 'payables'] as const;

const ACTION_WEIGHTS: Record<keyof typeof LEDGER_ACTIONS, number> = {
  addCustomer: 3,
  addRow: 14,
  addOpeningRow: 2,
  editRow: 5,
  deleteRow: 3,
  closeYear: 3,
  reopenYear: 3,
  removeCustomer: 1,
  restoreDeletedCustomer: 2,
  backUpAndRestore: 1,
};

// Few dates and amounts, so that equal dates and zero balances are common.
const monthAndDayArbitrary = fc.constantFrom(
  '01-01',
  '01-02',
  '03-31',
  '04-01',
  '10-02',
  '11-30',
  '12-25',
  '12-31',
);

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as keyof typeof LEDGER_ACTIONS),
      weight,
    })),
  ),
  index: fc.nat(100),
  type: fc.constantFrom(...ENTRY_TYPES),
  amountMinor: fc.constantFrom(1, 100, 200, 300, 5_000_000_000),
  monthAndDay: monthAndDayArbitrary,
  period: fc.constantFrom<ChartPeriod>('1W', '1M', '6M', '1Y'),
  metric: fc.constantFrom(...METRICS),
  yearOffset: fc.constantFrom(-1, 0, 1),
});

async function compareBalances({ model, database }: LedgerPair): Promise<void> {
  const { customers } = await listCustomers(database);
  expect(customers.map(({ id, balanceMinor }) => [id, balanceMinor])).toEqual(
    listVisibleCustomers(model).map(customer => [
      customer.id,
      calculateBalance(customer),
    ]),
  );
}

async function readAllPages(
  database: Database,
  query: StatementQuery,
): Promise<StatementRow[]> {
  const rows: StatementRow[] = [];
  let cursor: StatementCursor | null = null;
  do {
    const page: StatementPage = await getStatementPage(database, {
      ...query,
      cursor,
      pageSize: 2,
    });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows.reverse();
}

async function compareStatements(
  { model, database }: LedgerPair,
  fromDate: string,
  toDate: string,
): Promise<void> {
  const year = getYearOfDate(fromDate);
  for (const customer of listVisibleCustomers(model)) {
    const query = { customerId: customer.id, year, fromDate, toDate };
    const { rows } = await getStatement(database, query);
    expect(
      rows.map(row => [
        row.kind === 'transaction' ? row.id : row.kind,
        row.effectMinor,
        row.balanceMinor,
      ]),
    ).toEqual(buildStatementLines(model, customer, fromDate, toDate));
    expect(await readAllPages(database, query)).toEqual(rows);
  }
}

async function compareCharts(
  { model, database }: LedgerPair,
  query: ChartQuery,
): Promise<void> {
  const customers = listVisibleCustomers(model);
  const dates = getBucketEndDates(query.period, query.today);
  expect(await getChartSeries(database, query)).toEqual(
    dates.map(date => ({
      date,
      valueMinor: sumValues(
        customers.map(customer =>
          calculateMetric(customer, query.metric, date),
        ),
      ),
    })),
  );

  const expectedBars = customers
    .map(customer => {
      const valueMinor = calculateMetric(customer, query.metric, query.today);
      const startMinor = calculateMetric(customer, query.metric, dates[0]);
      return {
        id: customer.id,
        valueMinor,
        changeMinor: valueMinor - startMinor,
      };
    })
    .filter(bar => bar.valueMinor !== 0);
  const bars = (await getTopCustomers(database, query)).customers;
  expect(bars).toMatchObject(
    bars.map(bar => expectedBars.find(({ id }) => id === bar.id)),
  );
  expect(bars.map(bar => Math.abs(bar.valueMinor))).toEqual(
    expectedBars
      .map(bar => Math.abs(bar.valueMinor))
      .sort((first, second) => second - first)
      .slice(0, 10),
  );
}

async function compareAging(
  { model, database }: LedgerPair,
  today: string,
): Promise<void> {
  const { aging } = await getStatusReport(database, today);
  expect(
    aging.map(bucket => [bucket.receivablesMinor, bucket.payablesMinor]),
  ).toEqual(
    [0, 1, 2, 3].map(agingIndex =>
      (['receivables', 'payables'] as const).map(metric =>
        sumValues(
          listVisibleCustomers(model)
            .filter(customer => getAgingIndex(customer, today) === agingIndex)
            .map(customer => calculateMetric(customer, metric)),
        ),
      ),
    ),
  );
}

async function compareUnpaidSinceDates({
  model,
  database,
}: LedgerPair): Promise<void> {
  expect(await listUnpaidSinceDates(database)).toEqual(
    Object.fromEntries(
      listVisibleCustomers(model).map(customer => [
        customer.id,
        findUnpaidSinceDate(customer),
      ]),
    ),
  );
}

async function createLedgerPair(): Promise<LedgerPair> {
  const services = createBackupDevice();
  const database = await createLedger(services, {
    name: 'Atlas Wholesale',
    currencyCode: 'EUR',
    openYear: FIRST_YEAR,
  });
  const model = { firstYear: FIRST_YEAR, openYear: FIRST_YEAR, customers: [] };
  const pair = { model, services, database };
  await LEDGER_ACTIONS.addCustomer(pair);
  return pair;
}

test('matches the in-memory model after every action of a random sequence', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
      async steps => {
        const pair = await createLedgerPair();
        for (const step of steps) {
          await LEDGER_ACTIONS[step.actionName](pair, step);

          const { period, metric } = step;
          const year = pair.model.openYear + step.yearOffset;
          const today = `${year}-${step.monthAndDay}`;
          await compareBalances(pair);
          await compareStatements(pair, `${year}-01-01`, today);
          await compareStatements(pair, today, `${year}-12-31`);
          await compareCharts(pair, { period, metric, today });
          await compareAging(pair, today);
          await compareUnpaidSinceDates(pair);
        }
        await pair.database.close();
      },
    ),
    { seed: 20270310, numRuns: 20 },
  );
});
