import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  LedgerIllustration,
  type IllustrationSubject,
} from '../images/LedgerIllustration';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';

const SHORT_WINDOW_HEIGHT = 720;

interface StateViewProps {
  icon: LucideIcon;
  subject?: IllustrationSubject;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons or details below the message. */
  children?: ReactNode;
}

/** An illustrated empty, error or result state, centred in the free space. */
export function StateView({
  icon,
  subject = 'accounts',
  tone = 'accent',
  title,
  message,
  children,
}: StateViewProps): ReactNode {
  // The illustration is hidden while the keyboard is open, so that the buttons fit.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, !isKeyboardVisible && styles.filling]}>
      {!isKeyboardVisible && (
        <View aria-hidden style={styles.illustration}>
          <LedgerIllustration
            icon={icon}
            subject={subject}
            tone={tone}
            scale={isShortWindow ? 0.6 : 1}
          />
        </View>
      )}
      <AppText role="heading" size={20} weight="bold" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.children}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1, justifyContent: 'center' },
  container: { paddingVertical: SPACING.lg, gap: SPACING.sm },
  illustration: { alignSelf: 'center' },
  message: { paddingHorizontal: SPACING.md },
  children: { marginTop: SPACING.sm, gap: SPACING.xs },
});
