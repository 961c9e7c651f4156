import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import { Buffer } from 'buffer';
import type { DatabaseConnection, DatabaseDriver, SqlValue } from '../types';
import { getFileName, getParentDirectory } from './paths';

const KEY_BYTE_COUNT = 32;

// SQLCipher reads any other string as a passphrase and an empty one as "no
// encryption". Changing this format makes existing databases unreadable.
function formatRawKey(key: string): string {
  const keyBytes = Buffer.from(key, 'base64');
  if (keyBytes.length !== KEY_BYTE_COUNT) {
    throw new Error(
      `key must decode to ${KEY_BYTE_COUNT} bytes, received ${keyBytes.length}`,
    );
  }
  return `x'${keyBytes.toString('hex')}'`;
}

function createConnection(handle: DB): DatabaseConnection {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const { rows } = await handle.execute(sql, [...parameters]);
      return rows as Row[];
    },
    close: () => handle.closeAsync(),
  };
}

async function verifyEncryption(connection: DatabaseConnection): Promise<void> {
  // Another SQLite in the binary can displace SQLCipher at link time, which
  // the compile-time flag behind isSQLCipher() does not show.
  const versionRows = await connection.execute('PRAGMA cipher_version');
  if (versionRows.length === 0) {
    throw new Error(
      'PRAGMA cipher_version returned no row: SQLCipher is absent',
    );
  }
  // A wrong key is accepted by open() and fails only at the first page read.
  await connection.execute('SELECT count(*) FROM sqlite_master');
}

export const databaseDriver: DatabaseDriver = {
  async open({ path, key, mustExist }) {
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher: set "op-sqlite": {"sqlcipher": true} in package.json',
      );
    }
    const connection = createConnection(
      open({
        name: getFileName(path),
        location: getParentDirectory(path),
        encryptionKey: formatRawKey(key),
        failOnCreate: mustExist,
      }),
    );
    try {
      await verifyEncryption(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  },
};
