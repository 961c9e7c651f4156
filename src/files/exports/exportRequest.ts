import type { ExportFormat } from '../../domain/fileNames';
import type {
  ChartMetric,
  ChartPeriod,
  StatementQuery,
} from '../../domain/types';

export type ExportRequest =
  | { kind: 'statement'; format: ExportFormat; query: StatementQuery }
  | { kind: 'statusReport'; delivery: 'save' | 'share' }
  | { kind: 'analysis'; period: ChartPeriod; metric: ChartMetric };

export function getExportFormat(request: ExportRequest): ExportFormat {
  return request.kind === 'statement' ? request.format : 'pdf';
}
