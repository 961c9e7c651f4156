import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import type { ImportPreview } from '../../files/import/importPreview';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useFormatter } from '../../hooks/useFormatter';
import { useImportCustomersMutation } from '../../store/api/customerImport';
import { DateField } from '../shared/DateField';
import { ProgressScreen } from '../shared/ProgressScreen';
import { waitForPaint } from '../shared/waitForPaint';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';

// Import appears where "Show preview" was, so a double tap there must not reach it.
const DOUBLE_TAP_GUARD_MS = 500;

interface PreviewStepProps {
  preview: ImportPreview;
  openingBalanceDate: string;
  onDateChange(date: string): void;
  onBack(): void;
  onPickAnotherFile(): void;
}

export function PreviewStep({
  preview,
  openingBalanceDate,
  onDateChange,
  onBack,
  onPickAnotherFile,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { openYear } = useCompany();
  const [importCustomers] = useImportCustomersMutation();
  const [isImported, setIsImported] = useState(false);
  const [canImport, setCanImport] = useState(false);
  const { customers, totals } = preview;
  const importAction = useAsyncAction(async () => {
    await waitForPaint();
    await importCustomers({ customers, openingBalanceDate }).unwrap();
    setIsImported(true);
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => setCanImport(true), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (isImported) {
    return <ImportResult preview={preview} />;
  }
  if (importAction.isRunning) {
    return (
      <ProgressScreen icon={Users} title={t('customerImport.importingTitle')} />
    );
  }
  return (
    <PreviewList
      preview={preview}
      onBack={onBack}
      dateField={
        totals.receivablesMinor + totals.payablesMinor > 0 && (
          <DateField
            label={t('customerForm.openingBalanceDate')}
            year={openYear}
            value={openingBalanceDate}
            onChange={onDateChange}
          />
        )
      }
      footer={
        customers.length > 0 ? (
          <>
            <FailureNotice failure={importAction.failure} />
            <Button
              label={t('customerImport.submit', {
                count: customers.length,
                formattedCount: formatNumber(customers.length),
              })}
              isDisabled={!canImport}
              onPress={importAction.run}
            />
          </>
        ) : (
          <ButtonRow
            buttons={[
              {
                label: t('customerImport.changeColumns'),
                variant: 'secondary',
                onPress: onBack,
              },
              {
                label: t('common.pickAnotherFile'),
                onPress: onPickAnotherFile,
              },
            ]}
          />
        )
      }
    />
  );
}
