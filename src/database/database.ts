import type {
  DatabaseConnection,
  OpenDatabaseOptions,
  Services,
} from '../services/types';

// Every cache miss decrypts and authenticates a page. This holds the customers
// and both transaction indexes of a ledger with 200,000 rows.
const PAGE_CACHE_KIB = 24 * 1024;

/** What a queued operation receives. Valid until that operation settles. */
export interface SqlContext {
  execute: DatabaseConnection['execute'];
  generateId(): string;
  /** The start time of the operation, in ISO 8601. */
  timestamp: string;
}

type Operation<Result> = (context: SqlContext) => Promise<Result>;

/**
 * Serializes all access to one connection. Calling `read` or `write` from
 * inside an operation deadlocks: pass the operation's `SqlContext` instead.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
}

type DatabaseServices = Pick<
  Services,
  'databaseDriver' | 'cryptography' | 'clock'
>;

async function runInTransaction<Result>(
  context: SqlContext,
  operation: Operation<Result>,
): Promise<Result> {
  await context.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(context);
    await context.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already,
    // and the resulting ROLLBACK error must not replace the original one.
    await context.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Opens and configures a connection. Does not run migrations. */
export async function openDatabase(
  { databaseDriver, cryptography, clock }: DatabaseServices,
  options: OpenDatabaseOptions,
): Promise<Database> {
  const connection = await databaseDriver.open(options);
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA synchronous = FULL');
    await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    // Temporary files would hold ledger data without encryption.
    await connection.execute('PRAGMA temp_store = MEMORY');
  } catch (error) {
    await connection.close();
    throw error;
  }

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    operation: Operation<Result>,
  ): Promise<Result> {
    const result = queueTail.then(() =>
      operation({
        execute: (sql, parameters) => connection.execute(sql, parameters),
        generateId: () => cryptography.generateUuid(),
        timestamp: clock.getCurrentTime().toISOString(),
      }),
    );
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueOperation,
    write: operation =>
      enqueueOperation(context => runInTransaction(context, operation)),
    close: () => enqueueOperation(() => connection.close()),
  };
}
