import { memo, type ReactNode } from 'react';
import type { Colors } from '../../theme/colors';
import type { ChartPrimitives } from './chartPrimitives';
import type { LineChartLayout } from './lineChartLayout';

const GRADIENT_ID = 'line-chart-fill';
const FILL_OPACITY = 0.3;

interface PlotProps {
  primitives: ChartPrimitives;
  layout: LineChartLayout;
  colors: Colors;
}

function Plot({ primitives, layout, colors }: PlotProps): ReactNode {
  const { Defs, G, Line, LinearGradient, Stop, VictoryArea } = primitives;
  const { width, height, padding, domain, getY } = layout;
  const [lowestTick, highestTick] = domain.y;
  const zeroOffset = highestTick / (highestTick - lowestTick);
  // The fill fades towards the zero line from above and from below.
  const gradientStops = [
    ...(highestTick > 0 ? [{ offset: 0, stopOpacity: FILL_OPACITY }] : []),
    { offset: zeroOffset, stopOpacity: 0.02 },
    ...(lowestTick < 0 ? [{ offset: 1, stopOpacity: FILL_OPACITY }] : []),
  ];
  return (
    <G>
      <Defs>
        <LinearGradient
          id={GRADIENT_ID}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(highestTick)}
          y2={getY(lowestTick)}
        >
          {gradientStops.map(stop => (
            <Stop key={stop.offset} {...stop} stopColor={colors.accentText} />
          ))}
        </LinearGradient>
      </Defs>
      {layout.valueTicks.map(tick => (
        <Line
          key={tick}
          x1={padding.left}
          x2={width - padding.right}
          y1={getY(tick)}
          y2={getY(tick)}
          {...(tick === 0
            ? { stroke: colors.textMuted, strokeOpacity: 0.6 }
            : { stroke: colors.border, strokeDasharray: '4 4' })}
        />
      ))}
      <VictoryArea
        standalone={false}
        groupComponent={<G />}
        width={width}
        height={height}
        padding={padding}
        domain={domain}
        data={layout.valuesMinor.map((y, x) => ({ x, y, y0: 0 }))}
        style={{
          data: {
            fill: `url(#${GRADIENT_ID})`,
            stroke: colors.accentText,
            strokeWidth: 2.5,
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          },
        }}
      />
    </G>
  );
}

// A drag across the chart moves only the marker.
const MemoizedPlot = memo(Plot);

interface LineChartProps extends PlotProps {
  /** The point with the marker and a vertical guide. Without it, the last point is marked. */
  selectedIndex?: number;
}

export function LineChart({
  selectedIndex,
  ...plotProps
}: LineChartProps): ReactNode {
  const { primitives, layout, colors } = plotProps;
  const { Canvas, Circle, Line } = primitives;
  const { width, height, padding, valuesMinor } = layout;
  const markerIndex = selectedIndex ?? valuesMinor.length - 1;
  const markerX = layout.getX(markerIndex);
  return (
    <Canvas width={width} height={height} labels={layout.labels}>
      <MemoizedPlot {...plotProps} />
      {selectedIndex !== undefined && (
        <Line
          x1={markerX}
          x2={markerX}
          y1={padding.top}
          y2={height - padding.bottom}
          stroke={colors.accentText}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={markerX}
        cy={layout.getY(valuesMinor[markerIndex] ?? 0)}
        r={5}
        fill={colors.surface}
        stroke={colors.accentText}
        strokeWidth={2.5}
      />
    </Canvas>
  );
}
