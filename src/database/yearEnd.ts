import { getFirstDateOfYear, getLastDateOfYear } from '../domain/dates';
import { LedgerError } from '../domain/ledgerError';
import type {
  YearClosing,
  YearEndFigures,
  YearEndPreview,
} from '../domain/types';
import { selectCompany } from './company';
import { BALANCE_AT_DATE_SQL } from './customers';
import type { Database, SqlContext } from './database';
import { buildBatchIdSql, selectRow } from './sql';
import { writeLedger } from './writeLedger';

/**
 * The non-zero balances at the end of the date ?1, deleted customers included.
 * Later rows exist only while a year is reopened.
 */
const CARRIED_BALANCES_SQL = `(
  SELECT customer_key, deleted, ${BALANCE_AT_DATE_SQL} AS carried_minor
  FROM customers WHERE carried_minor <> 0
)`;

async function selectYearEndFigures(
  context: SqlContext,
  year: number,
): Promise<YearEndFigures> {
  const figures = await selectRow<Omit<YearEndFigures, 'year'>>(
    context,
    `SELECT count(*) AS customerCount,
      coalesce(sum(carried_minor), 0) AS netTotalMinor
    FROM ${CARRIED_BALANCES_SQL} WHERE deleted = 0`,
    [getLastDateOfYear(year)],
  );
  return { year, ...figures };
}

async function selectReopenState(
  context: SqlContext,
  openYear: number,
): Promise<Pick<YearEndPreview, 'latestClosing' | 'canReopen'>> {
  const [latestClosing = null] = await context.execute<YearClosing>(
    `SELECT id, year, closed_at AS closedAt, customer_count AS customerCount,
      net_total_minor AS netTotalMinor
    FROM year_closings ORDER BY year DESC LIMIT 1`,
  );
  const laterRows = await context.execute<{ date: string }>(
    'SELECT date FROM transactions WHERE date > ? LIMIT 1',
    [getLastDateOfYear(openYear)],
  );
  return {
    latestClosing,
    canReopen: latestClosing !== null && laterRows.length === 0,
  };
}

/** Moves `open_year` first: the triggers accept the later steps only after that. */
async function setYearClosed(
  context: SqlContext,
  year: number,
  isClosed: boolean,
): Promise<void> {
  await context.execute('UPDATE company SET open_year = ?', [
    isClosed ? year + 1 : year,
  ]);
  await context.execute(
    'UPDATE transactions SET locked = ? WHERE date BETWEEN ? AND ?',
    [Number(isClosed), getFirstDateOfYear(year), getLastDateOfYear(year)],
  );
}

/** Describes what closing the open year would carry, and the closing before it. */
export function getYearEndPreview(database: Database): Promise<YearEndPreview> {
  return database.read(async context => {
    const { openYear } = await selectCompany(context);
    return {
      ...(await selectYearEndFigures(context, openYear)),
      ...(await selectReopenState(context, openYear)),
    };
  });
}

/** `year` must be the open year, so a repeated call cannot close a second one. */
export function closeFiscalYear(
  database: Database,
  year: number,
): Promise<YearClosing> {
  return writeLedger(database, async context => {
    const { openYear } = await selectCompany(context);
    if (year !== openYear) {
      throw new LedgerError(
        'yearNotOpen',
        `year must be openYear ${openYear}, received ${year}`,
        { openYear },
      );
    }
    const figures = await selectYearEndFigures(context, year);
    const id = context.generateId();
    await context.execute(
      `INSERT INTO year_closings (id, year, closed_at, customer_count, net_total_minor)
      VALUES (?, ?, ?, ?, ?)`,
      [
        id,
        year,
        context.timestamp,
        figures.customerCount,
        figures.netTotalMinor,
      ],
    );
    await setYearClosed(context, year, true);
    await context.execute(
      `INSERT INTO transactions (id, customer_key, type, amount_minor, effect_minor,
        date, sort_rank, year_closing_id, created_at, updated_at)
      SELECT ${buildBatchIdSql('?3', 'customer_key')}, customer_key,
        'openingBalance', carried_minor, 0, ?2, 0, ?3, ?4, ?4
      FROM ${CARRIED_BALANCES_SQL}`,
      [
        getLastDateOfYear(year),
        getFirstDateOfYear(year + 1),
        id,
        context.timestamp,
      ],
    );
    return { ...figures, id, closedAt: context.timestamp };
  });
}

/** Undoes the latest closing, which must be that of `year`. */
export function reopenFiscalYear(
  database: Database,
  year: number,
): Promise<void> {
  return writeLedger(database, async context => {
    const { openYear } = await selectCompany(context);
    const { latestClosing, canReopen } = await selectReopenState(
      context,
      openYear,
    );
    if (!canReopen || latestClosing?.year !== year) {
      throw new LedgerError(
        'yearNotReopenable',
        `year must be the latest closed one, with no rows after openYear ${openYear}, received ${year}`,
        { openYear },
      );
    }
    await setYearClosed(context, year, false);
    await context.execute(
      'DELETE FROM transactions WHERE year_closing_id = ?',
      [latestClosing.id],
    );
    await context.execute('DELETE FROM year_closings WHERE id = ?', [
      latestClosing.id,
    ]);
  });
}
