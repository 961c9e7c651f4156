import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BalanceBadge } from '../../../components/BalanceBadge';
import { FittedAmount } from '../../../components/FittedAmount';
import { Icon } from '../../../components/Icon';
import {
  SummaryCard,
  SummaryCardFooter,
} from '../../../components/SummaryCard';
import { Touchable } from '../../../components/Touchable';
import type { ExportFormat } from '../../../domain/fileNames';
import type { Customer, StatementQuery } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import {
  useGetBalanceAtDateQuery,
  useGetUnpaidSinceDateQuery,
} from '../../../store/api/customers';
import { FONT_SIZE, SPACING } from '../../../theme/metrics';
import { useIsCompact } from '../../../theme/useIsCompact';

interface BalanceCardProps {
  customer: Customer;
  /** The year and range that an export covers. */
  statementQuery: StatementQuery;
}

export function BalanceCard({
  customer: { id, balanceMinor },
  statementQuery,
}: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatter();
  const { data: unpaidSinceDate } = useGetUnpaidSinceDateQuery(id);
  const today = useToday();
  // An invoice dated after today counts in the balance, but is not owed yet.
  const { data: balanceTodayMinor = balanceMinor } = useGetBalanceAtDateQuery({
    customerId: id,
    date: today,
  });
  const isOwedToday = balanceMinor > 0 && balanceTodayMinor > 0;
  const exportStatement = (format: ExportFormat): void =>
    navigation.navigate('Export', {
      kind: 'statement',
      format,
      query: statementQuery,
    });

  return (
    <SummaryCard>
      <View accessible>
        <View style={styles.titleLine}>
          <AppText size="label" color="onAccent">
            {t('customerDetail.currentBalance')}
          </AppText>
          <BalanceBadge balanceMinor={balanceMinor} />
        </View>
        <FittedAmount maximumSize={FONT_SIZE.amount} color="onAccent">
          {formatAmount(balanceMinor)}
        </FittedAmount>
        {isOwedToday && (
          <AppText size="caption" color="onAccent">
            {/* The space reserves the line while the date loads. */}
            {unpaidSinceDate && unpaidSinceDate <= today
              ? t('customerDetail.unpaidSince', {
                  date: formatDate(unpaidSinceDate),
                })
              : '\u00A0'}
          </AppText>
        )}
      </View>
      <SummaryCardFooter>
        <CardAction
          icon={FileSpreadsheet}
          label={t('customerDetail.exportExcel')}
          onPress={() => exportStatement('xlsx')}
        />
        <CardAction
          icon={FileText}
          label={t('customerDetail.exportPdf')}
          onPress={() => exportStatement('pdf')}
        />
        {isOwedToday && (
          <CardAction
            icon={Send}
            label={t('customerDetail.remind')}
            onPress={() => navigation.navigate('Reminder', { customerId: id })}
          />
        )}
      </SummaryCardFooter>
    </SummaryCard>
  );
}

interface CardActionProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function CardAction({ icon, label, onPress }: CardActionProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      {!isCompact && <Icon icon={icon} size={18} color="onAccent" />}
      <AppText size="label" weight="semiBold" color="onAccent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  action: {
    flexGrow: 1,
    marginBottom: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
