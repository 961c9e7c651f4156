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
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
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
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / segments.length;
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
    >
      {trackWidth > 0 && selectedIndex >= 0 && (
        <Indicator
          width={segmentWidth}
          offset={selectedIndex * segmentWidth * (isRightToLeft ? -1 : 1)}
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
        >
          <AppText
            size="label"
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
    transform: [
      { translateX: withTiming(offset, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={styles.indicatorTrack}>
      <Animated.View style={[{ width }, slideStyle]}>
        <View
          style={[styles.indicator, { backgroundColor: colors.surfaceRaised }]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.input },
  segment: { flex: 1, justifyContent: 'center', padding: 6 },
  indicatorTrack: { position: 'absolute', inset: 0, flexDirection: 'row' },
  indicator: {
    flex: 1,
    margin: SPACING.xs,
    borderRadius: RADIUS.input - SPACING.xs,
    boxShadow: SHADOW.low,
  },
});
