import { existsSync, readdirSync, readFileSync } from 'node:fs';
import {
  CachesDirectoryPath,
  createTestFile,
  DocumentDirectoryPath,
  pathsExcludedFromBackup,
  TemporaryDirectoryPath,
} from '../../../test/native/fakeReactNativeFs';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/fakeReactNativeFs'),
);

const FILE_PATH = `${DocumentDirectoryPath}/file.bin`;
const TARGET_PATH = `${DocumentDirectoryPath}/target.bin`;

describe('prepareDirectories', () => {
  test.each([
    'dataDirectory',
    'exportDirectory',
    'temporaryDirectory',
  ] as const)('creates %s', async name => {
    await fileSystem.prepareDirectories();

    expect(readdirSync(fileSystem[name])).toEqual([]);
  });

  test('excludes the data, the exports and the preferences from iCloud backup', async () => {
    await fileSystem.prepareDirectories();

    expect(pathsExcludedFromBackup).toEqual([
      `${DocumentDirectoryPath}/data`,
      `${DocumentDirectoryPath}/exports`,
      `${DocumentDirectoryPath}/mmkv`,
    ]);
  });

  test.each([
    ['an export', `${fileSystem.exportDirectory}/report.pdf`],
    ['a shared copy', `${fileSystem.temporaryDirectory}/share/report.pdf`],
    ['the output of expo-print', `${CachesDirectoryPath}/Print/output.pdf`],
    [
      'a picker copy on Android',
      `${CachesDirectoryPath}/0b9f6c1e-2a4d-4c55-9a0e-7d3b1f8e6a21/document`,
    ],
    [
      'a picker copy on iOS',
      `${CachesDirectoryPath}/0B9F6C1E-2A4D-4C55-9A0E-7D3B1F8E6A21/document`,
    ],
    [
      'a picked file in the iOS inbox',
      `${TemporaryDirectoryPath}app.saldora.ledger-Inbox/customers.csv`,
    ],
  ])('deletes %s', async (_description, path) => {
    createTestFile(path);

    await fileSystem.prepareDirectories();

    expect(existsSync(path)).toBe(false);
  });

  test.each([
    ['the database', `${fileSystem.dataDirectory}/ledger.db`],
    ['the preferences', `${DocumentDirectoryPath}/mmkv/preferences`],
    ["the system's cache files", `${CachesDirectoryPath}/WebView/index`],
  ])('keeps %s', async (_description, path) => {
    createTestFile(path);

    await fileSystem.prepareDirectories();

    expect(existsSync(path)).toBe(true);
  });
});

test('writes bytes that are not valid UTF-8', async () => {
  await fileSystem.writeBytes(FILE_PATH, Uint8Array.of(0, 255, 128));

  expect([...readFileSync(FILE_PATH)]).toEqual([0, 255, 128]);
});

test('appends only the bytes of a subarray', async () => {
  await fileSystem.writeBytes(FILE_PATH, Uint8Array.of(1));

  await fileSystem.appendBytes(
    FILE_PATH,
    Uint8Array.of(9, 254, 255, 9).subarray(1, 3),
  );

  expect([...readFileSync(FILE_PATH)]).toEqual([1, 254, 255]);
});

test('reads length bytes from position', async () => {
  await fileSystem.writeBytes(
    FILE_PATH,
    Uint8Array.of(250, 251, 252, 253, 254),
  );

  expect([...(await fileSystem.readBytes(FILE_PATH, 1, 3))]).toEqual([
    251, 252, 253,
  ]);
});

test('reports the size in bytes', async () => {
  createTestFile(FILE_PATH, 'Çağ');

  expect(await fileSystem.getSize(FILE_PATH)).toBe(5);
});

test('moves a file', async () => {
  createTestFile(FILE_PATH);

  await fileSystem.moveFile(FILE_PATH, TARGET_PATH);

  expect(await fileSystem.listFileNames(DocumentDirectoryPath)).toEqual([
    'target.bin',
  ]);
});

test('refuses to move a file over an existing target', async () => {
  createTestFile(FILE_PATH, 'source');
  createTestFile(TARGET_PATH, 'target');

  await expect(fileSystem.moveFile(FILE_PATH, TARGET_PATH)).rejects.toThrow(
    'targetPath already exists',
  );
  expect(readFileSync(TARGET_PATH, 'utf8')).toBe('target');
});

test('resolves when the file to delete is missing', async () => {
  await expect(fileSystem.deleteFile(FILE_PATH)).resolves.toBeUndefined();
});
