import { usePreference } from './usePreference';

const SECONDARY_FONT_RATIO = 0.88;

/** The preferred table font size, and the smaller size of headings and second lines. */
export function useTableFontSizes(): {
  fontSize: number;
  secondaryFontSize: number;
} {
  const [fontSize] = usePreference('tableFontSize');
  return { fontSize, secondaryFontSize: fontSize * SECONDARY_FONT_RATIO };
}
