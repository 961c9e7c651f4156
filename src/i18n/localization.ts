import type { TFunction } from 'i18next';
import type { Formatter } from './formatter';

/** What code outside React needs in order to write text in the app's language. */
export interface Localization {
  t: TFunction;
  formatter: Formatter;
}
