import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Text with an amount at its end. The amount moves to the next line when both do not fit. */
export function AmountLine({
  label,
  amount,
}: {
  label: ReactNode;
  amount: ReactNode;
}): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.label}>{label}</View>
      <View style={styles.amount}>{amount}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start' },
  amount: { marginStart: 'auto', maxWidth: '100%' },
});
