import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListScreen } from '../../components/ListScreen';
import { StateView } from '../../components/StateView';
import { showToast } from '../../components/ToastHost';
import { getBalanceDirection } from '../../domain/effects';
import type { CustomerSummary } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { joinWithDot } from '../../i18n/bidirectionalText';
import {
  useListDeletedCustomersQuery,
  useRestoreCustomerMutation,
} from '../../store/api/customers';
import { SPACING } from '../../theme/metrics';
import { CustomerIdentity } from '../shared/CustomerIdentity';
import { PendingScreen } from '../shared/PendingScreen';

export function DeletedCustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListDeletedCustomersQuery();
  const customers = query.data;
  if (!customers) {
    return <PendingScreen title={t('deletedCustomers.title')} query={query} />;
  }
  return (
    <ListScreen
      title={t('deletedCustomers.title')}
      data={customers}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === customers.length - 1}
        >
          <DeletedCustomerRow customer={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        customers.length > 0 ? (
          <AppText size={14} color="textMuted" style={styles.message}>
            {t('deletedCustomers.message')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <StateView
          icon={ArchiveRestore}
          title={t('deletedCustomers.emptyTitle')}
          message={t('deletedCustomers.emptyMessage')}
        />
      }
    />
  );
}

function DeletedCustomerRow({
  customer: { id, name, balanceMinor },
}: {
  customer: CustomerSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [restoreCustomer] = useRestoreCustomerMutation();
  const restoreAction = useAsyncAction(async () => {
    const { error } = await restoreCustomer(id);
    showToast(
      t(error ? 'errors.writeFailed' : 'deletedCustomers.restored'),
      error ? 'error' : 'success',
    );
  });
  return (
    <CustomerIdentity
      name={name}
      caption={joinWithDot([
        formatAmount(balanceMinor),
        t(`ledger.direction.${getBalanceDirection(balanceMinor)}`),
      ])}
    >
      <Chip
        isHighlighted
        label={t('deletedCustomers.restore')}
        accessibilityLabel={t('customerForm.restoreDeleted', { name })}
        isBusy={restoreAction.isRunning}
        onPress={restoreAction.run}
      />
    </CustomerIdentity>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.md },
});
