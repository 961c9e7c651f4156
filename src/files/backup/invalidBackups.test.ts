import { Buffer } from 'buffer';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupDevice,
  exportBackupBytes,
  inspectBytes,
  PASSWORD,
  verifyBytes,
} from '../../../test/storage/testBackups';
import {
  createTestLedger,
  readStoredState,
} from '../../../test/storage/testLedgers';
import { AppError } from '../../domain/appError';
import {
  encodeHeader,
  type BackupHeader,
  HEADER_BYTE_COUNT,
} from './backupHeader';
import { wrapKey } from './keyWrapping';
import { withOpenSnapshot } from './snapshot';

const PROPERTY_OPTIONS = { seed: 20270614, numRuns: 100 };
const JPEG_BYTES = Buffer.alloc(5000, 'ffd8ffe000104a464946', 'hex');

let backupBytes: Buffer;
let services: FakeServices;
let expectedState: Awaited<ReturnType<typeof readStoredState>>;

beforeAll(async () => {
  services = createBackupDevice();
  const database = await createTestLedger(services, 'Atlas', 5500);
  backupBytes = await exportBackupBytes(services, database);
  expectedState = await readStoredState(services);
});

afterEach(async () => {
  expect(await readStoredState(services)).toEqual(expectedState);
  await services.fileSystem.prepareDirectories();
});

async function getErrorCode(operation: Promise<unknown>): Promise<unknown> {
  return operation.then(
    () => null,
    error => (error instanceof AppError ? error.code : error),
  );
}

function changeByte(index: number, increment: number): Buffer {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt8((bytes.readUInt8(index) + increment) % 256, index);
  return bytes;
}

/** Sets four header bytes and updates the header's checksum. */
function rewriteField(offset: number, value: number): Buffer {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt32BE(value, offset);
  bytes.set(createHash('sha256').update(bytes.subarray(8, 140)).digest(), 140);
  return bytes;
}

test.each<[string, () => Uint8Array, string]>([
  ['an empty file', () => new Uint8Array(), 'notABackup'],
  ['a short text', () => Buffer.from('name,balance'), 'notABackup'],
  ['a photo', () => JPEG_BYTES, 'notABackup'],
  [
    'a database without a header',
    () => backupBytes.subarray(172),
    'notABackup',
  ],
  [
    'a file truncated at 60%',
    () => backupBytes.subarray(0, Math.floor(backupBytes.length * 0.6)),
    'backupDamaged',
  ],
  ['a truncated header', () => backupBytes.subarray(0, 100), 'backupDamaged'],
  [
    'a trailing byte',
    () => Buffer.concat([backupBytes, Buffer.of(0)]),
    'backupDamaged',
  ],
  ['format version 2', () => rewriteField(8, 2), 'newerBackupFormat'],
  ['format version 0', () => rewriteField(8, 0), 'backupDamaged'],
  ['599,999 iterations', () => rewriteField(12, 599_999), 'backupDamaged'],
  ['2^32 - 1 iterations', () => rewriteField(12, 2 ** 32 - 1), 'backupDamaged'],
])('refuses %s before asking for a password', async (_name, getBytes, code) => {
  expect(await getErrorCode(inspectBytes(services, getBytes()))).toBe(code);
});

test('deletes the copy of a refused file', async () => {
  await getErrorCode(inspectBytes(services, JPEG_BYTES));
  const { listFileNames, temporaryDirectory } = services.fileSystem;
  expect(await listFileNames(temporaryDirectory)).toEqual([]);
});

test.each(['', 'correct horse ', 'Correct horse'])(
  'refuses the password %p',
  async password => {
    const operation = verifyBytes(services, backupBytes, password);
    expect(await getErrorCode(operation)).toBe('wrongPassword');
  },
);

test('authenticates the creation time with the key', async () => {
  const operation = verifyBytes(services, rewriteField(48, 1));
  expect(await getErrorCode(operation)).toBe('wrongPassword');
});

test('refuses data from a newer version', async () => {
  const backup = await verifyBytes(services, backupBytes);
  const { key, snapshotPath: path } = backup;
  await withOpenSnapshot(services, { path, key }, database =>
    database.write(({ execute }) => execute('PRAGMA user_version = 999')),
  );
  const body = services.fileSystem.readFile(path);
  const { cryptography } = services;
  const header: BackupHeader = {
    ...backup.header,
    databaseDigest: createHash('sha256').update(body).digest(),
  };
  header.wrappedKey = await wrapKey(cryptography, key, PASSWORD, header);
  const bytes = Buffer.concat([encodeHeader(cryptography, header), body]);

  const operation = verifyBytes(services, bytes);
  expect(await getErrorCode(operation)).toBe('newerDataVersion');
});

test('reports a change to each header byte as damage', async () => {
  const codes = new Set();
  for (let index = 0; index < HEADER_BYTE_COUNT; index++) {
    codes.add(await getErrorCode(inspectBytes(services, changeByte(index, 1))));
  }
  expect([...codes]).toEqual(['backupDamaged']);
});

test('reports any single changed byte as damage', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(backupBytes.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, increment) => {
        const operation = verifyBytes(services, changeByte(index, increment));
        expect(await getErrorCode(operation)).toBe('backupDamaged');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('reports arbitrary bytes as not a backup', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ maxLength: 400, size: 'max' }),
      async bytes => {
        const operation = verifyBytes(services, bytes);
        expect(await getErrorCode(operation)).toBe('notABackup');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('accepts a spliced backup only when it is unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.nat(HEADER_BYTE_COUNT), fc.nat(backupBytes.length)),
      fc.oneof(fc.nat(4), fc.nat(backupBytes.length)),
      fc.uint8Array({ maxLength: 4 }),
      async (index, deletedCount, insertedBytes) => {
        const bytes = Buffer.concat([
          backupBytes.subarray(0, index),
          insertedBytes,
          backupBytes.subarray(index + deletedCount),
        ]);
        expect(
          bytes.equals(backupBytes) ? [null] : ['backupDamaged', 'notABackup'],
        ).toContain(await getErrorCode(verifyBytes(services, bytes)));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
