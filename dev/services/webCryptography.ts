import { sha256 } from '@noble/hashes/sha2';
import { Buffer } from 'buffer';
import type { AesGcmParameters, Cryptography } from '../../src/services/types';

const KEY_BIT_COUNT = 256;

// WebCrypto accepts only views that are backed by a plain ArrayBuffer.
const copyBytes = (bytes: Uint8Array): Uint8Array<ArrayBuffer> =>
  new Uint8Array(bytes);

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  { key, nonce, additionalData }: AesGcmParameters,
): Promise<Uint8Array> {
  const output = await crypto.subtle[operation](
    {
      name: 'AES-GCM',
      iv: copyBytes(nonce),
      additionalData: copyBytes(additionalData),
    },
    await crypto.subtle.importKey('raw', copyBytes(key), 'AES-GCM', false, [
      operation,
    ]),
    copyBytes(input),
  );
  return new Uint8Array(output);
}

export function createWebCryptography(): Cryptography {
  return {
    generateRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),

    generateUuid: () => crypto.randomUUID(),

    // WebCrypto has no incremental digest.
    createSha256Hash: () => sha256.create(),

    async deriveKey(password, salt, iterationCount) {
      const passwordKey = await crypto.subtle.importKey(
        'raw',
        copyBytes(Buffer.from(password, 'utf8')),
        'PBKDF2',
        false,
        ['deriveBits'],
      );
      const keyBits = await crypto.subtle.deriveBits(
        {
          name: 'PBKDF2',
          hash: 'SHA-256',
          salt: copyBytes(salt),
          iterations: iterationCount,
        },
        passwordKey,
        KEY_BIT_COUNT,
      );
      return new Uint8Array(keyBits);
    },

    encrypt: (plaintext, parameters) =>
      runAesGcm('encrypt', plaintext, parameters),

    async decrypt(ciphertextWithTag, parameters) {
      try {
        return await runAesGcm('decrypt', ciphertextWithTag, parameters);
      } catch (error) {
        if (error instanceof DOMException && error.name === 'OperationError') {
          return null;
        }
        throw error;
      }
    },
  };
}
