// Replaces @dr.pogodin/react-native-fs in the adapters' tests. It works on a real
// temporary directory and follows Android where the platforms differ.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';

type Encoding = 'base64' | 'utf8';

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/saldora-`);

export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const CachesDirectoryPath = `${rootDirectory}/Caches`;
// iOS reports this one with a trailing slash.
export const TemporaryDirectoryPath = `${rootDirectory}/tmp/`;
export const MainBundlePath = `${rootDirectory}/Saldora.app`;
export const ANDROID_ASSET_DIRECTORY = `${rootDirectory}/assets`;

export const pathsExcludedFromBackup: string[] = [];

beforeEach(() => {
  pathsExcludedFromBackup.length = 0;
  for (const directory of [
    DocumentDirectoryPath,
    CachesDirectoryPath,
    TemporaryDirectoryPath,
  ]) {
    fs.mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

export function createTestFile(path: string, text = 'content'): void {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, text);
}

export const { copyFile, readdir, rename: moveFile, stat } = fs.promises;

export async function exists(path: string): Promise<boolean> {
  return fs.existsSync(path);
}

export async function mkdir(
  path: string,
  options: { NSURLIsExcludedFromBackupKey?: boolean } = {},
): Promise<void> {
  fs.mkdirSync(path, { recursive: true });
  if (options.NSURLIsExcludedFromBackupKey) {
    pathsExcludedFromBackup.push(path);
  }
}

export async function readDir(
  directory: string,
): Promise<{ name: string; path: string }[]> {
  return fs
    .readdirSync(directory)
    .map(name => ({ name, path: `${directory}/${name}` }));
}

/** Rejects when `path` is missing. */
export function unlink(path: string): Promise<void> {
  return fs.promises.rm(path, { recursive: true });
}

export async function read(
  path: string,
  length: number,
  position: number,
  encoding: Encoding = 'utf8',
): Promise<string> {
  return fs.readFileSync(path).toString(encoding, position, position + length);
}

export function readFile(
  path: string,
  encoding: Encoding = 'utf8',
): Promise<string> {
  return fs.promises.readFile(path, encoding);
}

export function readFileAssets(
  assetPath: string,
  encoding?: Encoding,
): Promise<string> {
  return readFile(`${ANDROID_ASSET_DIRECTORY}/${assetPath}`, encoding);
}

export const { appendFile, writeFile } = fs.promises;
