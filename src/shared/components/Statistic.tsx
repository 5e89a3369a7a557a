import { View, type StyleProp, type ViewStyle } from 'react-native';
import { NumberText, type NumberTextProps } from './NumberText';
import { Text } from './Text';

interface StatisticProps extends Omit<NumberTextProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A large number above its label. Screen readers announce both as one element. */
export function Statistic({
  label,
  style,
  size = 36,
  ...numberProps
}: StatisticProps) {
  const { value, unit, allowFontScaling } = numberProps;
  return (
    <View
      accessible
      aria-label={`${label}, ${value}${unit ? ` ${unit}` : ''}`}
      style={style}
    >
      <NumberText size={size} {...numberProps} />
      <Text
        variant="label"
        color="textMuted"
        allowFontScaling={allowFontScaling}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}
