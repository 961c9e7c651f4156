const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces Arabic-Indic and Persian digits and full-width characters with their ASCII forms. */
export function convertToAsciiDigits(text: string): string {
  return (
    text
      // Both digit blocks (U+0660 and U+06F0) start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit =>
        String(digit.charCodeAt(0) % 16),
      )
      .replace(/[\uFF01-\uFF5E]/g, character =>
        String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
      )
  );
}

/** Converts to ASCII digits and drops spaces, apostrophes, U+066C and direction marks. */
export function normalizeNumericText(text: string): string {
  return convertToAsciiDigits(text).replace(/[\s'‘’\u066C\p{Cf}]/gu, '');
}
