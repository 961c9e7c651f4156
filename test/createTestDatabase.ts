import { createCompany } from '../src/database/company';
import { insertCustomer, listCustomers } from '../src/database/customers';
import { openDatabase, type Database } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrations';
import { getStatement } from '../src/database/statements';
import { insertTransaction } from '../src/database/transactions';
import type { StatementQuery, Transaction } from '../src/domain/types';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';

const TEST_KEY = Buffer.alloc(32, 1).toString('base64');

export function openTestDatabase(services: FakeServices): Promise<Database> {
  return openDatabase(services, {
    path: `${services.fileSystem.dataDirectory}/test.db`,
    key: TEST_KEY,
    mustExist: false,
  });
}

/** Creates an encrypted, migrated database that holds only a company. */
export async function createTestDatabase({
  openYear = 2026,
  services = createFakeServices(),
}: { openYear?: number; services?: FakeServices } = {}): Promise<Database> {
  const database = await openTestDatabase(services);
  await migrateDatabase(database);
  await createCompany(database, {
    name: 'Atlas Wholesale',
    currencyCode: 'EUR',
    openYear,
  });
  return database;
}

/** A positive effect is an issued invoice and a negative one a received payment. */
export function insertTestTransaction(
  database: Database,
  customerId: string,
  date: string,
  effectMinor: number,
): Promise<Transaction> {
  return insertTransaction(database, {
    customerId,
    date,
    type: effectMinor > 0 ? 'invoiceIssued' : 'paymentReceived',
    amountMinor: Math.abs(effectMinor),
  });
}

export type DatedEffects = readonly (readonly [
  date: string,
  effectMinor: number,
])[];

/** Inserts a customer and its transactions, and resolves with its id. */
export async function insertTestCustomer(
  database: Database,
  name: string,
  effects: DatedEffects = [],
): Promise<string> {
  const { id } = await insertCustomer(database, { name });
  for (const [date, effectMinor] of effects) {
    await insertTestTransaction(database, id, date, effectMinor);
  }
  return id;
}

export async function getBalancesByName(
  database: Database,
): Promise<Record<string, number>> {
  const { customers } = await listCustomers(database);
  return Object.fromEntries(
    customers.map(({ name, balanceMinor }) => [name, balanceMinor]),
  );
}

/** Returns `[kind, effectMinor, balanceMinor]` for each row, oldest first. */
export async function getStatementLines(
  database: Database,
  query: StatementQuery,
): Promise<[string, number, number][]> {
  const { rows } = await getStatement(database, query);
  return rows.map(row => [row.kind, row.effectMinor, row.balanceMinor]);
}

/** Returns every row of every table, for comparing a ledger before and after. */
export function dumpTables(database: Database): Promise<unknown[][]> {
  return database.read(async ({ execute }) => {
    const tables = await execute<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    return Promise.all(
      tables.map(({ name }) => execute<unknown>(`SELECT * FROM ${name}`)),
    );
  });
}
