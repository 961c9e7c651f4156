import { utils, type CellObject } from '@e965/xlsx';
import type { TFunction } from 'i18next';
import { writeWorkbook } from '../writeWorkbook';
import { FIELD_LABEL_KEYS, TEXT_FIELDS } from './importFields';

const TEMPLATE_FIELDS = [...TEXT_FIELDS, 'balance'] as const;
const COLUMN_WIDTHS = [32, 20, 28, 20, 32, 16];
const FORMATTED_ROW_COUNT = 1000;

/** Holds no sample customer, which a user could import by mistake. */
export function buildTemplate(
  t: TFunction,
  isRightToLeft: boolean,
): Uint8Array {
  // The text format keeps the leading zeros of the numbers that the user types.
  const createEmptyRow = (): (CellObject | undefined)[] =>
    TEMPLATE_FIELDS.map(field =>
      field === 'phone' || field === 'taxNumber'
        ? { t: 's', v: '', z: '@' }
        : undefined,
    );
  const worksheet = utils.aoa_to_sheet([
    TEMPLATE_FIELDS.map(field => t(FIELD_LABEL_KEYS[field])),
    ...Array.from({ length: FORMATTED_ROW_COUNT }, createEmptyRow),
  ]);
  worksheet['!cols'] = COLUMN_WIDTHS.map(wch => ({ wch }));
  return writeWorkbook(worksheet, 'Saldora', isRightToLeft);
}
