import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  /** Adds a link after the message and makes the whole notice pressable. */
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Notice({
  tone,
  message,
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  const content = (
    <>
      <Icon
        icon={icon ?? (tone === 'warning' ? TriangleAlert : CircleAlert)}
        color={foreground}
      />
      <View style={styles.text}>
        <AppText size="label" color={foreground} style={styles.shrinkable}>
          {message}
        </AppText>
        {action && (
          <AppText
            size="label"
            weight="bold"
            color={foreground}
            style={[styles.shrinkable, styles.link]}
          >
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {action ? (
        <Touchable onPress={() => action.onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.input,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    rowGap: 2,
  },
  shrinkable: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
