import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DirectionControl } from '../../../components/DirectionControl';
import { FormTextField } from '../../../components/FormTextField';
import type { CustomerFormValues } from '../../../domain/forms/customerForm';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatter } from '../../../hooks/useFormatter';
import { DateField } from '../../shared/DateField';

export function OpeningBalanceFields({
  form,
}: {
  form: UseFormReturn<CustomerFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { openYear } = useCompany();
  const { currencySymbol } = useFormatter();
  const hasAmount =
    useWatch({ control: form.control, name: 'openingAmount' }).trim() !== '';
  return (
    <>
      <FormTextField
        form={form}
        name="openingAmount"
        label={t('ledger.transactionType.openingBalance')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        isLeftToRight
        accessory={<AppText color="textMuted">{currencySymbol}</AppText>}
      />
      <Controller
        control={form.control}
        name="openingDirection"
        render={({ field }) => (
          <DirectionControl value={field.value} onChange={field.onChange} />
        )}
      />
      {hasAmount && (
        <Controller
          control={form.control}
          name="openingDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t('customerForm.openingBalanceDate')}
              year={openYear}
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}
