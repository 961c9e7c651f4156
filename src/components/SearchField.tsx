import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  style,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(false);
  return (
    <View style={[boxStyle, styles.box, style]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <AppTextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  box: {
    minHeight: MIN_TOUCH_SIZE + 2,
    borderRadius: RADIUS.pill,
    paddingEnd: 0,
  },
});
