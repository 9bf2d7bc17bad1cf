export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = {
  button: 12,
  panel: 14,
  card: 20,
  pill: 999,
} as const;

export const HEADER_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
