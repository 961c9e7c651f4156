import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SHADOW, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';

const BUTTON_SIZE = 56;

/** The space that a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.md;

function FloatingButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('customerList.add')}
      onPress={() => navigation.navigate('NewCustomer')}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon icon={Plus} size={26} color="onAccent" />
    </Touchable>
  );
}

export const AddCustomerButton = memo(FloatingButton);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SPACING.xl,
    bottom: SPACING.md,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.high,
  },
});
