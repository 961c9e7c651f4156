import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

// Leaves room for the focused field's error message above the footer.
const FOCUSED_FIELD_MARGIN = 48;

interface ScrollScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen whose content scrolls and whose footer stays above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        // In the default mode, Android cannot scroll content that fits the screen without the keyboard.
        mode="layout"
        bottomOffset={
          Math.max(0, footerHeight - insets.bottom) + FOCUSED_FIELD_MARGIN
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
});
