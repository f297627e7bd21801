// The app's colours, type sizes, spacing and radii. Light and dark have the same
// shape, and the action colour is the user's choice.

import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 32,
  gutter: 20,
} as const;

export const radius = {
  card: 10,
  button: 14,
  search: 16,
  sheet: 22,
  feature: 28,
  round: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const typography = {
  countdown: {
    fontSize: 96,

    fontWeight: '600',
    letterSpacing: -3,
    fontVariant: ['tabular-nums'],
  },
  countdownLong: {
    fontSize: 60,

    fontWeight: '600',
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  unit: { fontSize: 22, fontWeight: '600', letterSpacing: 0 },
  figure: {
    fontSize: 44,
    lineHeight: 52,
    fontWeight: '600',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

const light = {
  page: '#FCFCFC',
  inset: '#F2F2F7',
  card: '#FFFFFF',
  text: '#000000',
  secondary: '#6A6A6A',
  /** A label on an action, sage, amber or red fill. */
  onFill: '#FFFFFF',
  border: '#E0E0E4',
  /** Rails, handles and tracks. Never text. */
  faint: '#C7C7CC',
  sage: '#47725A',
  sageTint: '#E8F5E9',
  amber: '#9A5B00',
  amberTint: '#FFF3E0',
  red: '#C62828',
  redTint: '#FFEBEA',
  /** A switch's thumb, and the ring round a map marker. */
  knob: '#FFFFFF',
  alternateRoute: '#85858B',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

const dark: typeof light = {
  page: '#1C1C1E',
  inset: '#2C2C2E',
  card: '#3A3A3C',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  onFill: '#1C1C1E',
  border: '#48484A',
  faint: '#636366',
  sage: '#9CC5A9',
  sageTint: '#1A3A1A',
  amber: '#FFB340',
  amberTint: '#3A2A10',
  red: '#FF8A80',
  redTint: '#3A1A1A',
  knob: '#FFFFFF',
  alternateRoute: '#8E8E93',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.14)';

export type Scheme = 'light' | 'dark';
export type ColorName = keyof typeof light | 'action';

export interface Theme {
  scheme: Scheme;
  colors: Record<ColorName, string>;
}

/** Text colours, each with the fill that it is read on. */
export const TINTS = {
  neutral: { text: 'secondary', fill: 'inset' },
  action: { text: 'action', fill: 'inset' },
  sage: { text: 'sage', fill: 'sageTint' },
  amber: { text: 'amber', fill: 'amberTint' },
  red: { text: 'red', fill: 'redTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tint = keyof typeof TINTS;

export function themeFor(scheme: Scheme, action: string): Theme {
  return { scheme, colors: { ...{ light, dark }[scheme], action } };
}
