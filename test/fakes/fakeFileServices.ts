import { Buffer } from 'buffer';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  getFile,
  getFileName,
  type MemoryFiles,
} from '../../dev/services/memoryFile';
import { createPickedDocument } from '../../dev/services/memoryFileSystem';
import type {
  DocumentPicker,
  FileSystem,
  OutputFile,
  PdfRenderer,
  PickedDocument,
  ShareResult,
  ShareSheet,
} from '../../src/services/types';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

export interface RecordedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  savedFiles: RecordedFile[];
  /** With an empty queue, `pickDocument` resolves as cancelled. */
  queueDocument(name: string, bytes: Uint8Array): void;
  cancelNextSave(): void;
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: RecordedFile[];
  sharedMessages: string[];
  cancelNextShare(): void;
}

export interface FakePdfRenderer extends PdfRenderer {
  renderedHtml: string[];
}

export type PdfPrinter = (html: string) => Promise<Uint8Array>;

function recordFile(
  files: MemoryFiles,
  { path, mimeType }: OutputFile,
): RecordedFile {
  return {
    name: getFileName(path),
    mimeType,
    bytes: getFile(files, path).read(),
  };
}

export function createFakeDocumentPicker(
  files: MemoryFiles,
  fileSystem: FileSystem,
): FakeDocumentPicker {
  const queuedDocuments: PickedDocument[] = [];
  const queuedResults: 'cancelled'[] = [];
  const savedFiles: RecordedFile[] = [];
  return {
    savedFiles,
    queueDocument(name, bytes) {
      queuedDocuments.push(createPickedDocument(fileSystem, name, bytes));
    },
    cancelNextSave() {
      queuedResults.push('cancelled');
    },
    pickDocument: async () => queuedDocuments.shift() ?? null,
    async saveFile(file) {
      const result = queuedResults.shift() ?? 'saved';
      if (result === 'saved') {
        savedFiles.push(recordFile(files, file));
      }
      return result;
    },
  };
}

export function createFakeShareSheet(files: MemoryFiles): FakeShareSheet {
  const queuedResults: ShareResult[] = [];
  const sharedFiles: RecordedFile[] = [];
  const sharedMessages: string[] = [];

  function shareItem<Item>(sharedItems: Item[], item: Item): ShareResult {
    const result = queuedResults.shift() ?? 'shared';
    if (result === 'shared') {
      sharedItems.push(item);
    }
    return result;
  }

  return {
    sharedFiles,
    sharedMessages,
    cancelNextShare() {
      queuedResults.push('cancelled');
    },
    shareFile: async file => shareItem(sharedFiles, recordFile(files, file)),
    shareText: async message => shareItem(sharedMessages, message),
  };
}

export function createFakePdfRenderer(
  fileSystem: FileSystem,
  printPdf: PdfPrinter = async () => Buffer.from('%PDF-1.7\n%%EOF\n'),
): FakePdfRenderer {
  const renderedHtml: string[] = [];
  return {
    renderedHtml,
    async renderPdf(html, outputPath) {
      renderedHtml.push(html);
      await fileSystem.writeBytes(outputPath, await printPdf(html));
    },
    readFontBase64: fontName =>
      readFile(join(FONT_DIRECTORY, `${fontName}.ttf`), 'base64'),
  };
}
