import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      accessory={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            variant="plain"
            accessibilityLabel={t(
              isVisible
                ? 'backupExport.hidePassword'
                : 'backupExport.showPassword',
            )}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginEnd: -10 },
});
