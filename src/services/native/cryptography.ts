import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
  randomBytes,
  randomUUID,
} from 'react-native-quick-crypto';
import type { Cryptography } from '../types';

const CIPHER_NAME = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;

export const cryptography: Cryptography = {
  generateRandomBytes: byteCount => randomBytes(byteCount),

  generateUuid: () => randomUUID(),

  createSha256Hash: () => createHash('sha256'),

  deriveKey: (password, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(
        password,
        salt,
        iterationCount,
        KEY_BYTE_COUNT,
        'sha256',
        (error, key) => (key ? resolve(key) : reject(error)),
      );
    }),

  async encrypt(plaintext, { key, nonce, additionalData }) {
    const cipher = createCipheriv(CIPHER_NAME, key, nonce);
    cipher.setAAD(Buffer.from(additionalData));
    return Buffer.concat([
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  async decrypt(ciphertextWithTag, { key, nonce, additionalData }) {
    const tagOffset = ciphertextWithTag.length - TAG_BYTE_COUNT;
    // OpenSSL accepts a truncated tag, which is easier to forge.
    if (tagOffset < 0) {
      return null;
    }
    const decipher = createDecipheriv(CIPHER_NAME, key, nonce);
    decipher.setAAD(Buffer.from(additionalData));
    decipher.setAuthTag(Buffer.from(ciphertextWithTag.subarray(tagOffset)));
    const plaintext = decipher.update(ciphertextWithTag.subarray(0, tagOffset));
    try {
      return Buffer.concat([plaintext, decipher.final()]);
    } catch {
      // final() reports a tag mismatch as an error without a stable code or message.
      return null;
    }
  },
};
