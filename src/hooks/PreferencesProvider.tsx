import { useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { isRightToLeftLanguage } from '../domain/preferences';
import { createI18n } from '../i18n/createI18n';
import { ThemeProvider } from '../theme/ThemeProvider';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

/** Applies the stored language, theme and accent, from the first frame on. */
export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { layoutDirection } = useServices();
  const [language] = usePreference('language');
  const [themeMode] = usePreference('theme');
  const [accent] = usePreference('accent');
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    layoutDirection.setRightToLeft(isRightToLeftLanguage(language));
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language, layoutDirection]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider
        mode={themeMode}
        accent={accent}
        language={language}
        isRightToLeft={layoutDirection.isRightToLeft}
      >
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
