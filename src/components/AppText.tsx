import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { isolateLeftToRightLines } from '../i18n/bidirectionalText';
import type { ColorName } from '../theme/colors';
import type { FontWeight } from '../theme/fonts';
import { FONT_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export interface AppTextProps extends TextProps {
  /** A step of the type scale, or a size in points. */
  size?: keyof typeof FONT_SIZE | number;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that amounts align. */
  isTabular?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'medium',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, fonts, isRightToLeft } = useTheme();
  const fontSize = typeof size === 'number' ? size : FONT_SIZE[size];
  return (
    <Text
      {...textProps}
      style={[
        fonts[weight],
        {
          fontSize,
          lineHeight: Math.round(fontSize * fonts.lineHeightRatio),
          color: colors[color],
        },
        isRightToLeft ? styles.rightToLeft : styles.leftToRight,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {isRightToLeft && typeof children === 'string'
        ? isolateLeftToRightLines(children)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Aligns text to the layout's start edge whatever the script of its content.
  leftToRight: { writingDirection: 'ltr' },
  rightToLeft: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
