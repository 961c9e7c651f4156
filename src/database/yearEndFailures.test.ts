import {
  createTestDatabase,
  dumpTables,
  openTestDatabase,
} from '../../test/createTestDatabase';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { importCustomers } from './customerImport';
import type { Database } from './database';
import { closeFiscalYear, reopenFiscalYear } from './yearEnd';

let services: FakeServices;
let database: Database;
let expectedTables: unknown[][];

/** Opens the same file through a driver that rejects one statement. */
async function openFailingDatabase(failingIndex: number): Promise<Database> {
  let statementIndex = -Infinity;
  const failingDatabase = await openTestDatabase({
    ...services,
    databaseDriver: {
      ...services.databaseDriver,
      async open(options) {
        const { execute, close } = await services.databaseDriver.open(options);
        return {
          close,
          execute: (sql, parameters) =>
            statementIndex++ === failingIndex
              ? Promise.reject(new Error('injected failure'))
              : execute(sql, parameters),
        };
      },
    },
  });
  statementIndex = 0;
  return failingDatabase;
}

async function dumpTablesAfterRestart(): Promise<unknown[][]> {
  services.databaseDriver.closeAllConnections();
  return dumpTables(await openTestDatabase(services));
}

beforeEach(async () => {
  services = createFakeServices();
  database = await createTestDatabase({ services, openYear: 2025 });
  await importCustomers(database, {
    customers: Array.from({ length: 400 }, (_, index) => ({
      name: `Customer ${index}`,
      openingBalanceMinor: index + 1,
    })),
    openingBalanceDate: '2025-01-01',
  });
  await closeFiscalYear(database, 2025);
  expectedTables = await dumpTables(database);
});

describe.each([
  {
    name: 'closing',
    runOperation: closeFiscalYear,
    year: 2026,
    stepCount: 9,
    event: 'INSERT',
    row: 'NEW',
  },
  {
    name: 'reopening',
    runOperation: reopenFiscalYear,
    year: 2025,
    stepCount: 10,
    event: 'DELETE',
    row: 'OLD',
  },
])('$name', ({ runOperation, year, stepCount, event, row }) => {
  test('changes nothing when any one of its statements fails', async () => {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await expect(
        runOperation(await openFailingDatabase(stepIndex), year),
      ).rejects.toThrow('injected failure');
      expect(await dumpTablesAfterRestart()).toEqual(expectedTables);
    }

    // Succeeding here proves that the loop covered every statement.
    await runOperation(await openFailingDatabase(stepCount), year);
    expect(await dumpTablesAfterRestart()).not.toEqual(expectedTables);
  });

  test('changes nothing when the 213th of 400 carry-forward rows fails', async () => {
    await database.read(({ execute }) =>
      execute(
        `CREATE TEMP TRIGGER fail_row BEFORE ${event} ON transactions
        WHEN ${row}.customer_key = 213
        BEGIN SELECT RAISE(FAIL, 'injected failure'); END`,
      ),
    );
    await expect(runOperation(database, year)).rejects.toThrow(
      'injected failure',
    );
    expect(await dumpTablesAfterRestart()).toEqual(expectedTables);
  });
});

describe('with a full database', () => {
  // SQLite raises max_page_count to the current size, so the file cannot grow.
  const limitFileSize = (): Promise<unknown> =>
    database.read(({ execute }) => execute('PRAGMA max_page_count = 1'));

  test('closing changes nothing', async () => {
    await limitFileSize();
    await expect(closeFiscalYear(database, 2026)).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(await dumpTablesAfterRestart()).toEqual(expectedTables);
  });

  test('closing succeeds on the same connection once there is space', async () => {
    await limitFileSize();
    await expect(closeFiscalYear(database, 2026)).rejects.toThrow(
      'SQLITE_FULL',
    );
    await database.read(({ execute }) =>
      execute('PRAGMA max_page_count = 100000'),
    );

    expect((await closeFiscalYear(database, 2026)).customerCount).toBe(400);
  });

  // Reopening only frees pages, so a trigger makes it allocate one.
  test('reopening changes nothing', async () => {
    await database.read(({ execute }) =>
      execute(
        `CREATE TEMP TRIGGER allocate_pages AFTER DELETE ON year_closings
        BEGIN UPDATE company SET name = hex(zeroblob(1000000)); END`,
      ),
    );
    await limitFileSize();
    await expect(reopenFiscalYear(database, 2025)).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(await dumpTablesAfterRestart()).toEqual(expectedTables);
  });
});
