export const LANGUAGES = [
  'tr',
  'en',
  'de',
  'fr',
  'es',
  'it',
  'ru',
  'ja',
  'zh',
  'ar',
] as const;
export const THEME_MODES = ['light', 'dark', 'system'] as const;
export const ACCENTS = ['blue', 'salmon', 'green'] as const;
export const CUSTOMER_SORTS = [
  'name',
  'highestBalance',
  'lowestBalance',
  'longestUnpaid',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemeMode = (typeof THEME_MODES)[number];
export type Accent = (typeof ACCENTS)[number];
export type CustomerSort = (typeof CUSTOMER_SORTS)[number];

export interface FontSizeRange {
  minimum: number;
  maximum: number;
  initial: number;
}

export const TABLE_FONT_SIZES: FontSizeRange = {
  minimum: 12,
  maximum: 22,
  initial: 14,
};
export const COMPANY_FONT_SIZES: FontSizeRange = {
  minimum: 14,
  maximum: 32,
  initial: 24,
};

export interface Preferences {
  language: Language;
  theme: ThemeMode;
  accent: Accent;
  tableFontSize: number;
  companyFontSize: number;
  customerSort: CustomerSort;
}

function findOption<Option extends string>(
  options: readonly Option[],
  text: string | undefined,
): Option | undefined {
  return options.find(option => option === text);
}

function parseFontSize(range: FontSizeRange, text: string | undefined): number {
  const fontSize = Number(text);
  const isValid =
    Number.isInteger(fontSize) &&
    fontSize >= range.minimum &&
    fontSize <= range.maximum;
  return isValid ? fontSize : range.initial;
}

/** Replaces each missing or invalid stored value with its default. */
export function readPreferences(
  getStoredValue: (name: keyof Preferences) => string | undefined,
  deviceLanguageCodes: readonly string[],
): Preferences {
  const language = [getStoredValue('language'), ...deviceLanguageCodes]
    .map(code => findOption(LANGUAGES, code))
    .find(candidate => candidate !== undefined);
  return {
    language: language ?? 'en',
    theme: findOption(THEME_MODES, getStoredValue('theme')) ?? 'system',
    accent: findOption(ACCENTS, getStoredValue('accent')) ?? 'blue',
    tableFontSize: parseFontSize(
      TABLE_FONT_SIZES,
      getStoredValue('tableFontSize'),
    ),
    companyFontSize: parseFontSize(
      COMPANY_FONT_SIZES,
      getStoredValue('companyFontSize'),
    ),
    customerSort:
      findOption(CUSTOMER_SORTS, getStoredValue('customerSort')) ?? 'name',
  };
}

export function isRightToLeftLanguage(language: Language): boolean {
  return language === 'ar';
}
