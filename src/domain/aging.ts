import { addDaysToDate } from './dates';
import { calculateTotals } from './totals';
import type { AgingBucket, AgingRange, CustomerSummary } from './types';

type AgingAccount = Pick<
  CustomerSummary,
  'balanceMinor' | 'lastTransactionDate'
>;

const AGING_RANGES: readonly AgingRange[] = ['0-30', '31-60', '61-90', '91+'];

/** Groups balances by the days from each account's last transaction to `today`. */
export function calculateAging(
  accounts: readonly AgingAccount[],
  today: string,
): AgingBucket[] {
  const date30DaysAgo = addDaysToDate(today, -30);
  const date60DaysAgo = addDaysToDate(today, -60);
  const date90DaysAgo = addDaysToDate(today, -90);

  function getRange(date: string): AgingRange {
    if (date >= date30DaysAgo) {
      return '0-30';
    }
    if (date >= date60DaysAgo) {
      return '31-60';
    }
    return date >= date90DaysAgo ? '61-90' : '91+';
  }

  return AGING_RANGES.map(range => {
    const { receivablesMinor, payablesMinor } = calculateTotals(
      accounts.filter(
        account => getRange(account.lastTransactionDate ?? today) === range,
      ),
    );
    return { range, receivablesMinor, payablesMinor };
  });
}
