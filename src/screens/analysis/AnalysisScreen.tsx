import {
  useIsFocused,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { TabHeader } from '../../components/TabHeader';
import { CHART_METRICS, CHART_PERIODS } from '../../domain/analysis';
import type { ChartMetric, ChartPeriod } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { useGetAnalysisQuery } from '../../store/api/reports';
import { SPACING } from '../../theme/metrics';
import { PendingContent } from '../shared/PendingContent';
import { TopCustomersCard } from './TopCustomersCard';
import { Trend } from './Trend';

export function AnalysisScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [metric, setMetric] = useState<ChartMetric>('balance');
  const [period, setPeriod] = useState<ChartPeriod>('1M');
  const query = useGetAnalysisQuery(
    { metric, period, today },
    { skip: !useIsFocused() },
  );
  // The previous result stays on screen, under its own labels, until the next one arrives.
  const analysis = query.isError ? undefined : query.data;
  useScrollToTop(scrollRef);

  function renderContent(): ReactNode {
    if (!analysis) {
      return <PendingContent query={query} />;
    }
    if (!analysis.hasTransactions) {
      return (
        <StateView
          icon={ChartLine}
          subject="chart"
          title={t('analysis.emptyTitle')}
          message={t('analysis.emptyMessage')}
        >
          <Button
            label={t('common.goToCustomers')}
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: 'Customers' })}
          />
        </StateView>
      );
    }
    return (
      <>
        <SegmentedControl<ChartMetric>
          accessibilityLabel={t('analysis.metricLabel')}
          segments={CHART_METRICS.map(value => ({
            value,
            label: t(`ledger.${value}`),
          }))}
          value={metric}
          onChange={setMetric}
        />
        <Card style={styles.trendCard}>
          {/* The key clears the selected point when the series changes. */}
          <Trend
            key={`${analysis.metric} ${analysis.period}`}
            analysis={analysis}
          />
          <SegmentedControl<ChartPeriod>
            accessibilityLabel={t('analysis.periodLabel')}
            segments={CHART_PERIODS.map(value => ({
              value,
              label: t(`analysis.periodShort.${value}`),
              accessibilityLabel: t(`analysis.period.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </Card>
        <TopCustomersCard analysis={analysis} />
      </>
    );
  }

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <TabHeader title={t('tabs.analysis')}>
          {analysis?.hasTransactions && (
            <Chip
              label={t('analysis.saveAsPdf')}
              icon={Download}
              onPress={() =>
                navigation.navigate('Export', {
                  kind: 'analysis',
                  metric,
                  period,
                })
              }
            />
          )}
        </TabHeader>
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    gap: SPACING.md,
  },
  trendCard: { gap: SPACING.sm },
});
