import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  errorMessage?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({
  message,
  isCentered,
}: {
  message: string;
  isCentered?: boolean;
}): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" size="label" color="payable" isCentered={isCentered}>
      {message}
    </AppText>
  );
}

/** The label above a control, and the error or hint below it. */
export function Field({
  label,
  errorMessage,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText size="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText size="label" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function useFieldBoxStyle(
  hasError: boolean,
  isFocused = false,
): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accentText : colors.border;
  return [
    styles.box,
    {
      backgroundColor: colors.surface,
      borderColor: hasError ? colors.payable : validBorderColor,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
