import {
  createTestDatabase,
  insertTestCustomer,
} from '../../test/createTestDatabase';
import type { ChartMetric } from '../domain/types';
import { getChartSeries, getTopCustomers, hasTransactions } from './charts';
import type { Database } from './database';

const WEEK = { period: '1W', today: '2026-06-07' } as const;

let database: Database;

async function getWeekValues(metric: ChartMetric): Promise<number[]> {
  const points = await getChartSeries(database, { ...WEEK, metric });
  return points.map(point => point.valueMinor);
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('with a customer whose balance changes sign', () => {
  beforeEach(async () => {
    await insertTestCustomer(database, 'Orsa', [
      ['2026-01-01', 100],
      ['2026-06-04', -130],
      ['2026-06-08', 9000],
    ]);
    await insertTestCustomer(database, 'Luna', [['2026-06-01', 20]]);
  });

  test.each([
    ['balance', [120, 120, 120, -10, -10, -10, -10]],
    ['receivables', [120, 120, 120, 20, 20, 20, 20]],
    ['payables', [0, 0, 0, 30, 30, 30, 30]],
  ] as const)('the %s series is %j', async (metric, expectedValues) => {
    expect(await getWeekValues(metric)).toEqual(expectedValues);
  });

  test.each([
    [
      'balance',
      [
        { name: 'Orsa', valueMinor: -30, changeMinor: -130 },
        { name: 'Luna', valueMinor: 20, changeMinor: 0 },
      ],
    ],
    ['receivables', [{ name: 'Luna', valueMinor: 20, changeMinor: 0 }]],
    ['payables', [{ name: 'Orsa', valueMinor: 30, changeMinor: 30 }]],
  ] as const)('the %s bars are %j', async (metric, customers) => {
    expect(await getTopCustomers(database, { ...WEEK, metric })).toMatchObject({
      customers,
      others: null,
    });
  });
});

test('a period without activity is a flat line', async () => {
  await insertTestCustomer(database, 'Orsa', [['2026-01-01', 5]]);
  expect(await getWeekValues('balance')).toEqual([5, 5, 5, 5, 5, 5, 5]);
});

test('hasTransactions is true with a row before the period', async () => {
  await insertTestCustomer(database, 'Orsa', [['2026-01-01', 5]]);
  expect(await hasTransactions(database)).toBe(true);
});

test('hasTransactions is false with customers but no rows', async () => {
  await insertTestCustomer(database, 'Orsa');
  expect(await hasTransactions(database)).toBe(false);
});

test('groups the customers after the tenth as others', async () => {
  for (let index = 1; index <= 12; index += 1) {
    await insertTestCustomer(database, `Customer ${index}`, [
      ['2026-01-01', index * 100],
      ['2026-06-05', 1],
    ]);
  }
  const { customers, others } = await getTopCustomers(database, {
    ...WEEK,
    metric: 'balance',
  });
  expect(customers).toHaveLength(10);
  expect(others).toEqual({ customerCount: 2, valueMinor: 302, changeMinor: 2 });
});
