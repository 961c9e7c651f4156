import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Confirmation } from '../../../components/Confirmation';
import { showToast } from '../../../components/ToastHost';
import { getBalanceDirection } from '../../../domain/effects';
import type { Customer, CustomerDeletionPreview } from '../../../domain/types';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Formatter } from '../../../i18n/formatter';
import {
  useDeleteCustomerMutation,
  useGetCustomerDeletionPreviewQuery,
} from '../../../store/api/customers';
import { PendingContent } from '../../shared/PendingContent';

function describeDeletion(
  t: TFunction,
  formatter: Formatter,
  {
    transactionCount: count,
    balanceMinor,
    areRecordsKept,
  }: CustomerDeletionPreview,
): string {
  if (count === 0) {
    return t('customerDeletion.noTransactions');
  }
  const transactionsSentence = t(
    areRecordsKept
      ? 'customerDeletion.keepsTransactions'
      : 'customerDeletion.removesTransactions',
    { count },
  );
  const direction = getBalanceDirection(balanceMinor);
  if (direction === 'settled') {
    return transactionsSentence;
  }
  const amount = formatter.formatAmount(Math.abs(balanceMinor));
  return `${transactionsSentence} ${t(`customerDeletion.leavesTotals.${direction}`, { amount })}`;
}

interface DeleteCustomerSheetProps {
  customer: Customer;
  onClose(): void;
}

export function DeleteCustomerSheet({
  customer,
  onClose,
}: DeleteCustomerSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const previewQuery = useGetCustomerDeletionPreviewQuery(customer.id);
  const [deleteCustomer] = useDeleteCustomerMutation();
  const deleteAction = useAsyncAction(async () => {
    await deleteCustomer(customer.id).unwrap();
    onClose();
    navigation.goBack();
    showToast(t('customerDeletion.deleted'));
  });
  const preview = previewQuery.data;

  if (previewQuery.isLoading) {
    return null;
  }
  return (
    <BottomSheet onClose={onClose}>
      {preview ? (
        <Confirmation
          icon={Trash}
          isDestructive
          title={t('customerDeletion.title', { name: customer.name })}
          message={describeDeletion(t, formatter, preview)}
          confirmLabel={t(
            preview.areRecordsKept
              ? 'customerDeletion.confirmKeepingRecords'
              : 'customerDeletion.confirm',
          )}
          isBusy={deleteAction.isRunning}
          failure={deleteAction.failure}
          onConfirm={deleteAction.run}
          onCancel={onClose}
        />
      ) : (
        <PendingContent query={previewQuery} />
      )}
    </BottomSheet>
  );
}
