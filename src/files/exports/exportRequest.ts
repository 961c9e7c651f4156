import type {
  ChartMetric,
  ChartPeriod,
  StatementQuery,
} from '../../domain/types';

export type ExportRequest =
  | { kind: 'statement'; format: 'xlsx' | 'pdf'; query: StatementQuery }
  | { kind: 'statusReport'; delivery: 'save' | 'share' }
  | { kind: 'analysis'; period: ChartPeriod; metric: ChartMetric };
