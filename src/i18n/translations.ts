import type { ResourceKey } from 'i18next';
import type { Language } from '../domain/preferences';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import zh from './locales/zh.json';

export const TRANSLATIONS: Record<Language, ResourceKey> = {
  tr,
  en,
  de,
  fr,
  es,
  it,
  ru,
  ja,
  zh,
  ar,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
