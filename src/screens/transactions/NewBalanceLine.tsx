import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BalanceBadge } from '../../components/BalanceBadge';
import {
  calculateNewBalanceMinor,
  type TransactionFormValues,
} from '../../domain/forms/transactionForm';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';

interface NewBalanceLineProps {
  form: UseFormReturn<TransactionFormValues>;
  baseBalanceMinor: number;
}

export function NewBalanceLine({
  form,
  baseBalanceMinor,
}: NewBalanceLineProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, formatAmount } = useFormatter();
  const [type, direction, amount] = useWatch({
    control: form.control,
    name: ['type', 'direction', 'amount'],
  });
  const balanceMinor = calculateNewBalanceMinor(
    baseBalanceMinor,
    { type, direction, amount },
    decimalSeparator,
  );
  return (
    <View accessible style={styles.line}>
      <AppText size="label" color="textMuted" style={styles.label}>
        {t('transactionForm.newBalance')}
      </AppText>
      <AppText weight="bold" isTabular>
        {formatAmount(balanceMinor)}
      </AppText>
      <BalanceBadge balanceMinor={balanceMinor} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1 },
});
