import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/metrics';

interface SettingRowProps {
  label: string;
  /** The controls at the end of the row. */
  children: ReactNode;
}

export function SettingRow({ label, children }: SettingRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText weight="semiBold" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { flex: 1, marginEnd: SPACING.sm },
});
