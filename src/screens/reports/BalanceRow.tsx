import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountLine } from '../../components/AmountLine';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { memoizeRow } from '../../components/memoizeRow';
import { TableHeader } from '../../components/TableHeader';
import { Touchable } from '../../components/Touchable';
import { getBalanceDirection } from '../../domain/effects';
import type { CustomerSummary } from '../../domain/types';
import { useLocalization } from '../../hooks/useLocalization';
import { useTableFontSizes } from '../../hooks/useTableFontSizes';
import { isolateText } from '../../i18n/bidirectionalText';
import { SPACING } from '../../theme/metrics';
import { getBalanceColorName } from '../../theme/tones';

export function BalanceColumnHeader(): ReactNode {
  const { t } = useTranslation();

  const { secondaryFontSize } = useTableFontSizes();
  const textProps = {
    size: secondaryFontSize,
    weight: 'semiBold',
    color: 'textMuted',
  } as const;
  return (
    <TableHeader>
      <View style={styles.row}>
        <AmountLine
          label={<AppText {...textProps}>{t('documents.customer')}</AppText>}
          amount={<AppText {...textProps}>{t('ledger.balance')}</AppText>}
        />
      </View>
    </TableHeader>
  );
}

interface BalanceRowProps {
  customer: CustomerSummary;
  isLast: boolean;
}

function Row({
  customer: { id, name, balanceMinor },
  isLast,
}: BalanceRowProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { fontSize, secondaryFontSize } = useTableFontSizes();
  const balance = formatter.formatTableAmount(balanceMinor);
  const direction = t(`ledger.direction.${getBalanceDirection(balanceMinor)}`);
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={[name, balance, direction].join(', ')}
        style={styles.row}
        onPress={() =>
          navigation.navigate('CustomerDetail', { customerId: id })
        }
      >
        <AmountLine
          label={
            <>
              <AppText size={fontSize} weight="semiBold" numberOfLines={2}>
                {isolateText(name)}
              </AppText>
              <AppText size={secondaryFontSize} color="textMuted">
                {direction}
              </AppText>
            </>
          }
          amount={
            <AppText
              size={fontSize}
              weight="bold"
              color={getBalanceColorName(balanceMinor)}
              isTabular
            >
              {balance}
            </AppText>
          }
        />
      </Touchable>
    </CardSegment>
  );
}

export const BalanceRow = memoizeRow(Row);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
