import { getFirstDateOfYear, isValidDate } from '../domain/dates';
import {
  assertCurrencyCode,
  createInvalidInputError,
  parseCompanyName,
} from '../domain/inputValidation';
import { LedgerError } from '../domain/ledgerError';
import type { Company, CompanyInput, LedgerSummary } from '../domain/types';
import type { Database, SqlContext } from './database';
import { selectRow } from './sql';
import { writeLedger } from './writeLedger';

async function findCompany(context: SqlContext): Promise<Company | null> {
  const [company] = await context.execute<Company>(
    `SELECT id, name, currency_code AS currencyCode, open_year AS openYear,
      created_at AS createdAt
    FROM company`,
  );
  return company ?? null;
}

export async function selectCompany(context: SqlContext): Promise<Company> {
  const company = await findCompany(context);
  if (company === null) {
    throw new LedgerError('companyNotFound', 'The company table is empty');
  }
  return company;
}

/** Resolves with null until setup has finished. */
export function getCompany(database: Database): Promise<Company | null> {
  return database.read(findCompany);
}

export function createCompany(
  database: Database,
  { name, currencyCode, openYear }: CompanyInput,
): Promise<Company> {
  // Not writeLedger: an empty ledger needs no backup reminder.
  return database.write(async context => {
    if ((await findCompany(context)) !== null) {
      throw new LedgerError('companyExists', 'The company table has a row');
    }
    assertCurrencyCode(currencyCode);
    if (!isValidDate(getFirstDateOfYear(openYear))) {
      throw createInvalidInputError(
        'openYear',
        `have four digits, received ${openYear}`,
      );
    }
    await context.execute(
      `INSERT INTO company (id, name, currency_code, open_year, created_at)
      VALUES (?, ?, ?, ?, ?)`,
      [
        context.generateId(),
        parseCompanyName(name),
        currencyCode,
        openYear,
        context.timestamp,
      ],
    );
    return selectCompany(context);
  });
}

/** A field that `changes` omits keeps its value. No amount is converted. */
export function updateCompany(
  database: Database,
  changes: Partial<Pick<Company, 'name' | 'currencyCode'>>,
): Promise<Company> {
  return writeLedger(database, async context => {
    const company = await selectCompany(context);
    const name = parseCompanyName(changes.name ?? company.name);
    const currencyCode = changes.currencyCode ?? company.currencyCode;
    assertCurrencyCode(currencyCode);
    await context.execute('UPDATE company SET name = ?, currency_code = ?', [
      name,
      currencyCode,
    ]);
    return { ...company, name, currencyCode };
  });
}

/** The counts exclude deleted customers, their rows and carry-forward rows. */
export function getLedgerSummary(database: Database): Promise<LedgerSummary> {
  return database.read(async context => {
    const { name, openYear } = await selectCompany(context);
    const counts = await selectRow<
      Omit<LedgerSummary, 'companyName' | 'openYear'>
    >(
      context,
      `SELECT
        count(*) AS customerCount,
        max(last_transaction_date) AS lastTransactionDate,
        coalesce(sum((
          SELECT count(*) FROM transactions
          WHERE customer_key = customers.customer_key AND effect_minor <> 0
        )), 0) AS transactionCount
      FROM customers WHERE deleted = 0`,
    );
    return { companyName: name, openYear, ...counts };
  });
}
