import { LANGUAGES } from '../../domain/preferences';
import { normalizeSearchText } from '../../domain/textNormalization';
import { createI18n } from '../../i18n/createI18n';
import { isCurrencyMark } from './currencyMarks';
import {
  FIELD_LABEL_KEYS,
  IMPORT_FIELDS,
  type ImportField,
} from './importFields';

interface HeaderMatch {
  field: ImportField;
  /** 0 for the field's own label. Of two columns for one field, the lower rank is mapped. */
  rank: number;
}

interface Vocabulary {
  headers: Map<string, HeaderMatch>;
  totalsLabels: Set<string>;
}

const LIST_SEPARATOR = /[,،、，]/;
const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const PUNCTUATION = /[\s!-#%-/:-@[-`{-~°\u2010-\u2015’]+/;

/** Splits a translated list at the comma of any script. */
export function splitWordList(list: string): string[] {
  return list.split(LIST_SEPARATOR);
}

function normalizeWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(BRACKETED_TEXT, ' ')
    .split(PUNCTUATION);
}

/** "Balance (EUR)", "BALANCE €" and "Balance 31.12.2026" share one key. */
function getHeaderKey(text: string): string {
  return normalizeWords(text)
    .filter((word, index) => index === 0 || !isCurrencyMark(word))
    .join('')
    .replace(/\d/g, '');
}

function createVocabulary(): Vocabulary {
  const i18n = createI18n('en');
  const headers = new Map<string, HeaderMatch>();
  const totalsLabels = new Set<string>();
  for (const language of LANGUAGES) {
    const t = i18n.getFixedT(language);
    for (const field of IMPORT_FIELDS) {
      [
        t(FIELD_LABEL_KEYS[field]),
        ...splitWordList(t(`customerImport.otherHeaders.${field}`)),
      ].forEach((header, rank) => {
        const key = getHeaderKey(header);
        if (key !== '' && rank < (headers.get(key)?.rank ?? Infinity)) {
          headers.set(key, { field, rank });
        }
      });
    }
    for (const label of splitWordList(t('customerImport.totalsLabels'))) {
      totalsLabels.add(normalizeWords(label).join(''));
    }
  }
  totalsLabels.delete('');
  return { headers, totalsLabels };
}

let cachedVocabulary: Vocabulary | undefined;

function getVocabulary(): Vocabulary {
  cachedVocabulary ??= createVocabulary();
  return cachedVocabulary;
}

/** Matches a header in any app language, whichever language is selected. */
export function matchHeader(text: string): HeaderMatch | undefined {
  return getVocabulary().headers.get(getHeaderKey(text));
}

/** True for "TOTAL:" and "Total (12)", and false for "Total Fitness". */
export function isTotalsLabel(text: string): boolean {
  return getVocabulary().totalsLabels.has(normalizeWords(text).join(''));
}
