import {
  dismissBackupReminder,
  getBackupStatus,
  recordBackup,
} from '../../database/backupStatus';
import { defineRead, defineWrite, ledgerApi } from './ledgerApi';

export const {
  useGetBackupStatusQuery,
  useRecordBackupMutation,
  useDismissBackupReminderMutation,
} = ledgerApi.injectEndpoints({
  endpoints: build => ({
    getBackupStatus: build.query(defineRead(getBackupStatus)),
    recordBackup: build.mutation(defineWrite(recordBackup)),
    dismissBackupReminder: build.mutation(defineWrite(dismissBackupReminder)),
  }),
});
