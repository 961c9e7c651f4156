import { getYearState } from '../domain/fiscalYears';
import type {
  Statement,
  StatementCursor,
  StatementPage,
  StatementQuery,
  StatementYear,
} from '../domain/types';
import { selectCompany } from './company';
import { selectCustomerAccount } from './customerRecords';
import type { Database } from './database';
import { selectRow } from './sql';
import { selectStatementRows, selectStatementScope } from './statementRows';

const DEFAULT_PAGE_SIZE = 50;

interface StatementPageQuery extends StatementQuery {
  /** The previous page's `nextCursor`. */
  cursor?: StatementCursor | null;
  pageSize?: number;
}

export function getStatementPage(
  database: Database,
  { cursor = null, pageSize = DEFAULT_PAGE_SIZE, ...query }: StatementPageQuery,
): Promise<StatementPage> {
  return database.read(async context => {
    const scope = await selectStatementScope(context, query);
    return selectStatementRows(context, scope, cursor, pageSize);
  });
}

export function getStatement(
  database: Database,
  query: StatementQuery,
): Promise<Statement> {
  return database.read(async context => {
    const scope = await selectStatementScope(context, query);
    const page = await selectStatementRows(context, scope, null, null);
    const rows = page.rows.reverse();

    let openingBalanceMinor = 0;
    let debitTotalMinor = 0;
    let creditTotalMinor = 0;
    for (const { kind, effectMinor } of rows) {
      if (kind !== 'transaction') {
        openingBalanceMinor = effectMinor;
      }
      if (effectMinor > 0) {
        debitTotalMinor += effectMinor;
      } else {
        creditTotalMinor -= effectMinor;
      }
    }
    return {
      fromDate: scope.fromDate,
      toDate: scope.toDate,
      rows,
      openingBalanceMinor,
      debitTotalMinor,
      creditTotalMinor,
      closingBalanceMinor: debitTotalMinor - creditTotalMinor,
    };
  });
}

/** Lists the open year and every year from the customer's first row to the last, newest first. */
export function listStatementYears(
  database: Database,
  customerId: string,
): Promise<StatementYear[]> {
  return database.read(async context => {
    const { openYear } = await selectCompany(context);
    const { customerKey } = await selectCustomerAccount(context, customerId);
    const selectYearSql = `SELECT fiscal_year FROM transactions
      WHERE customer_key = ?1 ORDER BY date`;
    const { firstYear, lastYear } = await selectRow<{
      firstYear: number;
      lastYear: number;
    }>(
      context,
      `SELECT min(coalesce((${selectYearSql} ASC LIMIT 1), ?2), ?2) AS firstYear,
        max(coalesce((${selectYearSql} DESC LIMIT 1), ?2), ?2) AS lastYear`,
      [customerKey, openYear],
    );
    return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => {
      const year = lastYear - index;
      return { year, state: getYearState(year, openYear) };
    });
  });
}
