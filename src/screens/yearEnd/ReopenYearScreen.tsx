import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import type { ScreenProps } from '../../navigation/routes';
import { useReopenFiscalYearMutation } from '../../store/api/yearEnd';
import { useYearEndExit } from './useYearEndExit';
import { YearConfirmationScreen } from './YearConfirmationScreen';
import { YearTransitionCard } from './YearTransitionCard';

export function ReopenYearScreen({
  route,
}: ScreenProps<'ReopenYear'>): ReactNode {
  const { t } = useTranslation();
  const { year } = route.params;
  const nextYear = year + 1;
  const { leaveScreen } = useYearEndExit();
  const [reopenFiscalYear] = useReopenFiscalYearMutation();

  async function reopenYear(): Promise<void> {
    await reopenFiscalYear(year).unwrap();
    leaveScreen();
    showToast(t('reopenYear.reopened', { year }));
  }

  return (
    <YearConfirmationScreen
      title={t('reopenYear.title', { year })}
      year={year}
      submitLabel={t('reopenYear.title', { year })}
      failureMessage={t('reopenYear.failed')}
      onConfirm={reopenYear}
    >
      <YearTransitionCard
        from={{ label: t('reopenYear.from'), year: nextYear }}
        to={{ label: t('reopenYear.to'), year }}
      />
      <AppText size={14} color="textMuted">
        {t('reopenYear.explanation', { year, nextYear })}
      </AppText>
      <Notice
        tone="neutral"
        icon={Lock}
        message={t('reopenYear.laterEntries', { year, nextYear })}
      />
    </YearConfirmationScreen>
  );
}
