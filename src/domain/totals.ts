import { LedgerError } from './ledgerError';
import { MAX_TURNOVER_MINOR } from './limits';
import type { Totals } from './types';

/**
 * Throws `ledgerLimitExceeded` where a total could be inexact. Stored balances
 * never reach that limit; those of a file that is not imported yet can.
 */
export function calculateTotals(
  accounts: readonly { balanceMinor: number }[],
): Totals {
  let receivablesMinor = 0;
  let payablesMinor = 0;
  for (const { balanceMinor } of accounts) {
    if (balanceMinor > 0) {
      receivablesMinor += balanceMinor;
    } else {
      payablesMinor -= balanceMinor;
    }
  }
  if (receivablesMinor + payablesMinor > MAX_TURNOVER_MINOR) {
    throw new LedgerError(
      'ledgerLimitExceeded',
      `The unsigned sum of balanceMinor exceeds ${MAX_TURNOVER_MINOR}`,
    );
  }
  return {
    receivablesMinor,
    payablesMinor,
    netMinor: receivablesMinor - payablesMinor,
  };
}
