import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { colors, fonts, type ColorName } from '../../../shared/constants/theme';
import { LINE_HEIGHT_FACTOR } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';

interface CardTextProps {
  sizePx: number;
  font?: keyof typeof fonts;
  color?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

interface CardNumberProps {
  value: string;
  unit?: string;
  sizePx: number;
}

const LABEL_SIZE_PX = 36;
const UNIT_SIZE_FACTOR = 0.36;

/** Text whose size is in image pixels, whatever the phone's density and text size. */
export function CardText({
  sizePx,
  font = 'regular',
  color = 'textPrimary',
  numberOfLines = 1,
  style,
  children,
}: CardTextProps) {
  const fontSize = convertToPoints(sizePx);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      style={[
        {
          fontFamily: fonts[font],
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_FACTOR,
          color: colors[color],
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}

export function CardLabel({
  color = 'textSecondary',
  children,
}: Pick<CardTextProps, 'color' | 'children'>) {
  return (
    <CardText
      sizePx={LABEL_SIZE_PX}
      font="semiBold"
      color={color}
      style={styles.label}
    >
      {children}
    </CardText>
  );
}

export function CardNumber({ value, unit, sizePx }: CardNumberProps) {
  const unitSizePx = Math.max(LABEL_SIZE_PX, sizePx * UNIT_SIZE_FACTOR);
  return (
    <View style={styles.number}>
      <CardText sizePx={sizePx} font="number">
        {value}
      </CardText>
      {unit ? (
        <CardText
          sizePx={unitSizePx}
          font="number"
          color="textSecondary"
        >{`\u00A0${unit}`}</CardText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: convertToPoints(3), textTransform: 'uppercase' },
  number: { flexDirection: 'row', alignItems: 'baseline' },
});
