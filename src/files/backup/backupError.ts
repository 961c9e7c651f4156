import { AppError } from '../../domain/appError';

type BackupErrorCode =
  | 'notABackup'
  | 'newerBackupFormat'
  | 'newerDataVersion'
  | 'backupDamaged'
  | 'wrongPassword'
  | 'passwordTooShort'
  | 'writeFailed';

export class BackupError extends AppError<BackupErrorCode> {}
