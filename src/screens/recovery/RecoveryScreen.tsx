import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/Confirmation';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { launchLedger, startFresh } from '../../store/ledgerLifecycle';

export function RecoveryScreen({
  navigation,
}: ScreenProps<'Recovery'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasRetried, setHasRetried] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const startFreshAction = useAsyncAction(() => dispatch(startFresh()));
  const retryAction = useAsyncAction(async () => {
    await dispatch(launchLedger());
    setHasRetried(true);
  });
  const isRetrying = retryAction.isRunning;

  return (
    <ScrollScreen
      footer={
        <>
          {hasRetried && !isRetrying && (
            <Notice tone="warning" message={t('recovery.stillLocked')} />
          )}
          <Button
            label={t('recovery.importBackup')}
            icon={Download}
            isDisabled={isRetrying}
            onPress={() => navigation.navigate('BackupRestore')}
          />
          <Button
            label={t('common.tryAgain')}
            variant="secondary"
            isBusy={isRetrying}
            onPress={retryAction.run}
          />
          <Button
            label={t('recovery.startFresh')}
            variant="dangerText"
            isDisabled={isRetrying}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <StateView
        icon={Lock}
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={FilePlus}
          isDestructive
          title={t('recovery.startFreshTitle')}
          message={t('recovery.startFreshMessage')}
          confirmLabel={t('recovery.startFreshConfirm')}
          isBusy={startFreshAction.isRunning}
          failure={startFreshAction.failure}
          onConfirm={startFreshAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
