import { getAnalysis } from '../../database/analysis';
import { getCustomer } from '../../database/customers';
import type { Database } from '../../database/database';
import { getStatement } from '../../database/statements';
import { getStatusReport } from '../../database/statusReport';
import { AppError } from '../../domain/appError';
import { formatLocalDate } from '../../domain/dates';
import {
  buildReportFileName,
  buildStatementFileName,
  MIME_TYPES,
} from '../../domain/fileNames';
import type { StatementQuery } from '../../domain/types';
import type { OutputFile, Services } from '../../services/types';
import type { DocumentContext } from './documentContext';
import { getExportFormat, type ExportRequest } from './exportRequest';
import { buildAnalysisHtml } from './pdf/analysisHtml';
import { readFontFaces } from './pdf/fontFaces';
import type { PdfContext } from './pdf/page';
import { buildStatementHtml } from './pdf/statementHtml';
import { buildStatusReportHtml } from './pdf/statusReportHtml';
import { getYearToDateEnd, type CustomerStatement } from './statementContent';
import { buildStatementWorkbook } from './statementWorkbook';

export interface ExportFile extends OutputFile {
  name: string;
}

type ExportDocument =
  | { name: string; buildWorkbook(context: DocumentContext): Uint8Array }
  | { name: string; buildHtml(context: PdfContext): string };

async function readCustomerStatement(
  database: Database,
  query: StatementQuery,
  today: string,
): Promise<CustomerStatement> {
  const customer = await getCustomer(database, query.customerId);
  const statement = await getStatement(database, query);
  const toDate = query.toDate
    ? statement.toDate
    : getYearToDateEnd(statement, today);
  return { ...statement, toDate, customer };
}

async function readDocument(
  database: Database,
  request: ExportRequest,
  today: string,
): Promise<ExportDocument> {
  if (request.kind === 'statusReport') {
    const report = await getStatusReport(database, today);
    return {
      name: buildReportFileName(today),
      buildHtml: context => buildStatusReportHtml(report, context),
    };
  }
  if (request.kind === 'analysis') {
    const { period, metric } = request;
    const analysis = await getAnalysis(database, { period, metric, today });
    return {
      name: buildReportFileName(today),
      buildHtml: context => buildAnalysisHtml(analysis, context),
    };
  }
  const statement = await readCustomerStatement(database, request.query, today);
  const name = buildStatementFileName(
    statement.customer.name,
    today,
    request.format,
  );
  if (request.format === 'pdf') {
    return {
      name,
      buildHtml: context => buildStatementHtml(statement, context),
    };
  }
  return {
    name,
    buildWorkbook: context => buildStatementWorkbook(statement, context),
  };
}

/** Writes the file to `exportDirectory`, where it stays until the next launch. */
export async function createExportFile(
  {
    clock,
    fileSystem,
    pdfRenderer,
  }: Pick<Services, 'clock' | 'fileSystem' | 'pdfRenderer'>,
  database: Database,
  request: ExportRequest,
  context: DocumentContext,
): Promise<ExportFile> {
  const today = formatLocalDate(clock.getCurrentTime());
  const document = await readDocument(database, request, today);
  const path = `${fileSystem.exportDirectory}/${document.name}`;
  // An earlier export with this name must not pass the size check instead of this one.
  await fileSystem.deleteFile(path);
  if ('buildWorkbook' in document) {
    await fileSystem.writeBytes(path, document.buildWorkbook(context));
  } else {
    const fontFaces = await readFontFaces(pdfRenderer);
    await pdfRenderer.renderPdf(
      document.buildHtml({ ...context, fontFaces }),
      path,
    );
  }
  if ((await fileSystem.getSize(path)) === 0) {
    throw new AppError('exportEmpty', `The file at ${path} has 0 bytes`);
  }
  return {
    name: document.name,
    path,
    mimeType: MIME_TYPES[getExportFormat(request)],
  };
}
