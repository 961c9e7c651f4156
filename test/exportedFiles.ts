import { read, utils, type WorkBook, type WorkSheet } from '@e965/xlsx';
import type { Database } from '../src/database/database';
import type { Language } from '../src/domain/preferences';
import { createExportFile } from '../src/files/exports/createExportFile';
import type { DocumentContext } from '../src/files/exports/documentContext';
import type { ExportRequest } from '../src/files/exports/exportRequest';
import { createI18n } from '../src/i18n/createI18n';
import { createFormatter } from '../src/i18n/formatter';
import { createTestDatabase } from './createTestDatabase';
import {
  createFakeServices,
  type FakeServicesOptions,
} from './fakes/createFakeServices';
import type { RecordedFile } from './fakes/fakeFileServices';

interface ContextOptions {
  language?: Language;
  currencyCode?: string;
  companyName?: string;
}

export function createDocumentContext({
  language = 'en',
  currencyCode = 'EUR',
  companyName = 'Atlas Wholesale',
}: ContextOptions = {}): DocumentContext {
  return {
    t: createI18n(language).t,
    formatter: createFormatter({ language, regionCode: 'GB', currencyCode }),
    companyName,
    accent: 'blue',
  };
}

export type ExportOptions = ContextOptions & FakeServicesOptions;

/** Exports from a new ledger whose open year is 2027. `seed` fills it and returns the request. */
export async function exportTestFile(
  seed: (database: Database) => Promise<ExportRequest>,
  options: ExportOptions = {},
): Promise<RecordedFile> {
  const services = createFakeServices(options);
  const database = await createTestDatabase({ openYear: 2027, services });
  const request = await seed(database);
  const { name, mimeType, path } = await createExportFile(
    services,
    database,
    request,
    createDocumentContext(options),
  );
  return { name, mimeType, bytes: services.fileSystem.readFile(path) };
}

interface WorkbookContent {
  workbook: WorkBook;
  sheet: WorkSheet;
  /** The text that a spreadsheet program shows in each cell. */
  rows: string[][];
}

export function readWorkbook({
  bytes,
}: Pick<RecordedFile, 'bytes'>): WorkbookContent {
  const workbook = read(bytes, { cellNF: true, cellStyles: true });
  const [sheet = {}] = Object.values(workbook.Sheets);
  const rows = utils.sheet_to_json<string[]>(sheet, {
    header: 1,
    raw: false,
    defval: '',
  });
  return { workbook, sheet, rows };
}
