import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { Screen } from '../../../components/Screen';
import type { OwedDirection } from '../../../domain/owedAmount';
import type { CustomerSummary } from '../../../domain/types';
import { SPACING } from '../../../theme/metrics';
import { PendingContent } from '../../shared/PendingContent';
import { ADD_BUTTON_CLEARANCE, AddCustomerButton } from './AddCustomerButton';
import { CustomerListHeader } from './CustomerListHeader';
import { NoCustomers, NoMatchingCustomers } from './CustomerListStates';
import { CustomerRow } from './CustomerRow';
import { useCustomerList } from './useCustomerList';

export function CustomersScreen(): ReactNode {
  const navigation = useNavigation();
  const listRef = useRef<FlatList<CustomerSummary>>(null);
  const [searchQuery, setSearchQuery] = useState('');
  const [direction, setDirection] = useState<OwedDirection | null>(null);
  const { listQuery, totals, hasCustomers, customers, unpaidSinceDates } =
    useCustomerList(searchQuery, direction);
  useScrollToTop(listRef);

  const lastIndex = customers.length - 1;
  const openCustomer = useCallback(
    (customerId: string) =>
      navigation.navigate('CustomerDetail', { customerId }),
    [navigation],
  );
  const renderCustomer: ListRenderItem<CustomerSummary> = ({ item, index }) => (
    <CustomerRow
      customer={item}
      unpaidSinceDate={unpaidSinceDates?.[item.id]}
      isFirst={index === 0}
      isLast={index === lastIndex}
      onPress={openCustomer}
    />
  );

  function renderEmptyState(): ReactNode {
    if (!totals) {
      return <PendingContent query={listQuery} />;
    }
    return hasCustomers ? (
      <NoMatchingCustomers
        searchQuery={searchQuery.trim()}
        direction={direction}
        onShowAll={() => setDirection(null)}
      />
    ) : (
      <NoCustomers />
    );
  }

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={customers}
        renderItem={renderCustomer}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          lastIndex >= 0 && styles.aboveAddButton,
        ]}
        ListHeaderComponent={
          <CustomerListHeader
            totals={totals}
            hasCustomers={hasCustomers}
            direction={direction}
            onDirectionChange={setDirection}
            onSearch={setSearchQuery}
          />
        }
        ListEmptyComponent={
          <View style={styles.emptyState}>{renderEmptyState()}</View>
        }
      />
      {lastIndex >= 0 && <AddCustomerButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  emptyState: { flexGrow: 1 },
  aboveAddButton: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
