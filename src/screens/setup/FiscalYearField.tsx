import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { listSetupYears } from '../../domain/forms/companyForm';

interface FiscalYearFieldProps {
  currentYear: number;
  value: number;
  onChange(year: number): void;
}

export function FiscalYearField({
  currentYear,
  value,
  onChange,
}: FiscalYearFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('setup.fiscalYear')}
        value={String(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('setup.fiscalYear')}
          options={listSetupYears(currentYear).map(year => ({
            value: year,
            label: String(year),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
