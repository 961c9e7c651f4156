let lastRevision = 0;

/** A growable byte array with the operations of a random-access file. */
export class MemoryFile {
  private buffer = new Uint8Array(0);
  private byteCount = 0;
  /** Changes with every write, and differs between any two files. */
  revision = 0;

  constructor(bytes: Uint8Array = new Uint8Array(0)) {
    this.write(0, bytes);
  }

  get size(): number {
    return this.byteCount;
  }

  /** Returns a copy, which is shorter than `length` at the end of the file. */
  read(position = 0, length = this.byteCount): Uint8Array<ArrayBuffer> {
    const end = Math.min(position + length, this.byteCount);
    return this.buffer.slice(position, end);
  }

  write(position: number, bytes: Uint8Array): void {
    this.resize(Math.max(this.byteCount, position + bytes.length));
    this.buffer.set(bytes, position);
  }

  resize(byteCount: number): void {
    if (byteCount > this.buffer.length) {
      const buffer = new Uint8Array(Math.max(byteCount, this.byteCount * 2));
      buffer.set(this.buffer);
      this.buffer = buffer;
    }
    this.buffer.fill(0, byteCount, this.byteCount);
    this.byteCount = byteCount;
    lastRevision += 1;
    this.revision = lastRevision;
  }
}

/** The files of one device, keyed by absolute path. */
export type MemoryFiles = Map<string, MemoryFile>;

export function getFile(files: MemoryFiles, path: string): MemoryFile {
  const file = files.get(path);
  if (!file) {
    throw new Error(`ENOENT: no file at path ${path}`);
  }
  return file;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
