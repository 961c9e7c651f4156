import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getDateOfTimestamp } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetBackupStatusQuery } from '../../store/api/backupStatus';

/** Offers a backup while the ledger has changes that no backup holds. */
export function BackupFirstNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { data: status } = useGetBackupStatusQuery();
  if (!status?.oldestPendingChangeAt) {
    return null;
  }
  const message = status.lastBackupAt
    ? t('yearEnd.changesNotBackedUp', {
        date: formatDate(getDateOfTimestamp(status.lastBackupAt)),
      })
    : t('yearEnd.neverBackedUp');
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      message={message}
      action={{
        label: t('yearEnd.backUpFirst'),
        onPress: () => navigation.navigate('BackupExport'),
      }}
    />
  );
}
