import { Buffer } from 'buffer';
import type { Cryptography } from '../../services/types';
import { BackupError } from './backupError';

// docs/security.md specifies this layout. Later format versions must keep the
// signature, formatVersion and checksum fields, so that this one recognizes them.
const OFFSETS = {
  formatVersion: 8,
  iterationCount: 12,
  salt: 16,
  nonce: 32,
  createdAt: 44,
  databaseByteCount: 52,
  databaseDigest: 60,
  wrappedKey: 92,
  checksum: 140,
};
export const HEADER_BYTE_COUNT = 172;
export const SALT_BYTE_COUNT = OFFSETS.nonce - OFFSETS.salt;
export const NONCE_BYTE_COUNT = OFFSETS.createdAt - OFFSETS.nonce;

const SIGNATURE = Buffer.from('SALDORA\0', 'ascii');
const FORMAT_VERSION = 1;
const MIN_ITERATION_COUNT = 600_000;
// Key derivation cannot be cancelled, so a file must not dictate unbounded work.
const MAX_ITERATION_COUNT = 10_000_000;
const UINT32_RANGE = 2 ** 32;

/** The header fields that the wrapped key's GCM tag authenticates. */
export interface BackupParameters {
  iterationCount: number;
  salt: Uint8Array;
  nonce: Uint8Array;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  databaseByteCount: number;
  databaseDigest: Uint8Array;
}

export interface BackupHeader extends BackupParameters {
  wrappedKey: Uint8Array;
}

function writeUint64(bytes: Buffer, value: number, offset: number): void {
  bytes.writeUInt32BE(Math.floor(value / UINT32_RANGE), offset);
  bytes.writeUInt32BE(value % UINT32_RANGE, offset + 4);
}

function readUint64(bytes: Buffer, offset: number): number {
  return (
    bytes.readUInt32BE(offset) * UINT32_RANGE + bytes.readUInt32BE(offset + 4)
  );
}

/** Excludes the signature, so that either one identifies a damaged backup. */
function calculateChecksum(
  cryptography: Cryptography,
  headerBytes: Uint8Array,
): Uint8Array {
  const hash = cryptography.createSha256Hash();
  hash.update(headerBytes.subarray(OFFSETS.formatVersion, OFFSETS.checksum));
  return hash.digest();
}

/** Returns the header bytes that precede the wrapped key. */
export function encodeParameters(parameters: BackupParameters): Uint8Array {
  const bytes = Buffer.alloc(OFFSETS.wrappedKey);
  bytes.set(SIGNATURE);
  bytes.writeUInt32BE(FORMAT_VERSION, OFFSETS.formatVersion);
  bytes.writeUInt32BE(parameters.iterationCount, OFFSETS.iterationCount);
  bytes.set(parameters.salt, OFFSETS.salt);
  bytes.set(parameters.nonce, OFFSETS.nonce);
  writeUint64(bytes, parameters.createdAt, OFFSETS.createdAt);
  writeUint64(bytes, parameters.databaseByteCount, OFFSETS.databaseByteCount);
  bytes.set(parameters.databaseDigest, OFFSETS.databaseDigest);
  return bytes;
}

export function encodeHeader(
  cryptography: Cryptography,
  header: BackupHeader,
): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  bytes.set(encodeParameters(header));
  bytes.set(header.wrappedKey, OFFSETS.wrappedKey);
  bytes.set(calculateChecksum(cryptography, bytes), OFFSETS.checksum);
  return bytes;
}

function assertHeaderIntact(cryptography: Cryptography, bytes: Buffer): void {
  const hasSignature = SIGNATURE.equals(
    Buffer.from(bytes.subarray(0, SIGNATURE.length)),
  );
  const hasValidChecksum = Buffer.from(
    calculateChecksum(cryptography, bytes),
  ).equals(Buffer.from(bytes.subarray(OFFSETS.checksum)));

  if (!hasSignature && !hasValidChecksum) {
    throw new BackupError('notABackup', 'The file has no backup header');
  }
  if (!hasSignature || !hasValidChecksum) {
    throw new BackupError(
      'backupDamaged',
      `Invalid header: hasSignature=${hasSignature}, hasValidChecksum=${hasValidChecksum}`,
    );
  }
}

/** `headerBytes` is the start of a file, at most `HEADER_BYTE_COUNT` bytes long. */
export function decodeHeader(
  cryptography: Cryptography,
  headerBytes: Uint8Array,
): BackupHeader {
  const bytes = Buffer.from(headerBytes);
  assertHeaderIntact(cryptography, bytes);

  const formatVersion = bytes.readUInt32BE(OFFSETS.formatVersion);
  if (formatVersion !== FORMAT_VERSION) {
    throw new BackupError(
      formatVersion > FORMAT_VERSION ? 'newerBackupFormat' : 'backupDamaged',
      `formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }

  const iterationCount = bytes.readUInt32BE(OFFSETS.iterationCount);
  if (
    iterationCount < MIN_ITERATION_COUNT ||
    iterationCount > MAX_ITERATION_COUNT
  ) {
    throw new BackupError(
      'backupDamaged',
      `iterationCount must be from ${MIN_ITERATION_COUNT} to ${MAX_ITERATION_COUNT}, received ${iterationCount}`,
    );
  }

  return {
    iterationCount,
    salt: bytes.subarray(OFFSETS.salt, OFFSETS.nonce),
    nonce: bytes.subarray(OFFSETS.nonce, OFFSETS.createdAt),
    createdAt: readUint64(bytes, OFFSETS.createdAt),
    databaseByteCount: readUint64(bytes, OFFSETS.databaseByteCount),
    databaseDigest: bytes.subarray(OFFSETS.databaseDigest, OFFSETS.wrappedKey),
    wrappedKey: bytes.subarray(OFFSETS.wrappedKey, OFFSETS.checksum),
  };
}
