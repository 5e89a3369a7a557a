import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../constants/theme';

export interface NumberTextProps extends Pick<
  TextProps,
  'allowFontScaling' | 'style'
> {
  value: string;
  unit?: string;
  size?: number;
  color?: ColorName;
  unitColor?: ColorName;
}

const MIN_UNIT_FONT_SIZE = 12;

/** A number in tabular figures, followed by a smaller unit. Spread a `Quantity` into it. */
export function NumberText({
  value,
  unit,
  size = 24,
  color = 'textPrimary',
  unitColor = 'textSecondary',
  allowFontScaling,
  style,
}: NumberTextProps) {
  const unitFontSize = Math.max(MIN_UNIT_FONT_SIZE, Math.round(size * 0.46));
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={1.2}
      style={[styles.number, { fontSize: size, color: colors[color] }, style]}
    >
      {value}
      {unit ? (
        <Text
          style={{ fontSize: unitFontSize, color: colors[unitColor] }}
        >{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: {
    fontFamily: fonts.number,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
