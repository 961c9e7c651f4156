import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  value?: string;
  /** Without it, the row is static and has no chevron. */
  onPress?(): void;
}

export function ListRow({
  icon,
  title,
  description,
  value,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <IconCircle icon={icon} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText weight="semiBold" style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText size="label" color="textMuted" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText size="label" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrinkable: { maxWidth: '100%' },
});
