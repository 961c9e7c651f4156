import { getBalanceDirection, type BalanceDirection } from '../domain/effects';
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

const DIRECTION_TONES: Record<BalanceDirection, Tone> = {
  customerOwes: 'receivable',
  weOwe: 'payable',
  settled: 'neutral',
};

export function getBalanceTone(balanceMinor: number): Tone {
  return DIRECTION_TONES[getBalanceDirection(balanceMinor)];
}

export function getBalanceColorName(balanceMinor: number): ColorName {
  return TONES[getBalanceTone(balanceMinor)].foreground;
}
