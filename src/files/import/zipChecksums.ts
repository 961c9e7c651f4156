import { Buffer } from 'buffer';

// Offsets of the ZIP format's end record and central directory entries.
const END_SIGNATURE = Buffer.from([0x50, 0x4b, 0x05, 0x06]);
const END_RECORD = { entryCount: 10, directoryOffset: 16 };
const ENTRY = { checksum: 16, variableLengths: [28, 30, 32], length: 46 };

/** Returns the CRC-32 of each entry. Throws when the archive is truncated. */
export function readZipChecksums(bytes: Uint8Array): number[] {
  const archive = Buffer.from(bytes);
  const endOffset = archive.lastIndexOf(END_SIGNATURE);
  if (endOffset < 0) {
    throw new Error('bytes must end with a ZIP central directory');
  }
  const entryCount = archive.readUInt16LE(endOffset + END_RECORD.entryCount);
  let offset = archive.readUInt32LE(endOffset + END_RECORD.directoryOffset);
  const checksums: number[] = [];
  while (checksums.length < entryCount) {
    const entryOffset = offset;
    checksums.push(archive.readUInt32LE(entryOffset + ENTRY.checksum));
    offset += ENTRY.variableLengths.reduce(
      (length, fieldOffset) =>
        length + archive.readUInt16LE(entryOffset + fieldOffset),
      ENTRY.length,
    );
  }
  return checksums;
}
