import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import {
  assignSeparator,
  findUndecidedColumn,
  type AmountColumn,
} from '../../files/import/columnMapping';
import { TEXT_FIELDS } from '../../files/import/importFields';
import {
  buildImportPreview,
  type ImportPreview,
} from '../../files/import/importPreview';
import type { Spreadsheet } from '../../files/import/readSpreadsheet';
import { listColumns } from '../../files/import/sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLazyListCustomerNamesQuery } from '../../store/api/customerImport';
import { DiscardSheet } from '../shared/DiscardSheet';
import { waitForPaint } from '../shared/waitForPaint';
import { BalanceFields } from './BalanceFields';
import { ColumnRows } from './ColumnRows';
import { describeImportFailure } from './describeImportFailure';
import { SeparatorSheet } from './SeparatorSheet';
import {
  HeaderRowField,
  SheetField,
  type MappingFieldProps,
} from './SourceFields';

interface MappingStepProps extends MappingFieldProps {
  spreadsheet: Spreadsheet;
  onPreview(preview: ImportPreview): void;
  onPickAnotherFile(): void;
}

export function MappingStep({
  spreadsheet: { fileName, sheets, mapping: detectedMapping },
  onPreview,
  onPickAnotherFile,
  ...fieldProps
}: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { mapping, onChange } = fieldProps;
  const leaveGuard = useLeaveGuard(mapping !== detectedMapping);
  const [listCustomerNames] = useLazyListCustomerNamesQuery();
  const [separatorColumn, setSeparatorColumn] = useState<AmountColumn | null>(
    null,
  );
  const sheetColumns = useMemo(
    () => listColumns(mapping.sheet, mapping.headerIndex),
    [mapping.sheet, mapping.headerIndex],
  );
  const hasNameColumn = mapping.columns.name !== undefined;
  const previewAction = useAsyncAction(async () => {
    const undecidedColumn = findUndecidedColumn(mapping);
    if (undecidedColumn) {
      setSeparatorColumn(undecidedColumn);
      return;
    }
    const storedNames = await listCustomerNames().unwrap();
    await waitForPaint();
    onPreview(buildImportPreview(mapping, storedNames));
  });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          isForm
          title={t('customerImport.mappingTitle')}
          subtitle={fileName}
        />
      }
      footer={
        <>
          {previewAction.failure && (
            <Notice
              tone="danger"
              message={describeImportFailure(
                t,
                formatter,
                previewAction.failure,
              )}
            />
          )}
          {!hasNameColumn && (
            <Notice
              tone="warning"
              message={t('customerImport.nameColumnRequired')}
            />
          )}
          <Button
            label={t('customerImport.showPreview')}
            isDisabled={!hasNameColumn}
            isBusy={previewAction.isRunning}
            onPress={previewAction.run}
          />
        </>
      }
    >
      {sheets.length > 1 && <SheetField sheets={sheets} {...fieldProps} />}
      <HeaderRowField {...fieldProps} />
      <Section title={t('customerImport.detailsSection')}>
        <ColumnRows
          fields={TEXT_FIELDS}
          sheetColumns={sheetColumns}
          {...fieldProps}
        />
      </Section>
      <Section title={t('customerImport.balanceSection')}>
        <BalanceFields
          sheetColumns={sheetColumns}
          onSeparatorPress={setSeparatorColumn}
          {...fieldProps}
        />
      </Section>
      <Button
        label={t('common.pickAnotherFile')}
        variant="text"
        onPress={onPickAnotherFile}
      />
      {separatorColumn?.detection && (
        <SeparatorSheet
          detection={separatorColumn.detection}
          onChange={separator =>
            onChange(assignSeparator(mapping, separatorColumn, separator))
          }
          onClose={() => setSeparatorColumn(null)}
        />
      )}
      <DiscardSheet leaveGuard={leaveGuard} />
    </ScrollScreen>
  );
}
