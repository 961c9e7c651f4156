import FileLock from 'lucide-react-native/icons/file-lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { convertToFailure } from '../../domain/failure';
import { createExistingPasswordSchema } from '../../domain/forms/passwordForms';
import {
  verifyBackup,
  type InspectedBackup,
  type VerifiedBackup,
} from '../../files/backup/restoreBackup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { ProgressScreen } from '../shared/ProgressScreen';
import { PasswordField } from './PasswordField';

interface RestorePasswordStepProps {
  fileName: string;
  backup: InspectedBackup;
  onVerified(backup: VerifiedBackup): void;
  onPickAnotherFile(): void;
}

export function RestorePasswordStep({
  fileName,
  backup,
  onVerified,
  onPickAnotherFile,
}: RestorePasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  // Null until the password has been accepted and the file is being read.
  const [progress, setProgress] = useState<number | null>(null);
  const form = useValidatedForm(createExistingPasswordSchema, { password: '' });
  const verifyAction = useAsyncAction(
    form.handleSubmit(async ({ password }) => {
      try {
        onVerified(await verifyBackup(services, backup, password, setProgress));
      } catch (error) {
        setProgress(null);
        if (convertToFailure(error).code !== 'wrongPassword') {
          throw error;
        }
        form.setError(
          'password',
          { type: 'wrongPassword', message: t('errors.wrongPassword') },
          { shouldFocus: true },
        );
      }
    }),
  );

  if (progress !== null) {
    return (
      <ProgressScreen
        icon={ShieldCheck}
        title={t('backupRestore.verifyingTitle')}
        progress={progress}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backupRestore.title')} />}
      footer={
        <>
          <FailureNotice failure={verifyAction.failure} />
          <Button
            label={t('backupRestore.unlock')}
            isBusy={verifyAction.isRunning}
            onPress={verifyAction.run}
          />
        </>
      }
    >
      <RowCard>
        <ListRow
          icon={FileLock}
          title={fileName}
          description={t('common.pickAnotherFile')}
          onPress={onPickAnotherFile}
        />
      </RowCard>
      <AppText color="textMuted">{t('backupRestore.passwordMessage')}</AppText>
      <PasswordField
        form={form}
        name="password"
        label={t('backupExport.password')}
        autoFocus
        onSubmitEditing={() => verifyAction.run()}
      />
    </ScrollScreen>
  );
}
