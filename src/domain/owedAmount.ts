import type { BalanceDirection } from './effects';
import type { EntryType } from './types';

export type OwedDirection = Exclude<BalanceDirection, 'settled'>;

export const OWED_DIRECTIONS: readonly OwedDirection[] = [
  'customerOwes',
  'weOwe',
];

export function applyDirection(
  amountMinor: number,
  direction: OwedDirection,
): number {
  return direction === 'weOwe' ? -amountMinor : amountMinor;
}

/** Returns the payment type that moves `balanceMinor` towards zero. */
export function getSettlingPaymentType(balanceMinor: number): EntryType {
  return balanceMinor < 0 ? 'paymentMade' : 'paymentReceived';
}
