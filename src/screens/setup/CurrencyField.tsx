import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { SelectField } from '../../components/SelectField';
import { useCurrencyFormatter } from '../../hooks/useFormatter';
import { CurrencyList } from '../shared/CurrencyList';

interface CurrencyFieldProps {
  value: string;
  onChange(currencyCode: string): void;
}

export function CurrencyField({
  value,
  onChange,
}: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol } = useCurrencyFormatter(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('currency.label')}
        value={
          currencySymbol === value ? value : `${value} · ${currencySymbol}`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          hasList
          title={t('currency.label')}
          onClose={() => setIsOpen(false)}
        >
          <CurrencyList
            selectedCode={value}
            onSelect={currencyCode => {
              onChange(currencyCode);
              setIsOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
