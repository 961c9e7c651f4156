import type { EntryType, TransactionType } from './types';

export type BalanceDirection = 'customerOwes' | 'weOwe' | 'settled';

export const ENTRY_TYPES: readonly EntryType[] = [
  'invoiceIssued',
  'paymentReceived',
  'invoiceAccepted',
  'paymentMade',
];

/** Returns the signed change that a transaction makes to a customer's balance. */
export function calculateEffectMinor(
  type: TransactionType,
  amountMinor: number,
): number {
  const isCredit = type === 'invoiceAccepted' || type === 'paymentReceived';
  return isCredit ? -amountMinor : amountMinor;
}

export function getBalanceDirection(balanceMinor: number): BalanceDirection {
  if (balanceMinor === 0) {
    return 'settled';
  }
  return balanceMinor > 0 ? 'customerOwes' : 'weOwe';
}
