import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface OptionContent {
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionRowProps extends OptionContent {
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  icon,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={[label, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.accentBackground },
      ]}
    >
      {icon && (
        <Icon icon={icon} color={isSelected ? 'accentText' : 'textMuted'} />
      )}
      <View style={styles.text}>
        <AppText weight="semiBold" color={isSelected ? 'accentText' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText size="label" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
