import { isBackupReminderDue } from './backupReminder';

test.each([
  [null, null, false],
  ['2027-06-01T12:00:01Z', null, false],
  ['2027-06-01T12:00:00Z', null, true],
  ['2027-01-01T12:00:00Z', '2027-06-01T12:00:01Z', false],
  ['2027-01-01T12:00:00Z', '2027-06-01T12:00:00Z', true],
])(
  'at noon on 15 June, with a change at %s and a dismissal at %s, returns %s',
  (oldestPendingChangeAt, reminderDismissedAt, expectedResult) => {
    expect(
      isBackupReminderDue(
        { lastBackupAt: null, oldestPendingChangeAt, reminderDismissedAt },
        new Date('2027-06-15T12:00:00Z'),
      ),
    ).toBe(expectedResult);
  },
);
