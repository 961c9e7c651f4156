import { importCustomers } from '../../src/database/customerImport';
import { listCustomers } from '../../src/database/customers';
import { buildBatchIdSql } from '../../src/database/sql';
import { addDaysToDate } from '../../src/domain/dates';
import { calculateEffectMinor, ENTRY_TYPES } from '../../src/domain/effects';
import type { NewTransactionInput } from '../../src/domain/types';
import { DEMO_CUSTOMERS } from './demoCustomers';
import { HISTORY_DAY_COUNT } from './generateTransactions';
import type { LedgerContent } from './seedDemoLedger';

const CUSTOMER_COUNT = 5000;
const TRANSACTION_COUNT = 200_000;

// A prime stride visits every customer and spreads the amounts.
const STRIDE = 7919;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

/** The first customer, "Harbor Café 1", holds a tenth of the transactions. */
export const LARGE_DEMO_CONTENT: LedgerContent = {
  async insertCustomers(database, today) {
    await importCustomers(database, {
      customers: Array.from({ length: CUSTOMER_COUNT }, (_, index) => ({
        name: `${getCyclicItem(DEMO_CUSTOMERS, index).name} ${index + 1}`,
        openingBalanceMinor: 0,
      })),
      openingBalanceDate: today,
    });
    const { customers } = await listCustomers(database);
    const otherCustomers = customers.slice(1);
    const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, offset) =>
      addDaysToDate(today, -offset),
    );
    return Array.from(
      { length: TRANSACTION_COUNT },
      (_, index): NewTransactionInput => ({
        customerId: (index % 10 === 0
          ? getCyclicItem(customers, 0)
          : getCyclicItem(otherCustomers, index * STRIDE)
        ).id,
        type: getCyclicItem(ENTRY_TYPES, index % 6),
        amountMinor: 1000 + ((index * STRIDE) % 250_000),
        date: getCyclicItem(dates, Math.floor(index / 10)),
        description: 'Weekly order',
        documentNumber: `A-${index + 1}`,
      }),
    );
  },

  // One statement, because insertTransaction commits once per row.
  async insertTransactions(database, transactions) {
    const rows = transactions.map(transaction => ({
      ...transaction,
      effectMinor: calculateEffectMinor(
        transaction.type,
        transaction.amountMinor,
      ),
    }));
    await database.write(({ execute, timestamp, generateId }) =>
      execute(
        `INSERT INTO transactions (id, customer_key, type, amount_minor, effect_minor,
          date, sort_rank, description, document_number, created_at, updated_at)
        SELECT ${buildBatchIdSql('?3', 'json_each.key')},
          (SELECT customer_key FROM customers WHERE id = value ->> 'customerId'),
          value ->> 'type', value ->> 'amountMinor', value ->> 'effectMinor',
          value ->> 'date', 1, value ->> 'description', value ->> 'documentNumber',
          ?1, ?1
        FROM json_each(?2)`,
        [timestamp, JSON.stringify(rows), generateId()],
      ),
    );
  },
};
