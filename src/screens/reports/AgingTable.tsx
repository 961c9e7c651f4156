import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AmountLine } from '../../components/AmountLine';
import { AppText } from '../../components/AppText';
import type { AgingBucket } from '../../domain/types';
import { useLocalization } from '../../hooks/useLocalization';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useTableFontSizes } from '../../hooks/useTableFontSizes';
import { SPACING } from '../../theme/metrics';
import { estimateAmountWidth } from '../../theme/textWidth';

const AVERAGE_LETTER_WIDTH_EM = 0.62;
const RANGE_COLUMN_WIDTH_EM = 5.5;
const MIN_COLUMN_RATIO = 0.32;

interface AgingRow {
  label: string;
  cells: { heading: string; amount: string }[];
}

function describeRow({ label, cells }: AgingRow): string {
  return [
    label,
    ...cells.map(({ heading, amount }) => `${heading} ${amount}`),
  ].join(', ');
}

function StackedRow({ row }: { row: AgingRow }): ReactNode {
  const { fontSize, secondaryFontSize } = useTableFontSizes();
  return (
    <View accessible aria-label={describeRow(row)}>
      <AppText size={fontSize} weight="semiBold">
        {row.label}
      </AppText>
      {row.cells.map(({ heading, amount }) => (
        <AmountLine
          key={heading}
          label={
            <AppText size={secondaryFontSize} color="textMuted">
              {heading}
            </AppText>
          }
          amount={
            <AppText size={fontSize} isTabular>
              {amount}
            </AppText>
          }
        />
      ))}
    </View>
  );
}

function ColumnRow({
  row,
  columnWidth,
}: {
  row: AgingRow;
  columnWidth: number;
}): ReactNode {
  const { fontSize } = useTableFontSizes();
  return (
    <View accessible aria-label={describeRow(row)} style={styles.row}>
      <AppText size={fontSize} style={styles.range}>
        {row.label}
      </AppText>
      {row.cells.map(({ heading, amount }) => (
        <View key={heading} style={[styles.cell, { width: columnWidth }]}>
          <AppText size={fontSize} isTabular>
            {amount}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Three columns where they fit, and otherwise one block for each range. */
export function AgingTable({ aging }: { aging: AgingBucket[] }): ReactNode {
  const { t, formatter } = useLocalization();
  const { fontSize, secondaryFontSize } = useTableFontSizes();
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useMeasuredWidth();

  const headings = [t('ledger.receivables'), t('ledger.payables')] as const;
  const rows = aging.map((bucket): AgingRow => ({
    label: t(`reports.agingRange.${bucket.range}`),
    cells: [
      {
        heading: headings[0],
        amount: formatter.formatTableAmount(bucket.receivablesMinor),
      },
      {
        heading: headings[1],
        amount: formatter.formatTableAmount(bucket.payablesMinor),
      },
    ],
  }));
  const cellWidths = rows
    .flatMap(row => row.cells)
    .flatMap(({ heading, amount }) => [
      heading.length * AVERAGE_LETTER_WIDTH_EM * secondaryFontSize,
      estimateAmountWidth(amount, fontSize),
    ]);
  const columnWidth = Math.max(
    Math.max(...cellWidths) * fontScale + SPACING.sm,
    width * MIN_COLUMN_RATIO,
  );
  const hasColumns =
    2 * columnWidth + RANGE_COLUMN_WIDTH_EM * fontSize * fontScale <= width;
  const headingProps = {
    size: secondaryFontSize,
    weight: 'semiBold',
    color: 'textMuted',
  } as const;

  return (
    <View onLayout={onLayout} style={styles.table}>
      <View style={styles.row}>
        <AppText {...headingProps} style={styles.range}>
          {t('reports.lastActivity')}
        </AppText>
        {hasColumns &&
          headings.map(heading => (
            <View key={heading} style={[styles.cell, { width: columnWidth }]}>
              <AppText {...headingProps}>{heading}</AppText>
            </View>
          ))}
      </View>
      {rows.map(row =>
        hasColumns ? (
          <ColumnRow key={row.label} row={row} columnWidth={columnWidth} />
        ) : (
          <StackedRow key={row.label} row={row} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  range: { flex: 1 },
  cell: { alignItems: 'flex-end' },
});
