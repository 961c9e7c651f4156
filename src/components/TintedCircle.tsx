import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TONES, type Tone } from '../theme/tones';

interface TintedCircleProps {
  tone: Tone;
  children: ReactNode;
}

/** The decorative circle behind an icon or initials. */
export function TintedCircle({ tone, children }: TintedCircleProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].background];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }]}>
      {children}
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
