// Advance widths of Montserrat Bold, the widest bundled font, in em.
const SEPARATOR_WIDTH = 0.3;
const DIGIT_WIDTH = 0.7;
const SYMBOL_WIDTH = 0.85;

function getCharacterWidth(character: string): number {
  if (/\d/.test(character)) {
    return DIGIT_WIDTH;
  }
  if (/\p{Cf}/u.test(character)) {
    return 0;
  }
  return /[.,'’\s]/.test(character) ? SEPARATOR_WIDTH : SYMBOL_WIDTH;
}

/** Returns an upper bound on the width of a formatted amount, in points. */
export function estimateAmountWidth(text: string, fontSize: number): number {
  return [...text].reduce(
    (width, character) => width + getCharacterWidth(character) * fontSize,
    0,
  );
}
