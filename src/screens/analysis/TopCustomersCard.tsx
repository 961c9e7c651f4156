import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountLine } from '../../components/AmountLine';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import {
  listCustomerBars,
  type CustomerBar,
} from '../../components/charts/customerBars';
import { HorizontalBar } from '../../components/charts/HorizontalBar';
import { SCREEN_PRIMITIVES } from '../../components/charts/screenPrimitives';
import { Touchable } from '../../components/Touchable';
import { getPointChange, type Analysis } from '../../domain/analysis';
import { useLocalization } from '../../hooks/useLocalization';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { describeChange } from '../../i18n/analysisLabels';
import { isolateText } from '../../i18n/bidirectionalText';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

function BarRow({
  bar,
  width,
}: {
  bar: CustomerBar;
  width: number;
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { colors, isRightToLeft } = useTheme();
  const { customerId, name, status } = bar;
  const amount = localization.formatter.formatAmount(bar.valueMinor);
  const change = describeChange(localization, bar.changeMinor);
  const accessibilityLabel = [name, amount, status, change].join(', ');
  const content = (
    <>
      <AmountLine
        label={
          <AppText size={14} weight="semiBold" numberOfLines={2}>
            {isolateText(name)}
          </AppText>
        }
        amount={
          <AppText size={14} weight="bold" isTabular>
            {amount}
          </AppText>
        }
      />
      <HorizontalBar
        primitives={SCREEN_PRIMITIVES}
        bar={bar}
        width={width}
        colors={colors}
        isRightToLeft={isRightToLeft}
      />
      <AmountLine
        label={
          <AppText size="caption" color={bar.color}>
            {status}
          </AppText>
        }
        amount={
          <AppText size="caption" color="textMuted" isTabular>
            {change}
          </AppText>
        }
      />
    </>
  );
  if (customerId === null) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={styles.row}
      onPress={() => navigation.navigate('CustomerDetail', { customerId })}
    >
      {content}
    </Touchable>
  );
}

export function TopCustomersCard({
  analysis,
}: {
  analysis: Analysis;
}): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const [width, onLayout] = useMeasuredWidth();
  const bars = listCustomerBars(analysis, localization);
  const { startDate } = getPointChange(analysis.points);
  return (
    <Card>
      <View onLayout={onLayout}>
        <AppText role="heading" size="heading" weight="bold">
          {t('analysis.topCustomers')}
        </AppText>
        <AppText size="caption" color="textMuted">
          {bars.length > 0
            ? t('analysis.topCustomersCaption', {
                date: formatter.formatDate(startDate),
              })
            : t(`analysis.noTopCustomers.${analysis.metric}`)}
        </AppText>
        {bars.map(bar => (
          <BarRow key={bar.customerId ?? 'others'} bar={bar} width={width} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, gap: SPACING.xs },
});
