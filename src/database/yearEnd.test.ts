import {
  createTestDatabase,
  getStatementLines,
  insertTestCustomer,
  insertTestTransaction,
} from '../../test/createTestDatabase';
import { getChartSeries } from './charts';
import { getCompany } from './company';
import { deleteCustomer, restoreCustomer } from './customerDeletion';
import type { Database } from './database';
import { getStatement } from './statements';
import { getStatusReport } from './statusReport';
import {
  closeFiscalYear,
  getYearEndPreview,
  reopenFiscalYear,
} from './yearEnd';

let database: Database;
let debtorId: string;
let creditorId: string;

beforeEach(async () => {
  database = await createTestDatabase({ openYear: 2025 });
  debtorId = await insertTestCustomer(database, 'Orsa', [['2025-03-01', 200]]);
  creditorId = await insertTestCustomer(database, 'Luna', [
    ['2025-11-01', -50],
  ]);
  await insertTestCustomer(database, 'Settled');
});

describe('closeFiscalYear', () => {
  test('records the figures of the preview', async () => {
    const expectedFigures = {
      year: 2025,
      customerCount: 2,
      netTotalMinor: 150,
    };
    expect(await getYearEndPreview(database)).toMatchObject(expectedFigures);
    expect(await closeFiscalYear(database, 2025)).toMatchObject(
      expectedFigures,
    );
  });

  test('writes a signed opening balance on 1 January', async () => {
    await closeFiscalYear(database, 2025);
    const { rows } = await getStatement(database, {
      customerId: creditorId,
      year: 2026,
    });
    expect(rows).toMatchObject([
      {
        kind: 'carryForward',
        type: 'openingBalance',
        date: '2026-01-01',
        amountMinor: -50,
      },
    ]);
  });

  test('locks the rows of the closed year only', async () => {
    await closeFiscalYear(database, 2025);
    expect(
      await database.read(({ execute }) =>
        execute(
          'SELECT DISTINCT fiscal_year, locked FROM transactions ORDER BY 1',
        ),
      ),
    ).toEqual([
      { fiscal_year: 2025, locked: 1 },
      { fiscal_year: 2026, locked: 0 },
    ]);
  });

  test('changes no total or aging over two closings', async () => {
    await closeFiscalYear(database, 2025);
    await closeFiscalYear(database, 2026);
    const { totals, aging } = await getStatusReport(database, '2027-01-10');
    expect(totals).toEqual({
      receivablesMinor: 200,
      payablesMinor: 50,
      netMinor: 150,
    });
    expect(aging[3]).toEqual({
      range: '91+',
      receivablesMinor: 200,
      payablesMinor: 50,
    });
  });

  test('leaves the chart flat over two closings', async () => {
    await closeFiscalYear(database, 2025);
    await closeFiscalYear(database, 2026);
    const points = await getChartSeries(database, {
      period: '1Y',
      metric: 'balance',
      today: '2027-01-10',
    });
    expect(points.map(point => point.valueMinor)).toEqual(Array(12).fill(150));
  });

  test('closes one year when called twice', async () => {
    const results = await Promise.allSettled([
      closeFiscalYear(database, 2025),
      closeFiscalYear(database, 2025),
    ]);
    expect(results[1]).toMatchObject({ reason: { code: 'yearNotOpen' } });
    expect((await getCompany(database))?.openYear).toBe(2026);
  });

  test('carries a deleted customer without counting it', async () => {
    await closeFiscalYear(database, 2025);
    await deleteCustomer(database, debtorId);

    const closing = await closeFiscalYear(database, 2026);
    await restoreCustomer(database, debtorId);

    expect(closing).toMatchObject({ customerCount: 1, netTotalMinor: -50 });
    expect(
      await getStatementLines(database, { customerId: debtorId, year: 2027 }),
    ).toEqual([['carryForward', 200, 200]]);
  });
});

describe('reopenFiscalYear', () => {
  test('undoes the closing', async () => {
    await closeFiscalYear(database, 2025);
    await reopenFiscalYear(database, 2025);

    expect(await getYearEndPreview(database)).toMatchObject({
      year: 2025,
      latestClosing: null,
      canReopen: false,
    });
    expect(
      await database.read(({ execute }) =>
        execute('SELECT locked FROM transactions'),
      ),
    ).toEqual([{ locked: 0 }, { locked: 0 }]);
  });

  test('includes a late December invoice in the next closing', async () => {
    const customerId = await insertTestCustomer(database, 'Vega', [
      ['2025-12-20', 1000],
    ]);
    await closeFiscalYear(database, 2025);
    await insertTestTransaction(database, customerId, '2026-01-02', -300);
    await reopenFiscalYear(database, 2025);
    await insertTestTransaction(database, customerId, '2025-12-30', 150);

    const closing = await closeFiscalYear(database, 2025);

    expect(closing.netTotalMinor).toBe(1300);
    expect(
      await getStatementLines(database, { customerId, year: 2026 }),
    ).toEqual([
      ['carryForward', 1150, 1150],
      ['transaction', -300, 850],
    ]);
  });

  test('rejects an earlier year while later rows exist', async () => {
    await closeFiscalYear(database, 2025);
    await closeFiscalYear(database, 2026);
    await insertTestTransaction(database, debtorId, '2027-01-02', 1);
    await reopenFiscalYear(database, 2026);

    expect((await getYearEndPreview(database)).canReopen).toBe(false);
    await expect(reopenFiscalYear(database, 2025)).rejects.toMatchObject({
      code: 'yearNotReopenable',
    });
  });

  test('reopens one year when called twice', async () => {
    await closeFiscalYear(database, 2025);
    await closeFiscalYear(database, 2026);
    await reopenFiscalYear(database, 2026);

    await expect(reopenFiscalYear(database, 2026)).rejects.toMatchObject({
      code: 'yearNotReopenable',
    });
  });
});
