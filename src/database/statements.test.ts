import {
  createTestDatabase,
  getStatementLines,
  insertTestCustomer,
  insertTestTransaction,
} from '../../test/createTestDatabase';
import { insertCustomer } from './customers';
import type { Database } from './database';
import {
  getStatement,
  getStatementPage,
  listStatementYears,
} from './statements';
import { insertTransaction, updateTransaction } from './transactions';
import { closeFiscalYear, reopenFiscalYear } from './yearEnd';

let database: Database;

async function insertCustomerWithOpeningBalance(date: string): Promise<string> {
  const customer = await insertCustomer(database, {
    name: 'Orsa',
    openingBalance: { amountMinor: 500, date },
  });
  return customer.id;
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('row order', () => {
  test('keeps the order of entry within a day after an edit', async () => {
    const customerId = await insertTestCustomer(database, 'Orsa');
    const firstRow = await insertTestTransaction(
      database,
      customerId,
      '2026-05-04',
      700,
    );
    await insertTestTransaction(database, customerId, '2026-05-05', 10);
    await insertTestTransaction(database, customerId, '2026-05-04', -250);
    await insertTestTransaction(database, customerId, '2026-05-04', 40);
    const query = { customerId, year: 2026 };
    const expectedLines = [
      ['transaction', 700, 700],
      ['transaction', -250, 450],
      ['transaction', 40, 490],
      ['transaction', 10, 500],
    ];
    expect(await getStatementLines(database, query)).toEqual(expectedLines);

    await updateTransaction(database, { ...firstRow, description: 'Flour' });

    expect(await getStatementLines(database, query)).toEqual(expectedLines);
  });

  test('puts an opening balance first within its day', async () => {
    const customerId = await insertTestCustomer(database, 'Orsa', [
      ['2026-05-04', 7],
    ]);
    await insertTransaction(database, {
      customerId,
      type: 'openingBalance',
      amountMinor: -500,
      date: '2026-05-04',
    });

    expect(
      await getStatementLines(database, { customerId, year: 2026 }),
    ).toEqual([
      ['transaction', -500, -500],
      ['transaction', 7, -493],
    ]);
  });

  test('puts the carry-forward row before an opening balance of 1 January', async () => {
    await closeFiscalYear(database, 2026);
    const customerId = await insertCustomerWithOpeningBalance('2027-01-01');
    await reopenFiscalYear(database, 2026);
    await insertTestTransaction(database, customerId, '2026-12-30', 70);
    await closeFiscalYear(database, 2026);

    expect(
      await getStatementLines(database, { customerId, year: 2027 }),
    ).toEqual([
      ['carryForward', 70, 70],
      ['transaction', 500, 570],
    ]);
  });
});

describe('a date range', () => {
  test('brings forward earlier rows and includes both ends', async () => {
    const customerId = await insertTestCustomer(database, 'Orsa', [
      ['2026-03-31', 80],
      ['2026-04-01', 20],
      ['2026-04-02', 3],
    ]);
    expect(
      await getStatementLines(database, {
        customerId,
        year: 2026,
        fromDate: '2026-04-01',
        toDate: '2026-04-01',
      }),
    ).toEqual([
      ['broughtForward', 80, 80],
      ['transaction', 20, 100],
    ]);
  });

  test('has only the brought-forward line when it holds no row', async () => {
    const customerId = await insertCustomerWithOpeningBalance('2026-01-01');
    await insertTestTransaction(database, customerId, '2026-03-10', 60);
    expect(
      await getStatementLines(database, {
        customerId,
        year: 2026,
        fromDate: '2026-06-01',
      }),
    ).toEqual([['broughtForward', 560, 560]]);
  });

  test('has no opening line when earlier rows sum to zero', async () => {
    const customerId = await insertTestCustomer(database, 'Orsa', [
      ['2026-03-01', 80],
      ['2026-03-02', -80],
    ]);
    expect(
      await getStatementLines(database, {
        customerId,
        year: 2026,
        fromDate: '2026-06-01',
      }),
    ).toEqual([]);
  });

  test('is clamped to the year', async () => {
    const customerId = await insertTestCustomer(database, 'Orsa');
    expect(
      await getStatement(database, {
        customerId,
        year: 2026,
        fromDate: '2025-06-01',
        toDate: '2027-06-01',
      }),
    ).toMatchObject({ fromDate: '2026-01-01', toDate: '2026-12-31' });
  });

  test('is rejected when it ends before it starts', async () => {
    const customerId = await insertTestCustomer(database, 'Orsa');
    await expect(
      getStatement(database, {
        customerId,
        year: 2026,
        fromDate: '2026-06-02',
        toDate: '2026-06-01',
      }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('after a closing', () => {
  let customerId: string;

  beforeEach(async () => {
    customerId = await insertTestCustomer(database, 'Orsa', [
      ['2026-06-01', 3500],
    ]);
    await closeFiscalYear(database, 2026);
    await insertTestTransaction(database, customerId, '2027-01-01', 7400);
    await insertTestTransaction(database, customerId, '2027-01-01', -620);
    await insertTestTransaction(database, customerId, '2027-05-01', 4200);
  });

  test('the column totals include the carry-forward row', async () => {
    expect(
      await getStatement(database, { customerId, year: 2027 }),
    ).toMatchObject({
      openingBalanceMinor: 3500,
      debitTotalMinor: 15100,
      creditTotalMinor: 620,
      closingBalanceMinor: 14480,
    });
  });

  test('the closed year ends at its own balance, read-only', async () => {
    expect(
      await getStatementPage(database, { customerId, year: 2026 }),
    ).toMatchObject({
      rows: [{ balanceMinor: 3500, readOnlyReason: 'closedYear' }],
      nextCursor: null,
    });
  });

  test('pages run newest first and end with the carry-forward row', async () => {
    const query = { customerId, year: 2027, pageSize: 2 };
    const firstPage = await getStatementPage(database, query);
    const secondPage = await getStatementPage(database, {
      ...query,
      cursor: firstPage.nextCursor,
    });
    expect(
      [firstPage, secondPage].map(page =>
        page.rows.map(row => row.balanceMinor),
      ),
    ).toEqual([
      [14480, 10280],
      [10900, 3500],
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('a reopening replaces the carry-forward row with a brought-forward line', async () => {
    await reopenFiscalYear(database, 2026);
    const lines = await getStatementLines(database, { customerId, year: 2027 });
    expect(lines[0]).toEqual(['broughtForward', 3500, 3500]);
  });

  test('listStatementYears lists each year with its state', async () => {
    await closeFiscalYear(database, 2027);
    await insertTestTransaction(database, customerId, '2028-01-02', 1);
    await reopenFiscalYear(database, 2027);
    expect(await listStatementYears(database, customerId)).toEqual([
      { year: 2028, state: 'later' },
      { year: 2027, state: 'open' },
      { year: 2026, state: 'closed' },
    ]);
  });

  test('listStatementYears lists only the open year for a new customer', async () => {
    const id = await insertTestCustomer(database, 'Luna');
    expect(await listStatementYears(database, id)).toEqual([
      { year: 2027, state: 'open' },
    ]);
  });
});
