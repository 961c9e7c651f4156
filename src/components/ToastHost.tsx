import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SHADOW, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

const VISIBILITY_MS = { success: 2200, error: 5000 };

type ToastType = keyof typeof VISIBILITY_MS;

/** A toast is drawn below an open BottomSheet: use a Notice inside a sheet. */
export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({
  type,
  message,
}: {
  type: ToastType;
  message?: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.surfaceRaised }]}>
      {type === 'success' ? (
        <IconCircle icon={Check} tone="receivable" />
      ) : (
        <IconCircle icon={CircleAlert} tone="danger" />
      )}
      <AppText size="label" weight="semiBold" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => text1 && <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => text1 && <ToastCard type="error" message={text1} />,
};

// Clears the tab bar and the footer buttons.
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    padding: SPACING.sm,
    paddingEnd: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    boxShadow: SHADOW.high,
  },
  message: { flexShrink: 1 },
});
