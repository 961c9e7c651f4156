import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Localization } from '../i18n/localization';
import { useFormatter } from './useFormatter';

export function useLocalization(): Localization {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => ({ t, formatter }), [t, formatter]);
}
