import type { Analysis } from '../../domain/analysis';
import { getBalanceDirection } from '../../domain/effects';
import type { ChartBar } from '../../domain/types';
import type { Localization } from '../../i18n/localization';
import type { ColorName } from '../../theme/colors';
import { getBalanceColorName } from '../../theme/tones';

export interface CustomerBar extends ChartBar {
  /** Null for "Others". */
  customerId: string | null;
  name: string;
  /** The direction in words, or the number of customers in "Others". */
  status: string;
  color: ColorName;
  /** From 0 to 1, relative to the largest customer. */
  lengthRatio: number;
}

export function listCustomerBars(
  {
    metric,
    topCustomers: { customers, others },
  }: Pick<Analysis, 'metric' | 'topCustomers'>,
  { t }: Localization,
): CustomerBar[] {
  const largestMinor = Math.max(
    ...customers.map(customer => Math.abs(customer.valueMinor)),
  );
  const getLengthRatio = (valueMinor: number): number =>
    Math.min(Math.abs(valueMinor) / largestMinor, 1);

  const bars = customers.map(({ id, ...customer }): CustomerBar => {
    const { valueMinor } = customer;
    const balanceMinor = metric === 'payables' ? -valueMinor : valueMinor;
    return {
      ...customer,
      customerId: id,
      status: t(`ledger.direction.${getBalanceDirection(balanceMinor)}`),
      color: getBalanceColorName(balanceMinor),
      lengthRatio: getLengthRatio(valueMinor),
    };
  });
  if (others) {
    bars.push({
      customerId: null,
      name: t('analysis.others'),
      valueMinor: others.valueMinor,
      changeMinor: others.changeMinor,
      status: t('analysis.customerCount', { count: others.customerCount }),
      color: 'textMuted',
      lengthRatio: getLengthRatio(others.valueMinor),
    });
  }
  return bars;
}
