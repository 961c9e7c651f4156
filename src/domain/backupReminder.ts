import { differenceInDays } from 'date-fns/differenceInDays';
import type { BackupStatus } from './types';

const REMINDER_DELAY_DAYS = 14;

export function isBackupReminderDue(
  { oldestPendingChangeAt, reminderDismissedAt }: BackupStatus,
  currentTime: Date,
): boolean {
  const hasDelayElapsed = (timestamp: string): boolean =>
    differenceInDays(currentTime, timestamp) >= REMINDER_DELAY_DAYS;

  return (
    oldestPendingChangeAt !== null &&
    hasDelayElapsed(oldestPendingChangeAt) &&
    (reminderDismissedAt === null || hasDelayElapsed(reminderDismissedAt))
  );
}
