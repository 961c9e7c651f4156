import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { FormTextField } from '../../components/FormTextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { createReminderSchema } from '../../domain/forms/reminderForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import {
  useGetBalanceAtDateQuery,
  useGetCustomerQuery,
} from '../../store/api/customers';
import { DiscardSheet } from '../shared/DiscardSheet';
import { PendingScreen } from '../shared/PendingScreen';

export function ReminderScreen({ route }: ScreenProps<'Reminder'>): ReactNode {
  const { customerId } = route.params;
  const date = useToday();
  const customerQuery = useGetCustomerQuery(customerId);
  const balanceQuery = useGetBalanceAtDateQuery({ customerId, date });
  if (!customerQuery.data) {
    return <PendingScreen query={customerQuery} />;
  }
  if (balanceQuery.data === undefined) {
    return <PendingScreen query={balanceQuery} />;
  }
  return (
    <ReminderForm
      customerName={customerQuery.data.name}
      balanceMinor={balanceQuery.data}
      date={date}
    />
  );
}

interface ReminderFormProps {
  customerName: string;
  /** The balance at the end of `date`. */
  balanceMinor: number;
  date: string;
}

function ReminderForm({
  customerName,
  balanceMinor,
  date,
}: ReminderFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const { formatAmount, formatLongDate } = useFormatter();
  const company = useCompany();

  const form = useValidatedForm(createReminderSchema, {
    message: t('reminder.template', {
      customerName,
      companyName: company.name,
      amount: formatAmount(balanceMinor),
      date: formatLongDate(date),
    }),
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const shareAction = useAsyncAction(
    form.handleSubmit(async ({ message }) => {
      if ((await shareSheet.shareText(message)) === 'shared') {
        leaveGuard.release();
        navigation.goBack();
      }
    }),
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          isForm
          title={t('reminder.title')}
          subtitle={customerName}
        />
      }
      footer={
        <>
          <FailureNotice
            failure={shareAction.failure}
            fallbackCode="appUnavailable"
          />
          <Button
            label={t('reminder.share')}
            icon={Send}
            isBusy={shareAction.isRunning}
            onPress={shareAction.run}
          />
        </>
      }
    >
      <FormTextField
        form={form}
        name="message"
        label={t('reminder.messageLabel')}
        hint={t('reminder.hint')}
        multiline
        minimumHeight={300}
      />
      <DiscardSheet leaveGuard={leaveGuard} />
    </ScrollScreen>
  );
}
