import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBalanceDirection } from '../domain/effects';
import { getBalanceTone } from '../theme/tones';
import { Badge } from './Badge';

export function BalanceBadge({
  balanceMinor,
}: {
  balanceMinor: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`ledger.direction.${getBalanceDirection(balanceMinor)}`)}
      tone={getBalanceTone(balanceMinor)}
    />
  );
}
