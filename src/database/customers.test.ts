import {
  createTestDatabase,
  getBalancesByName,
  insertTestCustomer,
} from '../../test/createTestDatabase';
import {
  getCustomer,
  insertCustomer,
  listCustomers,
  updateCustomer,
} from './customers';
import type { Database } from './database';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('insertCustomer', () => {
  test('stores trimmed text, and blank text as null', async () => {
    const { id } = await insertCustomer(database, {
      name: ' Orsa Deli ',
      phone: ' ',
      taxNumber: '00418',
    });
    expect(await getCustomer(database, id)).toMatchObject({
      name: 'Orsa Deli',
      phone: null,
      email: null,
      taxNumber: '00418',
      balanceMinor: 0,
      lastTransactionDate: null,
    });
  });

  test.each([
    "x'); DROP TABLE customers; --",
    '{"name": 1}',
    '00418',
    'Line\\n "two" 🙂',
  ])('stores the name %j unchanged', async name => {
    expect((await insertCustomer(database, { name })).name).toBe(name);
  });

  test('counts an opening balance like any other row', async () => {
    const customer = await insertCustomer(database, {
      name: 'Orsa',
      openingBalance: { amountMinor: -4200, date: '2026-02-01' },
    });
    expect(customer).toMatchObject({
      balanceMinor: -4200,
      lastTransactionDate: '2026-02-01',
    });
  });

  test('rejects an opening balance outside the open year', async () => {
    await expect(
      insertCustomer(database, {
        name: 'Orsa',
        openingBalance: { amountMinor: 100, date: '2025-12-31' },
      }),
    ).rejects.toMatchObject({ code: 'dateOutsideOpenYear' });
    expect(await getBalancesByName(database)).toEqual({});
  });

  test.each(['', ' ', '\u200b', 'x'.repeat(121)])(
    'rejects the name %j',
    async name => {
      await expect(insertCustomer(database, { name })).rejects.toMatchObject({
        code: 'invalidInput',
        details: { field: 'name' },
      });
    },
  );

  test('rejects a duplicate and identifies the existing customer', async () => {
    const customerId = await insertTestCustomer(database, 'ВЕГА Опт');
    await expect(
      insertCustomer(database, { name: 'вега  опт' }),
    ).rejects.toMatchObject({
      code: 'duplicateCustomerName',
      details: { customerId, name: 'ВЕГА Опт' },
    });
  });
});

describe('updateCustomer', () => {
  test('accepts a change of letter case in the same name', async () => {
    const id = await insertTestCustomer(database, 'orsa');
    expect((await updateCustomer(database, { id, name: 'ORSA' })).name).toBe(
      'ORSA',
    );
  });

  test('rejects the name of another customer', async () => {
    await insertTestCustomer(database, 'Orsa');
    const id = await insertTestCustomer(database, 'Luna');
    await expect(
      updateCustomer(database, { id, name: 'ORSA' }),
    ).rejects.toMatchObject({ code: 'duplicateCustomerName' });
  });

  test('updates the search text', async () => {
    const id = await insertTestCustomer(database, 'Orsa');
    await updateCustomer(database, { id, name: 'Noël', phone: '555' });
    const { customers } = await listCustomers(database);
    expect(customers[0]?.searchText).toBe('noel\n555');
  });
});

test('listCustomers counts a future row in the totals', async () => {
  await insertTestCustomer(database, 'Orsa', [['2026-12-31', 20000]]);
  await insertTestCustomer(database, 'Luna', [['2026-01-01', -5000]]);
  expect((await listCustomers(database)).totals).toEqual({
    receivablesMinor: 20000,
    payablesMinor: 5000,
    netMinor: 15000,
  });
});

test('getCustomer rejects an unknown id', async () => {
  await expect(getCustomer(database, 'unknown')).rejects.toMatchObject({
    code: 'customerNotFound',
  });
});
