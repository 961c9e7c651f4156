import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { FontSizeRange } from '../../domain/preferences';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { SettingRow } from './SettingRow';

interface FontSizeSettingProps {
  label: string;
  range: FontSizeRange;
  value: number;
  onChange(fontSize: number): void;
  /** Sample text at the current size. */
  children: ReactNode;
}

export function FontSizeSetting({
  label,
  range,
  value,
  onChange,
  children,
}: FontSizeSettingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function changeFontSize(fontSize: number): void {
    onChange(fontSize);
    AccessibilityInfo.announceForAccessibility(String(fontSize));
  }

  return (
    <>
      <SettingRow label={label}>
        <IconButton
          icon={Minus}
          variant="filled"
          accessibilityLabel={t('settings.decrease', { setting: label })}
          isDisabled={value <= range.minimum}
          onPress={() => changeFontSize(value - 1)}
        />
        <AppText
          aria-label={`${label}: ${value}`}

          weight="bold"
          isCentered
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
        <IconButton
          icon={Plus}
          variant="filled"
          accessibilityLabel={t('settings.increase', { setting: label })}
          isDisabled={value >= range.maximum}
          onPress={() => changeFontSize(value + 1)}
        />
      </SettingRow>
      <View
        aria-hidden
        style={[styles.sample, { backgroundColor: colors.background }]}
      >
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40 },
  sample: {
    marginHorizontal: 14,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
  },
});
