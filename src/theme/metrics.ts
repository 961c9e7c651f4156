export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  chip: 12,
  input: 14,
  card: 16,
  tabBar: 22,
  summaryCard: 24,
  pill: 999,
} as const;

export const FONT_SIZE = {
  caption: 12,
  label: 13,
  body: 15,
  heading: 17,
  title: 24,
  amount: 32,
} as const;

/** The height of fields and buttons. */
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;

export const SHADOW = {
  low: '0 1px 3px rgba(12, 17, 29, 0.14)',
  high: '0 6px 18px rgba(12, 17, 29, 0.2)',
} as const;
