import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { SPACING } from '../../theme/metrics';
import { useIsCompact } from '../../theme/useIsCompact';

interface CustomerIdentityProps {
  name: string;
  caption: string;
  /** Rendered at the end of the row, or below the name when the two do not fit. */
  children: ReactNode;
}

/** The layout of a row in a list of customers. */
export function CustomerIdentity({
  name,
  caption,
  children,
}: CustomerIdentityProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {!isCompact && <Avatar name={name} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText size="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
        <View style={styles.trailing}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: 84, gap: 2 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
