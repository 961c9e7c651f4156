import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A stack screen that consists of one virtualized list. */
export function ListScreen<Item>({
  title,
  ...listProps
}: FlatListProps<Item> & { title: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FlatList
        {...listProps}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
