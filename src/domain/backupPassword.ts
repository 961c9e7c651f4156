export const MIN_PASSWORD_LENGTH = 8;

// Keyboards encode the same visible text in composed, decomposed or full-width form.
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Counts the code points of the normalized password. */
export function isPasswordLongEnough(password: string): boolean {
  return [...normalizePassword(password)].length >= MIN_PASSWORD_LENGTH;
}
