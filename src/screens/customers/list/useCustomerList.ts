import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  createNameSorter,
  filterCustomers,
  sortCustomers,
} from '../../../domain/customerList';
import type { OwedDirection } from '../../../domain/owedAmount';
import type { CustomerSummary, Totals } from '../../../domain/types';
import { usePreference } from '../../../hooks/usePreference';
import {
  useListCustomersQuery,
  useListUnpaidSinceDatesQuery,
} from '../../../store/api/customers';
import type { PendingQuery } from '../../shared/PendingContent';

interface CustomerListState {
  listQuery: PendingQuery;
  /** Undefined while the first load runs, and after a load has failed. */
  totals: Totals | undefined;
  hasCustomers: boolean;
  customers: readonly CustomerSummary[];
  /** Defined only while the list is sorted by "Longest unpaid". */
  unpaidSinceDates: Record<string, string> | undefined;
}

export function useCustomerList(
  searchQuery: string,
  direction: OwedDirection | null,
): CustomerListState {
  const isFocused = useIsFocused();
  const [language] = usePreference('language');
  const [sort] = usePreference('customerSort');
  const isSortedByUnpaidDate = sort === 'longestUnpaid';

  const listQuery = useListCustomersQuery(undefined, { skip: !isFocused });
  const unpaidQuery = useListUnpaidSinceDatesQuery(undefined, {
    skip: !isFocused || !isSortedByUnpaidDate,
  });
  const failedQuery = [listQuery, unpaidQuery].find(query => query.isError);
  const list = failedQuery ? undefined : listQuery.data;
  const unpaidSinceDates = isSortedByUnpaidDate ? unpaidQuery.data : undefined;

  const sortByName = useMemo(() => createNameSorter(language), [language]);
  const customersByName = useMemo(
    () => sortByName(list?.customers ?? []),
    [sortByName, list],
  );
  const sortedCustomers = useMemo(
    () => sortCustomers(customersByName, sort, unpaidSinceDates),
    [customersByName, sort, unpaidSinceDates],
  );
  const customers = useMemo(
    () => filterCustomers(sortedCustomers, searchQuery, direction),
    [sortedCustomers, searchQuery, direction],
  );

  return {
    listQuery: failedQuery ?? listQuery,
    totals: list?.totals,
    hasCustomers: customersByName.length > 0,
    customers,
    unpaidSinceDates,
  };
}
