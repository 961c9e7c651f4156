import { convertToAsciiDigits } from './digits';
import type { CustomerInput } from './types';

const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LATIN_ACCENTS = /([a-zæø])[\u0300-\u036f]+/g;
const ARABIC_VOWEL_MARKS_AND_TATWEEL = /[\u064b-\u0652\u0670\u0640]/g;

// Equivalents that Unicode decomposition does not provide.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ё: 'е',
  '’': "'",
  '\u0622': '\u0627',
  '\u0623': '\u0627',
  '\u0625': '\u0627',
  '\u0671': '\u0627',
};
const SEARCH_VARIANTS = new RegExp(
  `[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`,
  'g',
);

/**
 * Two names are duplicates when this returns the same text for both.
 * The result is stored, so a change here needs a migration.
 */
export function normalizeCustomerName(name: string): string {
  return name
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ı|i\u0307/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The result is stored, so a change here needs a migration. */
export function normalizeSearchText(text: string): string {
  const unaccentedText = normalizeCustomerName(text)
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '$1')
    .replace(ARABIC_VOWEL_MARKS_AND_TATWEEL, '')
    .normalize('NFC');
  return convertToAsciiDigits(unaccentedText).replace(
    SEARCH_VARIANTS,
    variant => SEARCH_EQUIVALENTS[variant] ?? variant,
  );
}

/**
 * Holds one field a line, so that a query cannot match across two fields.
 * Phone and tax numbers appear both with and without their separators.
 */
export function buildCustomerSearchText({
  name,
  phone,
  taxNumber,
}: CustomerInput): string {
  const lines = new Set([normalizeSearchText(name)]);
  for (const identifier of [phone, taxNumber]) {
    if (identifier) {
      const line = normalizeSearchText(identifier);
      lines.add(line).add(line.replace(/[ ()./-]/g, ''));
    }
  }
  return [...lines].join('\n');
}
