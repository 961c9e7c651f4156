import type { TextStyle } from 'react-native';
import type { Language } from '../domain/preferences';

export type FontWeight = 'medium' | 'semiBold' | 'bold';

export type Fonts = Record<
  FontWeight,
  Pick<TextStyle, 'fontFamily' | 'fontWeight'>
> & {
  lineHeightRatio: number;
};

// Android substitutes the system font when a bundled family also has a
// fontWeight, so each weight is selected by its PostScript name alone.
function selectBundledFonts(family: string, lineHeightRatio: number): Fonts {
  return {
    medium: { fontFamily: `${family}-Medium` },
    semiBold: { fontFamily: `${family}-SemiBold` },
    bold: { fontFamily: `${family}-Bold` },
    lineHeightRatio,
  };
}

const SYSTEM_FONTS: Fonts = {
  medium: { fontWeight: '400' },
  semiBold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  lineHeightRatio: 1.4,
};

export function getFonts(language: Language): Fonts {
  switch (language) {
    case 'ar':
      return selectBundledFonts('IBMPlexSansArabic', 1.55);
    case 'ja':
    case 'zh':
      return SYSTEM_FONTS;
    default:
      return selectBundledFonts('Montserrat', 1.35);
  }
}
