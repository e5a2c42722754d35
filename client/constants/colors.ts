export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'accent';

/** The hero card and the boards, which are navy in both themes. */
export const brandColors = {
  navy: '#1B2A4A',
  deepNavy: '#0F182A',
  coral: '#F4795B',
  onNavy: '#FFFFFF',
  onNavySecondary: '#C5D1E6',
  onNavyFill: 'rgba(255, 255, 255, 0.14)',
};

const light = {
  background: '#F5F7FB',
  card: '#FFFFFF',
  fill: '#E8ECF4',
  border: '#D0D8E5',
  divider: '#E2E7F0',
  text: '#0F182A',
  textSecondary: '#5B6B8A',
  primary: brandColors.navy,
  onPrimary: '#FFFFFF',
  primaryFill: '#EEF1F8',
  accent: brandColors.coral,
  onAccent: brandColors.navy,
  overlay: 'rgba(15, 24, 42, 0.5)',
  tones: {
    neutral: { text: '#374151', fill: '#E8ECF4' },
    info: { text: '#1E40AF', fill: '#DBEAFE' },
    success: { text: '#166534', fill: '#E6F5EC' },
    warning: { text: '#92400E', fill: '#FEF3C7' },
    danger: { text: '#B91C1C', fill: '#FEE2E2' },
    accent: { text: '#B83A1E', fill: '#FFF0EB' },
  } satisfies Record<Tone, unknown>,
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0A0E17',
  card: '#141A26',
  fill: '#1E2436',
  border: '#3A4055',
  divider: '#2A3040',
  text: '#F0F2F8',
  textSecondary: '#8899B8',
  primary: '#5B8DEF',
  onPrimary: '#0A0E17',
  primaryFill: '#1A2740',
  accent: '#FF9473',
  onAccent: brandColors.navy,
  overlay: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { text: '#D1D5DB', fill: '#1E2436' },
    info: { text: '#93C5FD', fill: '#172554' },
    success: { text: '#4ADE80', fill: '#0F2D1A' },
    warning: { text: '#FBBF24', fill: '#422006' },
    danger: { text: '#FCA5A5', fill: '#450A0A' },
    accent: { text: '#FF9473', fill: '#3D1F16' },
  },
};

export const themeColors = { light, dark };
