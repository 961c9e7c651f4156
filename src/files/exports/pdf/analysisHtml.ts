import { listCustomerBars } from '../../../components/charts/customerBars';
import { getPointChange, type Analysis } from '../../../domain/analysis';
import { describeChange, getMetricTitle } from '../../../i18n/analysisLabels';
import { joinWithDot } from '../../../i18n/bidirectionalText';
import { renderBar, renderLineChart } from './chartMarkup';
import {
  renderColumns,
  renderHeading,
  renderNote,
  renderTable,
  renderTile,
} from './html';
import { renderPage, type PdfContext } from './page';

const POINT_TABLE_COUNT = 3;

function renderTopCustomers(analysis: Analysis, context: PdfContext): string {
  const { t, formatter } = context;
  const bars = listCustomerBars(analysis, context);
  if (bars.length === 0) {
    return renderNote(t(`analysis.noTopCustomers.${analysis.metric}`));
  }
  return renderTable({
    columnKinds: ['text', 'markup', 'label', 'amount', 'amount'],
    headings: [
      t('documents.customer'),
      '',
      t('documents.status'),
      t('analysis.change'),
      t(`ledger.${analysis.metric}`),
    ],
    rows: bars.map(bar => [
      bar.name,
      renderBar(bar, context),
      bar.status,
      describeChange(context, bar.changeMinor),
      formatter.formatAmount(bar.valueMinor),
    ]),
  });
}

function renderPointTables(
  { points, metric }: Analysis,
  { t, formatter }: PdfContext,
): string {
  const rowCount = Math.ceil(points.length / POINT_TABLE_COUNT);
  const tables = Array.from({ length: POINT_TABLE_COUNT }, (_, index) =>
    renderTable({
      columnKinds: ['date', 'amount'],
      headings: [t('ledger.date'), t(`ledger.${metric}`)],
      rows: points
        .slice(index * rowCount, (index + 1) * rowCount)
        .map(({ date, valueMinor }) => [
          formatter.formatDate(date),
          formatter.formatTableAmount(valueMinor),
        ]),
    }),
  );
  return renderColumns(tables);
}

export function buildAnalysisHtml(
  analysis: Analysis,
  context: PdfContext,
): string {
  const { t, formatter } = context;
  const { date, valueMinor, startDate, changeMinor } = getPointChange(
    analysis.points,
  );
  const tiles = [
    renderTile({
      label: joinWithDot([
        getMetricTitle(t, analysis.metric),
        formatter.formatDate(date),
      ]),
      amount: formatter.formatAmount(valueMinor),
      tone: 'accent',
    }),
    renderTile({
      label: t('analysis.changeSince', {
        date: formatter.formatDate(startDate),
      }),
      amount: describeChange(context, changeMinor),
      tone: 'neutral',
    }),
  ];
  return renderPage(
    {
      title: t('documents.title.analysis'),
      dateText: [startDate, date].map(formatter.formatDate).join(' – '),
      blocks: [
        renderColumns(tiles),
        renderLineChart(analysis, context),
        renderHeading(t('analysis.topCustomers')),
        renderTopCustomers(analysis, context),
        renderHeading(t('documents.figuresByDate')),
        renderPointTables(analysis, context),
      ],
    },
    context,
  );
}
