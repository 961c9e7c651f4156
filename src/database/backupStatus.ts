import type { BackupMarker, BackupStatus } from '../domain/types';
import type { Database } from './database';
import { selectRow } from './sql';

export function getBackupStatus(database: Database): Promise<BackupStatus> {
  return database.read(context =>
    selectRow<BackupStatus>(
      context,
      `SELECT last_backup_at AS lastBackupAt,
        oldest_pending_change_at AS oldestPendingChangeAt,
        reminder_dismissed_at AS reminderDismissedAt
      FROM ledger_status`,
    ),
  );
}

/** Call this before taking the snapshot, and pass the result to `recordBackup`. */
export function getBackupMarker(database: Database): Promise<BackupMarker> {
  return database.read(async context => {
    const { changeCount } = await selectRow<{ changeCount: number }>(
      context,
      'SELECT change_count AS changeCount FROM ledger_status',
    );
    return { changeCount, createdAt: context.timestamp };
  });
}

/** Changes made after `marker` stay pending, and count from `marker.createdAt`. */
export function recordBackup(
  database: Database,
  marker: BackupMarker,
): Promise<void> {
  return database.write(async context => {
    await context.execute(
      `UPDATE ledger_status SET
        last_backup_at = ?1,
        oldest_pending_change_at = iif(change_count = ?2, NULL, ?1)`,
      [marker.createdAt, marker.changeCount],
    );
  });
}

export function dismissBackupReminder(database: Database): Promise<void> {
  return database.write(async context => {
    await context.execute(
      'UPDATE ledger_status SET reminder_dismissed_at = ?',
      [context.timestamp],
    );
  });
}
