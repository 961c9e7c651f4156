import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { Customer, Statement } from '../../domain/types';
import {
  getStatementRowLabels,
  type StatementRowLabels,
} from '../../i18n/statementLabels';

export interface CustomerStatement extends Statement {
  customer: Pick<Customer, 'name' | 'phone' | 'email' | 'taxNumber'>;
}

interface StatementLine extends StatementRowLabels {
  date: string;
  debitMinor: number | null;
  creditMinor: number | null;
  balanceMinor: number;
}

export function getStatementHeadings(t: TFunction): string[] {
  const columnNames = [
    'date',
    'type',
    'documentNumber',
    'description',
    'debit',
    'credit',
    'balance',
  ] as const;
  return columnNames.map(name => t(`ledger.${name}`));
}

/** The rows of the workbook and of the PDF, oldest first. */
export function listStatementLines(
  t: TFunction,
  { rows }: Statement,
): StatementLine[] {
  // A translation lookup costs more than the rest of a row.
  const memoizedT = weakMapMemoize(t);
  return rows.map(row => ({
    ...getStatementRowLabels(memoizedT, row),
    date: row.date,
    debitMinor: row.effectMinor >= 0 ? row.effectMinor : null,
    creditMinor: row.effectMinor < 0 ? -row.effectMinor : null,
    balanceMinor: row.balanceMinor,
  }));
}

/** Names both parties, because "We owe" would mean the opposite to the recipient. */
export function describeClosingBalance(
  t: TFunction,
  balanceMinor: number,
  { customerName, companyName }: { customerName: string; companyName: string },
): string {
  if (balanceMinor === 0) {
    return t('documents.settled', { customerName, companyName });
  }
  return balanceMinor > 0
    ? t('documents.owes', { debtor: customerName, creditor: companyName })
    : t('documents.owes', { debtor: companyName, creditor: customerName });
}

/** Returns the end of a whole-year statement, which must not cover days that have yet to happen. */
export function getYearToDateEnd(
  { fromDate, toDate, rows }: Statement,
  today: string,
): string {
  const lastRowDate = rows.at(-1)?.date ?? fromDate;
  const latestDate = lastRowDate > today ? lastRowDate : today;
  return latestDate < toDate ? latestDate : toDate;
}
