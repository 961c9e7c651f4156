import type { Accent } from '../../domain/preferences';
import type { Localization } from '../../i18n/localization';

/** What every exported document needs besides its figures. */
export interface DocumentContext extends Localization {
  companyName: string;
  accent: Accent;
}
