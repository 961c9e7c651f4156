import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Failure } from '../domain/failure';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import { IconCircle } from './IconCircle';

interface ConfirmationProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  failure?: Failure | null;
  onConfirm(): void;
  onCancel(): void;
}

/** The content of a confirmation, for a BottomSheet that is already open. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  failure = null,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <AppText role="heading" size={20} weight="bold">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
      <FailureNotice failure={failure} />
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="mutedText"
          onPress={onCancel}
        />
      </View>
    </>
  );
}

export function ConfirmationSheet(props: ConfirmationProps): ReactNode {
  return (
    <BottomSheet onClose={props.onCancel}>
      <Confirmation {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.xs, gap: SPACING.xs },
});
