import { useMemo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LineChart } from '../../components/charts/LineChart';
import { calculateLineChartLayout } from '../../components/charts/lineChartLayout';
import { SCREEN_PRIMITIVES } from '../../components/charts/screenPrimitives';
import { getPointChange, type Analysis } from '../../domain/analysis';
import { useLocalization } from '../../hooks/useLocalization';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { describeLineChart } from '../../i18n/analysisLabels';
import { useTheme } from '../../theme/ThemeProvider';

const CHART_HEIGHT = 168;
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendChartProps {
  analysis: Analysis;
  selectedIndex?: number;
  onSelect(index: number): void;
}

/** A tap, a horizontal drag or a screen reader's swipe selects a point. */
export function TrendChart({
  analysis,
  selectedIndex,
  onSelect,
}: TrendChartProps): ReactNode {
  const localization = useLocalization();
  const { formatAmount, formatLongDate } = localization.formatter;
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const layout = useMemo(
    () =>
      calculateLineChartLayout(
        analysis,
        { width, height: CHART_HEIGHT },
        localization,
      ),
    [analysis, width, localization],
  );

  const gesture = useMemo(() => {
    const selectNearestPoint = ({ x }: { x: number }): void =>
      onSelect(layout.findNearestIndex(x));
    return Gesture.Race(
      // A vertical movement fails the drag and is left to the page's scroll view.
      Gesture.Pan()
        .withTestId('chart-drag')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(selectNearestPoint),
      Gesture.Tap()
        .withTestId('chart-tap')
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart(selectNearestPoint),
    );
  }, [layout, onSelect]);

  const lastIndex = analysis.points.length - 1;
  function selectAdjacentPoint({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const index =
      (selectedIndex ?? lastIndex) +
      (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index <= lastIndex) {
      onSelect(index);
    }
  }

  const point = getPointChange(analysis.points, selectedIndex);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={describeLineChart(localization, analysis)}
        aria-valuetext={`${formatLongDate(point.date)}, ${formatAmount(point.valueMinor)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={onLayout}
      >
        <LineChart
          primitives={SCREEN_PRIMITIVES}
          layout={layout}
          colors={colors}
          selectedIndex={selectedIndex}
        />
      </View>
    </GestureDetector>
  );
}
