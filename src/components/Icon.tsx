import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

const DIRECTIONAL_ICONS = new Set<LucideIcon>([
  ArrowDownLeft,
  ArrowRight,
  ArrowUpRight,
  ChevronLeft,
  ChevronRight,
  Send,
]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Directional icons are mirrored in a right-to-left layout. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const isMirrored = isRightToLeft && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, isMirrored && styles.mirrored]}
    >
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
