import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

/** Two initials for a script with letter case, one for any other (Arabic letters would join). */
function getInitials(name: string): string {
  const [first = '#', second = ''] = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const hasLetterCase = first.toLowerCase() !== first.toUpperCase();
  return (hasLetterCase ? first + second : first).toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: colors.accentBackground }]}
    >
      <AppText
        size="label"
        weight="bold"
        color="accentText"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
