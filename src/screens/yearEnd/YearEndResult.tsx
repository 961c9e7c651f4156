import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { ValueRow } from '../../components/ValueRow';
import type { YearClosing } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useYearEndExit } from './useYearEndExit';

export function YearEndResult({
  closing: { year, customerCount, netTotalMinor },
}: {
  closing: YearClosing;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const { label, leaveScreen } = useYearEndExit();
  return (
    <ScrollScreen footer={<Button label={label} onPress={leaveScreen} />}>
      <StateView
        icon={Check}
        title={t('yearEnd.resultTitle', { year: year + 1 })}
        message={t('yearEnd.resultMessage', { year })}
      >
        <RowCard>
          <ValueRow
            label={t('yearEnd.carriedCount')}
            value={formatNumber(customerCount)}
          />
          <ValueRow
            label={t('yearEnd.netTotal')}
            value={formatAmount(netTotalMinor)}
          />
        </RowCard>
      </StateView>
    </ScrollScreen>
  );
}
