import type { FileSystem } from '../../services/types';

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

interface FileRange {
  path: string;
  position: number;
  byteCount: number;
}

/** Holds one chunk in memory at a time. */
export async function readChunks(
  fileSystem: FileSystem,
  { path, position, byteCount }: FileRange,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
  onProgress: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    await onChunk(await fileSystem.readBytes(path, position + offset, length));
    onProgress((offset + length) / byteCount);
  }
}

/** Detects a short write that the platform did not report. */
export async function assertFileSize(
  fileSystem: FileSystem,
  path: string,
  expectedByteCount: number,
): Promise<void> {
  const byteCount = await fileSystem.getSize(path);
  if (byteCount !== expectedByteCount) {
    throw new Error(
      `${path} must have ${expectedByteCount} bytes, found ${byteCount}`,
    );
  }
}
