import {
  createTestDatabase,
  insertTestCustomer,
  insertTestTransaction,
} from '../../test/createTestDatabase';
import type { Database } from './database';
import { getUnpaidSinceDate, listUnpaidSinceDates } from './unpaidSince';
import { closeFiscalYear } from './yearEnd';

let database: Database;
let customerId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await insertTestCustomer(database, 'Orsa', [
    ['2026-01-05', 10000],
    ['2026-03-01', 20000],
  ]);
});

test.each([
  [[1000], '2026-01-05'],
  [[1000, 9000], '2026-03-01'],
  [[30000], null],
  [[40000], null],
])(
  'after payments of %j, is unpaid since %s',
  async (payments, expectedDate) => {
    for (const amountMinor of payments) {
      await insertTestTransaction(
        database,
        customerId,
        '2026-04-01',
        -amountMinor,
      );
    }
    expect(await getUnpaidSinceDate(database, customerId)).toBe(expectedDate);
  },
);

test('keeps the date of the original invoice across a closing', async () => {
  await closeFiscalYear(database, 2026);
  expect(await getUnpaidSinceDate(database, customerId)).toBe('2026-01-05');
});

test('listUnpaidSinceDates lists only customers who owe', async () => {
  await insertTestCustomer(database, 'Luna', [['2026-02-01', -50]]);
  expect(await listUnpaidSinceDates(database)).toEqual({
    [customerId]: '2026-01-05',
  });
});
