export const COLORS = {
  background: '#060B18',
  surface: '#0F182C',
  surfaceRaised: '#18233C',
  border: '#22304F',
  accent: '#22D3FF',
  textOnAccent: '#02121C',
  textPrimary: '#F3F7FF',
  textSecondary: '#A3B2CF',
  textMuted: '#7F8FB0',
  clubCell: '#9B8CFF',
  otherCell: '#FF8A5C',
  success: '#3DDC97',
  warning: '#FFC24B',
  error: '#FF5C6C',
};

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILY =
  "Barlow, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
