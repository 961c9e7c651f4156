import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  isolateLeftToRight,
  isolateText,
} from '../../../i18n/bidirectionalText';
import {
  describeClosingBalance,
  getStatementHeadings,
  listStatementLines,
  type CustomerStatement,
} from '../statementContent';
import {
  renderColumns,
  renderHeading,
  renderNote,
  renderTable,
  renderTile,
} from './html';
import { renderPage, type PdfContext } from './page';

function renderParty(
  { customer }: CustomerStatement,
  { t }: PdfContext,
): string {
  const { name, phone, email, taxNumber } = customer;
  const details = [
    phone && isolateLeftToRight(phone),
    email && isolateLeftToRight(email),
    taxNumber &&
      t('documents.taxNumber', { taxNumber: isolateLeftToRight(taxNumber) }),
  ];
  return `<div class="party">
    ${renderHeading(isolateText(name))}
    ${details.map(detail => (detail ? renderNote(detail) : '')).join('')}
  </div>`;
}

function renderStatementTable(
  statement: CustomerStatement,
  { t, formatter }: PdfContext,
): string {
  // A year has at most 366 dates, however many rows it has.
  const formatRowDate = weakMapMemoize(formatter.formatDayAndMonth);
  const formatCell = (amountMinor: number | null): string | null =>
    amountMinor === null ? null : formatter.formatTableAmount(amountMinor);
  return renderTable({
    columnKinds: [
      'date',
      'label',
      'text',
      'text',
      'amount',
      'amount',
      'amount',
    ],
    headings: getStatementHeadings(t),
    rows: listStatementLines(t, statement).map(line => [
      formatRowDate(line.date),
      line.type,
      line.documentNumber,
      line.description,
      formatCell(line.debitMinor),
      formatCell(line.creditMinor),
      formatCell(line.balanceMinor),
    ]),
    totalRow: [
      t('documents.total'),
      null,
      null,
      null,
      formatCell(statement.debitTotalMinor),
      formatCell(statement.creditTotalMinor),
      formatCell(statement.closingBalanceMinor),
    ],
  });
}

export function buildStatementHtml(
  statement: CustomerStatement,
  context: PdfContext,
): string {
  const { t, formatter, companyName } = context;
  const { customer, fromDate, toDate, closingBalanceMinor } = statement;
  const balanceTile = renderTile({
    label: describeClosingBalance(t, closingBalanceMinor, {
      customerName: isolateText(customer.name),
      companyName: isolateText(companyName),
    }),
    amount: formatter.formatAmount(Math.abs(closingBalanceMinor)),
    tone: 'accent',
  });
  return renderPage(
    {
      title: t('documents.title.statement'),
      dateText: [fromDate, toDate].map(formatter.formatDate).join(' – '),
      blocks: [
        renderColumns([renderParty(statement, context), balanceTile]),
        statement.rows.length > 0
          ? renderStatementTable(statement, context)
          : renderNote(t('documents.noTransactions')),
      ],
    },
    context,
  );
}
