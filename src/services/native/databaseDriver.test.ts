import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { databaseDriver } from './databaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));

const OPTIONS = {
  path: '/files/data/ledger.db',
  key: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=',
  mustExist: true,
};

const handle = { execute: jest.fn(), closeAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isSQLCipher).mockReturnValue(true);
  jest.mocked(open).mockReturnValue(handle as never);
  handle.execute.mockImplementation(async sql => ({
    rows: sql === 'PRAGMA cipher_version' ? [{ cipher_version: '4.21.0' }] : [],
  }));
});

test('opens the absolute path with a raw key', async () => {
  await databaseDriver.open(OPTIONS);

  expect(open).toHaveBeenCalledWith({
    name: 'ledger.db',
    location: '/files/data',
    encryptionKey:
      "x'000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f'",
    failOnCreate: true,
  });
});

test('allows creating the file when mustExist is false', async () => {
  await databaseDriver.open({ ...OPTIONS, mustExist: false });

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({ failOnCreate: false }),
  );
});

test('opens no file in a build without SQLCipher', async () => {
  jest.mocked(isSQLCipher).mockReturnValue(false);

  await expect(databaseDriver.open(OPTIONS)).rejects.toThrow(
    'built without SQLCipher',
  );
  expect(open).not.toHaveBeenCalled();
});

test.each([
  ['', 'key must decode to 32 bytes, received 0'],
  ['AAECAw==', 'key must decode to 32 bytes, received 4'],
])('opens no file with the malformed key "%s"', async (key, message) => {
  await expect(databaseDriver.open({ ...OPTIONS, key })).rejects.toThrow(
    message,
  );
  expect(open).not.toHaveBeenCalled();
});

test('rejects when the linked SQLite has no cipher', async () => {
  handle.execute.mockResolvedValue({ rows: [] });

  await expect(databaseDriver.open(OPTIONS)).rejects.toThrow(
    'SQLCipher is absent',
  );
});

describe('with a key that does not decrypt the file', () => {
  beforeEach(() => {
    handle.execute
      .mockResolvedValueOnce({ rows: [{ cipher_version: '4.21.0' }] })
      .mockRejectedValueOnce(new Error('file is not a database'));
  });

  test('rejects at open instead of at the first query', async () => {
    await expect(databaseDriver.open(OPTIONS)).rejects.toThrow(
      'file is not a database',
    );
  });

  test('closes the connection', async () => {
    await Promise.allSettled([databaseDriver.open(OPTIONS)]);

    expect(handle.closeAsync).toHaveBeenCalledTimes(1);
  });
});

test('resolves with the rows of a query', async () => {
  const connection = await databaseDriver.open(OPTIONS);
  handle.execute.mockResolvedValue({
    rowsAffected: 0,
    rows: [{ name: 'Demo Trading' }],
  });

  expect(await connection.execute('SELECT name FROM customers')).toEqual([
    { name: 'Demo Trading' },
  ]);
});

test('runs VACUUM INTO without a transaction around it', async () => {
  const connection = await databaseDriver.open(OPTIONS);
  handle.execute.mockClear();

  await connection.execute('VACUUM INTO ?', ['/cache/copy.db']);

  expect(handle.execute.mock.calls).toEqual([
    ['VACUUM INTO ?', ['/cache/copy.db']],
  ]);
});
