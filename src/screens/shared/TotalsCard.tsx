import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FittedAmount } from '../../components/FittedAmount';
import { Icon } from '../../components/Icon';
import { SummaryCard, SummaryCardFooter } from '../../components/SummaryCard';
import { Touchable } from '../../components/Touchable';
import type { OwedDirection } from '../../domain/owedAmount';
import type { Totals } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_OVERLAY_COLOR } from '../../theme/colors';
import { FONT_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsCompact } from '../../theme/useIsCompact';

interface TotalsCardProps {
  totals: Totals;
  direction: OwedDirection | null;
  /** Without it, the totals do not filter the list. */
  onDirectionChange?(direction: OwedDirection | null): void;
}

export function TotalsCard({
  totals,
  direction,
  onDirectionChange,
}: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const getFilterProps = (
    totalDirection: OwedDirection,
  ): Pick<TotalButtonProps, 'isSelected' | 'onPress'> => ({
    isSelected: direction === totalDirection,
    onPress:
      onDirectionChange &&
      (() =>
        onDirectionChange(
          direction === totalDirection ? null : totalDirection,
        )),
  });
  return (
    <SummaryCard>
      <View
        accessible
        aria-label={`${t('ledger.net')}: ${formatAmount(totals.netMinor)}`}
      >
        <AppText size="label" color="onAccent">
          {t('ledger.net')}
        </AppText>
        <FittedAmount maximumSize={FONT_SIZE.amount} color="onAccent">
          {formatAmount(totals.netMinor)}
        </FittedAmount>
      </View>
      <SummaryCardFooter>
        <TotalButton
          icon={ArrowDownLeft}
          label={t('ledger.receivables')}
          amount={formatAmount(totals.receivablesMinor)}
          {...getFilterProps('customerOwes')}
        />
        <TotalButton
          icon={ArrowUpRight}
          label={t('ledger.payables')}
          amount={formatAmount(totals.payablesMinor)}
          {...getFilterProps('weOwe')}
        />
      </SummaryCardFooter>
    </SummaryCard>
  );
}

interface TotalButtonProps {
  icon: LucideIcon;
  label: string;
  amount: string;
  isSelected: boolean;
  onPress?(): void;
}

function TotalButton({
  icon,
  label,
  amount,
  isSelected,
  onPress,
}: TotalButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={`${label}: ${amount}`}
      aria-selected={isSelected}
      accessibilityHint={t('customerList.filterHint')}
      disabled={!onPress}
      onPress={onPress}
      style={styles.total}
    >
      {!isCompact && (
        <View
          style={[
            styles.iconCircle,
            {
              backgroundColor: isSelected
                ? colors.onAccent
                : ACCENT_OVERLAY_COLOR,
            },
          ]}
        >
          <Icon
            icon={icon}
            size={16}
            color={isSelected ? 'accent' : 'onAccent'}
          />
        </View>
      )}
      <View style={styles.totalText}>
        <AppText size="caption" color="onAccent">
          {label}
        </AppText>
        <AppText weight="bold" color="onAccent" isTabular>
          {amount}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  iconCircle: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  totalText: { flexShrink: 1 },
});
