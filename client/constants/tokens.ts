import type { TextStyle } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export type Spacing = keyof typeof spacing;

export const radius = { xs: 6, sm: 10, md: 14, card: 16, lg: 20, xl: 28, full: 9999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  mainAction: 56,
  avatar: 40,
  dot: 6,
  progressBar: 6,
  chartHeight: 200,
  sheetWidth: 520,
  contentWidth: 720,
  wideContentWidth: 1280,
  /** From this window width, screens may show two panes. */
  wideBreakpoint: 900,
  /** Below this window width, divided by the font scale, rows stack their parts. */
  narrowBreakpoint: 260,
  /** The least width, at font scale 1, that holds a long word or a date. */
  minColumnWidth: 140,
};

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 28 };

export const opacity = { pressed: 0.7, disabled: 0.45 };

export const shadows = {
  card: '0 2px 12px rgba(27, 42, 74, 0.06)',
  raised: '0 8px 24px rgba(27, 42, 74, 0.2)',
};

/** For the web's own elements and SVG text, which do not get the system font by default. */
export const WEB_FONT_FAMILY = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif';

/** Headings are large already, so they follow the system's font scale only this far. */
export const MAX_HEADING_SCALE = 1.4;

export const typography = {
  hero: { fontSize: 72, lineHeight: 80, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
