import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ObjectSchema } from 'yup';
import type { TranslateError } from '../domain/forms/fieldSchemas';
import { translateError } from '../i18n/errorMessages';

/** Validates a field when it loses focus, then on each change, and every field on submit. */
export function useValidatedForm<Values extends FieldValues>(
  createSchema: (translateError: TranslateError) => ObjectSchema<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const { t } = useTranslation();
  const schema = createSchema((code, details) =>
    translateError(t, code, details),
  );
  // yup's mapped types do not reduce to `Values` while it is generic.
  const resolver = yupResolver(schema) as unknown as Resolver<Values>;
  return useForm<Values>({ defaultValues, mode: 'onTouched', resolver });
}
