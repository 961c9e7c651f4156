import { Buffer } from 'buffer';
import type {
  FileSystem,
  OutputFile,
  Services,
} from '../../src/services/types';
import { getFile, getFileName, type MemoryFiles } from '../services/memoryFile';
import { createPickedDocument } from '../services/memoryFileSystem';

async function fetchBytes(url: string, init?: RequestInit): Promise<Buffer> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(
      `${url} responded with status ${response.status}: ${await response.text()}`,
    );
  }
  return Buffer.from(await response.arrayBuffer());
}

function selectFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function downloadFile(
  files: MemoryFiles,
  { path, mimeType }: OutputFile,
): void {
  const blob = new Blob([getFile(files, path).read()], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = getFileName(path);
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserFileServices(
  files: MemoryFiles,
  fileSystem: FileSystem,
): Pick<Services, 'documentPicker' | 'shareSheet' | 'pdfRenderer'> {
  return {
    documentPicker: {
      async pickDocument() {
        const file = await selectFile();
        if (!file) {
          return null;
        }
        const bytes = new Uint8Array(await file.arrayBuffer());
        return createPickedDocument(fileSystem, file.name, bytes);
      },
      async saveFile(file) {
        downloadFile(files, file);
        return 'saved';
      },
    },
    shareSheet: {
      async shareFile(file) {
        downloadFile(files, file);
        return 'shared';
      },
      async shareText(message) {
        await navigator.clipboard.writeText(message);
        return 'shared';
      },
    },
    pdfRenderer: {
      async renderPdf(html, outputPath) {
        const request = { method: 'POST', body: html };
        const pdfBytes = await fetchBytes('/print-pdf', request);
        await fileSystem.writeBytes(outputPath, pdfBytes);
      },
      async readFontBase64(fontName) {
        const fontBytes = await fetchBytes(`/fonts/${fontName}.ttf`);
        return fontBytes.toString('base64');
      },
    },
  };
}
