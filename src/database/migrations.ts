import { LedgerError } from '../domain/ledgerError';
import type { Database } from './database';
import { INITIAL_SCHEMA } from './initialSchema';
import { selectRow } from './sql';

/** Append-only. `user_version` is the number of migrations that a file has had. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

const DATA_VERSION = MIGRATIONS.length;

/** Applies all pending migrations, or none. A current file is not modified. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.write(async context => {
    const { user_version: fileVersion } = await selectRow<{
      user_version: number;
    }>(context, 'PRAGMA user_version');
    if (fileVersion > DATA_VERSION) {
      throw new LedgerError(
        'newerDataVersion',
        `user_version must be at most ${DATA_VERSION}, received ${fileVersion}`,
      );
    }
    if (fileVersion === DATA_VERSION) {
      return;
    }
    for (const statement of MIGRATIONS.slice(fileVersion).flat()) {
      await context.execute(statement);
    }
    await context.execute(`PRAGMA user_version = ${DATA_VERSION}`);
  });
}
