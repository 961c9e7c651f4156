import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWED_DIRECTIONS, type OwedDirection } from '../domain/owedAmount';
import { SegmentedControl } from './SegmentedControl';

interface DirectionControlProps {
  value: OwedDirection;
  onChange(direction: OwedDirection): void;
}

/** Chooses between "Customer owes" and "We owe". */
export function DirectionControl(props: DirectionControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      accessibilityLabel={t('customerForm.direction')}
      segments={OWED_DIRECTIONS.map(value => ({
        value,
        label: t(`ledger.direction.${value}`),
      }))}
    />
  );
}
