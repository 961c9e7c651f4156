import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/Confirmation';
import { FailureNotice } from '../../components/FailureNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import type { CreatedBackup } from '../../files/backup/createBackup';
import {
  useFileDelivery,
  type DeliveryMethod,
} from '../../hooks/useFileDelivery';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecordBackupMutation } from '../../store/api/backupStatus';
import { DeliveryButtons } from '../shared/DeliveryButtons';

export function BackupReady({ backup }: { backup: CreatedBackup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deliveredBy, setDeliveredBy] = useState<DeliveryMethod | null>(null);
  const [recordBackup] = useRecordBackupMutation();
  const leaveGuard = useLeaveGuard(deliveredBy === null);
  const deliveryAction = useFileDelivery(backup.file, async method => {
    setDeliveredBy(method);
    await recordBackup(backup.marker).unwrap();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backupExport.title')} />}
      footer={
        <>
          <FailureNotice
            failure={deliveryAction.failure}
            fallbackCode={
              deliveredBy ? 'backupNotRecorded' : 'fileNotDelivered'
            }
          />
          <DeliveryButtons
            primaryMethod={deliveredBy ? null : 'save'}
            onPress={deliveryAction.run}
          />
          {deliveredBy && (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      {deliveredBy ? (
        <StateView
          icon={Check}
          subject="document"
          title={t(
            deliveredBy === 'save'
              ? 'backupExport.savedTitle'
              : 'backupExport.sharedTitle',
          )}
          message={t('backupExport.doneMessage')}
        />
      ) : (
        <StateView
          icon={LockKeyhole}
          subject="document"
          title={t('backupExport.readyTitle')}
          message={t('backupExport.readyMessage')}
        />
      )}
      {leaveGuard.isRemovalBlocked && (
        <ConfirmationSheet
          icon={ShieldAlert}
          isDestructive
          title={t('backupExport.leaveTitle')}
          message={t('backupExport.leaveMessage')}
          confirmLabel={t('backupExport.leaveConfirm')}
          cancelLabel={t('backupExport.leaveCancel')}
          onConfirm={leaveGuard.confirmLeaving}
          onCancel={leaveGuard.cancelLeaving}
        />
      )}
    </ScrollScreen>
  );
}
