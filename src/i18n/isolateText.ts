/** Keeps a name from reordering the sentence around it when their directions differ. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
