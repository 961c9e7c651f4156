import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isHighlighted?: boolean;
  isBusy?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isHighlighted = false,
  isBusy = false,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isHighlighted ? 'accentText' : 'text';
  const backgroundColor = isHighlighted
    ? colors.accentBackground
    : colors.surface;
  const borderColor = isHighlighted ? backgroundColor : colors.border;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        {isBusy && <ActivityIndicator size={16} color={colors[foreground]} />}
        {!isBusy && icon && <Icon icon={icon} size={16} color={foreground} />}
        <AppText
          size="label"
          weight="semiBold"
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={16} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
