import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { isBackupReminderDue } from '../../../domain/backupReminder';
import { getYearOfDate } from '../../../domain/dates';
import { useCompany } from '../../../hooks/useCompany';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import {
  useDismissBackupReminderMutation,
  useGetBackupStatusQuery,
} from '../../../store/api/backupStatus';

export function YearEndedNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openYear } = useCompany();
  const hasYearEnded = getYearOfDate(useToday()) > openYear;
  return (
    hasYearEnded && (
      <Notice
        tone="accent"
        icon={CalendarCheck}
        message={t('customerList.yearEnded', { year: openYear })}
        action={{
          label: t('yearEnd.title'),
          onPress: () => navigation.navigate('YearEnd'),
        }}
      />
    )
  );
}

export function BackupDueNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { data: backupStatus } = useGetBackupStatusQuery(undefined, {
    skip: !useIsFocused(),
  });
  const [dismissReminder] = useDismissBackupReminderMutation();
  // Subscribing to the date checks the reminder again each day.
  useToday();
  return (
    backupStatus &&
    isBackupReminderDue(backupStatus, clock.getCurrentTime()) && (
      <Notice
        tone="warning"
        icon={ShieldAlert}
        message={t('customerList.backupDue')}
        action={{
          label: t('customerList.backUpNow'),
          onPress: () => navigation.navigate('BackupExport'),
        }}
        onDismiss={dismissReminder}
      />
    )
  );
}
