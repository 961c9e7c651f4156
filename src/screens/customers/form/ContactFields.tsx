import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import type { CustomerFormValues } from '../../../domain/forms/customerForm';

export function ContactFields({
  form,
}: {
  form: UseFormReturn<CustomerFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const optionalProps = { form, placeholder: t('common.optional') };
  const identifierProps = {
    ...optionalProps,
    isLeftToRight: true,
    autoCorrect: false,
  };
  return (
    <>
      <FormTextField
        {...identifierProps}
        name="phone"
        nextName="email"
        label={t('customerForm.phone')}
        icon={Phone}
        inputMode="tel"
      />
      <FormTextField
        {...identifierProps}
        name="email"
        nextName="taxNumber"
        label={t('customerForm.email')}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
      />
      <FormTextField
        {...identifierProps}
        name="taxNumber"
        nextName="note"
        label={t('customerForm.taxNumber')}
        icon={Hash}
        autoCapitalize="characters"
      />
      <FormTextField
        {...optionalProps}
        name="note"
        label={t('customerForm.note')}
        multiline
      />
    </>
  );
}
