import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/ToastHost';
import { getDateOfTimestamp } from '../../domain/dates';
import type { LedgerSummary } from '../../domain/types';
import type { VerifiedBackup } from '../../files/backup/restoreBackup';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetLedgerSummaryQuery } from '../../store/api/company';
import { restoreBackup } from '../../store/backup';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ProgressScreen } from '../shared/ProgressScreen';

export function RestoreComparison({
  backup,
}: {
  backup: VerifiedBackup;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatLongDate } = useFormatter();
  const isLedgerOpen = useAppSelector(state => state.ledgerStatus === 'open');
  const { data: currentSummary } = useGetLedgerSummaryQuery(undefined, {
    skip: !isLedgerOpen,
  });
  const restoreAction = useAsyncAction(async () => {
    await dispatch(restoreBackup(backup));
    showToast(t('backupRestore.restored'));
  });

  if (restoreAction.isRunning) {
    return (
      <ProgressScreen
        icon={Download}
        title={t('backupRestore.restoringTitle')}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backupRestore.title')} />}
      footer={
        <>
          <FailureNotice failure={restoreAction.failure} />
          <Button
            label={t(
              isLedgerOpen ? 'backupRestore.replace' : 'backupRestore.restore',
            )}
            variant={isLedgerOpen ? 'danger' : 'primary'}
            onPress={restoreAction.run}
          />
          <Button
            label={t('common.cancel')}
            variant="mutedText"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Notice
        tone="receivable"
        icon={ShieldCheck}
        message={t('backupRestore.compareMessage', {
          date: formatLongDate(getDateOfTimestamp(backup.createdAt)),
        })}
      />
      {isLedgerOpen && (
        <Notice tone="warning" message={t('backupRestore.replaceWarning')} />
      )}
      <View style={styles.columns}>
        {currentSummary && (
          <SummaryColumn
            title={t('backupRestore.onThisPhone')}
            summary={currentSummary}
          />
        )}
        <SummaryColumn
          title={t('backupRestore.inBackup')}
          summary={backup.summary}
          isHighlighted
        />
      </View>
    </ScrollScreen>
  );
}

interface SummaryColumnProps {
  title: string;
  summary: LedgerSummary;
  isHighlighted?: boolean;
}

function SummaryColumn({
  title,
  summary,
  isHighlighted = false,
}: SummaryColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const figures = [
    [t('backupRestore.openYear'), String(summary.openYear)],
    [t('backupRestore.customerCount'), formatNumber(summary.customerCount)],
    [
      t('backupRestore.transactionCount'),
      formatNumber(summary.transactionCount),
    ],
    [
      t('backupRestore.lastTransaction'),
      summary.lastTransactionDate
        ? formatDate(summary.lastTransactionDate)
        : '–',
    ],
  ];
  return (
    <Card
      accessible
      style={[
        styles.column,
        isHighlighted && { borderColor: colors.accentText },
      ]}
    >
      <View style={styles.heading}>
        <AppText
          size="label"
          weight="semiBold"
          color={isHighlighted ? 'accentText' : 'textMuted'}
        >
          {title}
        </AppText>
        <AppText weight="bold">{summary.companyName}</AppText>
      </View>
      {figures.map(([label, value]) => (
        <View key={label}>
          <AppText size="caption" color="textMuted">
            {label}
          </AppText>
          <AppText weight="semiBold">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, padding: 14, gap: SPACING.md },
  // Takes the spare height, so that the figures of both columns line up.
  heading: { flexGrow: 1, gap: 2 },
});
