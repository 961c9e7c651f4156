import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import { getYearOfDate } from '../../domain/dates';
import {
  buildTransactionInput,
  calculateBaseBalanceMinor,
  createTransactionSchema,
  getTransactionFormValues,
  type TransactionFormValues,
} from '../../domain/forms/transactionForm';
import type {
  Customer,
  Transaction,
  TransactionInput,
} from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../hooks/useToday';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { useGetCustomerQuery } from '../../store/api/customers';
import {
  useInsertTransactionMutation,
  useUpdateTransactionMutation,
} from '../../store/api/transactions';
import { FormScreen } from '../shared/FormScreen';
import { PendingScreen } from '../shared/PendingScreen';
import { AmountCard } from './AmountCard';
import { NewBalanceLine } from './NewBalanceLine';
import { TransactionDetailFields } from './TransactionDetailFields';
import { TransactionTypeField } from './TransactionTypeField';

type TransactionFormScreenProps = ScreenProps<'TransactionForm'>;

export function TransactionFormScreen(
  props: TransactionFormScreenProps,
): ReactNode {
  const customerQuery = useGetCustomerQuery(props.route.params.customerId);
  return customerQuery.data ? (
    <TransactionForm {...props} customer={customerQuery.data} />
  ) : (
    <PendingScreen query={customerQuery} />
  );
}

function TransactionForm({
  customer,
  route,
  navigation,
}: TransactionFormScreenProps & { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { transaction, initialType = 'invoiceIssued' } = route.params;
  const { openYear } = useCompany();
  const { decimalSeparator, formatAmountInput } = useFormatter();
  const today = useToday();
  const [insertTransaction] = useInsertTransactionMutation();
  const [updateTransaction] = useUpdateTransactionMutation();
  // Fixed when the form opens: after a save, the customer's balance includes this entry.
  const [baseBalanceMinor] = useState(() =>
    calculateBaseBalanceMinor(customer.balanceMinor, transaction),
  );

  const newValues: TransactionFormValues = {
    type: initialType,
    direction: 'customerOwes',
    amount: '',
    date: getYearOfDate(today) === openYear ? today : '',
    documentNumber: '',
    description: '',
  };
  const form = useValidatedForm(
    translateError =>
      createTransactionSchema({ translateError, decimalSeparator, openYear }),
    transaction
      ? getTransactionFormValues(transaction, formatAmountInput)
      : newValues,
  );
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  function saveTransaction({
    type,
    ...fields
  }: TransactionInput): Promise<Transaction> {
    if (transaction) {
      return updateTransaction({
        ...fields,
        type,
        id: transaction.id,
      }).unwrap();
    }
    if (type === 'openingBalance') {
      throw new Error('type must not be openingBalance for a new transaction');
    }
    return insertTransaction({
      ...fields,
      type,
      customerId: customer.id,
    }).unwrap();
  }

  const saveAction = useAsyncAction(
    form.handleSubmit(async values => {
      const { id } = await saveTransaction(
        buildTransactionInput(values, decimalSeparator),
      );
      leaveGuard.release();
      navigation.popTo('CustomerDetail', {
        customerId: customer.id,
        savedTransactionId: id,
      });
      showToast(t('transactionForm.saved'));
    }),
  );

  return (
    <FormScreen
      title={t(
        transaction ? 'transactionForm.editTitle' : 'transactionForm.newTitle',
      )}
      subtitle={customer.name}
      saveAction={saveAction}
      leaveGuard={leaveGuard}
      summary={
        <NewBalanceLine form={form} baseBalanceMinor={baseBalanceMinor} />
      }
    >
      <AmountCard
        form={form}
        isNew={!transaction}
        baseBalanceMinor={baseBalanceMinor}
      />
      <TransactionTypeField form={form} />
      <TransactionDetailFields form={form} />
    </FormScreen>
  );
}
