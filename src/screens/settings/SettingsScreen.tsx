import {
  useIsFocused,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Upload from 'lucide-react-native/icons/upload';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { getDateOfTimestamp } from '../../domain/dates';
import { useCompany } from '../../hooks/useCompany';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { describeRelativeDate } from '../../i18n/relativeDate';
import { useGetBackupStatusQuery } from '../../store/api/backupStatus';
import { SPACING } from '../../theme/metrics';
import { AppearanceSettings } from './AppearanceSettings';
import { CurrencySheet } from './CurrencySheet';

function useBackupAge(): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { data: status } = useGetBackupStatusQuery(undefined, {
    skip: !useIsFocused(),
  });
  if (!status) {
    return undefined;
  }
  return status.lastBackupAt
    ? describeRelativeDate(
        t,
        formatter,
        getDateOfTimestamp(status.lastBackupAt),
        today,
      )
    : t('settings.neverBackedUp');
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const company = useCompany();
  const backupAge = useBackupAge();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <TabHeader title={t('tabs.settings')} />
        <Section title={t('settings.business')}>
          <RowCard>
            <ListRow
              icon={Building}
              title={t('settings.company')}
              value={company.name}
              onPress={() => navigate('CompanyName')}
            />
            <ListRow
              icon={Coins}
              title={t('currency.label')}
              value={company.currencyCode}
              onPress={() => setIsCurrencySheetOpen(true)}
            />
          </RowCard>
        </Section>
        <Section title={t('settings.appearance')}>
          <AppearanceSettings />
        </Section>
        <Section title={t('settings.backup')}>
          <RowCard>
            <ListRow
              icon={Upload}
              title={t('backupExport.title')}
              value={backupAge}
              onPress={() => navigate('BackupExport')}
            />
            <ListRow
              icon={Download}
              title={t('backupRestore.title')}
              onPress={() => navigate('BackupRestore')}
            />
          </RowCard>
        </Section>
        <Section title={t('tabs.customers')}>
          <RowCard>
            <ListRow
              icon={FileSpreadsheet}
              title={t('settings.importCustomers')}
              onPress={() => navigate('CustomerImport')}
            />
            <ListRow
              icon={ArchiveRestore}
              title={t('deletedCustomers.title')}
              onPress={() => navigate('DeletedCustomers')}
            />
          </RowCard>
        </Section>
        <Section title={t('settings.app')}>
          <RowCard>
            <ListRow
              icon={Info}
              title={t('about.title')}
              onPress={() => navigate('About')}
            />
          </RowCard>
        </Section>
      </ScrollView>
      {isCurrencySheetOpen && (
        <CurrencySheet onClose={() => setIsCurrencySheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
});
