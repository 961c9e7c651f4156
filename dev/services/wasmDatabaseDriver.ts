import type {
  Database,
  PreparedStatement,
  Sqlite3Static,
} from '@evolu/sqlite-wasm';
import { Buffer } from 'buffer';
import type { DatabaseDriver, SqlValue } from '../../src/services/types';
import type { MemoryFiles } from './memoryFile';
import { installMemoryVfs } from './memoryVfs';

const KEY_BYTE_COUNT = 32;
const INT32_LIMIT = 2 ** 31;

export interface WasmDatabaseDriver extends DatabaseDriver {
  getOpenConnectionCount(): number;
  /** Discards uncommitted changes, as the end of the process would. */
  closeAllConnections(): void;
}

function bindParameter(
  { capi }: Sqlite3Static,
  statement: PreparedStatement,
  position: number,
  value: SqlValue,
): void {
  if (typeof value === 'number' && Math.abs(value) >= INT32_LIMIT) {
    // op-sqlite binds numbers outside the int32 range as REAL.
    capi.sqlite3_bind_double(statement, position, value);
  } else if (value === null || ['string', 'number'].includes(typeof value)) {
    statement.bind(position, value);
  } else {
    throw new TypeError(
      `parameter ${position} must be a string, a number or null, received ${typeof value}`,
    );
  }
}

function readRows<Row>(statement: PreparedStatement): Row[] {
  const columnNames = statement.columnCount ? statement.getColumnNames() : [];
  const rows: Row[] = [];
  while (statement.step()) {
    const row: Record<string, unknown> = {};
    columnNames.forEach((columnName, columnIndex) => {
      const value = statement.get(columnIndex);
      row[columnName] = typeof value === 'bigint' ? Number(value) : value;
    });
    rows.push(row as Row);
  }
  return rows;
}

function executeStatement<Row>(
  sqlite3: Sqlite3Static,
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Row[] {
  let statement: PreparedStatement | undefined;
  try {
    statement = database.prepare(sql);
    if (sqlite3.capi.sqlite3_sql(statement).trim() !== sql.trim()) {
      throw new Error(`sql must be one statement, received ${sql}`);
    }
    for (const [index, value] of parameters.entries()) {
      bindParameter(sqlite3, statement, index + 1, value);
    }
    return readRows(statement);
  } finally {
    statement?.finalize();
  }
}

function applyKey(database: Database, key: string): void {
  const keyBytes = Buffer.from(key, 'base64');
  if (keyBytes.length !== KEY_BYTE_COUNT) {
    throw new RangeError(
      `key must have ${KEY_BYTE_COUNT} bytes, received ${keyBytes.length}`,
    );
  }
  // A wrong key is detected by the first read, not by PRAGMA key.
  database.exec(`
    PRAGMA cipher = 'sqlcipher';
    PRAGMA legacy = 4;
    PRAGMA key = 'raw:${keyBytes.toString('hex')}';
    SELECT count(*) FROM sqlite_master;
  `);
}

/**
 * Reads and writes SQLCipher 4 databases in `files`. `persistChanges` is awaited
 * after every statement that leaves no transaction open.
 */
export function createWasmDatabaseDriver(
  sqlite3: Sqlite3Static,
  files: MemoryFiles,
  persistChanges?: () => Promise<void>,
): WasmDatabaseDriver {
  const vfs = installMemoryVfs(sqlite3, files);
  const openDatabases = new Set<Database>();

  function closeDatabase(database: Database): void {
    openDatabases.delete(database);
    database.close();
  }

  return {
    async open({ path, key, mustExist }) {
      const flags = mustExist ? 'w' : 'c';
      const database = new sqlite3.oo1.DB({ filename: path, flags, vfs });
      try {
        applyKey(database, key);
      } catch (error) {
        database.close();
        throw error;
      }
      openDatabases.add(database);

      return {
        async execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
          const rows = executeStatement<Row>(
            sqlite3,
            database,
            sql,
            parameters,
          );
          // @ts-expect-error The package's types omit this function.
          if (sqlite3.capi.sqlite3_get_autocommit(database)) {
            await persistChanges?.();
          }
          return rows;
        },
        close: async () => closeDatabase(database),
      };
    },
    getOpenConnectionCount: () => openDatabases.size,
    closeAllConnections: () => openDatabases.forEach(closeDatabase),
  };
}
