import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/Confirmation';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';

export function DiscardSheet({
  leaveGuard,
}: {
  leaveGuard: LeaveGuard;
}): ReactNode {
  const { t } = useTranslation();
  return (
    leaveGuard.isRemovalBlocked && (
      <ConfirmationSheet
        icon={Undo2}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={leaveGuard.confirmLeaving}
        onCancel={leaveGuard.cancelLeaving}
      />
    )
  );
}
