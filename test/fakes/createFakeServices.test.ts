import { Buffer } from 'buffer';
import type { DatabaseConnection, SqlValue } from '../../src/services/types';
import { createFakeServices, type FakeServices } from './createFakeServices';

const PATH = '/data/ledger.db';
const COPY_PATH = '/data/copy.db';
const KEY = Buffer.alloc(32, 1).toString('base64');
const OTHER_KEY = Buffer.alloc(32, 2).toString('base64');

let services: FakeServices;
let connection: DatabaseConnection;

async function readNames(device: FakeServices, path: string) {
  const options = { path, key: KEY, mustExist: true };
  const reader = await device.databaseDriver.open(options);
  return reader.execute('SELECT name FROM customers');
}

beforeEach(async () => {
  services = createFakeServices();
  const options = { path: PATH, key: KEY, mustExist: false };
  connection = await services.databaseDriver.open(options);
  await connection.execute('CREATE TABLE customers (name TEXT UNIQUE)');
  await connection.execute('INSERT INTO customers VALUES (?)', ['Acme']);
});

test('stores the database without plaintext', () => {
  const bytes = Buffer.from(services.fileSystem.readFile(PATH));
  expect(bytes.toString('latin1')).not.toMatch(/Acme|SQLite format/);
});

test('isolates the files of two devices', async () => {
  await expect(readNames(createFakeServices(), PATH)).rejects.toThrow(
    'SQLITE_CANTOPEN',
  );
});

test('opens database bytes that were written on another device', async () => {
  const device = createFakeServices();
  await device.fileSystem.writeBytes(PATH, services.fileSystem.readFile(PATH));
  expect(await readNames(device, PATH)).toStrictEqual([{ name: 'Acme' }]);
});

test('writes a copy with the same key for VACUUM INTO', async () => {
  await connection.execute('VACUUM INTO ?', [COPY_PATH]);
  const bytes = Buffer.from(services.fileSystem.readFile(COPY_PATH));
  expect(bytes.includes('Acme')).toBe(false);
  expect(await readNames(services, COPY_PATH)).toEqual([{ name: 'Acme' }]);
});

test('rejects a wrong key and leaves the file unchanged', async () => {
  const expectedBytes = services.fileSystem.readFile(PATH);
  await expect(
    services.databaseDriver.open({
      path: PATH,
      key: OTHER_KEY,
      mustExist: true,
    }),
  ).rejects.toThrow('SQLITE_NOTADB');
  expect(services.fileSystem.readFile(PATH)).toEqual(expectedBytes);
});

test('discards an open transaction when all connections close', async () => {
  await connection.execute('BEGIN');
  await connection.execute('DELETE FROM customers');
  services.databaseDriver.closeAllConnections();
  expect(await readNames(services, PATH)).toEqual([{ name: 'Acme' }]);
});

test('rejects with an Error when a constraint fails', async () => {
  await expect(
    connection.execute("INSERT INTO customers VALUES ('Acme')"),
  ).rejects.toBeInstanceOf(Error);
});

test('rejects more than one statement', async () => {
  await expect(connection.execute('SELECT 1; SELECT 2')).rejects.toThrow(
    'sql must be one statement',
  );
});

test.each([true, undefined, BigInt(1)])(
  'rejects the parameter %p',
  async value => {
    await expect(
      connection.execute('SELECT ?', [value as unknown as SqlValue]),
    ).rejects.toThrow('parameter 1 must be a string, a number or null');
  },
);

test('binds a number outside the int32 range as REAL', async () => {
  expect(
    await connection.execute('SELECT typeof(?) AS type', [2 ** 31]),
  ).toEqual([{ type: 'real' }]);
});

test('rejects moving a file onto an existing file', async () => {
  await services.fileSystem.writeBytes(COPY_PATH, Uint8Array.of(1));
  await expect(services.fileSystem.moveFile(COPY_PATH, PATH)).rejects.toThrow(
    'EEXIST',
  );
});

test('rejects reading past the end of a file', async () => {
  await services.fileSystem.writeBytes(COPY_PATH, Uint8Array.of(1, 2));
  await expect(services.fileSystem.readBytes(COPY_PATH, 1, 2)).rejects.toThrow(
    'out of range',
  );
});

test('decrypts to null when the additional data differs', async () => {
  const { encrypt, decrypt } = services.cryptography;
  const parameters = {
    key: new Uint8Array(32),
    nonce: new Uint8Array(12),
    additionalData: Uint8Array.of(1),
  };
  const ciphertext = await encrypt(Uint8Array.of(7), parameters);
  const additionalData = Uint8Array.of(2);
  expect(
    await decrypt(ciphertext, { ...parameters, additionalData }),
  ).toBeNull();
});
