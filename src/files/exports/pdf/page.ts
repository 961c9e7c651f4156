import { isRightToLeftLanguage } from '../../../domain/preferences';
import { joinWithDot } from '../../../i18n/bidirectionalText';
import { getColors, type Colors } from '../../../theme/colors';
import { TONES } from '../../../theme/tones';
import type { DocumentContext } from '../documentContext';
import { escapeHtml } from './html';

export interface PdfContext extends DocumentContext {
  /** The result of `readFontFaces`. */
  fontFaces: string;
}

interface Page {
  title: string;
  dateText: string;
  /** HTML, in order. */
  blocks: string[];
}

/** A PDF is light in every theme. */
export function getPageColors({ accent }: DocumentContext): Colors {
  return getColors('light', accent);
}

function buildStyles(colors: Colors, isRightToLeft: boolean): string {
  const fontFamily = isRightToLeft
    ? 'IBMPlexSansArabic, Montserrat, sans-serif'
    : 'Montserrat, IBMPlexSansArabic, sans-serif';
  const toneRules = Object.entries(TONES).map(
    ([tone, { foreground, background }]) =>
      `.tile.${tone} { color: ${colors[foreground]}; background: ${colors[background]}; }`,
  );
  return `
    @page { @bottom-center {
      content: counter(page) " / " counter(pages); direction: ltr;
      font: 500 8pt ${fontFamily}; color: ${colors.textMuted};
    } }
    * { margin: 0; box-sizing: border-box; }
    html { color-scheme: light; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 500 9pt/1.4 ${fontFamily}; color: ${colors.text}; }
    header {
      display: flex; align-items: flex-end; justify-content: space-between; gap: 16pt;
      padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.accent};
    }
    header div { flex: none; max-width: 62%; text-align: end; }
    h1, h3, .tile p, .note, td.text { overflow-wrap: anywhere; }
    h1 { font-size: 19pt; line-height: 1.25; }
    h2 { font-size: 12pt; font-weight: 600; color: ${colors.accentText}; }
    h3 { font-size: 12pt; break-after: avoid; }
    .note { color: ${colors.textMuted}; }
    main > * { margin-top: 16pt; }
    main > h3 + * { margin-top: 6pt; }
    .columns { display: flex; gap: 8pt; break-inside: avoid; }
    .columns > * { flex: 1; }
    .columns > table { align-self: flex-start; }
    .party { align-self: center; }
    .tile { padding: 10pt 12pt; border-radius: 9pt; }
    .tile strong { font-size: 14pt; white-space: nowrap; }
    ${toneRules.join('\n')}
    table { width: 100%; border-collapse: collapse; }
    table.continued { margin-top: 0; break-before: page; }
    thead { display: table-header-group; }
    tr { break-inside: avoid; }
    th, td { padding: 5.5pt 6pt; text-align: start; vertical-align: top; }
    th { font-weight: 600; color: ${colors.textMuted}; background: ${colors.surfaceMuted}; }
    td { border-bottom: 0.75pt solid ${colors.border}; }
    td.text { min-width: 60pt; }
    td.date, td.amount { white-space: nowrap; }
    td.markup { width: 22%; vertical-align: middle; }
    /* Right in both directions, so that the decimal separators line up. */
    .amount { text-align: right; }
    .total { break-before: avoid; }
    .total td { font-weight: 700; border-bottom: 0; }
    svg { display: block; width: 100%; direction: ltr; overflow: visible; }
    svg text { fill: ${colors.textMuted}; }
  `;
}

/** Wraps `blocks` in a self-contained HTML document with the company's letterhead. */
export function renderPage(
  { title, dateText, blocks }: Page,
  context: PdfContext,
): string {
  const { t, formatter, companyName, fontFaces } = context;
  const { language, currencyCode } = formatter;
  const isRightToLeft = isRightToLeftLanguage(language);
  const subtitle = joinWithDot([
    dateText,
    t('documents.amountsIn', { currencyCode }),
  ]);
  return `<!DOCTYPE html>
    <html lang="${language}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(joinWithDot([title, companyName]))}</title>
        <style>${fontFaces}${buildStyles(getPageColors(context), isRightToLeft)}</style>
      </head>
      <body>
        <header>
          <h1><bdi>${escapeHtml(companyName)}</bdi></h1>
          <div><h2>${escapeHtml(title)}</h2><p class="note">${escapeHtml(subtitle)}</p></div>
        </header>
        <main>${blocks.join('')}</main>
      </body>
    </html>`;
}
