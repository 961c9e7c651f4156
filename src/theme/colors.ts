import type { Accent } from '../domain/preferences';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2FA',
  surfaceRaised: '#FFFFFF',
  border: '#E4EAF2',
  text: '#131A2A',
  textMuted: '#5B6678',
  receivable: '#0B7A3E',
  receivableBackground: '#E7F7EF',
  payable: '#C2262C',
  payableBackground: '#FDECEC',
  warning: '#935700',
  warningBackground: '#FBEFD9',
  backdrop: '#0C111D80',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0C111D',
  surface: '#161D2D',
  surfaceMuted: '#202940',
  surfaceRaised: '#36425F',
  border: '#273149',
  text: '#F1F4FA',
  textMuted: '#9FABC0',
  receivable: '#55D68F',
  receivableBackground: '#12332A',
  payable: '#FF8A8E',
  payableBackground: '#3B1D29',
  warning: '#F5BC5C',
  warningBackground: '#382B16',
  backdrop: '#000000A6',
};

export const ACCENT_FILLS = {
  blue: {
    accent: '#2A68E4',
    accentGradientEnd: '#5A4FE4',
    onAccent: '#FFFFFF',
  },
  salmon: {
    accent: '#FF9B85',
    accentGradientEnd: '#FA7E78',
    onAccent: '#3B0F0A',
  },
  green: {
    accent: '#0C8259',
    accentGradientEnd: '#0A6A74',
    onAccent: '#FFFFFF',
  },
};

const ACCENT_TINTS = {
  light: {
    blue: { accentText: '#2257C9', accentBackground: '#E7EFFD' },
    salmon: { accentText: '#B23F2B', accentBackground: '#FFECE7' },
    green: { accentText: '#0A734F', accentBackground: '#E2F5EE' },
  },
  dark: {
    blue: { accentText: '#8DB3FF', accentBackground: '#1A2B50' },
    salmon: { accentText: '#FFAE9C', accentBackground: '#3A2529' },
    green: { accentText: '#5FD9AE', accentBackground: '#123332' },
  },
};

export type Colors = typeof LIGHT_COLORS &
  typeof ACCENT_FILLS.blue &
  typeof ACCENT_TINTS.light.blue;
export type ColorName = keyof Colors;

export function getColors(scheme: ColorScheme, accent: Accent): Colors {
  return {
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    ...ACCENT_FILLS[accent],
    ...ACCENT_TINTS[scheme][accent],
  };
}

/** A translucent layer over the accent gradient, in both schemes. */
export const ACCENT_OVERLAY_COLOR = '#FFFFFF2E';
