import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_SIZE, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  titleSize?: number;
  /** A Chip at the end of the header. */
  children?: ReactNode;
}

/** The large title at the top of a tab's scrolling content. */
export function TabHeader({
  title,
  titleSize = FONT_SIZE.title,
  children,
}: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        size={titleSize}
        weight="bold"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
