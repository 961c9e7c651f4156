import { getBalanceDirection } from './effects';
import type { OwedDirection } from './owedAmount';
import type { CustomerSort, Language } from './preferences';
import { normalizeSearchText } from './textNormalization';
import type { CustomerSummary } from './types';

type Customers = readonly CustomerSummary[];

/**
 * Returns a function that sorts customers in the alphabet of `language`.
 * Collation is a native call on Hermes, so the order of the names is cached
 * and computed again only when a name is new.
 */
export function createNameSorter(
  language: Language,
): (customers: Customers) => CustomerSummary[] {
  const { compare } = new Intl.Collator(language, { numeric: true });
  let sortedNames: string[] = [];

  return customers => {
    const customerByName = new Map(
      customers.map(customer => [customer.name, customer]),
    );
    sortedNames = sortedNames.filter(name => customerByName.has(name));
    if (sortedNames.length < customerByName.size) {
      sortedNames = [...customerByName.keys()].sort(compare);
    }
    return sortedNames.flatMap(name => customerByName.get(name) ?? []);
  };
}

function sortByUnpaidDate(
  customers: Customers,
  unpaidSinceDates: Record<string, string>,
): Customers {
  const debtors = customers.flatMap(customer => {
    const date = unpaidSinceDates[customer.id];
    return date === undefined ? [] : { customer, time: Date.parse(date) };
  });
  return [
    ...debtors
      .sort((first, second) => first.time - second.time)
      .map(debtor => debtor.customer),
    ...customers.filter(customer => !(customer.id in unpaidSinceDates)),
  ];
}

/** Ties keep the order of `customersByName`. */
export function sortCustomers(
  customersByName: Customers,
  sort: CustomerSort,
  unpaidSinceDates: Record<string, string> = {},
): Customers {
  switch (sort) {
    case 'name':
      return customersByName;
    case 'highestBalance':
      return [...customersByName].sort(
        (first, second) => second.balanceMinor - first.balanceMinor,
      );
    case 'lowestBalance':
      return [...customersByName].sort(
        (first, second) => first.balanceMinor - second.balanceMinor,
      );
    case 'longestUnpaid':
      return sortByUnpaidDate(customersByName, unpaidSinceDates);
  }
}

/** Keeps the customers that match every word of `query` and, if it is set, `direction`. */
export function filterCustomers(
  customers: Customers,
  query: string,
  direction: OwedDirection | null,
): Customers {
  const words = normalizeSearchText(query).split(' ');
  return customers.filter(
    customer =>
      (direction === null ||
        getBalanceDirection(customer.balanceMinor) === direction) &&
      words.every(word => customer.searchText.includes(word)),
  );
}
