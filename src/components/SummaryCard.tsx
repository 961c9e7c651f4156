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
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.accentGradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {[60, 106].map(radius => (
            <Circle
              key={radius}
              cx="84%"
              cy={34}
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
  mirrored: { transform: [{ scaleX: -1 }] },
});
