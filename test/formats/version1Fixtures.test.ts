import { Buffer } from 'buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getCompany } from '../../src/database/company';
import {
  listDeletedCustomers,
  restoreCustomer,
} from '../../src/database/customerDeletion';
import { getCustomer, listCustomers } from '../../src/database/customers';
import type { Database } from '../../src/database/database';
import { getStatement } from '../../src/database/statements';
import { getYearEndPreview } from '../../src/database/yearEnd';
import { createLedger } from '../../src/files/storage/createLedger';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBackupDevice, restoreBytes } from '../storage/testBackups';
import { COMPANY_INPUT, reopenLedger } from '../storage/testLedgers';

// The stored names are part of the format, so they are spelled out here.
const LEDGER_NAME = 'ledger-1-7d0c1c1e-5b0a-4c55-9d0e-2f6a1b3c4d5e';

const readFixture = (fileName: string): Uint8Array =>
  readFileSync(join(__dirname, '../fixtures', fileName));

async function openLedgerFixture(): Promise<Database> {
  const services = createFakeServices();
  const path = `${services.fileSystem.dataDirectory}/${LEDGER_NAME}.db`;
  await services.fileSystem.writeBytes(path, readFixture('ledger-v1.db'));
  await services.keyStore.set(
    LEDGER_NAME,
    Buffer.alloc(32, 1).toString('base64'),
  );
  return reopenLedger(services);
}

function restoreBackupFixture(): Promise<Database> {
  return restoreBytes(
    createBackupDevice(),
    readFixture('backup-v1.saldora'),
    null,
  );
}

function readSchema(database: Database): Promise<unknown[]> {
  return database.read(({ execute }) =>
    execute('SELECT name, sql FROM sqlite_master ORDER BY name'),
  );
}

/** Returns each customer's rows of `year`, one line of text per row. */
async function readStatements(database: Database, year: number) {
  for (const { id } of await listDeletedCustomers(database)) {
    await restoreCustomer(database, id);
  }
  const statements: Record<string, string[]> = {};
  for (const { id, name } of (await listCustomers(database)).customers) {
    const { rows } = await getStatement(database, { customerId: id, year });
    statements[name] = rows.map(row =>
      row.kind === 'broughtForward'
        ? row.kind
        : [
            row.date,
            row.type,
            row.amountMinor,
            row.balanceMinor,
            row.readOnlyReason,
            row.description,
            row.documentNumber,
          ]
            .filter(value => value !== null)
            .join(' '),
    );
  }
  return statements;
}

describe.each([
  ['ledger-v1.db', openLedgerFixture],
  ['backup-v1.saldora', restoreBackupFixture],
])('%s', (_fileName, openFixture) => {
  let database: Database;

  beforeEach(async () => {
    database = await openFixture();
  });

  test('has the company', async () => {
    expect(await getCompany(database)).toMatchObject({
      name: 'Atlas Wholesale',
      currencyCode: 'EUR',
      openYear: 2026,
      createdAt: '2025-01-02T09:00:00.000Z',
    });
  });

  test('has the customers', async () => {
    const { customers } = await listCustomers(database);
    expect(
      await Promise.all(customers.map(({ id }) => getCustomer(database, id))),
    ).toMatchObject([
      {
        name: 'Harbor Café',
        phone: '+49 30 5550100',
        email: 'office@harbor.example',
        taxNumber: 'DE123456789',
        note: 'Delivers on Mondays',
        balanceMinor: 105550,
        lastTransactionDate: '2026-02-01',
      },
      {
        name: 'مخازن الريحان',
        phone: null,
        email: null,
        taxNumber: null,
        note: null,
        balanceMinor: -20050,
        lastTransactionDate: '2026-02-14',
      },
    ]);
  });

  test('has the deleted customer', async () => {
    expect(await listDeletedCustomers(database)).toMatchObject([
      { name: 'ВЕГА Опт', balanceMinor: 8640 },
    ]);
  });

  test('has the closing of 2025', async () => {
    expect((await getYearEndPreview(database)).latestClosing).toMatchObject({
      year: 2025,
      closedAt: '2026-01-05T09:00:00.000Z',
      customerCount: 3,
      netTotalMinor: 76640,
    });
  });

  test('has the rows of the closed year', async () => {
    expect(await readStatements(database, 2025)).toEqual({
      'Harbor Café': [
        '2025-01-01 openingBalance 50000 50000 closedYear',
        '2025-03-10 invoiceIssued 120050 170050 closedYear Espresso beans 00418',
        '2025-03-10 paymentReceived 70000 100050 closedYear',
      ],
      'مخازن الريحان': [
        '2025-11-20 invoiceAccepted 32050 -32050 closedYear 青葉商店',
      ],
      'ВЕГА Опт': ['2025-12-31 invoiceIssued 8640 8640 closedYear'],
    });
  });

  test('has the rows of the open year', async () => {
    expect(await readStatements(database, 2026)).toEqual({
      'Harbor Café': [
        '2026-01-01 openingBalance 100050 100050 carryForward',
        '2026-02-01 invoiceIssued 5500 105550',
      ],
      'مخازن الريحان': [
        '2026-01-01 openingBalance -32050 -32050 carryForward',
        '2026-02-14 paymentMade 12000 -20050',
      ],
      'ВЕГА Опт': ['2026-01-01 openingBalance 8640 8640 carryForward'],
    });
  });

  test('has the same schema as a new ledger', async () => {
    const newDatabase = await createLedger(createFakeServices(), COMPANY_INPUT);
    expect(await readSchema(database)).toEqual(await readSchema(newDatabase));
  });
});
