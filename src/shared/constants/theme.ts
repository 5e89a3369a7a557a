import type { TextStyle } from 'react-native';

export const colors = {
  background: '#060B18',
  surface: '#0F182C',
  surfaceRaised: '#18233C',
  surfaceAccent: '#0A2738',
  border: '#22304F',
  textPrimary: '#F3F7FF',
  textSecondary: '#A3B2CF',
  textMuted: '#7F8FB0',
  accent: '#22D3FF',
  textOnAccent: '#02121C',
  ownCellColor: '#22D3FF',
  clubCellColor: '#9B8CFF',
  otherCellColor: '#FF8A5C',
  success: '#3DDC97',
  warning: '#FFC24B',
  error: '#FF5C6C',
  gold: '#FFC24B',
  silver: '#CBD5E8',
  bronze: '#E59A66',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

export const mapColors = {
  land: '#131F38',
  water: '#040814',
  park: '#12303A',
  minorRoad: '#2C3E63',
  majorRoad: '#4A618F',
  sky: '#0B1B3A',
  horizon: '#2B5C8F',
} as const;

export const shareCardGradient = ['#10325C', '#0A1530', '#1C1247'];

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { input: 12, card: 20, panel: 24, full: 999 } as const;

export const sizes = { screenMargin: 16, button: 52, touchTarget: 44 } as const;

/**
 * Each name is both the file name, which Android resolves, and the PostScript name, which iOS
 * resolves. Do not combine them with `fontWeight`: Android would fall back to the system font.
 */
export const fonts = {
  regular: 'Barlow-Regular',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  number: 'BarlowSemiCondensed-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Returns `hexColor` (#RRGGBB) with an alpha channel; `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
