import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useIsCompact } from '../theme/useIsCompact';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
          icon={isCompact ? undefined : button.icon}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
