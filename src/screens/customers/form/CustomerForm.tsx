import { StackActions, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { FormTextField } from '../../../components/FormTextField';
import { showToast } from '../../../components/ToastHost';
import { convertToFailure, type Failure } from '../../../domain/failure';
import {
  buildCustomerInput,
  createCustomerSchema,
  getCustomerFormValues,
  type CustomerFormValues,
  type RejectedName,
} from '../../../domain/forms/customerForm';
import type {
  Customer,
  CustomerInput,
  NewCustomerInput,
} from '../../../domain/types';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { translateError } from '../../../i18n/errorMessages';
import { useRestoreCustomerMutation } from '../../../store/api/customers';
import { FormScreen } from '../../shared/FormScreen';
import { ContactFields } from './ContactFields';
import { OpeningBalanceFields } from './OpeningBalanceFields';

interface CustomerFormProps {
  isNew: boolean;
  initialCustomer: CustomerInput;
  saveCustomer(input: NewCustomerInput): Promise<Customer>;
}

export function CustomerForm({
  isNew,
  initialCustomer,
  saveCustomer,
}: CustomerFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openYear } = useCompany();
  const { decimalSeparator } = useFormatter();
  const [restoreCustomer] = useRestoreCustomerMutation();
  const [duplicate, setDuplicate] = useState<(RejectedName & Failure) | null>(
    null,
  );
  const form = useValidatedForm(
    translate =>
      createCustomerSchema(
        {
          translateError: translate,
          decimalSeparator,
          openYear,
        },
        initialCustomer.email,
        duplicate,
      ),
    getCustomerFormValues(initialCustomer, openYear),
  );
  const { isDirty, errors } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

  function openCustomer(customerId: string, toastMessage: string): void {
    leaveGuard.release();
    showToast(toastMessage);
    // Without a detail screen below, popTo replaces this screen with one.
    navigation.dispatch(StackActions.popTo('CustomerDetail', { customerId }));
  }

  async function saveValues(values: CustomerFormValues): Promise<void> {
    try {
      const customer = await saveCustomer(
        buildCustomerInput(values, decimalSeparator),
      );
      openCustomer(customer.id, t('customerForm.saved'));
    } catch (error) {
      const { code, details } = convertToFailure(error);
      if (
        code !== 'duplicateCustomerName' &&
        code !== 'duplicateDeletedCustomerName'
      ) {
        throw error;
      }
      const message = translateError(t, code, details);
      setDuplicate({ name: values.name, message, code, details });
      form.setError('name', { type: code, message }, { shouldFocus: true });
    }
  }

  const saveAction = useAsyncAction(form.handleSubmit(saveValues));
  const restoreAction = useAsyncAction(async (customerId: string) => {
    await restoreCustomer(customerId).unwrap();
    openCustomer(customerId, t('deletedCustomers.restored'));
  });

  return (
    <FormScreen
      title={t(isNew ? 'customerForm.newTitle' : 'customerForm.editTitle')}
      saveAction={saveAction}
      leaveGuard={leaveGuard}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        label={t('customerForm.name')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {duplicate?.code === 'duplicateDeletedCustomerName' &&
        errors.name?.message === duplicate.message && (
          <Button
            label={t('customerForm.restoreDeleted', {
              name: duplicate.details.name,
            })}
            icon={ArchiveRestore}
            variant="secondary"
            isBusy={restoreAction.isRunning}
            onPress={() =>
              restoreAction.run(String(duplicate.details.customerId))
            }
          />
        )}
      <FailureNotice failure={restoreAction.failure} />
      <ContactFields form={form} />
      {isNew && <OpeningBalanceFields form={form} />}
    </FormScreen>
  );
}
