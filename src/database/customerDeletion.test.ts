import {
  createTestDatabase,
  getBalancesByName,
  getStatementLines,
  insertTestCustomer,
  insertTestTransaction,
} from '../../test/createTestDatabase';
import { getChartSeries, getTopCustomers } from './charts';
import {
  deleteCustomer,
  getCustomerDeletionPreview,
  listDeletedCustomers,
  restoreCustomer,
} from './customerDeletion';
import type { Database } from './database';
import { getStatusReport } from './statusReport';
import {
  closeFiscalYear,
  getYearEndPreview,
  reopenFiscalYear,
} from './yearEnd';

let database: Database;
let customerId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await insertTestCustomer(database, 'Orsa', [
    ['2026-03-01', 500],
    ['2026-04-01', -100],
  ]);
});

describe('with every row in the open year', () => {
  test('previews the count and the balance that will be removed', async () => {
    expect(await getCustomerDeletionPreview(database, customerId)).toEqual({
      transactionCount: 2,
      balanceMinor: 400,
      areRecordsKept: false,
    });
  });

  test('removes the customer and frees the name', async () => {
    await deleteCustomer(database, customerId);
    await insertTestCustomer(database, 'Orsa');

    expect(await listDeletedCustomers(database)).toEqual([]);
    expect(await getBalancesByName(database)).toEqual({ Orsa: 0 });
  });
});

describe('with rows in a closed year', () => {
  beforeEach(async () => {
    await closeFiscalYear(database, 2026);
    await insertTestTransaction(database, customerId, '2027-01-05', 30);
  });

  test('previews that the records are kept', async () => {
    expect(await getCustomerDeletionPreview(database, customerId)).toEqual({
      transactionCount: 3,
      balanceMinor: 430,
      areRecordsKept: true,
    });
  });

  describe('after deletion', () => {
    beforeEach(() => deleteCustomer(database, customerId));

    test('is listed only among deleted customers', async () => {
      expect(await getBalancesByName(database)).toEqual({});
      expect(await listDeletedCustomers(database)).toMatchObject([
        { name: 'Orsa', balanceMinor: 430 },
      ]);
    });

    test('is in no report', async () => {
      expect(await getStatusReport(database, '2027-01-10')).toMatchObject({
        customers: [],
        totals: { receivablesMinor: 0 },
      });
    });

    test.each(['balance', 'receivables'] as const)(
      'is in no %s chart',
      async metric => {
        const query = { period: '1Y', metric, today: '2027-01-10' } as const;
        const points = await getChartSeries(database, query);
        expect(points.filter(point => point.valueMinor !== 0)).toEqual([]);
        expect((await getTopCustomers(database, query)).customers).toEqual([]);
      },
    );

    test('leaves the closing record unchanged', async () => {
      expect((await getYearEndPreview(database)).latestClosing).toMatchObject({
        customerCount: 1,
        netTotalMinor: 400,
      });
    });

    test('rejects a new transaction', async () => {
      await expect(
        insertTestTransaction(database, customerId, '2027-02-01', 1),
      ).rejects.toMatchObject({ code: 'customerNotFound' });
    });

    test('rejects a new customer with the name and identifies the deleted one', async () => {
      await expect(insertTestCustomer(database, 'ORSA')).rejects.toMatchObject({
        code: 'duplicateDeletedCustomerName',
        details: { customerId, name: 'Orsa' },
      });
    });

    test('is restored with every row', async () => {
      await restoreCustomer(database, customerId);
      expect(
        await getStatementLines(database, { customerId, year: 2027 }),
      ).toEqual([
        ['carryForward', 400, 400],
        ['transaction', 30, 430],
      ]);
    });
  });
});

test('keeps the records of a customer with rows after a reopened year', async () => {
  await closeFiscalYear(database, 2026);
  const id = await insertTestCustomer(database, 'Luna', [['2027-01-05', 30]]);
  await reopenFiscalYear(database, 2026);

  expect((await deleteCustomer(database, id)).areRecordsKept).toBe(true);
});

test('restoreCustomer rejects a customer that is not deleted', async () => {
  await expect(restoreCustomer(database, customerId)).rejects.toMatchObject({
    code: 'customerNotFound',
  });
});
