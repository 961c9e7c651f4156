import { Buffer } from 'buffer';
import { normalizePassword } from '../../domain/backupPassword';
import type { AesGcmParameters, Cryptography } from '../../services/types';
import { BackupError } from './backupError';
import {
  type BackupHeader,
  type BackupParameters,
  encodeParameters,
} from './backupHeader';

async function deriveCipherParameters(
  cryptography: Cryptography,
  password: string,
  parameters: BackupParameters,
): Promise<AesGcmParameters> {
  return {
    key: await cryptography.deriveKey(
      normalizePassword(password),
      parameters.salt,
      parameters.iterationCount,
    ),
    nonce: parameters.nonce,
    additionalData: encodeParameters(parameters),
  };
}

/** `databaseKey` is in base64. */
export async function wrapKey(
  cryptography: Cryptography,
  databaseKey: string,
  password: string,
  parameters: BackupParameters,
): Promise<Uint8Array> {
  return cryptography.encrypt(
    Buffer.from(databaseKey, 'base64'),
    await deriveCipherParameters(cryptography, password, parameters),
  );
}

/** The header's checksum has ruled out damage, so a failure means a wrong password. */
export async function unwrapKey(
  cryptography: Cryptography,
  header: BackupHeader,
  password: string,
): Promise<string> {
  const keyBytes = await cryptography.decrypt(
    header.wrappedKey,
    await deriveCipherParameters(cryptography, password, header),
  );
  if (!keyBytes) {
    throw new BackupError('wrongPassword', 'wrappedKey failed authentication');
  }
  return Buffer.from(keyBytes).toString('base64');
}
