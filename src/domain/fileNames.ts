import { Buffer } from 'buffer';

export type ExportFormat = 'xlsx' | 'pdf';

export const MIME_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

const MAX_FILE_NAME_BYTE_COUNT = 255;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function truncateToByteCount(text: string, maximumByteCount: number): string {
  const characters = [...text].slice(0, maximumByteCount);
  while (Buffer.byteLength(characters.join('')) > maximumByteCount) {
    characters.pop();
  }
  return characters.join('');
}

/** Keeps the letters and digits of `customerName`, as many as fit in 255 UTF-8 bytes. */
export function buildStatementFileName(
  customerName: string,
  date: string,
  extension: ExportFormat,
): string {
  const suffix = `_${date}.${extension}`;
  const words = customerName.normalize('NFC').match(WORD_PATTERN) ?? [];
  const prefix = truncateToByteCount(
    ['statement', ...words].join('_'),
    MAX_FILE_NAME_BYTE_COUNT - suffix.length,
  );
  return prefix.replace(/_$/, '') + suffix;
}

export function buildReportFileName(date: string): string {
  return `report_${date}.pdf`;
}
