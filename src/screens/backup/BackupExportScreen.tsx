import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { MIN_PASSWORD_LENGTH } from '../../domain/backupPassword';
import { createNewPasswordSchema } from '../../domain/forms/passwordForms';
import type { CreatedBackup } from '../../files/backup/createBackup';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { exportBackup } from '../../store/backup';
import { ProgressScreen } from '../shared/ProgressScreen';
import { BackupReady } from './BackupReady';
import { PasswordField } from './PasswordField';

export function BackupExportScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const form = useValidatedForm(createNewPasswordSchema, {
    password: '',
    repeatedPassword: '',
  });
  const exportAction = useAsyncAction(
    async ({ password }: { password: string }) => {
      setProgress(0);
      setBackup(await dispatch(exportBackup(password, setProgress)));
    },
  );
  // Validates outside exportAction, whose running state unmounts the fields.
  const submitForm = (): Promise<unknown> =>
    form.handleSubmit(exportAction.run)();

  if (backup) {
    return <BackupReady backup={backup} />;
  }
  if (exportAction.isRunning) {
    return (
      <ProgressScreen
        icon={LockKeyhole}
        title={t('backupExport.progressTitle')}
        progress={progress}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('backupExport.title')} />}
      footer={
        <>
          <FailureNotice failure={exportAction.failure} />
          <Button
            label={t('backupExport.submit')}
            icon={LockKeyhole}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="textMuted">{t('backupExport.message')}</AppText>
      <PasswordField
        form={form}
        name="password"
        nextName="repeatedPassword"
        label={t('backupExport.password')}
        hint={t('backupExport.passwordHint', {
          minimum: MIN_PASSWORD_LENGTH,
        })}
      />
      <PasswordField
        form={form}
        name="repeatedPassword"
        label={t('backupExport.passwordRepeat')}
        onSubmitEditing={submitForm}
      />
      <Notice tone="warning" message={t('backupExport.passwordWarning')} />
    </ScrollScreen>
  );
}
