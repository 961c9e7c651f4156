import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { TabParams } from './routes';

const TABS = {
  Customers: { icon: Users, labelKey: 'tabs.customers' },
  Analysis: { icon: ChartLine, labelKey: 'tabs.analysis' },
  Reports: { icon: FileText, labelKey: 'tabs.reports' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
} as const satisfies Record<
  keyof TabParams,
  { icon: LucideIcon; labelKey: string }
>;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card
      role="tablist"
      style={[
        styles.bar,
        { marginBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
          >
            <View
              style={[
                styles.iconPill,
                {
                  backgroundColor: isSelected
                    ? colors.accentBackground
                    : colors.surface,
                },
              ]}
            >
              <Icon icon={icon} color={color} />
            </View>
            <AppText
              size="caption"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.md,
    padding: 0,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tabBar,
    flexDirection: 'row',
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    gap: 2,
  },
  iconPill: {
    width: 52,
    height: 28,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
