import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  /** Replaces the trailing chevron with a leading icon. */
  icon?: LucideIcon;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const boxStyle = useFieldBoxStyle(fieldProps.errorMessage !== undefined);
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        style={boxStyle}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <AppText
          color={value === null ? 'textMuted' : 'text'}
          style={styles.value}
        >
          {text}
        </AppText>
        {!icon && <Icon icon={ChevronDown} size={18} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.xs },
});
