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
