import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { LoadFailure } from '../../../components/LoadFailure';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import type {
  StatementQuery,
  StatementRow,
  StatementTransactionRow,
} from '../../../domain/types';
import { useCompany } from '../../../hooks/useCompany';
import { useGetStatementPagesInfiniteQuery } from '../../../store/api/transactions';
import { SPACING } from '../../../theme/metrics';
import { TransactionSheet } from '../../transactions/TransactionSheet';
import { StatementColumnHeader, StatementTableRow } from './StatementTableRow';

interface StatementTableProps {
  query: StatementQuery;
  savedTransactionId?: string;
  onClearRange(): void;
  /** The content above the table, which scrolls away with it. */
  children: ReactNode;
}

export function StatementTable({
  query,
  savedTransactionId,
  onClearRange,
  children,
}: StatementTableProps): ReactNode {
  const { t } = useTranslation();
  const { openYear } = useCompany();
  const { currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useGetStatementPagesInfiniteQuery(query);
  const [selectedRow, setSelectedRow] =
    useState<StatementTransactionRow | null>(null);
  const rows = useMemo(
    () =>
      isError ? [] : (currentData?.pages.flatMap(page => page.rows) ?? []),
    [currentData, isError],
  );

  function renderEmptyState(): ReactNode {
    if (isError) {
      return <LoadFailure onRetry={refetch} />;
    }
    if (!currentData) {
      return (
        <Skeleton>
          <SkeletonRows rowCount={4} />
        </Skeleton>
      );
    }
    if (query.fromDate) {
      return (
        <StateView
          icon={CalendarDays}
          subject="document"
          title={t('customerDetail.emptyRangeTitle')}
        >
          <Button
            label={t('customerDetail.showAllDates')}
            variant="text"
            onPress={onClearRange}
          />
        </StateView>
      );
    }
    const message =
      query.year === openYear
        ? t('customerDetail.emptyYearMessage')
        : undefined;
    return (
      <StateView
        icon={Plus}
        subject="document"
        title={t('customerDetail.emptyYearTitle')}
        message={message}
      />
    );
  }

  // A range without transactions still shows its "Brought forward" line.
  const isEmpty = rows.every(row => row.kind === 'broughtForward');
  return (
    <>
      <SectionList<StatementRow>
        sections={rows.length > 0 ? [{ data: rows }] : []}
        testID="statement-table"
        stickySectionHeadersEnabled
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderSectionHeader={() => <StatementColumnHeader />}
        renderItem={({ item, index }) => (
          <StatementTableRow
            row={item}
            isLast={index === rows.length - 1}
            isNew={item.id === savedTransactionId}
            onPress={setSelectedRow}
          />
        )}
        ListFooterComponent={isEmpty ? <>{renderEmptyState()}</> : null}
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => hasNextPage && fetchNextPage()}
      />
      {selectedRow && (
        <TransactionSheet
          row={selectedRow}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  header: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    gap: SPACING.sm,
  },
  footer: { flexGrow: 1 },
});
