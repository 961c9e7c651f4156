import {
  createExportFile,
  type ExportFile,
} from '../files/exports/createExportFile';
import type { DocumentContext } from '../files/exports/documentContext';
import type { ExportRequest } from '../files/exports/exportRequest';
import type { AppThunk } from './createStore';
import { getOpenDatabase } from './dependencies';

export function exportDocument(
  request: ExportRequest,
  context: DocumentContext,
): AppThunk<Promise<ExportFile>> {
  return (_dispatch, _getState, dependencies) =>
    createExportFile(
      dependencies.services,
      getOpenDatabase(dependencies),
      request,
      context,
    );
}
