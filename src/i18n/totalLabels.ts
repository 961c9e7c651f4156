import type { Totals } from '../domain/types';
import type { Tone } from '../theme/tones';
import type { Localization } from './localization';

export interface LabeledAmount {
  label: string;
  amount: string;
  tone: Tone;
}

/** The totals of the status report, for the screen and the PDF. */
export function listTotals(
  { t, formatter: { formatAmount } }: Localization,
  { receivablesMinor, payablesMinor, netMinor }: Totals,
): LabeledAmount[] {
  return [
    {
      label: t('ledger.receivables'),
      amount: formatAmount(receivablesMinor),
      tone: 'receivable',
    },
    {
      label: t('ledger.payables'),
      amount: formatAmount(payablesMinor),
      tone: 'payable',
    },
    { label: t('ledger.net'), amount: formatAmount(netMinor), tone: 'accent' },
  ];
}
