import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { getYearOfDate } from '../../domain/dates';
import type { TransactionFormValues } from '../../domain/forms/transactionForm';
import { useCompany } from '../../hooks/useCompany';
import { useToday } from '../../hooks/useToday';
import { DateField } from '../shared/DateField';

export function TransactionDetailFields({
  form,
}: {
  form: UseFormReturn<TransactionFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openYear } = useCompany();
  const today = useToday();
  const currentYear = getYearOfDate(today);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'date',
  });

  // The default date applies again once the user has closed or reopened the year.
  useEffect(() => {
    if (field.value === '' && currentYear === openYear) {
      form.setValue('date', today, { shouldValidate: true });
    }
  }, [currentYear, field.value, form, openYear, today]);

  return (
    <>
      {field.value === '' && (
        <Notice
          tone="warning"
          message={t(
            currentYear > openYear
              ? 'transactionForm.todayAfterOpenYear'
              : 'transactionForm.todayBeforeOpenYear',
            { openYear },
          )}
          action={{
            label: t('yearEnd.title'),
            onPress: () => navigation.navigate('YearEnd'),
          }}
        />
      )}
      <FieldRow>
        <DateField
          ref={field.ref}
          label={t('ledger.date')}
          year={openYear}
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChange={field.onChange}
        />
        <FormTextField
          form={form}
          name="documentNumber"
          nextName="description"
          label={t('ledger.documentNumber')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FormTextField
        form={form}
        name="description"
        label={t('ledger.description')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
