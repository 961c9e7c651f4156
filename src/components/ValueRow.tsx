import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value, for a RowCard. A long value moves below the label. */
export function ValueRow({
  label,
  value,
  valueColor,
}: ValueRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="textMuted" style={styles.text}>
        {label}
      </AppText>
      <AppText weight="bold" color={valueColor} isTabular style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { maxWidth: '100%' },
});
