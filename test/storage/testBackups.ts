import { Buffer } from 'buffer';
import { createPickedDocument } from '../../dev/services/memoryFileSystem';
import type { Database } from '../../src/database/database';
import { createBackup } from '../../src/files/backup/createBackup';
import {
  commitRestore,
  inspectBackup,
  type VerifiedBackup,
  verifyBackup,
} from '../../src/files/backup/restoreBackup';
import type { Cryptography, Services } from '../../src/services/types';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';

export const PASSWORD = 'correct horse';

export function ignoreProgress(): void {}

const derivedKeys = new Map<string, Promise<Uint8Array>>();

/** A device that runs PBKDF2 once per distinct input, with a constant salt. */
export function createBackupDevice(): FakeServices {
  const services = createFakeServices();
  const { deriveKey, generateRandomBytes } = services.cryptography;
  const cryptography: Cryptography = {
    ...services.cryptography,
    generateRandomBytes: byteCount =>
      byteCount === 16 ? Buffer.alloc(16, 7) : generateRandomBytes(byteCount),
    deriveKey(password, salt, iterationCount) {
      const cacheKey = JSON.stringify([password, [...salt], iterationCount]);
      const key =
        derivedKeys.get(cacheKey) ?? deriveKey(password, salt, iterationCount);
      derivedKeys.set(cacheKey, key);
      return key;
    },
  };
  return { ...services, cryptography };
}

export async function exportBackupBytes(
  services: FakeServices,
  database: Database,
  password = PASSWORD,
): Promise<Buffer> {
  const { file } = await createBackup(
    services,
    database,
    password,
    ignoreProgress,
  );
  return Buffer.from(services.fileSystem.readFile(file.path));
}

export function inspectBytes(
  services: Services,
  bytes: Uint8Array,
): ReturnType<typeof inspectBackup> {
  return inspectBackup(
    services,
    createPickedDocument(services.fileSystem, 'backup.saldora', bytes),
  );
}

export async function verifyBytes(
  services: Services,
  bytes: Uint8Array,
  password = PASSWORD,
): Promise<VerifiedBackup> {
  const backup = await inspectBytes(services, bytes);
  return verifyBackup(services, backup, password, ignoreProgress);
}

export async function restoreBytes(
  services: Services,
  bytes: Uint8Array,
  currentDatabase: Database | null,
): Promise<Database> {
  const backup = await verifyBytes(services, bytes);
  return commitRestore(services, backup, currentDatabase);
}
