import type { TFunction } from 'i18next';
import { getYearOfDate } from '../domain/dates';
import type { StatementRow } from '../domain/types';

export interface StatementRowLabels {
  type: string;
  documentNumber: string | null;
  description: string | null;
}

/** The text of a statement row, for the table, the workbook and the PDF. */
export function getStatementRowLabels(
  t: TFunction,
  row: StatementRow,
): StatementRowLabels {
  if (row.kind === 'broughtForward') {
    return {
      type: t('ledger.broughtForward'),
      documentNumber: null,
      description: null,
    };
  }
  return {
    type: t(`ledger.transactionType.${row.type}`),
    documentNumber: row.documentNumber,
    description:
      row.kind === 'carryForward'
        ? t('ledger.carriedFrom', { year: getYearOfDate(row.date) - 1 })
        : row.description,
  };
}
