/** Keeps a name from reordering the sentence around it when their directions differ. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Keeps the character order of a number or phone number inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins values with a middle dot, skipping the missing ones. */
export function joinWithDot(values: (string | null | undefined)[]): string {
  return values.filter(Boolean).join(' · ');
}

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\u200F]/;

/** Keeps the punctuation of a Latin, Cyrillic or CJK text in place in a right-to-left layout. */
export function isolateLeftToRightLines(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text)
    ? text
    : text.replace(/.+/g, isolateLeftToRight);
}
