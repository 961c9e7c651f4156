import { calculateAging } from '../domain/aging';
import { calculateTotals } from '../domain/totals';
import type { CustomerSummary, StatusReport } from '../domain/types';
import { SELECT_CUSTOMER_SUMMARIES_SQL } from './customers';
import type { Database } from './database';

export function getStatusReport(
  database: Database,
  today: string,
): Promise<StatusReport> {
  return database.read(async context => {
    const customers = await context.execute<CustomerSummary>(
      `${SELECT_CUSTOMER_SUMMARIES_SQL}
      WHERE deleted = 0 ORDER BY balance_minor DESC, search_text`,
    );
    return {
      date: today,
      customers,
      totals: calculateTotals(customers),
      aging: calculateAging(customers, today),
    };
  });
}
