import type { LabeledAmount } from '../../../i18n/totalLabels';

// Print time grows faster than a table's row count, so more rows continue in another table.
const MAX_TABLE_ROW_COUNT = 1000;

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => HTML_ENTITIES[character] ?? '');
}

/** 'text' wraps anywhere, 'label' between words, and the others never. 'markup' is not escaped. */
type ColumnKind = 'text' | 'label' | 'date' | 'amount' | 'markup';

interface Table {
  columnKinds: ColumnKind[];
  headings: string[];
  rows: (string | null)[][];
  totalRow?: (string | null)[];
}

function renderCell(
  kind: ColumnKind | undefined,
  content: string | null,
): string {
  if (!content) {
    return '<td></td>';
  }
  const html = kind === 'markup' ? content : escapeHtml(content);
  return `<td class="${kind}">${kind === 'text' ? `<bdi>${html}</bdi>` : html}</td>`;
}

/** The total is a body row, because a `tfoot` would repeat on every page. */
export function renderTable({
  columnKinds,
  headings,
  rows,
  totalRow,
}: Table): string {
  const renderCells = (cells: (string | null)[]): string =>
    cells
      .map((content, index) => renderCell(columnKinds[index], content))
      .join('');
  const headingCells = headings.map(
    (heading, index) =>
      `<th class="${columnKinds[index]}">${escapeHtml(heading)}</th>`,
  );
  const bodyRows = rows.map(cells => `<tr>${renderCells(cells)}</tr>`);
  const totalHtml = totalRow
    ? `<tr class="total">${renderCells(totalRow)}</tr>`
    : '';
  const tableCount = Math.max(Math.ceil(rows.length / MAX_TABLE_ROW_COUNT), 1);
  const tables = Array.from({ length: tableCount }, (_, index) => {
    const tableRows = bodyRows.slice(
      index * MAX_TABLE_ROW_COUNT,
      (index + 1) * MAX_TABLE_ROW_COUNT,
    );
    return `<table class="${index > 0 ? 'continued' : ''}">
      <thead><tr>${headingCells.join('')}</tr></thead>
      <tbody>${tableRows.join('')}${index === tableCount - 1 ? totalHtml : ''}</tbody>
    </table>`;
  });
  return tables.join('');
}

export function renderTile({ label, amount, tone }: LabeledAmount): string {
  return `<div class="tile ${tone}">
    <p>${escapeHtml(label)}</p><strong>${escapeHtml(amount)}</strong>
  </div>`;
}

export function renderColumns(blocks: string[]): string {
  return `<div class="columns">${blocks.join('')}</div>`;
}

export function renderHeading(text: string): string {
  return `<h3>${escapeHtml(text)}</h3>`;
}

export function renderNote(text: string): string {
  return `<p class="note">${escapeHtml(text)}</p>`;
}
