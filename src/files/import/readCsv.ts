import { Buffer } from 'buffer';
import { parse } from 'papaparse';
import { detectHeaderRow } from './headerRow';
import { ImportError } from './importError';
import { assertRowCount, MAX_SHEET_ROW_COUNT } from './importLimits';
import { createTextCell, type Sheet, type SheetRow } from './sheet';

// The comma is last because it also appears in names and amounts.
const DELIMITERS = ['\t', ';', '|', ','];
const SINGLE_COLUMN_DELIMITER = '\u001F';
const SAMPLE_RECORD_COUNT = 200;
const DELIMITER_DECLARATION = /^"?sep=([\t;|,])"?[\t;|,]*\n/i;
// Exporters write ="00418" so that a spreadsheet keeps the leading zeros.
const TEXT_FORMULA = /^="(.*)"$/;

function decodeText(bytes: Uint8Array): string {
  const text = Buffer.from(bytes).toString('utf8');
  // U+FFFD replaces each invalid sequence, and UTF-16 has NUL bytes.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new ImportError('notUtf8', 'bytes must be UTF-8 text');
  }
  return text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}

function createRow(fields: string[], recordIndex: number): SheetRow {
  return {
    rowNumber: recordIndex + 1,
    cells: fields.map(field =>
      createTextCell(
        field.startsWith('=') ? field.replace(TEXT_FORMULA, '$1') : field,
      ),
    ),
  };
}

/** Papa Parse's own detection fails on title rows and decimal commas. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_RECORD_COUNT,
      skipEmptyLines: 'greedy',
      // Fast mode splits the whole text before it applies `preview`.
      fastMode: false,
    });
    // A comma before a space is punctuation, as in "Vey, Anna".
    const splitRecords = data.filter(
      ([, field]) =>
        field !== undefined && !(delimiter === ',' && /^ \D/.test(field)),
    );
    return {
      delimiter,
      hasHeader: detectHeaderRow(data.map(createRow)).fieldCount >= 2,
      splitsMostRecords: splitRecords.length * 2 >= data.length,
    };
  });
  const candidate =
    candidates.find(({ hasHeader }) => hasHeader) ??
    candidates.find(({ splitsMostRecords }) => splitsMostRecords);
  return candidate?.delimiter ?? SINGLE_COLUMN_DELIMITER;
}

export function readCsv(name: string, bytes: Uint8Array): Sheet {
  const text = decodeText(bytes);
  // Excel hides the declaration, so row numbers start after it.
  const [declaration = '', declaredDelimiter] =
    DELIMITER_DECLARATION.exec(text) ?? [];
  const content = text.slice(declaration.length);
  const rows: SheetRow[] = [];
  let recordIndex = 0;

  parse<string[]>(content, {
    delimiter: declaredDelimiter ?? detectDelimiter(content),
    newline: '\n',
    step({ data, errors }) {
      const row = createRow(data, recordIndex++);
      // After an unclosed quote, the following rows are parsed as part of that field.
      if (errors.length > 0) {
        throw new ImportError(
          'malformedQuotes',
          `Row ${row.rowNumber} has a malformed quoted field`,
          { rowNumber: row.rowNumber },
        );
      }
      if (row.cells.some(Boolean)) {
        rows.push(row);
        assertRowCount(rows.length, MAX_SHEET_ROW_COUNT);
      }
    },
  });
  return { name, format: 'csv', rows };
}
