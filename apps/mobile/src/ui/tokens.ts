export type Space = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 20 | 24 | 32 | 40 | 48;

export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.6;
export const HEADER_HEIGHT = 56;
/** Width of the centred column that holds a shopper's screen in a wide window. */
export const COLUMN_WIDTH = 560;

export const radii = { small: 6, medium: 12, large: 20, full: 999 } as const;
export type Radius = keyof typeof radii;

export const typography = {
  display: { fontSize: 26, lineHeight: 34, isBold: true },
  title: { fontSize: 20, lineHeight: 28, isBold: true },
  subtitle: { fontSize: 18, lineHeight: 26, isBold: true },
  body: { fontSize: 16, lineHeight: 24, isBold: false },
  caption: { fontSize: 14, lineHeight: 20, isBold: false },
  small: { fontSize: 13, lineHeight: 18, isBold: false },
} as const;
export type TextVariant = keyof typeof typography;

export const LARGE_TEXT_SCALE = 1.25;
/** Upper limit of the large-text setting multiplied by the system's font scale. */
export const MAX_TEXT_SCALE = 2;

/** The share of the screen's height that the checkout sheet leaves to the video above it. */
export const COMPACT_VIDEO_HEIGHT_RATIO = 0.4;
