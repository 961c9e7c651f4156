import type { Database } from '../src/database/database';
import type { CompanyInput } from '../src/domain/types';
import { createLedger } from '../src/files/storage/createLedger';
import { insertTestCustomer, type DatedEffects } from './createTestDatabase';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {
  interceptStatements,
  type StatementInterceptor,
} from './interceptStatements';
import { renderApp, type RenderedApp } from './renderApp';
import { COMPANY_INPUT } from './storage/testLedgers';
import { openCustomer } from './userActions';

interface RenderLedgerOptions {
  services?: FakeServices;
  company?: Partial<CompanyInput>;
  /** Writes the ledger's content before the app starts. */
  seed?(database: Database): Promise<unknown>;
}

/** Starts the app on a device whose setup is finished, at the Customers tab. */
export async function renderLedger({
  services = createFakeServices(),
  company,
  seed,
}: RenderLedgerOptions = {}): Promise<RenderedApp & StatementInterceptor> {
  const database = await createLedger(services, {
    ...COMPANY_INPUT,
    ...company,
  });
  await seed?.(database);
  await database.close();
  const interceptor = interceptStatements(services);
  return { ...interceptor, ...(await renderApp({ services })) };
}

/** Starts the app at the detail screen of its only customer, "Harbor Café". */
export async function renderCustomerDetail(
  effects: DatedEffects = [],
  options: Omit<RenderLedgerOptions, 'seed'> = {},
): Promise<RenderedApp & StatementInterceptor> {
  const app = await renderLedger({
    ...options,
    seed: database => insertTestCustomer(database, 'Harbor Café', effects),
  });
  await openCustomer('Harbor Café');
  return app;
}
