import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { assignColumn } from '../../files/import/columnMapping';
import {
  FIELD_LABEL_KEYS,
  type ImportField,
} from '../../files/import/importFields';
import { getColumnLetter, type SheetColumn } from '../../files/import/sheet';
import { joinWithDot } from '../../i18n/bidirectionalText';
import { formatCellText } from './cellText';
import type { MappingFieldProps } from './SourceFields';

const FIELD_ICONS: Record<ImportField, LucideIcon> = {
  name: User,
  phone: Phone,
  email: Mail,
  taxNumber: Hash,
  note: StickyNote,
  balance: Scale,
  debit: ArrowDownLeft,
  credit: ArrowUpRight,
  openingBalance: Scale,
};

interface ColumnRowsProps extends MappingFieldProps {
  fields: readonly ImportField[];
  sheetColumns: readonly SheetColumn[];
}

/** One row for each field, with its column and that column's first value. */
export function ColumnRows({
  fields,
  sheetColumns,
  mapping,
  onChange,
}: ColumnRowsProps): ReactNode {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<ImportField | null>(null);
  const options: Option<number | null>[] = [
    { value: null, label: t('customerImport.notImported') },
    ...sheetColumns.map(({ columnIndex, header, sample }) => {
      const letter = getColumnLetter(columnIndex);
      return {
        value: columnIndex,
        label: header
          ? joinWithDot([letter, formatCellText(header)])
          : t('customerImport.column', { letter }),
        description: sample && formatCellText(sample),
      };
    }),
  ];
  const getColumnIndex = (field: ImportField): number | null =>
    mapping.columns[field] ?? null;

  return (
    <>
      <RowCard>
        {fields.map(field => {
          const option = options.find(
            ({ value }) => value === getColumnIndex(field),
          );
          return (
            <ListRow
              key={field}
              icon={FIELD_ICONS[field]}
              title={t(FIELD_LABEL_KEYS[field])}
              value={option?.label}
              description={option?.description}
              onPress={() => setOpenField(field)}
            />
          );
        })}
      </RowCard>
      {openField && (
        <OptionSheet
          title={t('customerImport.columnQuestion', {
            field: t(FIELD_LABEL_KEYS[openField]),
          })}
          options={options}
          value={getColumnIndex(openField)}
          onChange={index => onChange(assignColumn(mapping, openField, index))}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
