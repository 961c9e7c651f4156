import { addDaysToDate } from '../../src/domain/dates';
import type { NewTransactionInput } from '../../src/domain/types';
import type { DemoCustomer, TradingPattern } from './demoCustomers';

export const HISTORY_DAY_COUNT = 548;

const INACTIVE_DAY_COUNTS: Record<TradingPattern, number> = {
  buyer: 0,
  supplier: 0,
  settled: 70,
  stale: 100,
};
const GOODS = [
  'Flour, 25 kg sacks',
  'Weekly order',
  'Olive oil, 5 l tins',
  'Coffee beans',
  'Sugar and yeast',
  'Butter and cream',
  'Rice and pulses',
  'Tinned tomatoes',
];
const PAYMENT_METHODS = ['Bank transfer', 'Bank transfer', 'Cash', 'Card'];

/** Returns a generator of integers from `minimum` to `maximum`, inclusive. */
function createRandomGenerator(
  seed: number,
): (minimum: number, maximum: number) => number {
  // The MINSTD linear congruential generator.
  const modulus = 2 ** 31 - 1;
  let state = seed * 104729;
  return (minimum, maximum) => {
    state = (state * 48271) % modulus;
    return Math.round(minimum + (state / modulus) * (maximum - minimum));
  };
}

/** The same `customer` and positive `seed` give the same history up to `today`. */
export function generateTransactions(
  customer: DemoCustomer & { id: string },
  seed: number,
  today: string,
): NewTransactionInput[] {
  const { id: customerId, pattern, intervalDayCount } = customer;
  const generateInteger = createRandomGenerator(seed);
  const selectOption = (options: string[]): string | undefined =>
    options[generateInteger(0, options.length - 1)];
  const isSupplier = pattern === 'supplier';
  const transactions: NewTransactionInput[] = [];

  // Offsets count days back from today, so invoices are generated newest first.
  const newestOffset =
    INACTIVE_DAY_COUNTS[pattern] + generateInteger(0, intervalDayCount);
  for (
    let offset = newestOffset;
    offset <= HISTORY_DAY_COUNT;
    offset += generateInteger(intervalDayCount * 0.6, intervalDayCount * 1.4)
  ) {
    const amountMinor =
      generateInteger(
        customer.typicalInvoiceMinor * 0.01,
        customer.typicalInvoiceMinor * 0.03,
      ) * 50;
    const invoiceNumber = (HISTORY_DAY_COUNT - offset) * 50 + seed;
    transactions.push({
      customerId,
      type: isSupplier ? 'invoiceAccepted' : 'invoiceIssued',
      amountMinor,
      date: addDaysToDate(today, -offset),
      description: selectOption(GOODS),
      documentNumber: `${isSupplier ? 'S' : 'A'}-${invoiceNumber}`,
    });

    const paymentOffset = offset - generateInteger(20, 55);
    const isUnpaid = offset === newestOffset && pattern !== 'settled';
    if (paymentOffset >= 0 && !isUnpaid) {
      transactions.push({
        customerId,
        type: isSupplier ? 'paymentMade' : 'paymentReceived',
        amountMinor,
        date: addDaysToDate(today, -paymentOffset),
        description: selectOption(PAYMENT_METHODS),
      });
    }
  }
  return transactions;
}
