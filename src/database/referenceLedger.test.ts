import {
  createTestDatabase,
  getBalancesByName,
  insertTestCustomer,
} from '../../test/createTestDatabase';
import reference from '../../test/fixtures/reference-ledger.json';
import { getYearOfDate } from '../domain/dates';
import type { TransactionType, YearClosing } from '../domain/types';
import { getChartSeries } from './charts';
import type { Database } from './database';
import { getStatement } from './statements';
import { getStatusReport } from './statusReport';
import { insertTransaction } from './transactions';
import { closeFiscalYear } from './yearEnd';

const METRIC_FIELDS = [
  ['balance', 'netMinor'],
  ['receivables', 'receivablesMinor'],
  ['payables', 'payablesMinor'],
] as const;

let database: Database;
const customerIds = new Map<string, string>();
const closings: YearClosing[] = [];

beforeAll(async () => {
  let openYear = 2025;
  database = await createTestDatabase({ openYear });
  for (const { customerName, type, ...fields } of reference.transactions) {
    if (getYearOfDate(fields.date) > openYear) {
      closings.push(await closeFiscalYear(database, openYear));
      openYear += 1;
    }
    const customerId =
      customerIds.get(customerName) ??
      (await insertTestCustomer(database, customerName));
    customerIds.set(customerName, customerId);
    await insertTransaction(database, {
      ...fields,
      customerId,
      type: type as TransactionType,
    });
  }
});

test('balances match hledger', async () => {
  expect(await getBalancesByName(database)).toEqual(
    Object.fromEntries(
      reference.expectedBalances.map(row => [
        row.customerName,
        row.balanceMinor,
      ]),
    ),
  );
});

test('closings match hledger', () => {
  expect(closings).toMatchObject(reference.expectedYearClosings);
});

test('running balances match hledger across three years', async () => {
  const customerName = 'Harbor Café';
  const customerId = customerIds.get(customerName) ?? '';
  const statements = await Promise.all(
    [2025, 2026, 2027].map(year =>
      getStatement(database, { customerId, year }),
    ),
  );
  const rows = statements
    .flatMap(statement => statement.rows)
    .filter(row => row.kind === 'transaction')
    .map(row => ({ ...row, customerName }));
  expect(rows).toMatchObject(reference.expectedRunningBalances);
});

describe.each(['1W', '1M', '6M', '1Y'] as const)('%s', period => {
  test.each(METRIC_FIELDS)('%s points match hledger', async (metric, field) => {
    expect(
      await getChartSeries(database, {
        period,
        metric,
        today: reference.today,
      }),
    ).toEqual(
      reference.expectedChartPoints
        .filter(point => point.period === period)
        .map(point => ({ date: point.date, valueMinor: point[field] })),
    );
  });
});

test('aging matches hledger', async () => {
  expect((await getStatusReport(database, reference.today)).aging).toEqual(
    reference.expectedAging.map(({ days, ...amounts }) => ({
      range: days,
      ...amounts,
    })),
  );
});
