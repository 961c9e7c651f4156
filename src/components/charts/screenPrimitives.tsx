import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  type PathProps,
} from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import {
  AXIS_FONT_SIZE,
  type ChartCanvasProps,
  type ChartLabel,
  type ChartPrimitives,
} from './chartPrimitives';

const LABEL_BOX = { width: 96, height: 24 };

// Native text in place of SVG text, for the platform's Arabic shaping and font fallback.
function AxisLabel({
  label: { text, x, y, anchor },
  canvasWidth,
}: {
  label: ChartLabel;
  canvasWidth: number;
}): ReactNode {
  const { isRightToLeft } = useTheme();
  const left = x - (anchor === 'end' ? LABEL_BOX.width : LABEL_BOX.width / 2);
  const start = isRightToLeft ? canvasWidth - left - LABEL_BOX.width : left;
  const rightAlignment = isRightToLeft
    ? styles.startAligned
    : styles.endAligned;
  return (
    <View
      style={[
        styles.label,
        anchor === 'end' && rightAlignment,
        { start, top: y - LABEL_BOX.height / 2 },
      ]}
    >
      <AppText
        size={AXIS_FONT_SIZE}
        color="textMuted"
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </AppText>
    </View>
  );
}

function Canvas({
  width,
  height,
  labels = [],
  children,
}: ChartCanvasProps): ReactNode {
  return (
    <View aria-hidden style={[styles.canvas, { width, height }]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
      {labels.map((label, index) => (
        <AxisLabel key={index} label={label} canvasWidth={width} />
      ))}
    </View>
  );
}

// Victory's own path adds accessibility props, but the view around a chart describes it.
function DataPath({ d, style }: { d?: string; style?: PathProps }): ReactNode {
  return <Path d={d} {...style} />;
}

export const SCREEN_PRIMITIVES: ChartPrimitives = {
  Canvas,
  VictoryArea: props => (
    <VictoryArea
      {...props}
      dataComponent={<Area pathComponent={<DataPath />} />}
    />
  ),
  VictoryBar: props => (
    <VictoryBar
      {...props}
      dataComponent={<Bar pathComponent={<DataPath />} />}
    />
  ),
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Rect,
  Stop,
};

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  label: {
    ...LABEL_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  startAligned: { alignItems: 'flex-start' },
  endAligned: { alignItems: 'flex-end' },
});
