import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  ANIMATION_DURATION_MS,
  RADIUS,
  SHADOW,
  SPACING,
} from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { useIsCompact } from '../theme/useIsCompact';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const isCompact = useIsCompact();
  // Segments share the spare width, so a long label widens its own segment.
  const [widthByValue, setWidthByValue] = useState<
    Partial<Record<Value, number>>
  >({});
  const selectedWidth = widthByValue[value];
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const offset = segments
    .slice(0, selectedIndex)
    .reduce((sum, segment) => sum + (widthByValue[segment.value] ?? 0), 0);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {selectedWidth !== undefined && (
        <Indicator
          width={selectedWidth}
          offset={isRightToLeft ? -offset : offset}
        />
      )}
      {segments.map(segment => (
        <Touchable
          key={segment.value}
          role="radio"
          aria-label={segment.accessibilityLabel ?? segment.label}
          aria-checked={segment.value === value}
          onPress={() => onChange(segment.value)}
          style={styles.segment}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidthByValue(widths => ({
              ...widths,
              [segment.value]: layout.width,
            }))
          }
        >
          <AppText
            size={isCompact ? 'caption' : 'label'}
            weight="semiBold"
            color={segment.value === value ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {segment.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function Indicator({
  width,
  offset,
}: {
  width: number;
  offset: number;
}): ReactNode {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: ANIMATION_DURATION_MS }),
    transform: [
      { translateX: withTiming(offset, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={styles.indicatorTrack}>
      <Animated.View style={slideStyle}>
        <View
          style={[styles.indicator, { backgroundColor: colors.surfaceRaised }]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: 6,
  },
  indicatorTrack: { position: 'absolute', inset: 0, flexDirection: 'row' },
  indicator: {
    flex: 1,
    margin: SPACING.xs,
    borderRadius: RADIUS.input - SPACING.xs,
    boxShadow: SHADOW.low,
  },
});
