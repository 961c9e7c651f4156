import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FittedAmount } from '../../components/FittedAmount';
import { getPointChange, type Analysis } from '../../domain/analysis';
import { useLocalization } from '../../hooks/useLocalization';
import { describeChange, getMetricTitle } from '../../i18n/analysisLabels';
import { joinWithDot } from '../../i18n/bidirectionalText';
import { SPACING } from '../../theme/metrics';
import { TrendChart } from './TrendChart';

/** The line chart below the figures of its selected point, which is today until one is touched. */
export function Trend({ analysis }: { analysis: Analysis }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const { date, valueMinor, startDate, changeMinor } = getPointChange(
    analysis.points,
    selectedIndex,
  );
  return (
    <>
      <View accessible style={styles.figures}>
        <AppText size="label" color="textMuted">
          {joinWithDot([
            getMetricTitle(t, analysis.metric),
            formatter.formatDate(date),
          ])}
        </AppText>
        <FittedAmount maximumSize={28}>
          {formatter.formatAmount(valueMinor)}
        </FittedAmount>
        <View style={styles.change}>
          <Badge
            label={describeChange(localization, changeMinor)}
            tone={changeMinor === 0 ? 'neutral' : 'accent'}
          />
          <AppText size="caption" color="textMuted" style={styles.caption}>
            {t('analysis.sinceDate', { date: formatter.formatDate(startDate) })}
          </AppText>
        </View>
      </View>
      <TrendChart
        analysis={analysis}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2 },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
