import { getValueTicks, type Analysis } from '../../domain/analysis';
import { formatAxisValue } from '../../i18n/analysisLabels';
import type { Localization } from '../../i18n/localization';
import { estimateAmountWidth } from '../../theme/textWidth';
import { AXIS_FONT_SIZE, type ChartLabel } from './chartPrimitives';

const LABEL_GAP = 8;
const TOP_PADDING = 10;
const DATE_AXIS_HEIGHT = 26;

export interface LineChartLayout {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  valuesMinor: number[];
  valueTicks: number[];
  domain: { x: [number, number]; y: [number, number] };
  labels: ChartLabel[];
  getX(pointIndex: number): number;
  getY(valueMinor: number): number;
  findNearestIndex(x: number): number;
}

function estimateWidestLabel(texts: string[]): number {
  return Math.max(
    ...texts.map(text => estimateAmountWidth(text, AXIS_FONT_SIZE)),
  );
}

/** Time runs from left to right in every language. */
export function calculateLineChartLayout(
  { points, period }: Pick<Analysis, 'points' | 'period'>,
  { width, height }: { width: number; height: number },
  localization: Localization,
): LineChartLayout {
  const { formatMonth, formatDayAndMonth } = localization.formatter;
  const formatDate = period === '1Y' ? formatMonth : formatDayAndMonth;
  const formatValue = (valueMinor: number): string =>
    formatAxisValue(localization, valueMinor);
  const valueTicks = getValueTicks(points);
  const dateTexts = points.map(point => formatDate(point.date));
  const dateLabelWidth = estimateWidestLabel(dateTexts);
  const padding = {
    top: TOP_PADDING,
    right: dateLabelWidth / 2,
    bottom: DATE_AXIS_HEIGHT,
    left: estimateWidestLabel(valueTicks.map(formatValue)) + LABEL_GAP,
  };

  const lastIndex = points.length - 1;
  const lowestTick = Math.min(...valueTicks);
  const highestTick = Math.max(...valueTicks);
  const pointSpacing = (width - padding.left - padding.right) / lastIndex;
  const plotHeight = height - padding.top - padding.bottom;
  const getX = (pointIndex: number): number =>
    padding.left + pointIndex * pointSpacing;
  const getY = (valueMinor: number): number =>
    padding.top +
    ((highestTick - valueMinor) / (highestTick - lowestTick)) * plotHeight;

  const valueLabels = valueTicks.map((tick): ChartLabel => ({
    text: formatValue(tick),
    x: padding.left - LABEL_GAP,
    y: getY(tick),
    anchor: 'end',
  }));
  // Counted from the last point, so that today always has a label.
  const labelInterval = Math.ceil((dateLabelWidth + LABEL_GAP) / pointSpacing);
  const dateLabels = dateTexts
    .map((text, index): ChartLabel => ({
      text,
      x: getX(index),
      y: height - LABEL_GAP,
      anchor: 'middle',
    }))
    .filter((_, index) => (lastIndex - index) % labelInterval === 0);

  return {
    width,
    height,
    padding,
    valuesMinor: points.map(point => point.valueMinor),
    valueTicks,
    domain: { x: [0, lastIndex], y: [lowestTick, highestTick] },
    labels: [...valueLabels, ...dateLabels],
    getX,
    getY,
    findNearestIndex: x =>
      Math.min(
        Math.max(Math.round((x - padding.left) / pointSpacing), 0),
        lastIndex,
      ),
  };
}
