import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { ACCENT_OVERLAY_COLOR } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

const RINGS_SIZE = 240;

/** The accent gradient card. Its text uses the `onAccent` colour. */
export function SummaryCard({ children, style }: ViewProps): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: colors.accent }, style]}>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, isRightToLeft && styles.mirrored]}
      >
        {/* react-native-svg keeps the first size of a shape given in percent, so the view box scales it. */}
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.accentGradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View aria-hidden style={styles.rings}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE}>
          {[60, 106].map(radius => (
            <Circle
              key={radius}
              cx={RINGS_SIZE / 2}
              cy={RINGS_SIZE / 2}
              r={radius}
              fill="none"
              stroke="white"
              strokeOpacity={0.07}
              strokeWidth={22}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A wrapping row of touch targets below a divider, at the bottom of a SummaryCard. */
export function SummaryCardFooter({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.summaryCard,
    padding: SPACING.xl,
    overflow: 'hidden',
  },
  footer: {
    marginTop: SPACING.md,
    marginBottom: -SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: ACCENT_OVERLAY_COLOR,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  rings: { position: 'absolute', top: -86, end: -62 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
