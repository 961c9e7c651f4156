import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import {
  createYearConfirmationSchema,
  isTypedYear,
} from '../../domain/forms/yearConfirmationForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';

interface YearConfirmationScreenProps {
  title: string;
  year: number;
  submitLabel: string;
  failureMessage: string;
  onConfirm(): Promise<void>;
  /** Rendered below the field, at the bottom of the screen. */
  afterField?: ReactNode;
  children: ReactNode;
}

/** A screen that runs `onConfirm` once the user has typed `year`. */
export function YearConfirmationScreen({
  title,
  year,
  submitLabel,
  failureMessage,
  onConfirm,
  afterField,
  children,
}: YearConfirmationScreenProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(
    translateError => createYearConfirmationSchema(translateError, year),
    { typedYear: '' },
  );
  const typedYear = useWatch({ control: form.control, name: 'typedYear' });
  const confirmAction = useAsyncAction(form.handleSubmit(onConfirm));
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {confirmAction.failure && (
            <Notice tone="danger" message={failureMessage} />
          )}
          <Button
            label={submitLabel}
            isBusy={confirmAction.isRunning}
            onPress={confirmAction.run}
          />
        </>
      }
    >
      {children}
      <FormTextField
        form={form}
        name="typedYear"
        label={t('yearEnd.typeYear', { year })}
        inputMode="numeric"
        accessory={
          isTypedYear(typedYear, year) && (
            <Icon icon={Check} color="receivable" />
          )
        }
      />
      <View style={styles.afterField}>{afterField}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  afterField: { flexGrow: 1, justifyContent: 'flex-end' },
});
