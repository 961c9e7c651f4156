import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'style'> {
  icon?: LucideIcon;
  /** Rendered inside the box, after the text. */
  accessory?: ReactNode;
  minimumHeight?: number;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  icon,
  accessory,
  minimumHeight,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(errorMessage !== undefined, isFocused);
  return (
    <Field label={label} errorMessage={errorMessage} hint={hint} style={style}>
      <View style={boxStyle}>
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <AppTextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { minHeight: minimumHeight },
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { paddingTop: 14, paddingBottom: 14, verticalAlign: 'top' },
});
