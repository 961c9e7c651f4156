import type { TFunction } from 'i18next';
import {
  getPointChange,
  getValueRange,
  type Analysis,
} from '../domain/analysis';
import { isRightToLeftLanguage } from '../domain/preferences';
import type { ChartMetric } from '../domain/types';
import { isolateLeftToRight } from './bidirectionalText';
import type { Localization } from './localization';

const THOUSAND_UNITS = [
  { size: 1e12, name: 'trillion' },
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
] as const;

// Japanese and Chinese count in powers of 10,000.
const MYRIAD_UNITS = [
  { size: 1e12, name: 'trillion' },
  { size: 1e8, name: 'hundredMillion' },
  { size: 1e4, name: 'tenThousand' },
] as const;

/** Abbreviates an amount for a value axis: 20K, −1.5M. */
export function formatAxisValue(
  { t, formatter: { language, formatNumber } }: Localization,
  valueMinor: number,
): string {
  const magnitude = Math.abs(valueMinor) / 100;
  const units =
    language === 'ja' || language === 'zh' ? MYRIAD_UNITS : THOUSAND_UNITS;
  const unit = units.find(({ size }) => magnitude >= size);
  const digits =
    (valueMinor < 0 ? '−' : '') + formatNumber(magnitude / (unit?.size ?? 1));
  const value = isRightToLeftLanguage(language)
    ? isolateLeftToRight(digits)
    : digits;
  return unit ? t(`analysis.axisUnit.${unit.name}`, { value }) : value;
}

export function getMetricTitle(t: TFunction, metric: ChartMetric): string {
  return metric === 'balance'
    ? t('analysis.cumulativeBalance')
    : t(`ledger.${metric}`);
}

export function describeChange(
  { t, formatter }: Localization,
  changeMinor: number,
): string {
  return changeMinor === 0
    ? t('analysis.noChange')
    : formatter.formatAmountChange(changeMinor);
}

/** The text that a screen reader announces in place of the line chart. */
export function describeLineChart(
  { t, formatter: { formatAmount, formatLongDate } }: Localization,
  { metric, period, points }: Analysis,
): string {
  const lastPoint = getPointChange(points);
  const { lowestMinor, highestMinor } = getValueRange(points);
  return t('analysis.chartSummary', {
    metric: getMetricTitle(t, metric),
    period: t(`analysis.period.${period}`),
    firstAmount: formatAmount(lastPoint.startValueMinor),
    firstDate: formatLongDate(lastPoint.startDate),
    lastAmount: formatAmount(lastPoint.valueMinor),
    lastDate: formatLongDate(lastPoint.date),
    lowestAmount: formatAmount(lowestMinor),
    highestAmount: formatAmount(highestMinor),
  });
}
