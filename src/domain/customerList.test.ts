import {
  createNameSorter,
  filterCustomers,
  sortCustomers,
} from './customerList';
import type { OwedDirection } from './owedAmount';
import type { CustomerSort, Language } from './preferences';
import { buildCustomerSearchText } from './textNormalization';
import type { CustomerSummary } from './types';

function createCustomer(
  name: string,
  balanceMinor = 0,
  contact = {},
): CustomerSummary {
  return {
    id: name,
    name,
    balanceMinor,
    lastTransactionDate: null,
    searchText: buildCustomerSearchText({ name, ...contact }),
  };
}

const createCustomers = (names: string[]) =>
  names.map(name => createCustomer(name));
const getNames = (customers: readonly CustomerSummary[]) =>
  customers.map(customer => customer.name);

describe('createNameSorter', () => {
  test.each<[Language, string[], string[]]>([
    ['tr', ['Zeki', 'Çelik', 'Cuma'], ['Cuma', 'Çelik', 'Zeki']],
    ['en', ['Zeki', 'Çelik', 'Cuma'], ['Çelik', 'Cuma', 'Zeki']],
    ['es', ['Ñu', 'Oca', 'Nuez'], ['Nuez', 'Ñu', 'Oca']],
    ['en', ['Depot 10', 'depot 2'], ['depot 2', 'Depot 10']],
  ])('sorts in the alphabet of %s: %j', (language, names, expectedNames) => {
    expect(
      getNames(createNameSorter(language)(createCustomers(names))),
    ).toEqual(expectedNames);
  });

  test('sorts a renamed customer into its new position', () => {
    const sortByName = createNameSorter('en');
    sortByName(createCustomers(['Alder', 'Luna']));

    expect(getNames(sortByName(createCustomers(['Orsa', 'Luna'])))).toEqual([
      'Luna',
      'Orsa',
    ]);
  });

  test('returns the new balance of a customer whose name is cached', () => {
    const sortByName = createNameSorter('en');
    sortByName([createCustomer('Luna', 100)]);

    expect(sortByName([createCustomer('Luna', 250)])[0]?.balanceMinor).toBe(
      250,
    );
  });
});

describe('sortCustomers', () => {
  const customers = [
    createCustomer('Alder', 0),
    createCustomer('Harbor', 500),
    createCustomer('Luna', -900),
    createCustomer('Orsa', 100),
  ];

  test.each<[CustomerSort, string[]]>([
    ['name', ['Alder', 'Harbor', 'Luna', 'Orsa']],
    ['highestBalance', ['Harbor', 'Orsa', 'Alder', 'Luna']],
    ['lowestBalance', ['Luna', 'Alder', 'Orsa', 'Harbor']],
    ['longestUnpaid', ['Orsa', 'Harbor', 'Alder', 'Luna']],
  ])('sorts by %s', (sort, expectedNames) => {
    const unpaidSinceDates = { Harbor: '2027-03-01', Orsa: '2026-11-20' };

    expect(getNames(sortCustomers(customers, sort, unpaidSinceDates))).toEqual(
      expectedNames,
    );
  });
});

describe('filterCustomers', () => {
  const customers = [
    createCustomer('İPEK IŞIK', 100, { phone: '+90 212 555 01 42' }),
    createCustomer('Épicerie Noël', -100, { taxNumber: 'FR-00418' }),
    createCustomer('100% Juice'),
  ];

  test.each([
    ['ipek', ['İPEK IŞIK']],
    ['ışık', ['İPEK IŞIK']],
    ['isik', ['İPEK IŞIK']],
    ['noel', ['Épicerie Noël']],
    ['noel epicerie', ['Épicerie Noël']],
    ['5550142', ['İPEK IŞIK']],
    ['00418', ['Épicerie Noël']],
    ['%', ['100% Juice']],
    ['_', []],
  ])('the query "%s" finds %j', (query, expectedNames) => {
    expect(getNames(filterCustomers(customers, query, null))).toEqual(
      expectedNames,
    );
  });

  test.each<[OwedDirection, string[]]>([
    ['customerOwes', ['İPEK IŞIK']],
    ['weOwe', ['Épicerie Noël']],
  ])('the direction %s keeps %j', (direction, expectedNames) => {
    expect(getNames(filterCustomers(customers, '', direction))).toEqual(
      expectedNames,
    );
  });
});
