function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return hasSignature(bytes, [0x50, 0x4b, 0x03, 0x04]);
}

/** The container of .xls files and of password-protected .xlsx files. */
export function isCompoundFile(bytes: Uint8Array): boolean {
  return hasSignature(bytes, [0xd0, 0xcf, 0x11, 0xe0]);
}
