import type { ReactNode } from 'react';
import type { Colors } from '../../theme/colors';
import type { ChartPrimitives } from './chartPrimitives';
import type { CustomerBar } from './customerBars';

const BAR_HEIGHT = 8;
const CORNER_RADIUS = BAR_HEIGHT / 2;

interface HorizontalBarProps {
  primitives: ChartPrimitives;
  bar: CustomerBar;
  width: number;
  colors: Colors;
  isRightToLeft: boolean;
}

/** One bar on its track, growing from the layout's start edge. */
export function HorizontalBar({
  primitives,
  bar,
  width,
  colors,
  isRightToLeft,
}: HorizontalBarProps): ReactNode {
  const { Canvas, G, Rect, VictoryBar } = primitives;
  // A shorter bar would have no room for its rounded ends.
  const length = Math.max(bar.lengthRatio * width, BAR_HEIGHT);
  return (
    <Canvas width={width} height={BAR_HEIGHT}>
      <Rect
        width={width}
        height={BAR_HEIGHT}
        rx={CORNER_RADIUS}
        fill={colors.surfaceMuted}
      />
      <VictoryBar
        horizontal
        standalone={false}
        groupComponent={<G />}
        width={width}
        height={BAR_HEIGHT}
        padding={0}
        domain={{ x: [-1, 1], y: [0, width] }}
        data={[
          isRightToLeft
            ? { x: 0, y0: width - length, y: width }
            : { x: 0, y0: 0, y: length },
        ]}
        barWidth={BAR_HEIGHT}
        cornerRadius={{ top: CORNER_RADIUS, bottom: CORNER_RADIUS }}
        style={{ data: { fill: colors[bar.color] } }}
      />
    </Canvas>
  );
}
