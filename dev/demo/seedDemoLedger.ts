import { insertCustomer } from '../../src/database/customers';
import type { Database } from '../../src/database/database';
import { insertTransaction } from '../../src/database/transactions';
import { closeFiscalYear } from '../../src/database/yearEnd';
import {
  addDaysToDate,
  formatLocalDate,
  getYearOfDate,
} from '../../src/domain/dates';
import type { NewTransactionInput } from '../../src/domain/types';
import { createLedger } from '../../src/files/storage/createLedger';
import type { StorageServices } from '../../src/files/storage/ledgerFiles';
import { DEMO_CUSTOMERS } from './demoCustomers';
import {
  generateTransactions,
  HISTORY_DAY_COUNT,
} from './generateTransactions';

export interface LedgerContent {
  /** Inserts the customers, and resolves with their transactions up to `today`. */
  insertCustomers(
    database: Database,
    today: string,
  ): Promise<NewTransactionInput[]>;
  /** `transactions` are in date order and in the open year. */
  insertTransactions(
    database: Database,
    transactions: NewTransactionInput[],
  ): Promise<void>;
}

export const DEMO_CONTENT: LedgerContent = {
  async insertCustomers(database, today) {
    const transactions: NewTransactionInput[] = [];
    for (const [index, customer] of DEMO_CUSTOMERS.entries()) {
      const { id } = await insertCustomer(database, customer);
      transactions.push(
        ...generateTransactions({ ...customer, id }, index + 1, today),
      );
    }
    return transactions;
  },
  async insertTransactions(database, transactions) {
    for (const transaction of transactions) {
      await insertTransaction(database, transaction);
    }
  },
};

/** Creates a ledger with 18 months of `content`, and closes the ended years. */
export async function seedDemoLedger(
  services: StorageServices,
  content: LedgerContent,
): Promise<void> {
  const today = formatLocalDate(services.clock.getCurrentTime());
  const currentYear = getYearOfDate(today);
  const firstYear = getYearOfDate(addDaysToDate(today, -HISTORY_DAY_COUNT));
  const database = await createLedger(services, {
    name: 'Atlas Wholesale',
    currencyCode: 'EUR',
    openYear: firstYear,
  });

  const transactions = await content.insertCustomers(database, today);
  transactions.sort((first, second) => first.date.localeCompare(second.date));
  for (let year = firstYear; year <= currentYear; year += 1) {
    await content.insertTransactions(
      database,
      transactions.filter(({ date }) => getYearOfDate(date) === year),
    );
    if (year < currentYear) {
      await closeFiscalYear(database, year);
    }
  }
  await database.close();
}
