import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ButtonRow } from '../../components/ButtonRow';
import { RowCard } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { FittedAmount } from '../../components/FittedAmount';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { ValueRow } from '../../components/ValueRow';
import type { StatementTransactionRow } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { getStatementRowLabels } from '../../i18n/statementLabels';
import { useDeleteTransactionMutation } from '../../store/api/transactions';
import { FONT_SIZE } from '../../theme/metrics';
import { getBalanceColorName } from '../../theme/tones';

interface TransactionSheetProps {
  row: StatementTransactionRow;
  onClose(): void;
}

export function TransactionSheet({
  row,
  onClose,
}: TransactionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatLongDate } = useFormatter();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteTransaction] = useDeleteTransactionMutation();
  const deleteAction = useAsyncAction(async () => {
    await deleteTransaction(row.id).unwrap();
    onClose();
    showToast(t('transactionDetail.deleted'));
  });
  const { type, documentNumber, description } = getStatementRowLabels(t, row);
  const amount = formatAmount(row.amountMinor);
  const date = formatLongDate(row.date);
  const isDisabled = row.readOnlyReason !== null;

  function editTransaction(): void {
    onClose();
    navigation.navigate('TransactionForm', {
      customerId: row.customerId,
      transaction: row,
    });
  }

  if (isConfirmingDeletion) {
    return (
      <BottomSheet onClose={onClose}>
        <Confirmation
          icon={Trash}
          isDestructive
          title={t('transactionDetail.deleteTitle')}
          message={t('transactionDetail.deleteMessage', { type, amount, date })}
          confirmLabel={t('transactionDetail.deleteConfirm')}
          isBusy={deleteAction.isRunning}
          failure={deleteAction.failure}
          onConfirm={deleteAction.run}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={type} onClose={onClose}>
      <FittedAmount maximumSize={FONT_SIZE.amount}>{amount}</FittedAmount>
      <RowCard>
        <ValueRow label={t('ledger.date')} value={date} />
        {documentNumber !== null && (
          <ValueRow label={t('ledger.documentNumber')} value={documentNumber} />
        )}
        {description !== null && (
          <ValueRow label={t('ledger.description')} value={description} />
        )}
        <ValueRow
          label={t('transactionDetail.balanceAfter')}
          value={formatAmount(row.balanceMinor)}
          valueColor={getBalanceColorName(row.balanceMinor)}
        />
      </RowCard>
      {row.readOnlyReason && (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t(`transactionDetail.readOnly.${row.readOnlyReason}`)}
        />
      )}
      <ButtonRow
        buttons={[
          {
            label: t('common.delete'),
            icon: Trash,
            variant: 'danger',
            isDisabled,
            onPress: () => setIsConfirmingDeletion(true),
          },
          {
            label: t('common.edit'),
            icon: Pencil,
            isDisabled,
            onPress: editTransaction,
          },
        ]}
      />
    </BottomSheet>
  );
}
