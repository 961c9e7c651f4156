import type { Database } from '../database/database';
import type { Services } from '../services/types';

/** The extra argument of every thunk and endpoint. */
export interface StoreDependencies {
  services: Services;
  /** The open ledger. It is not serializable, so it stays out of the state. */
  database: Database | null;
}

export function getOpenDatabase({ database }: StoreDependencies): Database {
  if (database === null) {
    throw new Error('database is null: no ledger is open');
  }
  return database;
}
