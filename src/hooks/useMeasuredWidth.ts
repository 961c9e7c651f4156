import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../theme/metrics';

// The page margin, the border and the padding on both sides of a Card.
const CARD_INSET = 2 * (SPACING.lg + 1 + SPACING.lg);

/** Returns a view's width and its `onLayout`. The first render assumes that it fills a Card. */
export function useMeasuredWidth(): [
  number,
  (event: LayoutChangeEvent) => void,
] {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return [
    measuredWidth || windowWidth - CARD_INSET,
    event => setMeasuredWidth(event.nativeEvent.layout.width),
  ];
}
