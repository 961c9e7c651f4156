// Hermes has no Intl.PluralRules, and i18next would silently use one/other.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type Language } from '../domain/preferences';
import { TRANSLATIONS } from './translations';

/** Initializes synchronously, so the first frame is already translated. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, { translation: TRANSLATIONS[code] }]),
    ),
    // Translations are plain text. Code that builds HTML escapes the result.
    interpolation: { escapeValue: false },
  });
  return instance;
}
