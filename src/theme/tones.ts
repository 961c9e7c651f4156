import type { ColorName } from './colors';

/** Text and background colours that meet WCAG AA as a pair. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentBackground' },
  receivable: { foreground: 'receivable', background: 'receivableBackground' },
  payable: { foreground: 'payable', background: 'payableBackground' },
  danger: { foreground: 'payable', background: 'payableBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof TONES;

export function getBalanceTone(balanceMinor: number): Tone {
  if (balanceMinor === 0) {
    return 'neutral';
  }
  return balanceMinor > 0 ? 'receivable' : 'payable';
}

export function getBalanceColorName(balanceMinor: number): ColorName {
  return TONES[getBalanceTone(balanceMinor)].foreground;
}
