import {
  createTestDatabase,
  getBalancesByName,
  insertTestCustomer,
} from '../../test/createTestDatabase';
import {
  createCompany,
  getCompany,
  getLedgerSummary,
  updateCompany,
} from './company';
import { deleteCustomer } from './customerDeletion';
import { closeFiscalYear } from './yearEnd';

test('updateCompany changes the currency and converts no amount', async () => {
  const database = await createTestDatabase();
  await insertTestCustomer(database, 'Orsa', [['2026-03-01', 1050]]);

  await updateCompany(database, { currencyCode: 'JPY' });

  expect(await getCompany(database)).toMatchObject({
    name: 'Atlas Wholesale',
    currencyCode: 'JPY',
  });
  expect(await getBalancesByName(database)).toEqual({ Orsa: 1050 });
});

test.each([
  [{ name: '  ' }, 'name'],
  [{ name: 'x'.repeat(61) }, 'name'],
  [{ currencyCode: 'euro' }, 'currencyCode'],
])('updateCompany rejects %j', async (changes, field) => {
  const database = await createTestDatabase();
  await expect(updateCompany(database, changes)).rejects.toMatchObject({
    code: 'invalidInput',
    details: { field },
  });
});

test('createCompany rejects a second company', async () => {
  const database = await createTestDatabase();
  await expect(
    createCompany(database, { name: 'B', currencyCode: 'USD', openYear: 2026 }),
  ).rejects.toMatchObject({ code: 'companyExists' });
});

test('getLedgerSummary omits deleted customers and carry-forward rows', async () => {
  const database = await createTestDatabase();
  await insertTestCustomer(database, 'Orsa', [
    ['2026-03-01', 100],
    ['2026-04-01', 100],
  ]);
  const id = await insertTestCustomer(database, 'Luna', [['2026-09-01', 5]]);
  await closeFiscalYear(database, 2026);
  await deleteCustomer(database, id);

  expect(await getLedgerSummary(database)).toEqual({
    companyName: 'Atlas Wholesale',
    openYear: 2027,
    customerCount: 1,
    transactionCount: 2,
    lastTransactionDate: '2026-04-01',
  });
});
