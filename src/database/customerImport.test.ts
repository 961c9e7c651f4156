import {
  createTestDatabase,
  getBalancesByName,
  insertTestCustomer,
} from '../../test/createTestDatabase';
import type { LedgerErrorCode } from '../domain/ledgerError';
import { MAX_AMOUNT_MINOR } from '../domain/limits';
import { deleteCustomer } from './customerDeletion';
import { importCustomers, listCustomerNames } from './customerImport';
import { listCustomers } from './customers';
import type { Database } from './database';
import { closeFiscalYear } from './yearEnd';

let database: Database;

function importBalances(
  balances: [name: string, openingBalanceMinor: number][],
): Promise<unknown> {
  return importCustomers(database, {
    customers: balances.map(([name, openingBalanceMinor]) => ({
      name,
      openingBalanceMinor,
    })),
    openingBalanceDate: '2026-01-01',
  });
}

function createBalances(count: number, amount: number): [string, number][] {
  return Array.from({ length: count }, (_, index) => [`C${index}`, amount]);
}

beforeEach(async () => {
  database = await createTestDatabase();
  await insertTestCustomer(database, 'Existing');
});

test('gives each customer its own opening balance', async () => {
  await importBalances([
    ['Orsa', 900000],
    ['Luna', 0],
    ['Vega', -99_999_999_999_999],
  ]);
  expect(await getBalancesByName(database)).toEqual({
    Existing: 0,
    Orsa: 900000,
    Luna: 0,
    Vega: -99_999_999_999_999,
  });
});

test('imports 20,000 customers', async () => {
  await importBalances(createBalances(20000, 3));
  expect((await listCustomers(database)).totals.netMinor).toBe(60000);
});

test.each<[string, [string, number][], LedgerErrorCode]>([
  ['a stored name', [['EXISTING', 1]], 'duplicateCustomerName'],
  ['a repeated name', [['ORSA', 1]], 'duplicateCustomerName'],
  ['a blank name', [['', 1]], 'invalidInput'],
  ['a fractional amount', [['Luna', 0.5]], 'invalidInput'],
  ['an amount over the limit', [['Luna', 1e14]], 'amountLimitExceeded'],
  ['20,001 customers', createBalances(20000, 1), 'invalidInput'],
  [
    'a total over the ledger limit',
    createBalances(91, MAX_AMOUNT_MINOR),
    'ledgerLimitExceeded',
  ],
])('imports nothing from a list with %s', async (_, balances, code) => {
  await expect(
    importBalances([['Orsa', 100], ...balances]),
  ).rejects.toMatchObject({ code });
  expect(await getBalancesByName(database)).toEqual({ Existing: 0 });
});

test('listCustomerNames marks deleted customers', async () => {
  const id = await insertTestCustomer(database, 'ORSA', [['2026-03-01', 5]]);
  await closeFiscalYear(database, 2026);
  await deleteCustomer(database, id);

  expect(await listCustomerNames(database)).toEqual([
    { normalizedName: 'existing', isDeleted: false },
    { normalizedName: 'orsa', isDeleted: true },
  ]);
});

test('assigns a distinct version 4 UUID to each customer', async () => {
  await importBalances(createBalances(300, 1));
  const { customers } = await listCustomers(database);
  const validIds = customers
    .map(customer => customer.id)
    .filter(id =>
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/.test(
        id,
      ),
    );
  expect(new Set(validIds).size).toBe(301);
});
