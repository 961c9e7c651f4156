import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Keeps the character order of a phone number or an amount in a right-to-left layout. */
  isLeftToRight?: boolean;
}

// Android reads `direction` and iOS `writingDirection`.
const LEFT_TO_RIGHT_STYLE = {
  direction: 'ltr',
  writingDirection: 'ltr',
} as const;

/** A borderless TextInput in the theme's font and colours. */
export function AppTextInput({
  isLeftToRight = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, fonts, scheme, isRightToLeft } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[
        styles.input,
        fonts.medium,
        { color: colors.text },
        isRightToLeft ? styles.rightAligned : styles.leftAligned,
        isLeftToRight && LEFT_TO_RIGHT_STYLE,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: FONT_SIZE.body,
  },
  // TextInput's textAlign is physical: it does not follow the layout direction.
  leftAligned: { textAlign: 'left' },
  rightAligned: { textAlign: 'right' },
});
