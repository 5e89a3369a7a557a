import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typography, type ColorName } from '../constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Titles are already large, so they scale less than body text. */
function getMaxFontSizeMultiplier(fontSize: number): number {
  return fontSize > 20 ? 1.4 : 2;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(
        typography[variant].fontSize,
      )}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
