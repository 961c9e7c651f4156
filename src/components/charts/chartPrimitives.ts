import type { ComponentType, ElementType, ReactNode } from 'react';
import type { VictoryAreaProps } from 'victory-area/es';
import type { VictoryBarProps } from 'victory-bar/es';

export const AXIS_FONT_SIZE = 11;

/** `x` is measured from the left in every layout direction. `y` is the vertical centre. */
export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'middle' | 'end';
}

export interface ChartCanvasProps {
  width: number;
  height: number;
  labels?: ChartLabel[];
  children: ReactNode;
}

/** The elements that a chart is drawn with: native ones on screen, SVG markup in a PDF. */
export interface ChartPrimitives {
  Canvas: ComponentType<ChartCanvasProps>;
  VictoryArea: ComponentType<VictoryAreaProps>;
  VictoryBar: ComponentType<VictoryBarProps>;
  Circle: ElementType;
  Defs: ElementType;
  G: ElementType;
  Line: ElementType;
  LinearGradient: ElementType;
  Rect: ElementType;
  Stop: ElementType;
}
