import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import {
  discardBackup,
  inspectBackup,
  type InspectedBackup,
  type VerifiedBackup,
} from '../../files/backup/restoreBackup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { RestoreComparison } from './RestoreComparison';
import { RestorePasswordStep } from './RestorePasswordStep';

export function BackupRestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [pickedFile, setPickedFile] = useState<{
    name: string;
    backup: InspectedBackup;
  } | null>(null);
  const [verifiedBackup, setVerifiedBackup] = useState<VerifiedBackup | null>(
    null,
  );
  const pickAction = useAsyncAction(async () => {
    const document = await services.documentPicker.pickDocument();
    if (document) {
      setPickedFile({
        name: document.name,
        backup: await inspectBackup(services, document),
      });
    }
  });

  useEffect(() => {
    return () => {
      if (pickedFile) {
        discardBackup(services, pickedFile.backup);
      }
    };
  }, [services, pickedFile]);

  if (verifiedBackup) {
    return <RestoreComparison backup={verifiedBackup} />;
  }
  if (pickedFile) {
    return (
      <RestorePasswordStep
        fileName={pickedFile.name}
        backup={pickedFile.backup}
        onVerified={setVerifiedBackup}
        onPickAnotherFile={() => setPickedFile(null)}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backupRestore.title')} />}
      footer={
        <>
          <FailureNotice
            failure={pickAction.failure}
            fallbackCode="fileUnreadable"
          />
          <Button
            label={t('backupRestore.pickFile')}
            icon={FolderOpen}
            isBusy={pickAction.isRunning}
            onPress={pickAction.run}
          />
        </>
      }
    >
      <StateView
        icon={Download}
        subject="document"
        title={t('backupRestore.pickTitle')}
        message={t('backupRestore.pickMessage')}
      />
    </ScrollScreen>
  );
}
