import { utils, write, type WorkSheet } from '@e965/xlsx';

/** Returns the bytes of an .xlsx file with one sheet. */
export function writeWorkbook(
  sheet: WorkSheet,
  sheetName: string,
  isRightToLeft: boolean,
): Uint8Array {
  const workbook = utils.book_new(sheet, sheetName);
  workbook.Workbook = { Views: [{ RTL: isRightToLeft }] };
  // Without bookSST, text is written as formula results, which some viewers do not show.
  return new Uint8Array(
    write(workbook, {
      type: 'array',
      bookType: 'xlsx',
      bookSST: true,
      compression: true,
    }),
  );
}
