import type { Analysis } from '../domain/analysis';
import type { ChartQuery } from '../domain/types';
import { getChartSeries, getTopCustomers, hasTransactions } from './charts';
import type { Database } from './database';

export async function getAnalysis(
  database: Database,
  query: ChartQuery,
): Promise<Analysis> {
  // The reads are queued together, so no write runs between them.
  const [points, topCustomers, hasAnyTransaction] = await Promise.all([
    getChartSeries(database, query),
    getTopCustomers(database, query),
    hasTransactions(database),
  ]);
  return { ...query, points, topCustomers, hasTransactions: hasAnyTransaction };
}
