import { weakMapMemoize } from '@reduxjs/toolkit';
import { getBalanceDirection } from '../../../domain/effects';
import type { StatusReport } from '../../../domain/types';
import { listTotals } from '../../../i18n/totalLabels';
import { renderColumns, renderTable, renderTile } from './html';
import { renderPage, type PdfContext } from './page';

function renderAgingTable(
  { aging, totals }: StatusReport,
  { t, formatter: { formatTableAmount } }: PdfContext,
): string {
  return renderTable({
    columnKinds: ['label', 'amount', 'amount'],
    headings: [
      t('documents.timeSinceLastTransaction'),
      t('ledger.receivables'),
      t('ledger.payables'),
    ],
    rows: aging.map(({ range, receivablesMinor, payablesMinor }) => [
      t(`reports.agingRange.${range}`),
      formatTableAmount(receivablesMinor),
      formatTableAmount(payablesMinor),
    ]),
    totalRow: [
      t('documents.total'),
      formatTableAmount(totals.receivablesMinor),
      formatTableAmount(totals.payablesMinor),
    ],
  });
}

function renderCustomerTable(
  { customers, totals }: StatusReport,
  { t, formatter: { formatTableAmount } }: PdfContext,
): string {
  // A translation lookup costs more than the rest of a row.
  const memoizedT = weakMapMemoize(t);
  return renderTable({
    columnKinds: ['text', 'label', 'amount'],
    headings: [
      t('documents.customer'),
      t('documents.status'),
      t('ledger.balance'),
    ],
    rows: customers.map(({ name, balanceMinor }) => [
      name,
      memoizedT(`ledger.direction.${getBalanceDirection(balanceMinor)}`),
      formatTableAmount(balanceMinor),
    ]),
    totalRow: [t('ledger.net'), null, formatTableAmount(totals.netMinor)],
  });
}

export function buildStatusReportHtml(
  report: StatusReport,
  context: PdfContext,
): string {
  return renderPage(
    {
      title: context.t('documents.title.statusReport'),
      dateText: context.formatter.formatLongDate(report.date),
      blocks: [
        renderColumns(listTotals(context, report.totals).map(renderTile)),
        renderAgingTable(report, context),
        renderCustomerTable(report, context),
      ],
    },
    context,
  );
}
