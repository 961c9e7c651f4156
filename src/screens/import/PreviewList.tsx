import { usePreventRemove } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import type {
  CustomerRow,
  ImportPreview,
  SkippedRow,
} from '../../files/import/importPreview';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { TotalsCard } from '../shared/TotalsCard';
import { ImportedRowContent, SkippedRowContent } from './PreviewRows';
import { PreviewWarnings } from './PreviewWarnings';

const LIST_LABEL_KEYS = {
  customers: 'customerImport.customersTab',
  skippedRows: 'customerImport.skippedTab',
} as const;

type ListName = keyof typeof LIST_LABEL_KEYS;

interface PreviewListProps {
  preview: ImportPreview;
  dateField: ReactNode;
  footer: ReactNode;
  /** Replaces the back button's and the back swipe's removal of the screen. */
  onBack(): void;
}

export function PreviewList({
  preview,
  dateField,
  footer,
  onBack,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasSkippedRows = preview.skippedRows.length > 0;
  const [listName, setListName] = useState<ListName>(
    hasSkippedRows ? 'skippedRows' : 'customers',
  );
  const rows = preview[listName];
  usePreventRemove(true, onBack);

  const summary = (
    <>
      <TotalsCard totals={preview.totals} direction={null} />
      <PreviewWarnings preview={preview} />
      {dateField}
      {hasSkippedRows && (
        <SegmentedControl<ListName>
          accessibilityLabel={t('customerImport.rowLists')}
          segments={(['customers', 'skippedRows'] as const).map(value => ({
            value,
            label: t(LIST_LABEL_KEYS[value], {
              formattedCount: formatNumber(preview[value].length),
            }),
          }))}
          value={listName}
          onChange={setListName}
        />
      )}
    </>
  );
  return (
    <View style={styles.screen}>
      <ListScreen<CustomerRow | SkippedRow>
        title={t('customerImport.previewTitle')}
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <CardSegment
            accessible
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            {'cause' in item ? (
              <SkippedRowContent row={item} />
            ) : (
              <ImportedRowContent row={item} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {preview.customers.length > 0 ? (
              summary
            ) : (
              <StateView
                icon={SearchX}
                title={t('customerImport.nothingTitle')}
                message={t(
                  hasSkippedRows
                    ? 'customerImport.nothingMessage'
                    : 'customerImport.noRowsMessage',
                )}
              />
            )}
          </View>
        }
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
