import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BalanceBadge } from '../../../components/BalanceBadge';
import { CardSegment } from '../../../components/Card';
import { memoizeRow } from '../../../components/memoizeRow';
import { Touchable } from '../../../components/Touchable';
import { getBalanceDirection } from '../../../domain/effects';
import type { CustomerSummary } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { describeRelativeDate } from '../../../i18n/relativeDate';
import { CustomerIdentity } from '../../shared/CustomerIdentity';

interface CustomerRowProps {
  customer: CustomerSummary;
  /** Replaces the time since the last transaction. */
  unpaidSinceDate?: string;
  isFirst: boolean;
  isLast: boolean;
  onPress(customerId: string): void;
}

function Row({
  customer: { id, name, balanceMinor, lastTransactionDate },
  unpaidSinceDate,
  isFirst,
  isLast,
  onPress,
}: CustomerRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  function getCaption(): string {
    if (unpaidSinceDate && unpaidSinceDate <= today) {
      return t('customerDetail.unpaidSince', {
        date: formatter.formatDate(unpaidSinceDate),
      });
    }
    return lastTransactionDate
      ? describeRelativeDate(t, formatter, lastTransactionDate, today)
      : t('customerList.noTransactions');
  }

  const caption = getCaption();
  const balance = formatter.formatAmount(balanceMinor);
  const direction = t(`ledger.direction.${getBalanceDirection(balanceMinor)}`);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={[name, balance, direction, caption].join(', ')}
        onPress={() => onPress(id)}
      >
        <CustomerIdentity name={name} caption={caption}>
          <AppText weight="bold" isTabular>
            {balance}
          </AppText>
          <BalanceBadge balanceMinor={balanceMinor} />
        </CustomerIdentity>
      </Touchable>
    </CardSegment>
  );
}

export const CustomerRow = memoizeRow(Row);
