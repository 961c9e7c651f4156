import {
  useIsFocused,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { TabHeader } from '../../components/TabHeader';
import type { CustomerSummary } from '../../domain/types';
import { useCompany } from '../../hooks/useCompany';
import type { DeliveryMethod } from '../../hooks/useFileDelivery';
import { useToday } from '../../hooks/useToday';
import { useGetStatusReportQuery } from '../../store/api/reports';
import { SPACING } from '../../theme/metrics';
import { PendingContent } from '../shared/PendingContent';
import { BalanceColumnHeader, BalanceRow } from './BalanceRow';
import { StatusCard } from './StatusCard';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openYear } = useCompany();
  const listRef = useRef<SectionList<CustomerSummary>>(null);
  const query = useGetStatusReportQuery(useToday(), { skip: !useIsFocused() });
  const report = query.isError ? undefined : query.data;
  const customers = report?.customers ?? [];
  const hasCustomers = customers.length > 0;
  const exportReport = (delivery: DeliveryMethod): void =>
    navigation.navigate('Export', { kind: 'statusReport', delivery });
  useScrollToTop(listRef);

  return (
    <Screen>
      <SectionList
        ref={listRef}
        sections={hasCustomers ? [{ data: customers }] : []}
        stickySectionHeadersEnabled
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabHeader title={t('tabs.reports')} />
            <RowCard>
              <ListRow
                icon={CalendarCheck}
                title={t('yearEnd.title')}
                description={t('yearEnd.entryDescription', { year: openYear })}
                onPress={() => navigation.navigate('YearEnd')}
              />
            </RowCard>
            {report && hasCustomers && <StatusCard report={report} />}
          </View>
        }
        renderSectionHeader={() => <BalanceColumnHeader />}
        renderItem={({ item, index }) => (
          <BalanceRow customer={item} isLast={index === customers.length - 1} />
        )}
        ListEmptyComponent={
          report ? (
            <StateView
              icon={FileText}
              subject="document"
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          ) : (
            <PendingContent query={query} />
          )
        }
      />
      {hasCustomers && (
        <View style={styles.footer}>
          <ButtonRow
            buttons={[
              {
                label: t('reports.savePdf'),
                icon: Download,
                variant: 'secondary',
                onPress: () => exportReport('save'),
              },
              {
                label: t('reports.sharePdf'),
                icon: Share2,
                onPress: () => exportReport('share'),
              },
            ]}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  header: { paddingBottom: SPACING.md, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
