import { Buffer } from 'buffer';
import { getCompany } from '../../src/database/company';
import { insertCustomer, listCustomers } from '../../src/database/customers';
import type { Database } from '../../src/database/database';
import { insertTransaction } from '../../src/database/transactions';
import { createLedger } from '../../src/files/storage/createLedger';
import {
  findCurrentLedger,
  type LedgerFiles,
} from '../../src/files/storage/ledgerFiles';
import { openLedger } from '../../src/files/storage/openLedger';
import type { Services } from '../../src/services/types';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';

export const COMPANY_INPUT = {
  name: 'Atlas Wholesale',
  currencyCode: 'EUR',
  openYear: 2027,
};

/** Creates a ledger in which "Harbor Café" owes `amountMinor`. */
export async function createTestLedger(
  services: Services,
  companyName: string,
  amountMinor: number,
): Promise<Database> {
  const database = await createLedger(services, {
    ...COMPANY_INPUT,
    name: companyName,
  });
  const customer = await insertCustomer(database, { name: 'Harbor Café' });
  await insertTransaction(database, {
    customerId: customer.id,
    type: 'invoiceIssued',
    amountMinor,
    date: '2027-06-01',
    description: 'Espresso beans',
  });
  return database;
}

/** Returns the company name and the net total, such as "Atlas: 5500". */
export async function describeLedger(database: Database): Promise<string> {
  const company = await getCompany(database);
  const { totals } = await listCustomers(database);
  return `${company?.name}: ${totals.netMinor}`;
}

export async function reopenLedger(services: FakeServices): Promise<Database> {
  services.databaseDriver.closeAllConnections();
  const result = await openLedger(services);
  if (result.status !== 'open') {
    throw new Error(`status must be open, received ${result.status}`);
  }
  return result.database;
}

/** Returns the ledger's description, or the status of `openLedger` if it is not open. */
export async function describeLedgerAfterRestart(
  services: FakeServices,
): Promise<string> {
  services.databaseDriver.closeAllConnections();
  const result = await openLedger(services);
  return result.status === 'open'
    ? describeLedger(result.database)
    : result.status;
}

export async function getCurrentLedger(
  services: Services,
): Promise<LedgerFiles> {
  const files = await findCurrentLedger(services);
  if (!files) {
    throw new Error('The device has no current ledger');
  }
  return files;
}

interface StoredState {
  /** The data directory's files in base64, by path. */
  files: Record<string, string>;
  keys: Record<string, string>;
}

export async function readStoredState({
  fileSystem,
  keyStore,
}: FakeServices): Promise<StoredState> {
  const files: StoredState['files'] = {};
  for (const name of await fileSystem.listFileNames(fileSystem.dataDirectory)) {
    const path = `${fileSystem.dataDirectory}/${name}`;
    files[path] = Buffer.from(fileSystem.readFile(path)).toString('base64');
  }
  return { files, keys: Object.fromEntries(keyStore.entries) };
}

/** Copies the files as they are on disk, a hot rollback journal included. */
export async function copyDevice(source: FakeServices): Promise<FakeServices> {
  const services = createFakeServices();
  const { files, keys } = await readStoredState(source);
  for (const [path, content] of Object.entries(files)) {
    await services.fileSystem.writeBytes(path, Buffer.from(content, 'base64'));
  }
  for (const [entryName, key] of Object.entries(keys)) {
    await services.keyStore.set(entryName, key);
  }
  return { ...services, cryptography: source.cryptography };
}

/** Leaves an uncommitted change in the database file and its journal. */
export async function startSpilledTransaction(
  database: Database,
): Promise<void> {
  await database.read(async ({ execute }) => {
    await execute('PRAGMA cache_size = 1');
    await execute('BEGIN');
    await execute('UPDATE customers SET balance_minor = 1');
    await execute('UPDATE customers SET note = hex(randomblob(100000))');
  });
}
