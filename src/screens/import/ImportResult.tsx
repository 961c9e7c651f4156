import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { ValueRow } from '../../components/ValueRow';
import type { ImportPreview } from '../../files/import/importPreview';
import { useFormatter } from '../../hooks/useFormatter';
import { useReturnToCustomers } from '../../hooks/useReturnToCustomers';

export function ImportResult({
  preview: { customers, skippedRows, totals },
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const returnToCustomers = useReturnToCustomers();
  return (
    <ScrollScreen
      footer={
        <Button label={t('common.goToCustomers')} onPress={returnToCustomers} />
      }
    >
      <StateView
        icon={Check}
        title={t('customerImport.resultTitle', {
          count: customers.length,
          formattedCount: formatNumber(customers.length),
        })}
        message={
          skippedRows.length > 0
            ? t('customerImport.resultSkipped', {
                count: skippedRows.length,
                formattedCount: formatNumber(skippedRows.length),
              })
            : undefined
        }
      >
        <RowCard>
          <ValueRow
            label={t('ledger.receivables')}
            value={formatAmount(totals.receivablesMinor)}
            valueColor="receivable"
          />
          <ValueRow
            label={t('ledger.payables')}
            value={formatAmount(totals.payablesMinor)}
            valueColor="payable"
          />
        </RowCard>
      </StateView>
    </ScrollScreen>
  );
}
