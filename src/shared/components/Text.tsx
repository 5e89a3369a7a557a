import {
  PixelRatio,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typography, type ColorName } from '../constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

/** Titles are already large, and text with `numberOfLines` would be truncated, so both scale less. */
function getMaxFontSizeMultiplier(
  fontSize: number,
  numberOfLines: number | undefined,
): number {
  return fontSize > 20 || numberOfLines ? 1.4 : 2;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  numberOfLines,
  maxFontSizeMultiplier = getMaxFontSizeMultiplier(
    typography[variant].fontSize,
    numberOfLines,
  ),
  style,
  ...textProps
}: TextProps) {
  const { lineHeight, ...fontStyle } = typography[variant];
  // Android scales `lineHeight` beyond `maxFontSizeMultiplier`, so capped text uses the font's own.
  const isScaleCapped =
    textProps.allowFontScaling !== false &&
    PixelRatio.getFontScale() > maxFontSizeMultiplier;

  return (
    <NativeText
      {...textProps}
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        fontStyle,
        !isScaleCapped && { lineHeight },
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
