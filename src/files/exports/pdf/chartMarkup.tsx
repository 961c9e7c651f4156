import type { ReactNode } from 'react';
// The plain react-dom/server entry fails on Hermes.
import { renderToStaticMarkup } from 'react-dom/server.edge';
import { VictoryArea } from 'victory-area/es';
import { VictoryBar } from 'victory-bar/es';
import {
  AXIS_FONT_SIZE,
  type ChartCanvasProps,
  type ChartPrimitives,
} from '../../../components/charts/chartPrimitives';
import type { CustomerBar } from '../../../components/charts/customerBars';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { LineChart } from '../../../components/charts/LineChart';
import { calculateLineChartLayout } from '../../../components/charts/lineChartLayout';
import type { Analysis } from '../../../domain/analysis';
import { isRightToLeftLanguage } from '../../../domain/preferences';
import { isolateText } from '../../../i18n/bidirectionalText';
import type { DocumentContext } from '../documentContext';
import { getPageColors } from './page';

const LINE_CHART_SIZE = { width: 680, height: 176 };
const BAR_WIDTH = 136;

function Canvas({
  width,
  height,
  labels = [],
  children,
}: ChartCanvasProps): ReactNode {
  return (
    <svg viewBox={`0 0 ${width} ${height}`}>
      {children}
      {labels.map(({ text, x, y, anchor }, index) => (
        <text
          key={index}
          x={x}
          y={y}
          dy="0.35em"
          textAnchor={anchor}
          fontSize={AXIS_FONT_SIZE}
        >
          {isolateText(text)}
        </text>
      ))}
    </svg>
  );
}

const MARKUP_PRIMITIVES: ChartPrimitives = {
  Canvas,
  VictoryArea,
  VictoryBar,
  Circle: 'circle',
  Defs: 'defs',
  G: 'g',
  Line: 'line',
  LinearGradient: 'linearGradient',
  Rect: 'rect',
  Stop: 'stop',
};

export function renderLineChart(
  analysis: Analysis,
  context: DocumentContext,
): string {
  return renderToStaticMarkup(
    <LineChart
      primitives={MARKUP_PRIMITIVES}
      layout={calculateLineChartLayout(analysis, LINE_CHART_SIZE, context)}
      colors={getPageColors(context)}
    />,
  );
}

export function renderBar(bar: CustomerBar, context: DocumentContext): string {
  return renderToStaticMarkup(
    <HorizontalBar
      primitives={MARKUP_PRIMITIVES}
      bar={bar}
      width={BAR_WIDTH}
      colors={getPageColors(context)}
      isRightToLeft={isRightToLeftLanguage(context.formatter.language)}
    />,
  );
}
