import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
