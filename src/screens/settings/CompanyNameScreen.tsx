import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { showToast } from '../../components/ToastHost';
import { createCompanySchema } from '../../domain/forms/companyForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { useUpdateCompanyMutation } from '../../store/api/company';
import { FormScreen } from '../shared/FormScreen';

export function CompanyNameScreen({
  navigation,
}: ScreenProps<'CompanyName'>): ReactNode {
  const { t } = useTranslation();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useValidatedForm(createCompanySchema, useCompany());
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const saveAction = useAsyncAction(
    form.handleSubmit(async ({ name }) => {
      await updateCompany({ name }).unwrap();
      leaveGuard.release();
      navigation.goBack();
      showToast(t('company.saved'));
    }),
  );
  return (
    <FormScreen
      title={t('settings.company')}
      saveAction={saveAction}
      leaveGuard={leaveGuard}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('company.name')}
        icon={Building}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => saveAction.run()}
      />
    </FormScreen>
  );
}
