import type { ResourceKey } from 'i18next';
import { LANGUAGES } from '../domain/preferences';
import { createI18n } from './createI18n';
import currencyNames from './currencyNames.json';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(
  node: ResourceKey,
  prefix = '',
): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/{{[^}]*}}/g))].sort();
}

const englishTexts = new Map(flattenTexts(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', language => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  test('has every key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : key,
    );

    expect(texts.map(([key]) => key).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('has the placeholders of the English text', () => {
    const mismatches = texts.filter(([key, text]) => {
      // These Arabic forms each stand for one number, which the word itself expresses.
      const impliedCount =
        language === 'ar' && /_(zero|one|two)$/.test(key) ? '{{count}}' : '';
      const englishText = englishTexts.get(
        key.replace(PLURAL_SUFFIX, '_other'),
      );
      return (
        String(listPlaceholders(text + impliedCount)) !==
        String(listPlaceholders(englishText + impliedCount))
      );
    });

    expect(mismatches).toEqual([]);
  });

  test('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('names every currency', () => {
    expect(Object.keys(currencyNames[language])).toEqual(
      Object.keys(currencyNames.en),
    );
  });
});

test.each([
  ['ru', 21, '21 день назад'],
  ['ru', 3, '3 дня назад'],
  ['ru', 11, '11 дней назад'],
  ['ar', 2, 'قبل يومين'],
  ['ar', 3, 'قبل 3 أيام'],
  ['ar', 41, 'قبل 41 يومًا'],
] as const)(
  'selects the %s plural form for %d without a built-in Intl.PluralRules',
  (language, count, expectedText) => {
    expect(createI18n(language).t('relativeDate.daysAgo', { count })).toBe(
      expectedText,
    );
  },
);
