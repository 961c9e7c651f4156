import type { ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field that the keyboard's Next key moves to. */
  nextName?: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const nextKeyProps =
    nextName &&
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    } as const);
  return (
    <TextField
      returnKeyType={fieldProps.multiline ? undefined : 'done'}
      // iOS labels the key above a number pad in English unless it is given a label.
      inputAccessoryViewButtonLabel={t(
        nextName ? 'common.next' : 'common.done',
      )}
      {...nextKeyProps}
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      // A field that is left empty is not an error until the form is submitted.
      onBlur={field.value === '' ? undefined : field.onBlur}
    />
  );
}
