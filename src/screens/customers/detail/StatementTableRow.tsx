import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/Card';
import { memoizeRow } from '../../../components/memoizeRow';
import { TableHeader } from '../../../components/TableHeader';
import { Touchable } from '../../../components/Touchable';
import type {
  StatementRow,
  StatementTransactionRow,
} from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTableFontSizes } from '../../../hooks/useTableFontSizes';
import { joinWithDot } from '../../../i18n/bidirectionalText';
import { getStatementRowLabels } from '../../../i18n/statementLabels';
import { SPACING } from '../../../theme/metrics';
import { getBalanceColorName } from '../../../theme/tones';

export function StatementColumnHeader(): ReactNode {
  const { t } = useTranslation();

  const { secondaryFontSize } = useTableFontSizes();
  const columns = [
    { label: t('ledger.debit'), style: styles.debitCell },
    { label: t('ledger.credit'), style: styles.creditHeaderCell },
    { label: t('ledger.balance'), style: styles.balanceCell },
  ];
  return (
    <TableHeader>
      <View style={styles.row}>
        <View style={styles.amountLine}>
          {columns.map(({ label, style }) => (
            <View key={label} style={style}>
              <AppText
                size={secondaryFontSize}
                weight="semiBold"
                color="textMuted"
              >
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </TableHeader>
  );
}

interface StatementTableRowProps {
  row: StatementRow;
  isLast: boolean;
  isNew: boolean;
  onPress(row: StatementTransactionRow): void;
}

function Row({
  row,
  isLast,
  isNew,
  onPress,
}: StatementTableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatTableAmount } = useFormatter();
  const { fontSize, secondaryFontSize } = useTableFontSizes();
  const labels = getStatementRowLabels(t, row);
  const details = joinWithDot([labels.documentNumber, labels.description]);
  const date = formatDayAndMonth(row.date);
  const isCredit = row.effectMinor < 0;
  const amount = formatTableAmount(Math.abs(row.effectMinor));
  const balance = formatTableAmount(row.balanceMinor);
  const accessibilityLabel = [
    labels.type,
    date,
    details,
    `${t(isCredit ? 'ledger.credit' : 'ledger.debit')} ${amount}`,
    `${t('ledger.balance')} ${balance}`,
  ]
    .filter(Boolean)
    .join(', ');
  const openRow =
    row.kind === 'broughtForward' ? undefined : () => onPress(row);

  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={accessibilityLabel}
        disabled={!openRow}
        onPress={openRow}
        onLongPress={openRow}
      >
        <Animated.View
          entering={isNew ? FadeIn.duration(600) : undefined}
          style={styles.row}
        >
          <View style={styles.titleLine}>
            <AppText size={fontSize} weight="semiBold" style={styles.type}>
              {labels.type}
            </AppText>
            <AppText size={secondaryFontSize} color="textMuted">
              {date}
            </AppText>
          </View>
          {details !== '' && (
            <AppText
              size={secondaryFontSize}
              color="textMuted"
              numberOfLines={2}
            >
              {details}
            </AppText>
          )}
          <View style={styles.amountLine}>
            <View style={isCredit ? styles.creditCell : styles.debitCell}>
              <AppText size={fontSize} isTabular>
                {amount}
              </AppText>
            </View>
            <View style={styles.balanceCell}>
              <AppText
                size={fontSize}
                weight="bold"
                color={getBalanceColorName(row.balanceMinor)}
                isTabular
              >
                {balance}
              </AppText>
            </View>
          </View>
        </Animated.View>
      </Touchable>
    </CardSegment>
  );
}

export const StatementTableRow = memoizeRow(Row);

// A row has a debit or a credit, never both, so a long amount may extend into
// the empty column. A balance that still does not fit moves to the next line.
const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 9, rowGap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  type: { flex: 1 },
  amountLine: { flexDirection: 'row', flexWrap: 'wrap' },
  debitCell: { minWidth: '30%', maxWidth: '100%', alignItems: 'flex-end' },
  creditHeaderCell: {
    minWidth: '32%',
    paddingStart: SPACING.xs,
    alignItems: 'flex-end',
  },
  creditCell: { minWidth: '62%', maxWidth: '100%', alignItems: 'flex-end' },
  balanceCell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingStart: SPACING.sm,
    alignItems: 'flex-end',
  },
});
