import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';
import { getYearOfDate } from '../../domain/dates';
import type { YearClosing } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import {
  useCloseFiscalYearMutation,
  useGetYearEndPreviewQuery,
} from '../../store/api/yearEnd';
import { PendingScreen } from '../shared/PendingScreen';
import { BackupFirstNotice } from './BackupFirstNotice';
import { YearConfirmationScreen } from './YearConfirmationScreen';
import { YearEndResult } from './YearEndResult';
import { YearTransitionCard } from './YearTransitionCard';

export function YearEndScreen({
  navigation,
}: ScreenProps<'YearEnd'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const currentYear = getYearOfDate(useToday());
  const [closing, setClosing] = useState<YearClosing | null>(null);
  const previewQuery = useGetYearEndPreviewQuery(undefined, {
    skip: closing !== null,
  });
  const [closeFiscalYear] = useCloseFiscalYearMutation();

  if (closing) {
    return <YearEndResult closing={closing} />;
  }
  if (!previewQuery.data) {
    return <PendingScreen title={t('yearEnd.title')} query={previewQuery} />;
  }

  const { year, customerCount, netTotalMinor, latestClosing, canReopen } =
    previewQuery.data;
  const reopenRow = latestClosing && (
    <RowCard>
      <ListRow
        icon={LockOpen}
        title={t('reopenYear.title', { year: latestClosing.year })}
        description={
          canReopen
            ? t('reopenYear.entryDescription')
            : t('reopenYear.unavailable', {
                year: latestClosing.year,
                openYear: year,
              })
        }
        onPress={
          canReopen
            ? () =>
                navigation.navigate('ReopenYear', { year: latestClosing.year })
            : undefined
        }
      />
    </RowCard>
  );
  return (
    <YearConfirmationScreen
      title={t('yearEnd.title')}
      year={year}
      submitLabel={t('yearEnd.submit', { year })}
      failureMessage={t('yearEnd.failed')}
      onConfirm={async () => setClosing(await closeFiscalYear(year).unwrap())}
      afterField={reopenRow}
    >
      <YearTransitionCard
        from={{ label: t('yearEnd.closing'), year }}
        to={{ label: t('yearEnd.opening'), year: year + 1 }}
      />
      <RowCard>
        <ValueRow
          label={t('yearEnd.customerCount')}
          value={formatNumber(customerCount)}
        />
        <ValueRow
          label={t('yearEnd.netTotalToCarry')}
          value={formatAmount(netTotalMinor)}
        />
      </RowCard>
      <AppText size={14} color="textMuted">
        {t('yearEnd.explanation', { year, nextYear: year + 1 })}
      </AppText>
      {year >= currentYear && (
        <Notice tone="warning" message={t('yearEnd.yearNotOver', { year })} />
      )}
      <BackupFirstNotice />
    </YearConfirmationScreen>
  );
}
