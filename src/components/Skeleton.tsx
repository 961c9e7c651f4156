import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { RowCard } from './Card';

const PULSE_DURATION_MS = 800;

/** Announces loading and pulses the SkeletonBlocks in `children`. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.block, { width, height, backgroundColor: colors.border }]}
    />
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={12} />
            <SkeletonBlock width="40%" height={10} />
          </View>
          <SkeletonBlock width={72} height={14} />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  block: { borderRadius: RADIUS.summaryCard },
  row: {
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
