import type { PdfRenderer } from '../../../services/types';

const FAMILIES = ['Montserrat', 'IBMPlexSansArabic'];
const WEIGHTS = { Medium: 500, SemiBold: 600, Bold: 700 };

/** Returns `@font-face` rules with the fonts inlined: the print web view cannot load files. */
export async function readFontFaces(
  pdfRenderer: Pick<PdfRenderer, 'readFontBase64'>,
): Promise<string> {
  const rules = FAMILIES.flatMap(family =>
    Object.entries(WEIGHTS).map(async ([weightName, weight]) => {
      const base64 = await pdfRenderer.readFontBase64(
        `${family}-${weightName}`,
      );
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
    }),
  );
  return (await Promise.all(rules)).join('\n');
}
