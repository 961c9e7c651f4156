import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../images/Logo';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** Continues the native splash screen, whose logo is at the centre of the window. */
export function OpeningScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={styles.half} />
      <Logo size={96} />
      <View style={styles.half}>
        <AppText color="textMuted" isCentered style={styles.message}>
          {t('launch.opening')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  half: { flex: 1 },
  message: { margin: SPACING.xl },
});
