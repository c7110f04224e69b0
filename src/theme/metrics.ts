export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {tile: 16, card: 20, sheet: 28, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  icon: 22,
  iconSmall: 18,
  contentMaxWidth: 640,
  wideContentMaxWidth: 960,
} as const;

export const shadows = {
  card: {boxShadow: '0 4px 14px rgba(11, 31, 63, 0.07)'},
  outlineOnDark: {boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.3)'},
  floating: {boxShadow: '0 8px 28px rgba(7, 16, 31, 0.24)'},
} as const;

/** The style of any control while a finger is on it. */
export const pressedStyle = {opacity: 0.7} as const;
