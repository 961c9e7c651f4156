import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Share2 from 'lucide-react-native/icons/share-2';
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
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useFileDelivery,
  type DeliveryResult,
} from '../../hooks/useFileDelivery';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecordBackupMutation } from '../../store/api/backupStatus';
import { DeliveryButtons } from '../shared/DeliveryButtons';

export function BackupReady({ backup }: { backup: CreatedBackup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [result, setResult] = useState<DeliveryResult | null>(null);
  const isDelivered = result === 'saved' || result === 'shared';
  const [recordBackup] = useRecordBackupMutation();
  const leaveGuard = useLeaveGuard(!isDelivered);
  const resultAction = useAsyncAction(async (newResult: DeliveryResult) => {
    if (newResult === 'unknown' && isDelivered) {
      return;
    }
    setResult(newResult);
    if (newResult !== 'unknown') {
      await recordBackup(backup.marker).unwrap();
    }
  });
  const deliveryAction = useFileDelivery(backup.file, resultAction.run);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backupExport.title')} />}
      footer={
        <>
          <FailureNotice
            failure={deliveryAction.failure}
            fallbackCode="fileNotDelivered"
          />
          <FailureNotice
            failure={resultAction.failure}
            fallbackCode="backupNotRecorded"
          />
          <DeliveryButtons
            primaryMethod={isDelivered ? null : 'save'}
            onPress={deliveryAction.run}
          />
          {isDelivered && (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      {isDelivered ? (
        <StateView
          icon={Check}
          subject="document"
          title={t(
            result === 'saved'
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
      {result === 'unknown' && (
        <ConfirmationSheet
          icon={Share2}
          title={t('backupExport.sentTitle')}
          message={t('backupExport.sentMessage')}
          confirmLabel={t('backupExport.sentConfirm')}
          cancelLabel={t('backupExport.sentCancel')}
          onConfirm={() => resultAction.run('shared')}
          onCancel={() => setResult(null)}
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
