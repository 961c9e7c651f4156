import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import {
  detectColumnMapping,
  type ColumnMapping,
} from '../../files/import/columnMapping';
import { HEADER_SEARCH_ROW_COUNT } from '../../files/import/importLimits';
import { getFilledCells, type Sheet } from '../../files/import/sheet';
import { joinWithDot } from '../../i18n/bidirectionalText';
import { formatCellText } from './cellText';

export interface MappingFieldProps {
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function SheetField({
  sheets,
  mapping,
  onChange,
}: MappingFieldProps & { sheets: readonly Sheet[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('customerImport.sheet')}
        value={mapping.sheet.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('customerImport.sheet')}
          options={sheets.map(({ name }, value) => ({ value, label: name }))}
          value={sheets.indexOf(mapping.sheet)}
          onChange={sheetIndex => {
            const sheet = sheets[sheetIndex];
            if (sheet && sheet !== mapping.sheet) {
              onChange(detectColumnMapping(sheet));
            }
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function HeaderRowField({
  mapping: { sheet, headerIndex },
  onChange,
}: MappingFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('customerImport.noHeaderRow') },
    ...sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, value) => ({
      value,
      label: t('customerImport.row', { rowNumber: row.rowNumber }),
      description: formatCellText(
        joinWithDot(getFilledCells(row).map(cell => cell.text)),
      ),
    })),
  ];
  return (
    <>
      <SelectField
        label={t('customerImport.headerRow')}
        value={
          options.find(({ value }) => value === headerIndex)?.label ?? null
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<number | null>
          title={t('customerImport.headerRow')}
          options={options}
          value={headerIndex}
          onChange={index => {
            if (index !== headerIndex) {
              onChange(detectColumnMapping(sheet, index));
            }
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
