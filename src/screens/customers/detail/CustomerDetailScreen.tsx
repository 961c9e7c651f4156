import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { convertToFailure } from '../../../domain/failure';
import { getSettlingPaymentType } from '../../../domain/owedAmount';
import type { Customer, EntryType } from '../../../domain/types';
import { useCompany } from '../../../hooks/useCompany';
import { isolateLeftToRight } from '../../../i18n/bidirectionalText';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetCustomerQuery } from '../../../store/api/customers';
import { PendingScreen } from '../../shared/PendingScreen';
import { BalanceCard } from './BalanceCard';
import { DeleteCustomerSheet } from './DeleteCustomerSheet';
import { StatementFilters, type StatementFilter } from './StatementFilters';
import { StatementTable } from './StatementTable';

export function CustomerDetailScreen(
  props: ScreenProps<'CustomerDetail'>,
): ReactNode {
  const { openYear } = useCompany();
  const customerQuery = useGetCustomerQuery(props.route.params.customerId);
  // After a deletion the customer is not found, and the screen stays as it is while it closes.
  const hasFailed =
    customerQuery.isError &&
    convertToFailure(customerQuery.error).code !== 'customerNotFound';
  if (hasFailed || !customerQuery.currentData) {
    return <PendingScreen query={customerQuery} />;
  }
  // The key resets the filter when another year opens.
  return (
    <CustomerDetail
      key={openYear}
      {...props}
      customer={customerQuery.currentData}
    />
  );
}

function CustomerDetail({
  customer,
  route,
  navigation,
}: ScreenProps<'CustomerDetail'> & { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { openYear } = useCompany();
  const [filter, setFilter] = useState<StatementFilter>({
    year: openYear,
    range: null,
  });
  const [isDeleting, setIsDeleting] = useState(false);
  const customerId = customer.id;
  const statementQuery = { customerId, year: filter.year, ...filter.range };
  const isDisabled = filter.year !== openYear;
  const openTransactionForm = (initialType: EntryType): void =>
    navigation.navigate('TransactionForm', { customerId, initialType });

  return (
    <Screen>
      <ScreenHeader
        title={customer.name}
        subtitle={
          customer.phone ? isolateLeftToRight(customer.phone) : undefined
        }
      >
        <IconButton
          icon={Pencil}
          accessibilityLabel={t('customerDetail.edit')}
          onPress={() => navigation.navigate('EditCustomer', { customerId })}
        />
        <IconButton
          icon={Trash}
          accessibilityLabel={t('customerDetail.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </ScreenHeader>
      <StatementTable
        query={statementQuery}
        savedTransactionId={route.params.savedTransactionId}
        onClearRange={() => setFilter({ ...filter, range: null })}
      >
        <BalanceCard customer={customer} statementQuery={statementQuery} />
        <StatementFilters
          customer={customer}
          filter={filter}
          onChange={setFilter}
        />
      </StatementTable>
      <ScreenFooter>
        <ButtonRow
          buttons={[
            {
              label: t('customerDetail.payment'),
              icon: HandCoins,
              variant: 'secondary',
              isDisabled,
              onPress: () =>
                openTransactionForm(
                  getSettlingPaymentType(customer.balanceMinor),
                ),
            },
            {
              label: t('customerDetail.addTransaction'),
              icon: Plus,
              isDisabled,
              onPress: () => openTransactionForm('invoiceIssued'),
            },
          ]}
        />
      </ScreenFooter>
      {isDeleting && (
        <DeleteCustomerSheet
          customer={customer}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
