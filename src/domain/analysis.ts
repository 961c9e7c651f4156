import type {
  ChartMetric,
  ChartPeriod,
  ChartPoint,
  ChartQuery,
  TopCustomers,
} from './types';

export const CHART_METRICS: readonly ChartMetric[] = [
  'balance',
  'receivables',
  'payables',
];
export const CHART_PERIODS: readonly ChartPeriod[] = ['1W', '1M', '6M', '1Y'];

/** Includes its query, so that labels always come from the same source as the figures. */
export interface Analysis extends ChartQuery {
  hasTransactions: boolean;
  /** Oldest first, and never empty. */
  points: ChartPoint[];
  topCustomers: TopCustomers;
}

interface PointChange extends ChartPoint {
  startDate: string;
  startValueMinor: number;
  changeMinor: number;
}

/** Returns the point at `index`, with its change since the first point. */
export function getPointChange(
  points: readonly ChartPoint[],
  index: number = points.length - 1,
): PointChange {
  const [firstPoint] = points;
  const point = points[index];
  if (!firstPoint || !point) {
    throw new RangeError(
      `index must be below ${points.length}, received ${index}`,
    );
  }
  return {
    ...point,
    startDate: firstPoint.date,
    startValueMinor: firstPoint.valueMinor,
    changeMinor: point.valueMinor - firstPoint.valueMinor,
  };
}

export function getValueRange(points: readonly ChartPoint[]): {
  lowestMinor: number;
  highestMinor: number;
} {
  const values = points.map(point => point.valueMinor);
  return {
    lowestMinor: Math.min(...values),
    highestMinor: Math.max(...values),
  };
}

const MIN_TICK_STEP_MINOR = 100;
const TARGET_INTERVAL_COUNT = 4;

/** Returns two or more evenly spaced round values that include 0 and enclose every point. */
export function getValueTicks(points: readonly ChartPoint[]): number[] {
  const { lowestMinor, highestMinor } = getValueRange(points);
  const lowerBound = Math.min(lowestMinor, 0);
  const upperBound = Math.max(highestMinor, 0);
  const minimumStep = Math.max(
    (upperBound - lowerBound) / TARGET_INTERVAL_COUNT,
    MIN_TICK_STEP_MINOR,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
  const firstMultiple = Math.floor(lowerBound / step);
  const intervalCount = Math.max(
    Math.ceil(upperBound / step) - firstMultiple,
    1,
  );
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => (firstMultiple + index) * step,
  );
}
