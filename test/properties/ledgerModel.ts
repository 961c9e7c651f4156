import { countDaysBetween, getYearOfDate } from '../../src/domain/dates';
import type { ChartMetric } from '../../src/domain/types';

export interface ModelRow {
  id: string;
  date: string;
  effectMinor: number;
  isOpening: boolean;
}

export interface ModelCustomer {
  id: string;
  isDeleted: boolean;
  /** In order of entry. The model has no carry-forward rows and no stored sums. */
  rows: ModelRow[];
}

export interface LedgerModel {
  firstYear: number;
  openYear: number;
  customers: ModelCustomer[];
}

export const sumValues = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const isInOpenYear = (model: LedgerModel, row: ModelRow): boolean =>
  getYearOfDate(row.date) === model.openYear;

export const listVisibleCustomers = (model: LedgerModel): ModelCustomer[] =>
  model.customers.filter(customer => !customer.isDeleted);

export function calculateBalance(
  customer: ModelCustomer,
  date = '9999-12-31',
): number {
  return sumValues(
    customer.rows.filter(row => row.date <= date).map(row => row.effectMinor),
  );
}

export function calculateMetric(
  customer: ModelCustomer,
  metric: ChartMetric,
  date?: string,
): number {
  const balance = calculateBalance(customer, date);
  return {
    balance,
    receivables: Math.max(balance, 0),
    payables: Math.max(-balance, 0),
  }[metric];
}

function sortRows({ rows }: ModelCustomer): ModelRow[] {
  return [...rows].sort(
    (first, second) =>
      first.date.localeCompare(second.date) ||
      Number(second.isOpening) - Number(first.isOpening),
  );
}

/** Returns `[transaction id or row kind, effectMinor, balanceMinor]`, oldest first. */
export function buildStatementLines(
  model: LedgerModel,
  customer: ModelCustomer,
  fromDate: string,
  toDate: string,
): [string, number, number][] {
  const rows = sortRows(customer);
  let balance = sumValues(
    rows.filter(row => row.date < fromDate).map(row => row.effectMinor),
  );
  const isCarried =
    fromDate.endsWith('-01-01') && getYearOfDate(fromDate) <= model.openYear;
  const lines: [string, number, number][] =
    balance === 0
      ? []
      : [[isCarried ? 'carryForward' : 'broughtForward', balance, balance]];
  for (const row of rows) {
    if (row.date >= fromDate && row.date <= toDate) {
      balance += row.effectMinor;
      lines.push([row.id, row.effectMinor, balance]);
    }
  }
  return lines;
}

export function findUnpaidSinceDate(
  customer: ModelCustomer,
): string | undefined {
  let creditMinor = sumValues(
    customer.rows.map(row => Math.max(-row.effectMinor, 0)),
  );
  for (const row of sortRows(customer)) {
    creditMinor -= Math.max(row.effectMinor, 0);
    if (creditMinor < 0) {
      return row.date;
    }
  }
  return undefined;
}

export function getAgingIndex(customer: ModelCustomer, today: string): number {
  const dayCount = countDaysBetween(
    sortRows(customer).at(-1)?.date ?? today,
    today,
  );
  return [30, 60, 90, Infinity].findIndex(limit => dayCount <= limit);
}
