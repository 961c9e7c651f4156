import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Accent, Language, ThemeMode } from '../domain/preferences';
import { getColors, type Colors, type ColorScheme } from './colors';
import { getFonts, type Fonts } from './fonts';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  fonts: Fonts;
  isRightToLeft: boolean;
}

interface ThemeProviderProps {
  mode: ThemeMode;
  accent: Accent;
  language: Language;
  isRightToLeft: boolean;
  children: ReactNode;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: getColors('light', 'blue'),
  fonts: getFonts('en'),
  isRightToLeft: false,
});

export function ThemeProvider({
  mode,
  accent,
  language,
  isRightToLeft,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(
    () => ({
      scheme,
      colors: getColors(scheme, accent),
      fonts: getFonts(language),
      isRightToLeft,
    }),
    [scheme, accent, language, isRightToLeft],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
