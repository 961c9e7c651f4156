import { getSeparatorEvidence, type DecimalSeparator } from './amountCell';
import type { SheetRow } from './sheet';

export interface SeparatorDetection {
  /** Null when the column cannot decide, and the user has to. */
  separator: DecimalSeparator | null;
  /** A cell of the column, an ambiguous one where there is any. */
  sample: string;
}

/** Returns null when no cell of the column depends on the separator. */
export function detectDecimalSeparator(
  rows: readonly SheetRow[],
  columnIndex: number,
): SeparatorDetection | null {
  const texts: Record<DecimalSeparator | 'ambiguous', string[]> = {
    '.': [],
    ',': [],
    ambiguous: [],
  };
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    const evidence = cell && getSeparatorEvidence(cell);
    if (evidence) {
      texts[evidence].push(cell.text);
    }
  }

  const majority = texts['.'].length > texts[','].length ? '.' : ',';
  const sample = texts.ambiguous[0] ?? texts[majority][0];
  if (sample === undefined) {
    return null;
  }
  const isTied = texts['.'].length === texts[','].length;
  const isMixed = texts['.'].length > 0 && texts[','].length > 0;
  // In a mixed column, "9.000" could follow either convention.
  const isUndecided = isTied || (isMixed && texts.ambiguous.length > 0);
  return { separator: isUndecided ? null : majority, sample };
}
