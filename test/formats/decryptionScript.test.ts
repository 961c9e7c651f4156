import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Defined by test/environment.js. */
declare const sqlite3: Sqlite3Static;

const BACKUP_PATH = join(__dirname, '../fixtures/backup-v1.saldora');
const DOCUMENT_PATH = join(__dirname, '../../docs/security.md');

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'saldora-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function runDocumentedScript(password: string): Uint8Array {
  const [, script = ''] =
    /```js\n([^]*?)```/.exec(readFileSync(DOCUMENT_PATH, 'utf8')) ?? [];
  const scriptPath = join(outputDirectory, 'decrypt.js');
  const outputPath = join(outputDirectory, 'ledger.sqlite');
  writeFileSync(scriptPath, script);
  execFileSync(process.execPath, [scriptPath, BACKUP_PATH, outputPath], {
    input: `${password}\n`,
    stdio: 'pipe',
  });
  return new Uint8Array(readFileSync(outputPath));
}

test('the script in docs/security.md writes a plain SQLite database', () => {
  const bytes = runDocumentedScript('correct horse');
  sqlite3.capi.sqlite3_js_posix_create_file('/ledger.sqlite', bytes);
  const database = new sqlite3.oo1.DB('/ledger.sqlite', 'r');
  expect(database.selectValue('PRAGMA integrity_check')).toBe('ok');
  expect(
    database.selectArrays(
      'SELECT name, balance_minor FROM customers ORDER BY balance_minor',
    ),
  ).toEqual([
    ['مخازن الريحان', -20050],
    ['ВЕГА Опт', 8640],
    ['Harbor Café', 105550],
  ]);
});

test('the script in docs/security.md refuses a wrong password', () => {
  expect(() => runDocumentedScript('wrong password')).toThrow(
    'unable to authenticate data',
  );
});

test('the header fields are at the offsets in docs/security.md', () => {
  const file = readFileSync(BACKUP_PATH);
  expect({
    signature: file.toString('ascii', 0, 8),
    formatVersion: file.readUInt32BE(8),
    iterationCount: file.readUInt32BE(12),
    createdAt: new Date(Number(file.readBigUInt64BE(44))).toISOString(),
    databaseByteCount: Number(file.readBigUInt64BE(52)),
    checksum: file.toString('hex', 140, 172),
  }).toEqual({
    signature: 'SALDORA\0',
    formatVersion: 1,
    iterationCount: 600000,
    createdAt: '2026-03-01T10:00:00.000Z',
    databaseByteCount: file.length - 172,
    checksum: createHash('sha256').update(file.subarray(8, 140)).digest('hex'),
  });
});
